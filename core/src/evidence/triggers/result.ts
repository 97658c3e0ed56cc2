import type { Component } from '../../food/components';
import type { FactorId } from '../circumstances';
import type { Link } from '../counts/link';
import type { Interval, Tally } from '../stats/proportions';
import { lastDays, type Day, type DayRange } from '../../time/day';

/** Nothing is rated before this many logged days. */
export const DAYS_NEEDED = 14;

/** A food is rated once it has this many entries with it, and as many without. */
export const ENTRIES_NEEDED = 5;

/** The analysis looks at the last 12 months. */
export const analysisRange = (lastDay: Day): DayRange => lastDays(365, lastDay);

export type Evidence = 'likely' | 'possible' | 'unclear' | 'unlikely';

export const standsOut = ({ evidence }: { evidence: Evidence }): boolean =>
  evidence === 'likely' || evidence === 'possible';

/** Why the diary cannot say more about a food. Other foods are given by their ids. */
export type Doubt =
  | { kind: 'eatenTogether'; other: string }
  /** It may be `food` itself or its one part, or either of its two. `instead` has a part without the food. */
  | { kind: 'whichPart'; food: string; parts: string[]; instead: string | null }
  /** It brings the other, or is brought by it, and the two are rated as one. */
  | { kind: 'inFamily'; other: string }
  | { kind: 'eatenDaily' }
  | { kind: 'onlyRecalled' }
  | { kind: 'fewTimes'; times: number }
  /** Its food test outweighs the rest of the diary. */
  | { kind: 'testConfirmed' | 'testCleared' }
  /** So do its challenges in the low-FODMAP programme. */
  | { kind: 'challengeFailed' | 'challengePassed' };

interface Food {
  /** Of a chip, a FODMAP group or an ingredient: see foods/names.ts. */
  foodId: string;
  /** The components that it brings, or is. */
  parts: Component[];
  eventsWith: number;
  eventsWithout: number;
}

export interface RatedFood extends Food {
  evidence: Evidence;
  /** The model's probability that the food is a trigger. It orders the list. */
  chance: number;
  /** The share of abnormal entries with the food active, minus the share without: from -1 to 1. */
  score: number;
  scoreRange: Interval;
  /** Where too few events fall in its digestion hours, the score takes entries of any kind, in the delay found or those hours. */
  scoredOn: 'events' | 'delay' | 'anyKind';
  /** Null where nothing points to one. */
  link: Link | null;
  doubt: Doubt | null;
  /** The ingredients that a component mostly came from. */
  sources: string[];
  needsLargePortion: boolean;
}

/** For showing, and never for storing. */
export type NamedFood = RatedFood & { food: string };

export interface UnratedFood extends Food {
  /** Too few entries with it, too few without it, or gluten in coeliac disease. */
  reason: 'fewWith' | 'fewWithout' | 'coeliac';
}

export interface Factor {
  id: FactorId;
  evidence: Evidence;
  /** Abnormal entries with higher stress, after a poor night or around a period, and otherwise. */
  withIt: Tally;
  without: Tally;
}

/** Plain data, so that it can be stored as JSON. */
export interface Analysis {
  range: DayRange;
  /** Not counting those left out. Under `DAYS_NEEDED` the lists are empty. */
  loggedDays: number;
  /** Some were typed, so naming its foods takes the catalogue. */
  hasMeals: boolean;
  leftOutDays: number;
  /** Those of them that would count as logged. */
  leftOutLoggedDays: number;
  /** The strongest evidence first. */
  triggers: RatedFood[];
  unrated: UnratedFood[];
  /** Those with enough entries on both sides. */
  factors: Factor[];
}
