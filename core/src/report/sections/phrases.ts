import { symptomName } from '../../diary/records/symptom';
import { formatDay, formatShortDate } from '../../text/format';
import type { Day } from '../../time/day';
import type { Report } from '../gather';

type Part = string | false | null | undefined;

export const NOT_GIVEN = '–';

/** Items that each stand alone. */
export const listed = (parts: Part[]): string => parts.filter(Boolean).join(', ');

/** A German short date, such as "6. Jan.", brings the sentence's full stop with it. */
export const sentences = (parts: Part[]): string =>
  parts.flatMap((part) => (part ? part.replace(/(\p{L}\.)\.$/u, '$1') : [])).join(' ');

/** bloating 5/10 */
export const symptomPhrase = (name: string, strength: number | null): string =>
  strength === null ? symptomName(name) : `${symptomName(name)} ${strength}/10`;

/** A day of the period. Within a year, a day and month can mean only one date. */
export const dayIn = ({ summary }: Report, day: Day): string =>
  summary.days.inRange > 365 ? formatShortDate(day) : formatDay(day);
