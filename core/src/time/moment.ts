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

/** The instant as this device's time zone shows it. */
export const localMoment = (at: number): Moment => ({ at, offset: 0 - new Date(at).getTimezoneOffset() });

/** A date whose UTC fields read as the clock did at that moment. */
export const wallClock = ({ at, offset }: Moment): Date => new Date(at + offset * MINUTE_MS);

/** The clock time in hours, from 0 up to 24. */
export const hourOfDay = ({ at, offset }: Moment): number =>
  ((((at + offset * MINUTE_MS) % DAY_MS) + DAY_MS) % DAY_MS) / HOUR_MS;

/** The clock reading as "YYYY-MM-DDTHH:mm". */
export const clockText = (moment: Moment): string => wallClock(moment).toISOString().slice(0, 16);

/** Reads "YYYY-MM-DDTHH:mm" on this device's clock, or at `offset` when one is given. */
export const momentAtClock = (text: string, offset?: number): Moment =>
  offset === undefined ? localMoment(Date.parse(text)) : { at: Date.parse(`${text}Z`) - offset * MINUTE_MS, offset };
