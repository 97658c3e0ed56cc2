import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../time/moment';
import { plain } from '../table';
import { anyOf, besides, mentions, remembering, startsWith, type Term } from '../words/match';

export interface Clock {
  sinceMidnight: number;
  /** Minutes east of UTC, where the cell says. */
  offset?: number;
  /** A part of the day, not a reading of a clock. */
  approximate?: boolean;
}

const CLOCK =
  /^(\d\d?)(?:[:.h](\d\d)(?:[:.](\d\d)(?:[.,](\d+))?)?)? ?(?:([ap])\.? ?m?\.?|h|hrs?|uhr)?(?: ?(z|utc|gmt)?(?:([+-])(\d\d?)(?::?(\d\d))?)?)$/;

/** "About", the date that a spreadsheet gives to a bare time, and a zone's name, which is too ambiguous to use. */
const AROUND_CLOCK = new RegExp(
  [
    `^(~|${anyOf('dateFiller')}\\.?|c\\.|1899-12-3[01]|12/3[01]/1899|3[01][/.]12[/.]1899) ?`,
    ` \\((?!.*\\b(p\\.m|${anyOf('afternoon', 'evening', 'night')})\\b).*\\)$`,
    ' (?!gmt|night|nacht)[a-z]{2,4}t$',
  ].join('|'),
  'g',
);

/** The usual hour of each meal, and the middle of each part of the day. */
const HOURS: [Term, number][] = [
  ['breakfast', 8],
  ['lunch', 13],
  ['afternoonMeal', 17],
  ['dinner', 19],
  ['earlyMorning', 3],
  ['morning', 9],
  ['noon', 12],
  ['afternoon', 15],
  ['evening', 20],
  ['night', 22],
];

export const PARTS_OF_DAY = HOURS.map(([term]) => term);
export const MEALS: Term[] = ['breakfast', 'lunch', 'afternoonMeal', 'dinner'];

export const NOON: Clock = { sinceMidnight: 12 * HOUR_MS, approximate: true };

/** The part of the day that a name such as "Evening snack" speaks of. */
export const partOfDayIn = remembering((name): Clock | null => {
  const [, hour] = HOURS.find(([term]) => mentions(name, term)) ?? [];
  return hour ? { sinceMidnight: hour * HOUR_MS, approximate: true } : null;
});

/** "Lunch", "Evening snack" or "Meal 5", but not "breakfast burrito". */
export const isLabel = remembering(
  (text) =>
    mentions(text, ...PARTS_OF_DAY, 'snack') &&
    !/\d[:.]\d/.test(text) &&
    !besides(text, ...PARTS_OF_DAY, 'snack', 'clock'),
);

/** In the place of a time. */
export const partOfDay = (cell: string): Clock | null =>
  isLabel(cell) || startsWith(cell, ...MEALS) ? partOfDayIn(cell) : null;

/** How a spreadsheet stores a time, to the second. */
export const clockOfFraction = (fraction: number): Clock => ({
  sinceMidnight: Math.round((fraction * DAY_MS) / 1000) * 1000,
});

/** "8:30", "08:30:00 PM", "8.30", "8am", "0830" or "08:30:00.250+01:00". A bare "8" is not a time. */
export function parseClock(cell: string): Clock | null {
  const text = plain(cell)
    .replace(/\(([ap]\.?m\.?)\)$/, '$1')
    .replace(AROUND_CLOCK, '')
    .replace(/^(\d\d?)(\d\d)(?= ?[ap]|$)/, '$1:$2')
    // Programs write 8:5 for 08:05. After a dot, one digit may as well be 8.50.
    .replace(/:(?=\d(?!\d))/g, ':0');
  if (/^0[.,](\d{3,}|5|25|75)$/.test(text)) return clockOfFraction(Number(text.replace(',', '.')));
  const match = CLOCK.exec(text);
  if (!match) return null;
  const [, hourText, minutes, seconds = 0, fraction = '', half, zone, sign, zoneHours = 0, zoneMinutes = 0] = match;
  const hour = Number(hourText);
  if (minutes === undefined && (!half || sign)) return null;
  if (hour > (half ? 12 : 23) || Number(minutes) > 59 || Number(seconds) > 59 || Number(zoneHours) > 18) return null;
  const sinceMidnight =
    (half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * HOUR_MS +
    Number(minutes ?? 0) * MINUTE_MS +
    Number(seconds) * 1000 +
    Number(`${fraction}000`.slice(0, 3));
  if (!zone && !sign) return { sinceMidnight };
  const east = Number(zoneHours) * 60 + Number(zoneMinutes);
  return { sinceMidnight, offset: sign === '-' ? 0 - east : east };
}
