import type { ViewProps } from 'react-native';

export interface TapProps extends Omit<ViewProps, 'hitSlop'> {
  /** What a screen reader calls it. For voice control, it holds the words that are shown, in their order. */
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  /** How far outside it a tap still counts. */
  hitSlop?: number;
}
