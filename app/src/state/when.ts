import { dayOf } from '@gut-diary/core/time/day';
import { localMoment, type Moment } from '@gut-diary/core/time/moment';
import { defaultWhen, hasLapsed, isTooLate, momentOf, type When } from '@gut-diary/core/time/when';
import { savedText } from '@/text/when';
import { useNow } from './clock';
import { useProfile } from './diary';
import { touchSheet, type SheetState } from './sheets';

/** The time on a sheet, for a new entry or for the `original` that it edits. */
export function useWhen(sheet: SheetState, original?: Moment) {
  const { dayStartHour } = useProfile().settings;
  const now = Math.max(useNow(), sheet.chosenAt);
  const dayAt = (at: number) => dayOf(localMoment(at), dayStartHour);

  const chosen = sheet.when ?? original ?? defaultWhen(sheet.day, sheet.openedAt, dayStartHour);
  const isStale = 'minutesAgo' in chosen && hasLapsed(sheet.chosenAt, now);
  // A sheet that was left half filled in keeps its time, and shows it. An untouched one moves on with the clock.
  const keepsTime = isStale && Boolean(sheet.changes ?? original);
  const moment = momentOf(chosen, isStale && !keepsTime ? now : sheet.chosenAt);
  const isFuture = isTooLate(moment, now, original);

  const page = original ? dayOf(original, dayStartHour) : sheet.day;
  // Home, and today's page, move on at midnight.
  const dayOnScreen = !page || page === dayAt(sheet.openedAt) || sheet.reopened ? dayAt(now) : page;

  return {
    moment,
    day: dayOf(moment, dayStartHour),
    /** The picker says so, and nothing may be saved. */
    isFuture,
    /** The sheet was left open, and "Now" no longer means what it did. */
    isStale,
    /** The toast for what was saved. It names the day, unless that is the one on screen. */
    saved(what: string, at = moment): string {
      const day = dayOf(at, dayStartHour);
      return savedText(what, day === dayOnScreen ? undefined : { day, today: dayAt(now) });
    },
    /** The props of `WhenPicker`. */
    picker: {
      value: keepsTime ? moment : chosen,
      moment,
      now,
      isFuture,
      dayStartHour,
      onPage: page !== undefined,
      onChange: (when: When) => touchSheet(() => ({ when, chosenAt: Date.now() })),
    },
  };
}
