import type { Grade } from './strength';

const LIGHT = '#FFFFFF';
const DARK = '#1D1812';

/** Plum, which the Bristol scale never uses. The worse it is, the more it stands out from the page. */
const SCALES = {
  light: {
    1: { fill: '#D5B3DC', text: DARK },
    2: { fill: '#9A56AB', text: LIGHT },
    3: { fill: '#551F6B', text: LIGHT },
  },
  dark: {
    1: { fill: '#6A4C77', text: LIGHT },
    2: { fill: '#AE79C2', text: DARK },
    3: { fill: '#EBC6F7', text: DARK },
  },
} as const;

/** The one scale for symptoms. One with no strength is drawn as mild. */
export const strengthColor = (
  grade: Grade | null,
  scheme: keyof typeof SCALES = 'light',
): { fill: string; text: string } => SCALES[scheme][grade || 1];

export const PERIOD_COLOR = { light: '#C2456F', dark: '#F08FB0' } as const;
