import { statusWord } from '@gut-diary/core/figures/messages';
import { formatNumber, formatShortMonth } from '@gut-diary/core/text/format';
import { StyleSheet, View } from 'react-native';
import { Chart } from '@/ui/charts/Chart';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space, useColors, useScheme } from '@/ui/theme';
import { otherMonthColor } from './Meters';
import { inMonths, type MonthPair, type NamedMonth } from './pair';

type Missing = 'notLogged' | 'notRecorded';

interface Props {
  pair: MonthPair;
  groups: { label: string; spokenLabel: string; color?: string }[];
  /** A count for each group, and what makes them fair to compare; or why the month has none. */
  countsOf: (month: NamedMonth) => { counts: number[]; per: number } | Missing;
}

/** Two months' bars side by side, over a table that says the same in text. */
export function BarChart({ pair, groups, countsOf }: Props) {
  const colors = useColors();
  const edgeColor = useScheme() === 'dark' ? colors.outline : 'transparent';
  const series = pair.map(countsOf);
  const height = (month: number, place: number) => {
    const own = series[month];
    return typeof own === 'object' ? (own.counts[place] ?? 0) / (own.per || 1) : 0;
  };
  const totals = (place: number, missing: (why: Missing) => string) =>
    series.map((own) => (typeof own === 'object' ? formatNumber(own.counts[place] ?? 0) : missing(own)));
  const bars = groups.map(({ color }, place) => ({
    value: height(0, place),
    other: pair[1] ? height(1, place) : null,
    color: color ?? colors.accent,
  }));
  const sameName = pair[0].month.slice(5) === pair[1]?.month.slice(5);

  return (
    <Inline gap="xs" style={styles.chart}>
      <View aria-hidden>
        {pair.map(({ month }, index) => (
          <Figure key={index} isOther={index > 0}>
            {sameName ? month.slice(0, 4) : formatShortMonth(month)}
          </Figure>
        ))}
      </View>
      <Stack gap="xs" grow>
        <View aria-hidden pointerEvents="none" style={[styles.bars, { borderBottomColor: colors.outline }]}>
          <Chart name="PairedBars" groups={bars} otherColor={otherMonthColor(colors)} edgeColor={edgeColor} />
        </View>
        <Inline gap="none" style={styles.chart}>
          {groups.map(({ label, spokenLabel }, place) => (
            <View
              key={label}
              accessible
              role="img"
              aria-label={inMonths(spokenLabel, pair, totals(place, statusWord))}
              style={styles.column}
            >
              <Text variant="caption" color="muted" center maxFontSizeMultiplier={1.1} style={styles.label}>
                {label}
              </Text>
              {totals(place, () => '–').map((total, index) => (
                <Figure key={index} isOther={index > 0}>
                  {total}
                </Figure>
              ))}
            </View>
          ))}
        </Inline>
      </Stack>
    </Inline>
  );
}

const Figure = ({ isOther, children }: { isOther: boolean; children: string }) => (
  <Text variant={isOther ? 'small' : 'label'} color={isOther ? 'muted' : 'text'} center maxFontSizeMultiplier={1.3}>
    {children}
  </Text>
);

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-end' },
  bars: { height: 116, borderBottomWidth: 1 },
  column: { flex: 1 },
  label: { marginBottom: space.xs },
});
