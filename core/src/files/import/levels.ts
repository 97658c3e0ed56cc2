// Another diary's rating, as a share of its worst from 0 to 1, on each of this diary's scales.

/** From none (0) to severe (3). */
export const gradeOf = (share: number): number => Math.ceil(share * 3);

export const stressOf = (share: number): number => Math.round(share * 4);

/** From 1 to 10, and of the same grade: 2 of 3 is moderate, so it is 6 and not 7. */
export const severityOf = (share: number): number =>
  Math.max(1, Math.min(Math.round(share * 10), Math.floor((gradeOf(share) * 10) / 3)));

/** The symptoms that a check-in rates. */
export const DAY_LEVELS = ['pain', 'bloating', 'nausea'] as const;

type DayLevel = (typeof DAY_LEVELS)[number];

export const isDayLevel = (name: string): name is DayLevel => DAY_LEVELS.some((level) => level === name);

export const dayLevelOf = (name: DayLevel, share: number): number =>
  name === 'pain' ? Math.round(share * 10) : gradeOf(share);
