import type { NamedFood } from '../../evidence/triggers/result';
import { areMostKnown, dayLogs, isLogged, type DayLog } from '../../diary/days';
import { firstUsesIn } from '../../diary/details';
import { narrow, type DiarySlice } from '../../diary/slice';
import { isNormalDay, typesOn } from '../bristolFigures';
import { runEndingOn } from '../runs';
import { hadBlood } from '../signs';
import { summarise, type Summary } from '../summary';
import { addDays, lastDays, type Day } from '../../time/day';

/** `orMore`: the streak began before the days that were read. */
export type StreakFact = { kind: 'streak'; of: 'normal' | 'logged'; days: number; orMore: boolean };

/** For a diary that has nothing else to tell yet. */
export type StartFact = { kind: 'streak'; of: 'start'; days: number };

/** The last seven full days against the seven before. */
export type ComparisonFact = { kind: 'comparison'; of: keyof typeof MEASURES; recent: number; before: number };

export type TriggerFact = { kind: 'trigger'; trigger: NamedFood };

export type InsightFact = StreakFact | StartFact | ComparisonFact | TriggerFact;

const LEAST_STREAK = 3;

/** Of days in a week, and of stools behind a share. */
const LEAST_SAMPLE = 4;

const MEASURES = {
  normalShare: ({ bristol }: Summary) => (bristol.observed >= LEAST_SAMPLE ? bristol.bands.normal.share : null),
  stoolsADay: ({ stools, days }: Summary) => (areMostKnown(days.forRates, days.inRange) ? stools.perDay : null),
  gasADay: ({ gas, days }: Summary) => (areMostKnown(days.forRates, days.inRange) ? gas.perDay : null),
};

/** A day with blood or a black stool is never part of good news. */
const isNormal = (log: DayLog) => isNormalDay(log) && !hadBlood(log);

export function streakFacts(slice: DiarySlice, today: Day): StreakFact[] {
  const logs = dayLogs(slice);
  const todayLog = logs.find(({ day }) => day === today);
  const streak = (of: StreakFact['of'], passes: (log: DayLog) => boolean, todayCounts: boolean): StreakFact => {
    const run = runEndingOn(logs, todayCounts ? today : addDays(today, -1), passes);
    return { kind: 'streak', of, days: run.length, orMore: run[0]?.day === slice.range.from };
  };
  // A day that has only begun breaks no streak.
  const isTodayJudged = todayLog !== undefined && (typesOn(todayLog).length > 0 || hadBlood(todayLog));
  return [
    streak('normal', isNormal, isTodayJudged),
    streak('logged', isLogged, todayLog ? isLogged(todayLog) : false),
  ].filter(({ days }) => days >= LEAST_STREAK);
}

export function comparisonFacts(slice: DiarySlice, today: Day): ComparisonFact[] {
  const firstUses = firstUsesIn([...slice.events, ...slice.checkIns], slice.settings.dayStartHour);
  const week = (daysBack: number) => summarise(narrow(slice, lastDays(7, addDays(today, -daysBack))), firstUses);
  const [last, previous] = [week(1), week(8)];
  if (Math.min(last.days.forRates, previous.days.forRates) < LEAST_SAMPLE) return [];
  return (Object.keys(MEASURES) as ComparisonFact['of'][]).flatMap((of) => {
    const [recent, before] = [MEASURES[of](last), MEASURES[of](previous)];
    return recent === null || before === null || recent + before === 0
      ? []
      : { kind: 'comparison', of, recent, before };
  });
}

export function startFacts(slice: DiarySlice): StartFact[] {
  const days = dayLogs(slice).filter(isLogged).length;
  return days ? [{ kind: 'streak', of: 'start', days }] : [];
}
