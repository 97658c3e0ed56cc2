export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An instant, and what the clocks said where it happened. */
export interface Moment {
  /** Milliseconds since 1970, UTC. */
  at: number;
  /** Minutes east of UTC. */
  offset: number;
}

let offsetAt = (at: number): number => 0 - new Date(at).getTimezoneOffset();

/** For an engine whose `Date` misses a change of time zone. All local time in the app comes from this one function. */
export function takeOffsetsFrom(minutesEastAt: (at: number) => number): void {
  offsetAt = minutesEastAt;
}

/** The instant as this device's time zone shows it. */
export const localMoment = (at: number): Moment => ({ at, offset: offsetAt(at) });

/**
 * This device's offset when its clock showed `reading`, which is given as if in UTC. A reading that a clock change
 * skips or repeats takes the offset from before the change.
 */
export function offsetAtClock(reading: number): number {
  const offsetIf = (offset: number) => offsetAt(reading - offset * MINUTE_MS);
  const before = offsetAt(reading - DAY_MS);
  const after = offsetIf(before);
  return after === before || offsetIf(after) !== after ? before : after;
}

/** A date whose UTC fields read as the clock did at that moment. */
export const wallClock = ({ at, offset }: Moment): Date => new Date(at + offset * MINUTE_MS);

/** The clock time in hours, from 0 up to 24. */
export const hourOfDay = ({ at, offset }: Moment): number =>
  ((((at + offset * MINUTE_MS) % DAY_MS) + DAY_MS) % DAY_MS) / HOUR_MS;

/** The clock reading as "YYYY-MM-DDTHH:mm". */
export const clockText = (moment: Moment): string => wallClock(moment).toISOString().slice(0, 16);

/** Reads "YYYY-MM-DDTHH:mm" on this device's clock, or at `offset` when one is given. */
export function momentAtClock(text: string, offset?: number): Moment {
  const reading = Date.parse(`${text}Z`);
  const at = reading - (offset ?? offsetAtClock(reading)) * MINUTE_MS;
  return offset === undefined ? localMoment(at) : { at, offset };
}
