import { statusWord } from '@gut-diary/core/figures/messages';
import { View } from 'react-native';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { radius, useColors, type Colors } from '@/ui/theme';
import type { MonthPair, NamedMonth } from './pair';

/** Half see-through, so that the month held against stays in the background. */
export const otherMonthColor = (colors: Colors): string => `${colors.outline}80`;

interface Props {
  pair: MonthPair;
  valueOf: (month: NamedMonth) => number | null;
  figureOf: (month: NamedMonth) => string;
  /** The value of a full bar. */
  full: number;
  color: string;
}

const BAR = { height: 12, borderRadius: radius.round };

/** One figure for each month, as two lying bars. */
export function Meters({ pair, valueOf, figureOf, full, color }: Props) {
  const colors = useColors();
  return pair.map((month, index) => {
    const value = valueOf(month);
    const words = { variant: index ? 'small' : 'label', color: index ? 'muted' : 'text' } as const;
    return (
      <Stack key={index} accessible gap="xs">
        <Inline spread wrap>
          <Text {...words}>{month.name}</Text>
          <Text {...words}>{value === null ? statusWord('notLogged') : figureOf(month)}</Text>
        </Inline>
        <View style={[BAR, { backgroundColor: colors.sunken }]}>
          <View
            style={[
              BAR,
              { width: `${(100 * (value ?? 0)) / full}%`, backgroundColor: index ? otherMonthColor(colors) : color },
            ]}
          />
        </View>
      </Stack>
    );
  });
}
