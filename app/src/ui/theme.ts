import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

const palette = {
  paper: {
    0: '#FFFCF6',
    50: '#F6F1E7',
    100: '#EDE6D7',
    200: '#DFD6C3',
    300: '#CDC2AB',
    400: '#8D8270',
    600: '#665C4E',
    900: '#26211A',
  },
  night: {
    50: '#F2EBDD',
    300: '#B0A593',
    500: '#7D7465',
    600: '#524B41',
    700: '#3A352E',
    750: '#302C26',
    800: '#24211D',
    900: '#191714',
  },
  ink: { 100: '#E1E5F0', 300: '#AEC0EE', 700: '#2A4178', 850: '#2A3145' },
  red: { 100: '#F8E3DC', 300: '#F2A594', 700: '#A5301F', 850: '#43261F' },
  amber: { 100: '#F8EBC8', 300: '#E8C46F', 700: '#755209', 850: '#3A3019' },
  green: { 100: '#DDECDF', 300: '#8CCFA9', 700: '#23664B', 850: '#1F352B' },
} as const;

const { paper, night, ink, red, amber, green } = palette;

const light = {
  page: paper[50],
  card: paper[0],
  /** Wells and tracks. */
  sunken: paper[100],
  rule: paper[200],
  /** The edge of a pill, which its word identifies. */
  edge: paper[300],
  /** The edge of a control: 3 to 1 against the page. */
  outline: paper[400],
  text: paper[900],
  muted: paper[600],
  accent: ink[700],
  accentWash: ink[100],
  onAccent: paper[0],
  danger: red[700],
  dangerWash: red[100],
  caution: amber[700],
  cautionWash: amber[100],
  good: green[700],
  goodWash: green[100],
};

export type Colors = Record<keyof typeof light, string>;

const dark: Colors = {
  page: night[900],
  card: night[800],
  sunken: night[750],
  rule: night[700],
  edge: night[600],
  outline: night[500],
  text: night[50],
  muted: night[300],
  accent: ink[300],
  accentWash: ink[850],
  onAccent: night[900],
  danger: red[300],
  dangerWash: red[850],
  caution: amber[300],
  cautionWash: amber[850],
  good: green[300],
  goodWash: green[850],
};

export const schemes = { light, dark };

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const radius = { s: 8, m: 12, card: 16, l: 24, round: 999 } as const;

/** The least size of anything that can be tapped. */
export const TOUCH = 44;

/** On a tablet or in a wide window the app keeps a phone's shape. */
export const FRAME_WIDTH = 520;

export const SERIF = 'SourceSerif4_600SemiBold';

const schemeNow = () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

// One listener for the whole app: useColorScheme asks the system on every draw, and a browser then skips its event.
export const useScheme = create<keyof typeof schemes>(schemeNow);
Appearance.addChangeListener(() => useScheme.setState(schemeNow(), true));

export const useColors = (): Colors => schemes[useScheme()];

/** Makes a hook that gives the styles for the current scheme. */
export function themed<T extends StyleSheet.NamedStyles<T>>(styles: (colors: Colors) => T): () => T {
  const sheets = { light: StyleSheet.create(styles(light)), dark: StyleSheet.create(styles(dark)) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
