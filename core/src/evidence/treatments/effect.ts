import type { DiarySlice } from '../../diary/slice';
import { meanOf } from '../../figures/finding';
import type { Job } from '../../job';
import { addDays, dayCount, dayNumber, overlapOf, type Day, type DayRange } from '../../time/day';
import { readSigns } from '../signs/read';
import { studyOf } from '../study';
import { measuresOf, type Daily, type Measure } from './measures';
import { shiftOf } from './shift';

export const DAYS_AFTER = 28;

/** How far back the usual ups and downs are looked for. */
const DAYS_BEFORE = 182;

const LEAST = { daysAfter: 14, knownDays: 5, daysOfHistory: 21, shareOfDaysTroubled: 0.2 };

/** The day of a step, and those of the same treatment's steps around it. */
export interface Turn {
  day: Day;
  previousDay?: Day | null;
  nextDay?: Day | null;
}

export interface SignEffect extends Pick<Measure, 'change' | 'unit'> {
  /** The mean readings of the four weeks before, and of the days after. */
  before: number;
  after: number;
  /** Null is no more than the usual ups and downs. */
  shift: 'better' | 'worse' | null;
  /** Whether the days after were easier than the four weeks before, for whatever reason. */
  hasEased: boolean;
  /** The readings of those days, for a chart. */
  days: { before: Daily; after: Daily };
}

export type Answer =
  /** More than the usual ups and downs. */
  | 'better'
  | 'worse'
  | 'mixed'
  /** Within them, whether or not the days after were easier. */
  | 'usual'
  /** The diary before it is too short to show them. */
  | 'shortHistory'
  | 'tooEarly'
  /** The treatment changed again too soon. */
  | 'tooBrief'
  | 'fewDays'
  | 'noTrouble';

export interface Effect {
  answer: Answer;
  /** The days after that are judged, to come or not. */
  after: DayRange;
  /** Those that trouble this person: any that shifted, then blood and those they named, then the most frequent. */
  signs: SignEffect[];
}

function afterOf({ day, nextDay }: Turn): DayRange {
  const last = addDays(day, DAYS_AFTER - 1);
  return { from: day, to: nextDay && nextDay <= last ? addDays(nextDay, -1) : last };
}

/** What `effectOf` needs. Today is not over, and is left out. */
export function effectRange(turn: Turn, today: Day): DayRange {
  const [from, { to }] = [addDays(turn.day, -DAYS_BEFORE), afterOf(turn)];
  return overlapOf({ from, to }, { from: turn.previousDay ?? from, to: addDays(today, -1) });
}

const known = (days: Daily) => days.filter((value) => value !== null);
const shareTroubled = (burdens: Daily) => meanOf(known(burdens).map((burden) => Number(burden > 0))) ?? 0;

/** Before and after one step. Takes the slice for `effectRange`. */
export function* effectOf(turn: Turn, slice: DiarySlice): Job<Effect> {
  const [study, after] = [studyOf(slice), afterOf(turn)];
  const start = dayNumber(turn.day) - study.firstDay;
  const between = (days: Daily, from: number, to: number) =>
    Array.from({ length: to - from }, (_, place) => days[start + from + place] ?? null);
  const sides = (days: Daily, daysBefore = DAYS_AFTER) => ({
    before: between(days, -daysBefore, 0),
    after: between(days, 0, dayCount(after)),
  });

  const measures = measuresOf(yield* readSigns(study), study.days.length).filter(({ readings }) =>
    Object.values(sides(readings)).every((side) => known(side).length >= LEAST.knownDays),
  );
  const isOver = slice.range.to >= after.to;
  const unjudged =
    dayCount(after) < LEAST.daysAfter ? 'tooBrief' : !isOver ? 'tooEarly' : !measures.length ? 'fewDays' : null;

  const signs = measures.flatMap(({ change, isMain, unit, readings, burdens }) => {
    const [days, near, all] = [sides(readings), sides(burdens), sides(burdens, DAYS_BEFORE)];
    const trouble = Math.max(shareTroubled(near.before), shareTroubled(near.after));
    if (trouble < LEAST.shareOfDaysTroubled || !wasTracked(change, all.before)) return [];
    const mean = (side: Daily) => meanOf(known(side)) ?? 0;
    const history = all.before.length - all.before.findIndex((burden) => burden !== null);
    const isJudged = !unjudged && history >= LEAST.daysOfHistory;
    const hasEased = mean(near.after) < mean(near.before);
    const found = isJudged ? shiftOf(all.before, all.after, isMain) : null;
    // The figures that are shown must bear it out.
    const shift = found === (hasEased ? 'better' : 'worse') ? found : null;
    const effect = { change, unit, before: mean(days.before), after: mean(days.after), shift, hasEased, days };
    const isChief = change === 'blood' || slice.settings.troubles.some(names(change));
    return { effect, isJudged, rank: trouble + (shift ? 2 : 0) + (isChief ? 1 : 0) };
  });

  const has = (wanted: string) => signs.some(({ effect }) => effect.shift === wanted);
  const shifted = has('better') ? (has('worse') ? 'mixed' : 'better') : has('worse') ? 'worse' : null;
  const otherwise = !signs.length ? 'noTrouble' : signs.some(({ isJudged }) => isJudged) ? 'usual' : 'shortHistory';
  return {
    answer: unjudged ?? shifted ?? otherwise,
    after,
    signs: signs.sort((a, b) => b.rank - a.rank).map(({ effect }) => effect),
  };
}

const ALWAYS_TRACKED: string[] = ['looser', 'harder', 'moreStools', 'fewerStools', 'pain', 'bloating', 'nausea'];

/** A detail that was first ticked after the step may only have been found then. */
const wasTracked = (change: Measure['change'], before: Daily) =>
  ALWAYS_TRACKED.includes(change) || before.some(Boolean);

const TROUBLES: Partial<Record<string, string[]>> = {
  loose: ['looser'],
  constipation: ['harder', 'fewerStools'],
  gas: ['moreGas'],
};

/** Whether a trouble that the user named is this sign. */
const names = (change: Measure['change']) => (trouble: string) =>
  change === trouble || change === `felt:${trouble}` || Boolean(TROUBLES[trouble]?.includes(change));
