import type { Day } from '@gut-diary/core/time/day';
import { HOUR_MS, wallClock, type Moment } from '@gut-diary/core/time/moment';
import type { Month } from '@gut-diary/core/time/month';
import { locale } from '@/platform/locale';

/** Formats dates whose UTC fields hold the reading to show. Formatters are slow to make, so each is made once. */
function dates(options: Intl.DateTimeFormatOptions, tag = locale.tag) {
  let format: Intl.DateTimeFormat | undefined;
  return (date: Date | string) =>
    (format ??= new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' })).format(new Date(date));
}

function numbers(options: Intl.NumberFormatOptions) {
  let format: Intl.NumberFormat | undefined;
  return (value: number) => (format ??= new Intl.NumberFormat(locale.tag, options)).format(value);
}

/** 6 Jan */
export const formatDay: (day: Day) => string = dates({ day: 'numeric', month: 'short' });

/** 6 Jan 2027 */
export const formatDate: (day: Day) => string = dates({ day: 'numeric', month: 'short', year: 'numeric' });

/** Wednesday 6 January */
export const formatLongDay: (day: Day) => string = dates({ weekday: 'long', day: 'numeric', month: 'long' });

/** 6 January, in the language of the label that it is spoken in. */
export const formatSpokenDay: (day: Day) => string = dates({ day: 'numeric', month: 'long' }, 'en-GB');

/** January 2027 */
export const formatMonth: (month: Month) => string = dates({ month: 'long', year: 'numeric' });

/** January */
export const formatMonthName: (month: Month) => string = dates({ month: 'long' });

/** Jan */
export const formatShortMonth: (month: Month) => string = dates({ month: 'short' });

const weekdays = { long: dates({ weekday: 'long' }), short: dates({ weekday: 'short' }) };

/** 0 is Sunday, as 4 January 1970 was. */
export const formatWeekday = (weekday: number, length: 'long' | 'short'): string =>
  weekdays[length](new Date(Date.UTC(1970, 0, 4 + weekday)));

const clock = dates({
  hour: 'numeric',
  minute: '2-digit',
  ...(locale.uses24hourClock === null ? {} : { hourCycle: locale.uses24hourClock ? 'h23' : 'h12' }),
});

/** The time on the clock where it happened. */
export const formatTime = (moment: Moment): string => clock(wallClock(moment));

export const formatHour = (hour: number): string => formatTime({ at: hour * HOUR_MS, offset: 0 });

/** At most one decimal. */
export const formatNumber = numbers({ maximumFractionDigits: 1 });

/** Always two decimals. */
export const formatDecimal = numbers({ minimumFractionDigits: 2, maximumFractionDigits: 2 });

/** Takes a share from 0 to 1. */
export const formatPercent = numbers({ style: 'percent' });
