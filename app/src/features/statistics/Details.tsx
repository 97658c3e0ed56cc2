import { BLOOD_GRADES } from '@gut-diary/core/diary/records/event';
import { STOOL_DETAILS, type StoolDetail } from '@gut-diary/core/figures/details';
import type { Finding } from '@gut-diary/core/figures/finding';
import { DIAGNOSIS_NAMES } from '@gut-diary/core/figures/messages';
import { useProfile } from '@/state/diary';
import { checkInText } from '@/text/checkIn';
import { entryText } from '@/text/entry';
import { statisticsText as text, type Cell, type MonthPair, type NamedMonth } from '@/text/statistics';
import { Section } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { Table, type TableRow } from './Table';

const { cells, symptoms } = text;

const DETAIL_NAMES: Record<StoolDetail, string> = {
  ...entryText.detail,
  blood: entryText.blood,
  urgency: entryText.urgency,
};

export function Symptoms({ pair }: { pair: MonthPair }) {
  const { diagnoses } = useProfile().settings;
  const row = (label: string, cellOf: (month: NamedMonth) => Cell): TableRow => ({ label, cells: pair.map(cellOf) });
  const optional = <F extends Pick<Finding, 'status'>>(
    label: string,
    findingOf: (month: NamedMonth) => F,
    cellOf: (finding: F) => Cell,
  ) => ({
    ...row(label, (month) => cellOf(findingOf(month))),
    isRecorded: pair.some((month) => findingOf(month).status !== 'notRecorded'),
  });

  const grades = BLOOD_GRADES.filter((grade) => pair.some(({ bloodGrades }) => bloodGrades[grade])).map((grade) =>
    optional(
      symptoms.bloodGrade[grade],
      ({ details, bloodGrades }) => ({ ...details.blood, count: bloodGrades[grade] }),
      cells.count,
    ),
  );
  const details = [
    ...STOOL_DETAILS.flatMap((detail) => [
      optional(
        DETAIL_NAMES[detail],
        (month) => month.details[detail],
        detail === 'blood' || detail === 'black' ? cells.lastSeen : cells.stools,
      ),
      ...(detail === 'blood' ? grades : []),
    ]),
    optional(symptoms.painDays, (month) => month.painDays, cells.days),
    optional(symptoms.painScore, (month) => month.painScore, cells.painScore),
    optional(checkInText.bloating, (month) => month.bloating, cells.days),
    optional(checkInText.nausea, (month) => month.nausea, cells.days),
    optional(checkInText.period, (month) => month.period, cells.days),
    // Gas and stress have charts of their own once there is some.
    ...(pair.some(({ gas }) => gas.count) ? [] : [optional(entryText.gas, (month) => month.gas, cells.count)]),
    ...(pair.some(({ stress }) => stress.given)
      ? []
      : [
          optional(
            entryText.stress,
            (month) => month.stress,
            () => cells.notLogged,
          ),
        ]),
  ];
  const neverUsed = details.filter(({ isRecorded }) => !isRecorded).map(({ label }) => label);

  const rows = [
    row(symptoms.longestGap, ({ stools }) =>
      stools.longestGap ? cells.gap(stools.longestGap) : stools.count ? cells.notKnown : cells.notLogged,
    ),
    row(symptoms.emptyDays, (month) => (month.days.forRates ? cells.emptyDays(month) : cells.notLogged)),
    ...details.filter(({ isRecorded }) => isRecorded),
  ];

  return (
    <Section
      title={symptoms.title}
      note={neverUsed.length ? `${symptoms.neverUsed(neverUsed)} ${symptoms.whereToRecord}` : undefined}
    >
      {diagnoses.length > 0 && (
        <Text variant="small" color="muted">
          {text.diagnoses(diagnoses.map((diagnosis) => DIAGNOSIS_NAMES[diagnosis]))}
        </Text>
      )}
      <Table pair={pair} rows={rows} />
    </Section>
  );
}

export function Medicines({ pair }: { pair: MonthPair }) {
  const uses = pair.flatMap(({ medicines }) => medicines);
  const taken = new Map(uses.map((use) => [`${use.medicine.id} ${use.dose}`, use]));
  const rows = [...taken.values()].map(({ medicine: { id, name }, dose }) => ({
    label: dose ? `${name}, ${dose}` : name,
    cells: pair.map(({ medicines, days }) => {
      const use = medicines.find((other) => other.medicine.id === id && other.dose === dose);
      return use || days.logged ? cells.medicine(use) : cells.notLogged;
    }),
  }));
  return rows.length ? (
    <Section title={text.medicines}>
      <Table pair={pair} rows={rows} />
    </Section>
  ) : null;
}
