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
