import { plural } from '../text/plural';
import { weekdayOf, type Day, type DayRange } from '../time/day';
import type { Month } from '../time/month';

// Months are spelt out and Intl is not used, so that a report reads the same wherever it is made or opened.
const MONTHS = 'January February March April May June July August September October November December'.split(' ');
export const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const monthName = (day: Day | Month) => MONTHS[Number(day.slice(5, 7)) - 1] ?? '';
export const shortMonth = (day: Day): string => monthName(day).slice(0, 3);
export const yearOf = (day: Day | Month): string => day.slice(0, 4);

/** 6 Jan */
export const shortDay = (day: Day): string => `${Number(day.slice(8))} ${shortMonth(day)}`;

/** 6 Jan 2027 */
export const date = (day: Day): string => `${shortDay(day)} ${yearOf(day)}`;

/** Wed 6 Jan 2027 */
export const weekdayDate = (day: Day): string => `${WEEKDAYS[weekdayOf(day)]} ${date(day)}`;

/** January 2027 */
export const monthTitle = (month: Month): string => `${monthName(month)} ${yearOf(month)}`;

export const dates = ({ from, to }: DayRange): string => (from === to ? date(from) : `${date(from)} to ${date(to)}`);

export const listed = (parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join(', ');

export const whole = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const counted = (count: number, one: string, other = `${one}s`): string =>
  plural(count, { one: `# ${one}`, other: `# ${other}` }, whole(count));

/** One decimal, with halves rounded up as a reader would. */
export const decimal = (value: number): string => (Math.round(value * 10 + 1e-9) / 10).toFixed(1);

/** Something that happened is never rounded to 0%, nor something that did not always happen to 100%. */
export function percent(share: number): string {
  const rounded = Math.round(share * 100 + 1e-9);
  if (rounded === 0 && share > 0) return '<1%';
  return rounded === 100 && share < 1 ? '>99%' : `${rounded}%`;
}

export function signed(score: number): string {
  const digits = Math.abs(score).toFixed(2);
  return Number(digits) === 0 ? digits : `${score < 0 ? '−' : '+'}${digits}`;
}
