import type { NamedFood } from '../../evidence/triggers/result';
import type { DiarySlice } from '../../diary/slice';
import { dayNumber, lastDays, type Day, type DayRange } from '../../time/day';
import { comparisonFacts, startFacts, streakFacts, type InsightFact } from './facts';

/** Puts a fact into words. It sees only the fact's own figures, and must say nothing beyond them. */
export interface InsightTextProvider {
  textFor(fact: InsightFact): string;
}

export interface DailyInsight {
  day: Day;
  kind: InsightFact['kind'];
  text: string;
}

export const insightRange = (today: Day): DayRange => lastDays(28, today);

/** The kinds take turns from day to day, as do the facts of each kind. Takes the slice for `insightRange`. */
export function dailyInsight(
  slice: DiarySlice,
  likelyTriggers: readonly NamedFood[],
  provider: InsightTextProvider,
): DailyInsight | null {
  const day = slice.range.to;
  const triggerFacts = likelyTriggers.map((trigger) => ({ kind: 'trigger', trigger }) as const);
  const kinds = [streakFacts(slice, day), comparisonFacts(slice, day), triggerFacts].filter(({ length }) => length);
  const turn = dayNumber(day);
  const facts = kinds[turn % kinds.length];
  const fact = facts ? facts[Math.floor(turn / kinds.length) % facts.length] : startFacts(slice)[0];
  return fact ? { day, kind: fact.kind, text: provider.textFor(fact) } : null;
}
