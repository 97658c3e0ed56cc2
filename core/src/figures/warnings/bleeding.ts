import { observedBristol } from '../../diary/bristol';
import type { BloodGrade, GutEvent } from '../../diary/records/event';
import type { DiarySlice } from '../../diary/slice';
import { dayOf } from '../../time/day';
import { DAY_MS } from '../../time/moment';
import { isImported, type Occurrence, type Seen } from './signs';

/** Truelove and Witts's count for severe colitis. */
const MANY = 6;

/** An entry made here warns even if it was backdated, while a file's entries are history almost at once. */
const RECENT_DAYS = { own: 14, imported: 2 };

const GRADES: Record<BloodGrade, number> = { streaks: 1, ungraded: 1, obvious: 2, alone: 3 };

const isRecent = (stool: GutEvent, now: number) =>
  now - stool.at <= RECENT_DAYS[isImported(stool) ? 'imported' : 'own'] * DAY_MS;

/** Blood and black stools, in time order. */
export function bleeding({ events, settings }: DiarySlice, now: number): Occurrence[] {
  const marked = events.filter(({ kind, blood, black }) => kind !== 'gas' && (blood || black));
  return marked
    .filter((stool) => isRecent(stool, now))
    .flatMap((stool) => {
      const { id, at, blood, black } = stool;
      const day = dayOf(stool, settings.dayStartHour);
      const met = (seen: Seen, grade: number): Occurrence => ({ seen, id, at, grade });
      const found = black ? [met({ sign: 'black', day }, 1)] : [];
      if (!blood) return found;

      const bloodAlone = blood === 'alone';
      const isDiarrhoea = bloodAlone || (observedBristol(stool) ?? 0) >= 6;
      found.push(
        met(isDiarrhoea ? { sign: 'bloodyDiarrhoea', day, bloodAlone } : { sign: 'blood', day }, GRADES[blood]),
      );

      const count = marked.filter((other) => other.blood && other.at <= at && at - other.at <= DAY_MS).length;
      if (count >= MANY) found.push(met({ sign: 'manyBloody', day, count }, count));
      return found;
    });
}
