// Every date and number that is shown or printed, as the current voice writes it.
import { plural, t } from '@lingui/core/macro';
import type { Day, DayRange } from '../time/day';
import { DAY_MS, HOUR_MS, MINUTE_MS, wallClock, type Moment } from '../time/moment';
import type { Month } from '../time/month';
import { currentVoice, LANGUAGES, type Voice } from './i18n';

/** Formatters are slow to make, so each is made once for a voice. */
function perVoice<T extends object>(make: (voice: Voice) => T): () => T {
  const made = new WeakMap<Voice, T>();
  return () => {
    const voice = currentVoice();
    if (!made.has(voice)) made.set(voice, make(voice));
    return made.get(voice) as T;
  };
}

/** The diary's days and months are Gregorian, whichever calendar a locale prefers. */
const dateFormat = (locale: string, options: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat(locale, { ...options, calendar: 'gregory', timeZone: 'UTC' });

/** Formats dates whose UTC fields hold the reading to show. */
function dates(options: Intl.DateTimeFormatOptions, localeOf = ({ locale }: Voice) => locale) {
  const format = perVoice((voice) => dateFormat(localeOf(voice), options));
  return (date: Date | string) => format().format(new Date(date));
}

function numbers(options: Intl.NumberFormatOptions) {
  const format = perVoice(({ locale }) => new Intl.NumberFormat(locale, options));
  // A half rounds up, as a reader would round it, though binary may hold it as a little less.
  return (value: number) => format().format(value * (1 + 1e-12));
}

/** 6 Jan */
export const formatDay: (day: Day) => string = dates({ day: 'numeric', month: 'short' });

/** 6 Jan 2027 */
export const formatDate: (day: Day) => string = dates({ day: 'numeric', month: 'short', year: 'numeric' });

/** 6 Jan 27 */
export const formatShortDate: (day: Day) => string = dates({ day: 'numeric', month: 'short', year: '2-digit' });

/** Wed, 6 Jan 2027 */
export const formatWeekdayDate: (day: Day) => string = dates({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

/** 6 Jan 2027 to 9 Jan 2027 */
export function formatDates(range: DayRange): string {
  const [from, to] = [formatDate(range.from), formatDate(range.to)];
  return from === to ? from : t`${from} to ${to}`;
}

/** Wednesday 6 January */
export const formatLongDay: (day: Day) => string = dates({ weekday: 'long', day: 'numeric', month: 'long' });

/** 6 January, the same in every region, as a day's spoken name. */
export const formatSpokenDay: (day: Day) => string = dates(
  { day: 'numeric', month: 'long' },
  ({ language }) => LANGUAGES[language].locale,
);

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

const clock = perVoice(({ locale, uses24hourClock }) =>
  dateFormat(locale, {
    hour: 'numeric',
    minute: '2-digit',
    ...(uses24hourClock === null ? {} : { hourCycle: uses24hourClock ? 'h23' : 'h12' }),
  }),
);

/** The time on the clock where it happened. */
export const formatTime = (moment: Moment): string => clock().format(wallClock(moment));

export const formatHour = (hour: number): string => formatTime({ at: hour * HOUR_MS, offset: 0 });

/** At most one decimal. */
export const formatNumber = numbers({ maximumFractionDigits: 1 });

/** Always one decimal. */
export const formatTenths = numbers({ minimumFractionDigits: 1, maximumFractionDigits: 1 });

/** Always two decimals. */
export const formatDecimal = numbers({ minimumFractionDigits: 2, maximumFractionDigits: 2 });

/** A reading, with the decimals that it was given with. */
export const formatMeasured = numbers({ maximumFractionDigits: 4, useGrouping: false });

export const formatThousandths = numbers({ minimumFractionDigits: 3, maximumFractionDigits: 3 });

/** +0.31, −0.05 or 0.00 */
export function formatSigned(value: number): string {
  const size = formatDecimal(Math.abs(value));
  return size === formatDecimal(0) ? size : `${value < 0 ? '−' : '+'}${size}`;
}

const percent = numbers({ style: 'percent' });

/** Takes a share from 0 to 1. What happened is never rounded to 0%, nor what did not always happen to 100%. */
export function formatPercent(share: number): string {
  if (share > 0 && share < 0.005) return `<${percent(0.01)}`;
  return share >= 0.995 && share < 1 ? `>${percent(0.99)}` : percent(share);
}

/** 25 min, 3 h or 4 days */
export function formatDuration(ms: number): string {
  const [minutes, hours, days] = [
    Math.max(1, Math.round(ms / MINUTE_MS)),
    Math.round(ms / HOUR_MS),
    Math.floor(ms / DAY_MS),
  ];
  if (minutes < 60) return t`${minutes} min`;
  return days < 2 ? t`${hours} h` : plural(days, { one: '# day', other: '# days' });
}
