import { dayLogs } from '../../diary/days';
import type { DiarySlice } from '../../diary/slice';
import { addDays, dayOf, type Day, type DayRange } from '../../time/day';
import { DAY_MS, type Moment } from '../../time/moment';
import { bleeding } from './bleeding';
import { gapWithPain } from './gapWithPain';
import { CHANGE_LOOKBACK_DAYS, lastingChange } from './lastingChange';
import { SIGNS, type Occurrence, type Seen, type Sign } from './signs';

/** A local key, so each device warns once. The number is the format's version. */
export const DISMISSALS_KEY = 'warnings.1';

interface Dismissal {
  at: number;
  grade: number;
  /** The occurrences that the user has been told of. */
  keys: string[];
}

export type Dismissals = Partial<Record<Sign, Dismissal>>;

export interface Warning {
  seen: Seen;
  /** To be merged into the stored dismissals when the user puts the card away. */
  dismissals: Dismissals;
}

/** For how long after a dismissal a new occurrence that is no worse brings no card. */
const QUIET_DAYS: Record<Sign, number | null> = {
  manyBloody: null,
  black: null,
  bloodyDiarrhoea: 7,
  gapWithPain: 7,
  blood: 21,
  lastingChange: 56,
};

/** Milder signs whose advice a card includes: they wait behind it, and are dismissed with it. */
const COVERS: Partial<Record<Sign, Sign[]>> = { manyBloody: ['bloodyDiarrhoea', 'blood'], bloodyDiarrhoea: ['blood'] };

/** Runs to tomorrow, since after a flight west the latest entries lie there. */
export const warningRange = (today: Day): DayRange => ({
  from: addDays(today, -CHANGE_LOOKBACK_DAYS),
  to: addDays(today, 1),
});

const keyOf = ({ id, grade }: Occurrence) => `${id} ${grade}`;

const worstOf = (occurrences: Occurrence[]) => Math.max(1, ...occurrences.map(({ grade }) => grade));

function isNews(occurrence: Occurrence, dismissal: Dismissal | undefined, now: number): boolean {
  if (!dismissal) return true;
  if (dismissal.keys.includes(keyOf(occurrence))) return false;
  const quietDays = QUIET_DAYS[occurrence.seen.sign];
  // A dismissal dated in the future came from a wrong clock, and must not silence anything.
  if (quietDays === null || dismissal.at > now + DAY_MS) return true;
  return occurrence.grade > dismissal.grade || occurrence.at >= dismissal.at + quietDays * DAY_MS;
}

/** The cards to show, the most urgent first. Takes the slice for `warningRange`. */
export function warningsFor(slice: DiarySlice, dismissed: Dismissals, moment: Moment): Warning[] {
  const { dayStartHour, usualStoolsADay } = slice.settings;
  const [logs, today, now] = [dayLogs(slice), dayOf(moment, dayStartHour), moment.at];
  const occurrences = [
    ...bleeding(slice, now),
    ...gapWithPain(logs, today, now),
    ...lastingChange(logs, usualStoolsADay, today, now),
  ];
  const all = (sign: Sign) => occurrences.filter(({ seen }) => seen.sign === sign);
  const news = (sign: Sign) => all(sign).filter((occurrence) => isNews(occurrence, dismissed[sign], now));
  const dismissal = (sign: Sign, graded: Occurrence[]) =>
    [sign, { at: now, grade: worstOf(graded), keys: all(sign).map(keyOf) }] as const;

  const covered = new Set<Sign>();
  return SIGNS.flatMap((sign) => {
    const fresh = news(sign);
    const latest = fresh.at(-1);
    if (!latest || covered.has(sign)) return [];
    const milder = COVERS[sign] ?? [];
    for (const other of milder) covered.add(other);
    // Blood no heavier than that in the diarrhoea is not news either.
    const along = milder.map((other) => dismissal(other, [...all(other), ...all('bloodyDiarrhoea')]));
    const dismissals = [dismissal(sign, fresh), ...along];
    return { seen: latest.seen, dismissals: Object.fromEntries(dismissals) };
  });
}
