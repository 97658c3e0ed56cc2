const LIGHT = '#FFFFFF';
const DARK = '#1D1812';

/** Brown for hard, green for normal, amber to red for loose. They differ in lightness too, for colour-blind eyes. */
const SCALE = [
  { fill: '#46291A', text: LIGHT },
  { fill: '#6B4A3A', text: LIGHT },
  { fill: '#2B806C', text: LIGHT },
  { fill: '#72BF9B', text: DARK },
  { fill: '#F5D062', text: DARK },
  { fill: '#EA8C3C', text: DARK },
  { fill: '#D8351E', text: LIGHT },
] as const;

/** The one Bristol scale, for screens in both themes and for the report. */
export const bristolColor = (bristol: number): { fill: string; text: string } => SCALE[bristol - 1] ?? SCALE[3];
