import { plural, t } from '@lingui/core/macro';
import { symptomKey, symptomLabel } from '../../diary/records/symptom';
import type { Finding } from '../../figures/finding';
import { daysText, ofDaysText, outOfText, rateText, signName, statusWord } from '../../figures/messages';
import { isStoolSign, type SignId } from '../../figures/signs';
import type { Summary } from '../../figures/summary';
import { symptomFigures } from '../../figures/symptoms';
import { formatNumber, formatPercent, formatTenths } from '../../text/format';
import type { Report } from '../gather';
import type { Flow } from '../pdf/flow';
import { TYPE } from '../pdf/style';
import { startTable } from '../pdf/table';
import { dayIn, listed, sentences } from './phrases';

/** The others are under Symptoms. */
const MOST_OTHER_SYMPTOMS = 3;

/** Printed in bold when seen, and named when not recorded, lest their absence be read as none. */
const ALARMS: readonly string[] = ['blood', 'black', 'night'] satisfies SignId[];

interface Sign extends Pick<Finding, 'status'>, Partial<Pick<Finding, 'since' | 'lastDay'>> {
  id: SignId | 'gas' | 'stress';
  label: string;
  /** What was seen. */
  value: string;
  /** The same, as the column for the period before gives it. */
  brief: string;
}

function outOfPassings({ count: part, outOf }: Finding, { bloodAlone }: Summary): string {
  const count = formatNumber(part);
  return bloodAlone
    ? plural(outOf, { one: `${count} of # visit`, other: `${count} of # visits` })
    : plural(outOf, { one: `${count} of # stool`, other: `${count} of # stools` });
}

function signOf(id: SignId, summary: Summary): Sign {
  const finding = summary.signs[id];
  const { count, outOf, share } = finding;
  const sign = { ...finding, id, label: signName(id) };
  if (id === 'period') return { ...sign, since: null, value: daysText(count), brief: daysText(count) };
  if (id === 'painScore') {
    const [mean, worst] = [formatTenths(summary.signs[id].mean ?? 0), formatNumber(summary.signs[id].worst ?? 0)];
    return { ...sign, lastDay: null, value: t`mean ${mean} of 10, highest ${worst}`, brief: mean };
  }
  const part = isStoolSign(id) ? outOfPassings(finding, summary) : ofDaysText(count, outOf);
  return share === null
    ? { ...sign, value: part, brief: outOfText(count, outOf) }
    : { ...sign, value: `${part} (${formatPercent(share)})`, brief: formatPercent(share) };
}

function signsOf(summary: Summary): Sign[] {
  const { signs, gas, stress } = summary;
  const [{ count }, rate, mean] = [gas, rateText(gas.perDay ?? 0), formatTenths(stress.mean ?? 0)];
  const gasValue = gas.perDay === null ? plural(count, { one: '# time', other: '# times' }) : t`${rate} a day`;
  return [
    ...(Object.keys(signs) as SignId[]).map((id) => signOf(id, summary)),
    { ...gas, id: 'gas', label: t({ message: 'Gas', comment: 'Flatulence' }), value: gasValue, brief: gasValue },
    { ...stress, id: 'stress', label: t`Stress`, value: t`mean ${mean} of 4`, brief: mean },
  ];
}

interface Row {
  label: string;
  /** The last 7 days, the whole period, the last date and the period before. */
  cells: [string, string, string, string];
  isSeen: boolean;
  isAlarm?: boolean;
}

const textOf = (sign: Sign | undefined, form: 'value' | 'brief') =>
  !sign ? '' : sign.status === 'seen' ? sign[form] : statusWord(sign.status);

function signRows(report: Report): Row[] {
  const [lately, earlier] = [report.recent && signsOf(report.recent), signsOf(report.before)];
  return signsOf(report.summary).flatMap((sign, index): Row | [] => {
    const { id, label, status, since, lastDay } = sign;
    const then = earlier[index];
    // What was tried once, long ago, is not tracked now.
    if (status !== 'seen' && then?.status !== 'seen' && !(status === 'none' && ALARMS.includes(id))) return [];
    // The key figures give blood.
    if (id === 'blood' && !since) return [];
    const whole = textOf(sign, 'value') + (since ? ' *' : '');
    const cells: Row['cells'] = [
      textOf(lately?.[index], 'value'),
      whole,
      lastDay ? dayIn(report, lastDay) : '',
      textOf(then, 'brief'),
    ];
    return { label, cells, isSeen: status === 'seen', isAlarm: ALARMS.includes(id) };
  });
}

function otherSymptomRows(report: Report): Row[] {
  const { logs, summary, recent, symptomsBefore, slice } = report;
  const daysOrNone = (days = 0) => (days ? daysText(days) : t`None logged`);
  return symptomFigures(logs, slice.settings.troubles)
    .filter(({ name }) => !Object.hasOwn(summary.signs, name))
    .slice(0, MOST_OTHER_SYMPTOMS)
    .map(({ name, days, lastDay, strengths }) => {
      const lately = [...strengths.keys()].filter((day) => recent && day >= recent.range.from).length;
      const then = symptomsBefore.find((other) => symptomKey(other.name) === symptomKey(name));
      const cells: Row['cells'] = [daysOrNone(lately), daysText(days), dayIn(report, lastDay), daysOrNone(then?.days)];
      return { label: symptomLabel(name), cells, isSeen: true };
    });
}

function notesOf(report: Report): string {
  const signs = signsOf(report.summary);
  const unused = listed(signs.map(({ id, label, status }) => status === 'notRecorded' && ALARMS.includes(id) && label));
  const firstUses = listed(
    signs.map(({ label, status, since }) => status === 'seen' && since && `${label} ${dayIn(report, since)}`),
  );
  return sentences([
    unused && t`Not tracked by the patient, so not known: ${unused}.`,
    firstUses && t`* Counted from when the patient first used it: ${firstUses}.`,
  ]);
}

/** Only what the patient tracks. */
export function drawSigns(flow: Flow, report: Report): void {
  const rows = [...signRows(report), ...otherSymptomRows(report)];
  const isShown = [true, report.recent !== null, true, true, report.before.days.logged > 0];
  const shown = <T>(columns: T[]) => columns.filter((_, index) => isShown[index]);
  const notes = notesOf(report);
  if (!rows.length && !notes) return;
  flow.heading(t`Signs and symptoms`, { follows: 12 * Math.min(rows.length + 1, 5) });
  if (rows.length) {
    const columns = shown([
      { title: t({ message: 'Sign', comment: 'Or symptom' }), width: 100, holds: rows.map(({ label }) => label) },
      { title: t`Last 7 days`, width: 130 },
      { title: t`Whole period` },
      { title: t({ message: 'Last', comment: 'Heads the dates on which each sign was last seen' }), width: 58 },
      { title: t`Before`, width: 76 },
    ]);
    const table = startTable(flow, columns, 0);
    for (const { label, cells, isSeen, isAlarm } of rows) {
      const style = { ...(!isSeen ? TYPE.quiet : isAlarm ? TYPE.strong : TYPE.body), size: 8 };
      const styles = [style, style, style, style, { ...TYPE.quiet, size: 8 }];
      table.row(shown([label, ...cells].map((text, index) => [[text, styles[index] ?? style]])));
    }
    flow.y += 2;
  }
  flow.paragraph(notes, TYPE.small, 0);
}
