import type { StoolDetail } from '../../figures/details';
import type { Finding } from '../../figures/finding';
import { STATUS_WORDS } from '../../figures/messages';
import type { Summary } from '../../figures/summary';
import type { Day } from '../../time/day';
import { date, decimal, percent, shortDay, whole } from '../format';
import type { Report } from '../gather';
import { days, stools, words } from '../messages';
import type { Flow } from '../pdf/flow';
import type { Box } from '../pdf/page';
import { flushRight, INK, TYPE } from '../pdf/style';

const text = words.signs;
const ROW = 12.6;

/** Printed in bold when seen. */
const ALARMS: readonly StoolDetail[] = ['blood', 'black', 'night'];

interface Sign {
  label: string;
  value: string;
  /** The value as the column for the period before gives it. */
  brief: string;
  isSeen: boolean;
  isAlarm?: boolean;
  lastDay?: Day | null;
}

function signOf(label: string, finding: Finding, value: string, brief: string): Sign {
  const { status, lastDay } = finding;
  if (status === 'seen') return { label, value, brief, lastDay, isSeen: true };
  return { label, value: STATUS_WORDS[status], brief: status === 'none' ? STATUS_WORDS.none : '–', isSeen: false };
}

function shareSign(label: string, finding: Finding, unit: (count: number) => string): Sign {
  const share = percent(finding.share ?? 0);
  return signOf(label, finding, text.share(whole(finding.count), unit(finding.outOf), share), share);
}

function signsOf({ details, painDays, painScore, bloating, nausea, gas, stress, period }: Summary): Sign[] {
  const [meanPain, gasRate] = [decimal(painScore.mean ?? 0), decimal(gas.perDay ?? 0)];
  const meanStress = decimal(stress.mean ?? 0);
  return [
    ...(Object.keys(text.stool) as StoolDetail[]).map((detail) => ({
      ...shareSign(text.stool[detail], details[detail], stools),
      isAlarm: ALARMS.includes(detail),
    })),
    shareSign(text.painDays, painDays, days),
    {
      ...signOf(text.painScore, painScore, text.meanAndWorst(meanPain, painScore.worst ?? 0), meanPain),
      lastDay: null,
    },
    shareSign(text.bloating, bloating, days),
    shareSign(text.nausea, nausea, days),
    signOf(text.gas, gas, text.aDay(gasRate), gasRate),
    {
      label: text.stress,
      value: stress.status === 'seen' ? text.mean(meanStress) : STATUS_WORDS[stress.status],
      brief: stress.status === 'seen' ? meanStress : '–',
      isSeen: stress.status === 'seen',
    },
    signOf(text.period, period, days(period.count), days(period.count)),
  ];
}

/** Returns where it ends. */
export function drawSigns(
  { page, tags }: Flow,
  { x, y, width }: Omit<Box, 'height'>,
  { summary, before }: Report,
): number {
  const right = x + width;
  // Within a year, a day and month can mean only one date.
  const isLong = summary.days.inRange > 365;
  const [valueX, lastX] = [x + 77, right - (isLong ? 44 : 35)];
  const dayOf = isLong ? (day: Day) => date(day).replace(/\d\d(\d\d)$/, '$1') : shortDay;
  const earlier = signsOf(before);

  page.heading(text.title, x, y, tags);
  let top = y + 28;
  const table = tags.add('Table');
  const head = table.add('TR');
  page.text('', x, top - 4, TYPE.label, head.add('TD'));
  page.text(words.thisPeriod, valueX, top - 4, TYPE.label, head.addHeader('Column'));
  page.text(text.last, lastX, top - 4, flushRight(TYPE.label), head.addHeader('Column'));
  page.text(words.before, right, top - 4, flushRight(TYPE.label), head.addHeader('Column'));

  signsOf(summary).forEach(({ label, value, isSeen, isAlarm, lastDay }, index) => {
    if (label === text.period && summary.period.status === 'notRecorded') return;
    const base = top + 9.3;
    const style = { ...(!isSeen ? TYPE.quiet : isAlarm ? TYPE.strong : TYPE.body), size: 8 };
    page.line(x, top, right, top, index ? { stroke: INK.rule, thickness: 0.3 } : { stroke: INK.text });
    const row = table.add('TR');
    page.text(label, x, base, { ...style, color: INK.text }, row.addHeader('Row'));
    page.text(value, valueX, base, style, row.add('TD'));
    page.text(lastDay ? dayOf(lastDay) : '', lastX, base, flushRight(style), row.add('TD'));
    page.text(earlier[index]?.brief ?? '', right, base, flushRight({ ...TYPE.quiet, size: 8 }), row.add('TD'));
    top += ROW;
  });
  return top;
}
