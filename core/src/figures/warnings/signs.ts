import type { Amount } from '../../diary/records/measurement';
import type { Day } from '../../time/day';

/** The most urgent first. */
export const SIGNS = [
  'feverAndBlood',
  'manyBloody',
  'black',
  'bloodyDiarrhoea',
  'gapWithPain',
  'badVomiting',
  'feverInIbd',
  'severePain',
  'vomiting',
  'blood',
  'weightLoss',
  'lastingChange',
] as const;
export type Sign = (typeof SIGNS)[number];

export type Change = 'looser' | 'harder' | 'moreOften' | 'lessOften';

export type VomitingReason = 'noStool' | 'pain' | 'days' | 'often' | 'severe' | 'ibd';

/** What the diary showed, for the card to say. */
export type Seen =
  | { sign: 'feverAndBlood'; day: Day; count: number; fever: Amount }
  | { sign: 'feverInIbd'; day: Day; fever: Amount }
  | { sign: 'manyBloody'; day: Day; count: number }
  | { sign: 'black'; day: Day }
  | { sign: 'bloodyDiarrhoea'; day: Day; bloodAlone: boolean }
  | { sign: 'gapWithPain'; days: number }
  | { sign: 'severePain'; day: Day; strength: number }
  | { sign: 'badVomiting'; day: Day; reason: VomitingReason }
  | { sign: 'vomiting'; day: Day }
  | { sign: 'blood'; day: Day }
  | { sign: 'weightLoss'; before: Amount & { day: Day }; after: Amount & { day: Day }; share: number }
  | { sign: 'lastingChange'; change: Change };

/** One time that a sign was met. */
export interface Occurrence {
  seen: Seen;
  /** The entry or day that met it. */
  id: string;
  at: number;
  /** Higher is worse. A worse one warns even while its sign is quiet. */
  grade: number;
}

export const isImported = (record: { importId?: string; source?: string }): boolean =>
  record.importId !== undefined || record.source === 'import';
