import { addDays, dayOf, type Day } from './day';
import { clockText, localMoment, MINUTE_MS, momentAtClock, type Moment } from './moment';

/** A time as the user gives it on a sheet: some minutes ago, or picked on a clock. */
export type When = { minutesAgo: number } | Moment;

export const NOW: When = { minutesAgo: 0 };

/** Allows for a clock that is a little ahead. */
const FUTURE_ALLOWANCE_MS = 5 * MINUTE_MS;

/** How long "Now" stays the time at which it was chosen. */
const PRESENT_MS = 10 * MINUTE_MS;

/** The sheet was left open, so "Now" or "15 min" no longer means what it did at `chosenAt`. */
export const hasLapsed = (chosenAt: number, now: number): boolean => now - chosenAt > PRESENT_MS;

export const momentOf = (when: When, now: number): Moment =>
  'minutesAgo' in when ? localMoment(now - when.minutesAgo * MINUTE_MS) : { at: when.at, offset: when.offset };

/** Binds the sheets only. An entry that came with such a time, as `original`, can keep it. */
export const isTooLate = ({ at }: Moment, now: number, original?: Moment): boolean =>
  at > now + FUTURE_ALLOWANCE_MS && at !== original?.at;

/** "HH:mm" */
export const timeText = (moment: Moment): string => clockText(moment).slice(11);

/** The clock reading of a time within a day. Before the hour at which days start, that is in the night after its date. */
export const clockOn = (day: Day, time: string, dayStartHour: number): string =>
  `${Number(time.slice(0, 2)) < dayStartHour ? addDays(day, 1) : day}T${time}`;

/** Now, or when another day is on screen, the present time of day on that day. */
export function defaultWhen(day: Day | undefined, now: number, dayStartHour: number): When {
  const moment = localMoment(now);
  if (!day || day === dayOf(moment, dayStartHour)) return NOW;
  return momentAtClock(clockOn(day, timeText(moment), dayStartHour));
}

const isLocal = ({ at, offset }: Moment): boolean => localMoment(at).offset === offset;

/**
 * Gives a moment another clock reading. One made in another time zone stays in that zone, and one in the hour that is
 * repeated when the clocks go back stays in its own.
 */
export function withClock(moment: Moment, text: string): Moment {
  const atSameOffset = momentAtClock(text, moment.offset);
  return isLocal(atSameOffset) || !isLocal(moment) ? atSameOffset : momentAtClock(text);
}
