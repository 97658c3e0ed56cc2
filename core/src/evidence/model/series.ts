import type { Change } from '../signs/signs';

/** The parts of a reaction: looser stools (or harder, below zero), gas, pain, and going often and in a hurry. */
export type Part = 'stool' | 'gas' | 'pain' | 'urge';

/** Something observed that a food might change. */
export interface Sign<Name = Change> {
  /** What more of it is called. */
  rise: Name;
  /** What less of it is called, where that is a trouble too. */
  fall?: Name;
  /** For a scale: how far most people's readings stray from their usual. Without it, a reading is a yes or no. */
  spread?: number;
  /** For a scale: the readings from here up, and from `lowCut` down, are those worth counting. */
  cut?: number;
  lowCut?: number;
  /** How far it moves with each part of a typical reaction: in spreads, or for a count as the logarithm of a factor. */
  with?: Partial<Record<Part, number>>;
  /** It needs a doctor, so no food is ever given as its cause. */
  isWarning?: boolean;
}

/** A moment, or a stretch of time, in elapsed hours. */
export interface Point {
  from: number;
  to: number;
  /** Counted from the first day studied. */
  day: number;
  /** At its middle. */
  clockHour: number;
  /** The entry that was made then, if it is one. */
  id: string | null;
}

/** Where signs are read, in order of `from`. Signs that share one share the work on it. */
export interface Timeline {
  /** Each entry has a grade, each slot a number of entries, and each day its worst. */
  kind: 'entries' | 'slots' | 'days';
  points: Point[];
  /** Of each point, in whole minutes, which are far quicker to work with where there is no JIT. */
  starts: number[];
  ends: number[];
  /** The latest end up to each point. Unlike the ends, these are in order. */
  reached: number[];
}

export function timelineOf(kind: Timeline['kind'], points: Point[]): Timeline {
  points.sort((a, b) => a.from - b.from);
  const starts = points.map(({ from }) => Math.round(from * 60));
  const ends = points.map(({ from, to }) => Math.max(Math.round(from * 60) + 1, Math.round(to * 60)));
  let latest = -Infinity;
  return { kind, points, starts, ends, reached: ends.map((end) => (latest = Math.max(latest, end))) };
}

/** One person's readings of one sign. This and the intakes are all that the model knows of a diary. */
export interface Series {
  sign: Sign;
  timeline: Timeline;
  /** For each point. Null is unknown. */
  values: (number | null)[];
  /** The entries that were counted, where the points are slots. */
  counted: Point[];
}
