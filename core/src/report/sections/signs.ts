import { plural, t } from '@lingui/core/macro';
import type { Finding } from '../../figures/finding';
import { daysText, ofDaysText, outOfText, rateText, signName, statusWord } from '../../figures/messages';
import { isStoolSign, type SignId } from '../../figures/signs';
import type { Summary } from '../../figures/summary';
import { formatNumber, formatPercent, formatTenths } from '../../text/format';
import type { Report } from '../gather';
import type { Flow } from '../pdf/flow';
import type { Box } from '../pdf/page';
import { flushRight, INK, TYPE, within } from '../pdf/style';
import { dayIn, listed } from './phrases';

const ROW = 12.6;
const WIDTHS = { label: 77, before: 60 };

/** Printed in bold when seen. */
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

/** The footnote to the figures that carry a star. */
export function firstUsesNote(report: Report): string | false {
  const firstUses = listed(
    signsOf(report.summary).map(({ label, since }) => since && `${label} ${dayIn(report, since)}`),
  );
  return firstUses !== '' && t`* Counted from when the patient first used it: ${firstUses}.`;
}

/** Returns where it ends. */
export function drawSigns({ page, tags, type }: Flow, { x, y, width }: Omit<Box, 'height'>, report: Report): number {
  const { summary, before } = report;
  const earlier = before.days.logged ? signsOf(before) : null;
  const [valueX, right] = [x + WIDTHS.label, x + width];
  const lastX = right - (earlier ? WIDTHS.before : 0);

  page.heading(t`Signs and symptoms`, x, y, tags);
  let top = y + 28;
  const table = tags.add('Table');
  const head = table.add('TR');
  const last = t({ message: 'Last', comment: 'Heads the dates on which each sign was last seen' });
  page.text('', x, top - 4, TYPE.label, head.add('TD'));
  page.text(t`This period`, valueX, top - 4, TYPE.label, head.addHeader('Column'));
  page.text(last, lastX, top - 4, flushRight(TYPE.label), head.addHeader('Column'));
  if (earlier) page.text(t`Before`, right, top - 4, flushRight(TYPE.label), head.addHeader('Column'));

  signsOf(summary).forEach(({ id, label, status, value, since, lastDay }, index) => {
    if (id === 'period' && status === 'notRecorded') return;
    const base = top + 9.3;
    const style = { ...(status !== 'seen' ? TYPE.quiet : ALARMS.includes(id) ? TYPE.strong : TYPE.body), size: 8 };
    page.line(x, top, right, top, index ? { stroke: INK.rule, thickness: 0.3 } : { stroke: INK.text });
    const row = table.add('TR');
    page.text(label, x, base, within(WIDTHS.label - 4, { ...style, color: INK.text }), row.addHeader('Row'));
    const shown = (status === 'seen' ? value : statusWord(status)) + (since ? ' *' : '');
    const date = lastDay ? dayIn(report, lastDay) : '';
    page.text(shown, valueX, base, within(lastX - valueX - type.widthOf(date, style) - 5, style), row.add('TD'));
    page.text(date, lastX, base, flushRight(style), row.add('TD'));
    const then = earlier?.[index];
    if (then) {
      const brief = then.status === 'seen' ? then.brief : status === 'notRecorded' ? '' : statusWord(then.status);
      page.text(brief, right, base, within(WIDTHS.before - 5, flushRight({ ...TYPE.quiet, size: 8 })), row.add('TD'));
    }
    top += ROW;
  });
  return top;
}
