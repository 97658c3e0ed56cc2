import { dayLogs } from '../../diary/days';
import type { DiarySlice } from '../../diary/slice';
import { measurementsSince } from '../../diary/store/measurements';
import type { Reader } from '../../diary/store/reader';
import { addDays, dayOf, type Day, type DayRange } from '../../time/day';
import { DAY_MS, type Moment } from '../../time/moment';
import { bleeding } from './bleeding';
import { gapWithPain } from './gapWithPain';
import { CHANGE_LOOKBACK_DAYS, lastingChange } from './lastingChange';
import { feverAndBlood, feverInIbd, LOSS_DAYS, weightLoss } from './measured';
import { SIGNS, type Occurrence, type Seen, type Sign } from './signs';
import { severePain, vomiting } from './symptoms';

/** A local key, so each device warns once. The number is the format's version. */
export const DISMISSALS_KEY = 'warnings.1';

interface Dismissal {
  at: number;
  grade: number;
  /** The occurrences that the user has been told of. */
  keys: string[];
  /** The ids of those that brought the card. Version 0.3.1 did not keep them. */
  causes?: string[];
}

export type Dismissals = Partial<Record<Sign, Dismissal>>;

export interface Warning {
  seen: Seen;
  /** To be merged into the stored dismissals when the user puts the card away. */
  dismissals: Dismissals;
}

/** For how long after a dismissal a new occurrence that is no worse brings no card. */
const QUIET_DAYS: Record<Sign, number | null> = {
  feverAndBlood: null,
  manyBloody: null,
  black: null,
  bloodyDiarrhoea: 7,
  gapWithPain: 7,
  feverInIbd: 2,
  severePain: 14,
  badVomiting: null,
  vomiting: 7,
  blood: 21,
  weightLoss: 90,
  lastingChange: 56,
};

/** Milder signs whose advice a card includes: they wait behind it, and are dismissed with it. */
const COVERS: Partial<Record<Sign, Sign[]>> = {
  feverAndBlood: ['feverInIbd', 'manyBloody', 'bloodyDiarrhoea', 'blood'],
  manyBloody: ['bloodyDiarrhoea', 'blood'],
  bloodyDiarrhoea: ['blood'],
  gapWithPain: ['severePain'],
  badVomiting: ['severePain'],
};

const quietUntil = (sign: Sign, { at }: Dismissal) => at + (QUIET_DAYS[sign] ?? 0) * DAY_MS;

/** A day's margin for time zones, and one for the hour at which the day starts. */
const MARGIN_DAYS = 2;

/**
 * Runs to tomorrow, since after a flight west the latest entries lie there. While a lasting change is quiet, it goes
 * back to the weeks that showed it.
 */
export function warningRange(today: Day, { lastingChange: change }: Dismissals = {}): DayRange {
  const dayAt = (at: number, days: number) => addDays(dayOf({ at, offset: 0 }, 0), days);
  const isQuiet = change && today <= dayAt(quietUntil('lastingChange', change), MARGIN_DAYS);
  const shownOn = isQuiet ? dayAt(change.at, -MARGIN_DAYS) : today;
  return { from: addDays(shownOn < today ? shownOn : today, -CHANGE_LOOKBACK_DAYS), to: addDays(today, 1) };
}

/** The slice for `warningRange`, with the earlier weights that a loss, or its dismissal, is judged against. */
export async function readForWarnings(reader: Reader, range: DayRange): Promise<DiarySlice> {
  const since = addDays(range.from, -LOSS_DAYS - (QUIET_DAYS.weightLoss ?? 0));
  return { ...(await reader.slice(range)), measurements: await measurementsSince(reader, since) };
}

function occurrencesIn(slice: DiarySlice, moment: Moment): Occurrence[] {
  const { dayStartHour, usualStoolsADay, diagnoses } = slice.settings;
  const [logs, today, now] = [dayLogs({ ...slice, measurements: [] }), dayOf(moment, dayStartHour), moment.at];
  const blood = bleeding(slice, now);
  return [
    ...blood,
    ...feverAndBlood(slice, blood),
    ...feverInIbd(slice, now),
    ...weightLoss(slice, now),
    ...gapWithPain(logs, today, now),
    ...severePain(logs, today, now),
    ...vomiting(logs, diagnoses, now),
    ...lastingChange(logs, usualStoolsADay, today, now),
  ];
}

const keyOf = ({ id, grade }: Occurrence) => `${id} ${grade}`;

const worstOf = (occurrences: Occurrence[]) => Math.max(0, ...occurrences.map(({ grade }) => grade));

/**
 * The grade that a dismissal keeps quiet: that of its causes as the diary has them now. It is 0 once they have been
 * deleted or corrected, so that a mistake never silences the real thing.
 */
function quietGrade(sign: Sign, { at, grade, causes }: Dismissal, slice: DiarySlice, offset: number): number {
  const wasThere = (entry: { id: string; at: number }) => entry.at <= at || causes?.includes(entry.id);
  const [events, symptoms] = [slice.events.filter(wasThere), slice.symptoms.filter(wasThere)];
  const measurements = slice.measurements.filter(wasThere);
  const standing = occurrencesIn({ ...slice, events, symptoms, measurements }, { at, offset }).filter(
    ({ id, seen }) => (seen.sign === sign || COVERS[seen.sign]?.includes(sign)) && (causes?.includes(id) ?? true),
  );
  return Math.min(grade, worstOf(standing));
}

/** The cards to show, the most urgent first. Takes the slice of `readForWarnings`. */
export function warningsFor(slice: DiarySlice, dismissed: Dismissals, moment: Moment): Warning[] {
  const occurrences = occurrencesIn(slice, moment);
  const all = (sign: Sign) => occurrences.filter(({ seen }) => seen.sign === sign);

  function news(sign: Sign): Occurrence[] {
    const dismissal = dismissed[sign];
    const untold = all(sign).filter((occurrence) => !dismissal?.keys.includes(keyOf(occurrence)));
    // A dismissal dated in the future came from a wrong clock, and must not silence anything.
    if (!dismissal || !untold.length || QUIET_DAYS[sign] === null || dismissal.at > moment.at + DAY_MS) return untold;
    const quiet = quietGrade(sign, dismissal, slice, moment.offset);
    return untold.filter(({ at, grade }) => grade > quiet || at >= quietUntil(sign, dismissal));
  }

  const dismissal = (sign: Sign, causes: Occurrence[]): [Sign, Dismissal] => [
    sign,
    { at: moment.at, grade: worstOf(causes), keys: all(sign).map(keyOf), causes: causes.map(({ id }) => id) },
  ];

  const covered = new Set<Sign>();
  return SIGNS.flatMap((sign) => {
    const fresh = covered.has(sign) ? [] : news(sign);
    const latest = fresh.at(-1);
    if (!latest) return [];
    const milder = COVERS[sign] ?? [];
    for (const other of milder) covered.add(other);
    // Blood no heavier than that in the diarrhoea is not news either.
    const along = milder.map((other) =>
      dismissal(other, all(other).concat(other === 'blood' ? all('bloodyDiarrhoea') : [])),
    );
    const dismissals = [dismissal(sign, fresh), ...along];
    return { seen: latest.seen, dismissals: Object.fromEntries(dismissals) };
  });
}
