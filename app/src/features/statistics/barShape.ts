import type { Colors } from '@/ui/theme';

/** Half see-through, so that the month held against stays in the background. */
export const otherMonthColor = (colors: Colors): string => `${colors.outline}80`;

/** One place along the chart: the chosen month's bar in its colour, then the other month's. */
export interface BarGroup {
  value: number;
  other: number;
  color: string;
}

export interface BarsProps {
  groups: BarGroup[];
  otherColor: string;
  /** Keeps the darkest bars apart from a dark card. */
  edgeColor: string;
}

/** In points, but for `shareOfGroup`. */
export const BAR = { shareOfGroup: 0.34, widest: 28, gap: 2, corner: 3 };

/** The value at the top of the chart. */
export const topOf = (groups: BarGroup[]): number =>
  1.02 * (Math.max(...groups.flatMap(({ value, other }) => [value, other])) || 1);
