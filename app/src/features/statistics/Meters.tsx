import { View } from 'react-native';
import { statisticsText as text, type MonthPair, type NamedMonth } from '@/text/statistics';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { radius, useColors, type Colors } from '@/ui/theme';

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
          <Text {...words}>{value === null ? text.cells.notLogged.figure : figureOf(month)}</Text>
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
