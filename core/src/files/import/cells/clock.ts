import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../time/moment';
import { plain } from '../table';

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
const AROUND_CLOCK =
  /^(~|about|approx\.?|ca?\.|1899-12-3[01]|12\/3[01]\/1899|3[01][/.]12[/.]1899) ?| \((?!.*(\bp\.?m|afternoon|evening|night)).*\)$| (?!gmt|night)[a-z]{2,4}t$/g;

/** The middle of each part of the day. The first four are Bearable's. */
const PARTS_OF_DAY: [RegExp, number][] = [
  [/^(pre|early morning)$/, 3],
  [/^(am|morning)$/, 9],
  [/^(mid|afternoon|tea ?time)$/, 15],
  [/^(pm|evening)$/, 20],
  [/^(all day|noon|midday)$/, 12],
  [/^(night|bedtime)$/, 22],
  [/^breakfast/, 8],
  [/^lunch/, 13],
  [/^(dinner|supper)/, 19],
];

export const NOON: Clock = { sinceMidnight: 12 * HOUR_MS, approximate: true };

export function partOfDay(cell: string): Clock | null {
  const text = plain(cell);
  const [, hour] = PARTS_OF_DAY.find(([name]) => name.test(text)) ?? [];
  return hour ? { sinceMidnight: hour * HOUR_MS, approximate: true } : null;
}

/** How a spreadsheet stores a time, to the second. */
export const clockOfFraction = (fraction: number): Clock => ({
  sinceMidnight: Math.round((fraction * DAY_MS) / 1000) * 1000,
});

/** "8:30", "08:30:00 PM", "8.30", "8am", "0830" or "08:30:00.250+01:00". A bare "8" is not a time. */
export function parseClock(cell: string): Clock | null {
  const text = plain(cell)
    .replace(/\(([ap]\.?m\.?)\)$/, '$1')
    .replace(AROUND_CLOCK, '')
    .replace(/^(\d\d?)(\d\d)(?= ?[ap]|$)/, '$1:$2');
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
