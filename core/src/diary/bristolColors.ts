const LIGHT = '#FFFFFF';
const DARK = '#1D1812';

/** Brown for hard, green for normal, amber to red for loose. Neighbours differ in lightness too, for colour-blind eyes. */
const SCALE = [
  { fill: '#5C3D2A', text: LIGHT },
  { fill: '#7F5A38', text: LIGHT },
  { fill: '#2F8068', text: LIGHT },
  { fill: '#72BF9B', text: DARK },
  { fill: '#F2C654', text: DARK },
  { fill: '#E5853A', text: DARK },
  { fill: '#C23B2B', text: LIGHT },
] as const;

/** The one Bristol scale, for screens in both themes and for the report. */
export const bristolColor = (bristol: number): { fill: string; text: string } => SCALE[bristol - 1] ?? SCALE[3];
