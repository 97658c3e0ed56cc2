import { BLOOD_GRADES } from '@gut-diary/core/diary/records/event';
import { symptomKey, symptomLabel } from '@gut-diary/core/diary/records/symptom';
import type { Finding, Status } from '@gut-diary/core/figures/finding';
import { diagnosisName, gapText, ofDaysText, outOfText, signName } from '@gut-diary/core/figures/messages';
import { isStoolSign, type SignId } from '@gut-diary/core/figures/signs';
import { formatDay, formatNumber, formatPercent } from '@gut-diary/core/text/format';
import { plural, t } from '@lingui/core/macro';
import { useProfile } from '@/state/diary';
import { Section } from '@/ui/Card';
import { Text } from '@/ui/Text';
import type { MonthPair, NamedMonth } from './pair';
import { statusCell, Table, type Cell } from './Table';

const notKnown = (): Cell => ({ figure: t`Not known`, isMissing: true });

function gapCell({ stools: { longestGap }, days }: NamedMonth): Cell {
  if (longestGap) return { figure: gapText(longestGap) };
  return days.forRates ? notKnown() : statusCell('notLogged');
}

function noStoolCell({ days: { noStool, forRates, inRange, isPatchy } }: NamedMonth): Cell {
  if (!forRates) return statusCell('notLogged');
  if (!isPatchy) return { figure: outOfText(noStool, forRates) };
  const missing = inRange - forRates;
  const detail = plural(missing, { one: '# day not known', other: '# days not known' });
  return noStool ? { figure: formatNumber(noStool), detail } : notKnown();
}

function detailOf(id: SignId, { since, share: value, lastDay }: Finding, { bloodAlone }: NamedMonth): string {
  const [firstDay, date, share] = [since && formatDay(since), lastDay && formatDay(lastDay), formatPercent(value ?? 0)];
  const isGrave = id === 'blood' || id === 'black';
  if (firstDay)
    return isGrave && date && lastDay !== since ? t`since ${firstDay}, last on ${date}` : t`since ${firstDay}`;
  if (isGrave && date) return t`last on ${date}`;
  if (!isStoolSign(id)) return t`${share} of days`;
  return bloodAlone ? t`${share} of visits` : t`${share} of stools`;
}

function signCell(id: SignId, month: NamedMonth): Cell {
  const finding = month.signs[id];
  const { status, count, outOf, since } = finding;
  if (status !== 'seen') return statusCell(status);
  if (id === 'painScore') {
    const mean = formatNumber(month.signs[id].mean ?? 0);
    return { figure: t`${mean} of 10`, detail: t`on average` };
  }
  const figure = since && !isStoolSign(id) ? ofDaysText(count, outOf) : outOfText(count, outOf);
  return { figure, detail: detailOf(id, finding, month) };
}

/** A month with no word of it may be from before it was tracked. */
function symptomCell(key: string, { symptoms, days }: NamedMonth): Cell {
  const figure = symptoms.find(({ name }) => symptomKey(name) === key);
  return figure ? { figure: ofDaysText(figure.days, days.logged) } : statusCell('notLogged');
}

/** These have their rows among the signs. */
const IN_CHECK_IN = ['pain', 'bloating', 'nausea'];

/** A figure that follows a sign's status. */
const countCell = (status: Status, count: number): Cell =>
  count ? { figure: formatNumber(count) } : statusCell(status === 'seen' ? 'none' : status);

export function Symptoms({ pair }: { pair: MonthPair }) {
  const { diagnoses } = useProfile().settings;
  const row = (label: string, cellOf: (month: NamedMonth) => Cell) => ({ label, cells: pair.map(cellOf) });

  const gradeNames = {
    streaks: t`Streaks of blood`,
    obvious: t`Obvious blood`,
    alone: t`Blood alone`,
    ungraded: t`Blood, no grade given`,
  };
  const grades = BLOOD_GRADES.filter((grade) => pair.some(({ bloodGrades }) => bloodGrades[grade])).map((grade) =>
    row(gradeNames[grade], ({ signs, bloodGrades }) => countCell(signs.blood.status, bloodGrades[grade])),
  );
  const others = new Map(pair.flatMap(({ symptoms }) => symptoms).map(({ name }) => [symptomKey(name), name]));
  const rows = [
    row(t`Longest gap`, gapCell),
    row(t`Days with no stool`, noStoolCell),
    ...(Object.keys(pair[0].signs) as SignId[]).flatMap((id) => [
      row(signName(id), (month) => signCell(id, month)),
      ...(id === 'blood' ? grades : []),
    ]),
    ...[...others]
      .filter(([key]) => !IN_CHECK_IN.includes(key))
      .map(([key, name]) => row(symptomLabel(name), (month) => symptomCell(key, month))),
  ];
  // These have charts of their own once there is some.
  if (!pair.some(({ gas }) => gas.count))
    rows.push(row(t({ message: 'Gas', comment: 'Flatulence' }), ({ gas }) => countCell(gas.status, 0)));
  if (!pair.some(({ stress }) => stress.given)) rows.push(row(t`Stress`, ({ stress }) => countCell(stress.status, 0)));

  const unused = rows.filter(({ cells }) => cells.every(({ status }) => status === 'notRecorded'));
  const items = unused.map(({ label }) => label).join(', ');
  const names = diagnoses.map(diagnosisName).join(', ');
  const notes = [
    pair.some(({ bloodAlone }) => bloodAlone) && t`A visit is a stool, or blood passed without one.`,
    items && t`Not recorded: ${items}. Details are under More when you log, and in a day’s check-in.`,
  ];
  return (
    <Section title={t`Symptoms`} note={notes.filter(Boolean).join(' ') || undefined}>
      {diagnoses.length > 0 && (
        <Text variant="small" color="muted">
          {t`Your diagnoses: ${names}.`}
        </Text>
      )}
      <Table pair={pair} rows={rows.filter((each) => !unused.includes(each))} />
    </Section>
  );
}
