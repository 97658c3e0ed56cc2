import type { RankingEntry } from './responses';

type Counts = Pick<RankingEntry, 'bowel_count' | 'gas_count'>;

/** Jokes, from fixed constants: 0.2 kg and 2.5 m a stool, and 15 W an episode of gas. */
export const playfulFigures = ({ bowel_count, gas_count }: Counts) => ({
  kilograms: bowel_count / 5,
  metres: bowel_count * 2.5,
  watts: gas_count * 15,
});

export type Figure = keyof ReturnType<typeof playfulFigures>;

export interface Standing extends RankingEntry {
  value: number;
  /** Equal figures share a place. */
  place: number;
}

/** A figure of nothing wins no place. */
export function standings(entries: readonly RankingEntry[], figure: Figure): Standing[] {
  const ordered = entries
    .map((entry) => ({ ...entry, value: playfulFigures(entry)[figure] }))
    .filter(({ value }) => value > 0)
    .sort((a, b) => b.value - a.value);
  return ordered.map((entry) => ({ ...entry, place: ordered.findIndex(({ value }) => value === entry.value) + 1 }));
}
