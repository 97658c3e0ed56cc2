import { DAY_MS, localMoment, MINUTE_MS, offsetAtClock, type Moment } from '../../../time/moment';
import { reasons } from '../messages';
import { Unplaceable } from '../problems';
import type { DateOrder } from '../questions';
import { NOON, parseClock, partOfDay, type Clock } from './clock';
import { parseDate, type WrittenDate } from './date';

export interface When extends Moment {
  approximate: boolean;
  /** The minute as the file gives it, so that it is the same on a device in any time zone. */
  minute: number;
}

/** A time with no offset is read on this device's clock as it stood on that date. */
export function whenAt({ midnight }: WrittenDate, { sinceMidnight, offset, approximate = false }: Clock): When {
  const reading = midnight + sinceMidnight;
  const east = offset ?? offsetAtClock(reading);
  const minute = Math.floor(reading / MINUTE_MS) - (offset ?? 0);
  return { at: reading - east * MINUTE_MS, offset: east, approximate, minute };
}

/** Nothing is known of it but its day. */
export const isWholeDay = ({ approximate, minute }: When): boolean =>
  approximate && (minute * MINUTE_MS) % DAY_MS === NOON.sinceMidnight;

/** For a file that gives all its times in UTC, and so does not say what the clock showed. */
export const inDeviceZone = (when: When): When => ({ ...when, ...localMoment(when.at) });

export function readDate(cell: string, order: DateOrder): WrittenDate {
  const date = parseDate(cell, order);
  if (!date) throw new Unplaceable(cell ? reasons.badDate(cell) : reasons.noDate());
  return date;
}

/** Null for an empty cell. */
export function readClock(cell: string): Clock | null {
  const clock = cell ? (parseClock(cell) ?? partOfDay(cell)) : null;
  if (cell && !clock) throw new Unplaceable(reasons.badTime(cell));
  return clock;
}

/** With no time in either cell, it is about noon. */
export function readWhen(dateCell: string, order: DateOrder, clockCell = ''): When {
  const date = readDate(dateCell, order);
  return whenAt(date, readClock(clockCell) ?? date.clock ?? NOON);
}
