import type { DayLog } from '../../diary/days';
import { capitalised } from '../../text/capitalised';
import { addDays, type Day, type DayRange } from '../../time/day';
import type { Month } from '../../time/month';
import { decimal, listed, monthTitle, percent, shortDay } from '../format';
import type { Report } from '../gather';
import { stools, words } from '../messages';
import { binDaysFor, totalOf, type Bin } from './bins';
import { tileOf } from './tile';

const text = words.alt;
const { legend } = words.calendar;

const sentences = (...parts: string[]) => parts.map((part) => `${capitalised(part)}.`).join(' ');

export function stoolFormAlt({ summary: { bristol }, before }: Report): string {
  if (!bristol.observed) return sentences(text.form, words.form.none);
  const bars = bristol.types.map(({ type, count, share }, index) => {
    const earlier = before.bristol.types[index]?.share ?? null;
    return `${text.type(type)}: ${listed([stools(count), percent(share ?? 0), earlier !== null && text.earlier(percent(earlier))])}`;
  });
  return sentences(text.form, ...bars);
}

export function timelineAlt(bins: Bin[], range: DayRange): string {
  const heightOf = (bin: Bin) => (bin.rates ? decimal(totalOf(bin)).replace('.0', '') : legend.unlogged);
  const highest = bins.reduce((best, bin) => (totalOf(bin) > totalOf(best) ? bin : best));
  const when = { from: addDays(range.from, highest.start), to: addDays(range.from, highest.end - 1) };
  return sentences(
    text.timeline(words.timeline.title(binDaysFor(range)), range),
    ...(totalOf(highest) ? [text.highest(heightOf(highest), when)] : []),
    text.bars(listed(bins.map(heightOf))),
  );
}

/** `logs` are the days on which it happened. */
export const laneAlt = (label: string, logs: DayLog[]): string =>
  sentences(text.lane(label, logs.length, { from: logs[0]?.day ?? '', to: logs.at(-1)?.day ?? '' }));

export function monthAlt(month: Month, days: Day[], logs: Map<Day, DayLog>): string {
  const tiles = days.map((day) => {
    const { type, kind, count, hasBlood, hasGas } = tileOf(logs.get(day));
    const form = type ? text.type(type) : legend[kind];
    return `${shortDay(day)}: ${listed([count > 0 && stools(count), form, hasBlood && legend.blood, hasGas && legend.gas])}`;
  });
  return sentences(monthTitle(month), ...tiles);
}
