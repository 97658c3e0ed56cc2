import { formatWeekday } from '@gut-diary/core/text/format';
import type { TextStyle } from 'react-native';
import { Text } from './Text';

/** The seven column heads of a grid of days, from `first` (0 is Sunday). `style` sizes each like a day's cell. */
export function WeekdayNames({ first, style }: { first: number; style: TextStyle }) {
  return Array.from({ length: 7 }, (_, column) => (
    <Text
      key={column}
      aria-hidden
      variant="caption"
      color="muted"
      center
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={style}
    >
      {formatWeekday((first + column) % 7, 'short')}
    </Text>
  ));
}
