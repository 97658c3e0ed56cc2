export type Face = 'regular' | 'bold' | 'serif';

/** The report's three font files: Noto Sans Regular and SemiBold, and Source Serif 4 SemiBold. */
export type FontFiles = Record<Face, Uint8Array>;

/** The serif face is for the report's own words, as only the other two are sure to have Greek and Cyrillic in full. */
export interface TextStyle {
  face: Face;
  size: number;
  color: string;
  align?: 'center' | 'right';
  /** A line that would be wider, as a translation may be, is set smaller. */
  maxWidth?: number;
}

/** All hold their contrast on an office printer. */
export const INK = {
  text: '#1F1B16',
  muted: '#5F574B',
  faint: '#9A9284',
  rule: '#CFC8BA',
  wash: '#F1EEE7',
  accent: '#2A4178',
  tint: '#DCE2F1',
  blood: '#A5301F',
  paper: '#FFFFFF',
} as const;

export const TYPE = {
  title: { face: 'serif', size: 22, color: INK.text },
  figure: { face: 'serif', size: 18, color: INK.text },
  heading: { face: 'serif', size: 12.5, color: INK.accent },
  name: { face: 'bold', size: 10.5, color: INK.text },
  lead: { face: 'regular', size: 10.5, color: INK.text },
  body: { face: 'regular', size: 8.5, color: INK.text },
  strong: { face: 'bold', size: 8.5, color: INK.text },
  quiet: { face: 'regular', size: 8.5, color: INK.muted },
  label: { face: 'bold', size: 7.5, color: INK.muted },
  small: { face: 'regular', size: 7.5, color: INK.muted },
  tiny: { face: 'regular', size: 6.5, color: INK.muted },
} as const satisfies Record<string, TextStyle>;

export const centred = (style: TextStyle): TextStyle => ({ ...style, align: 'center' });
export const flushRight = (style: TextStyle): TextStyle => ({ ...style, align: 'right' });
export const within = (maxWidth: number, style: TextStyle): TextStyle => ({ ...style, maxWidth });

export const lineHeight = ({ size }: TextStyle): number => size * 1.36;
