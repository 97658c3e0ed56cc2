import { BRISTOL_TYPES } from '@gut-diary/core/diary/bristol';
import { bristolColor } from '@gut-diary/core/diary/bristolColors';
import { totalOf } from '@gut-diary/core/figures/bins';
import type { Trend } from '@gut-diary/core/figures/trends/trend';
import { formatDay, formatNumber, formatShortDate, formatWeekday } from '@gut-diary/core/text/format';
import { addDays, daysIn, weekdayOf } from '@gut-diary/core/time/day';
import { StyleSheet, View } from 'react-native';
import { Chart } from '@/ui/charts/Chart';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useColors, useScheme } from '@/ui/theme';
import { AxisLabel, AxisLabels } from './Axis';
import { Lanes } from './Lanes';
import { barsAlt, barsTitle } from './trendWords';

/** Stools by day or week, over lanes on the same days. */
export function TrendChart({ trend }: { trend: Trend }) {
  const colors = useColors();
  const edge = useScheme() === 'dark' ? colors.outline : undefined;
  const { bins, firstDay, summary } = trend;
  const top = 2 * Math.ceil(Math.max(2, ...bins.map(totalOf)) / 2 - 1e-9);
  const layers = [
    ...BRISTOL_TYPES.map((type, index) => ({
      color: bristolColor(type).fill,
      edge: type <= 2 ? edge : undefined,
      values: bins.map(({ typeRates }) => (typeRates[index] ?? 0) / top),
    })),
    { color: colors.outline, values: bins.map(({ rates }) => (rates?.untyped ?? 0) / top) },
  ];
  const hadBegun = (end: number) => addDays(summary.range.from, end) > firstDay;

  return (
    <Stack gap="s">
      <Inline spread wrap aria-hidden>
        <Text variant="caption" color="muted">
          {barsTitle(trend)}
        </Text>
        <TypesKey />
      </Inline>
      <View accessible role="img" aria-label={barsAlt(trend)} style={styles.inset}>
        <View aria-hidden pointerEvents="none" style={[styles.plot, { borderColor: colors.outline }]}>
          <Inline gap="none" style={StyleSheet.absoluteFill}>
            {bins.map(({ start, end, rates }) => (
              <View key={start} style={[styles.slot, !rates && hadBegun(end) && { backgroundColor: colors.sunken }]} />
            ))}
          </Inline>
          {[1, 0.5].map((share) => (
            <View key={share} style={[styles.rule, { top: `${100 * (1 - share)}%`, borderColor: colors.rule }]}>
              <AxisLabel style={styles.count}>{formatNumber(share * top)}</AxisLabel>
            </View>
          ))}
          <Chart name="StackedBars" layers={layers} />
        </View>
        <AxisLabels labels={datesUnder(trend)} underEach={trend.length === 'week'} />
      </View>
      <Stack style={{ marginLeft: GUTTER }}>
        <Lanes trend={trend} />
      </Stack>
    </Stack>
  );
}

function datesUnder({ length, summary: { range } }: Trend): string[] {
  const days = daysIn(range);
  if (length === 'week') return days.map((day) => formatWeekday(weekdayOf(day), 'short'));
  return [range.from, days[days.length >> 1] ?? range.to, range.to].map(
    length === 'year' ? formatShortDate : formatDay,
  );
}

const TypesKey = () => (
  <Inline gap="none" style={{ gap: 2 }}>
    {BRISTOL_TYPES.map((type) => (
      <View key={type} style={[styles.key, { backgroundColor: bristolColor(type).fill }]}>
        <AxisLabel style={{ color: bristolColor(type).text }}>{String(type)}</AxisLabel>
      </View>
    ))}
  </Inline>
);

const GUTTER = 20;

const styles = StyleSheet.create({
  inset: { marginLeft: GUTTER, gap: 4 },
  plot: { height: 132, marginTop: 8, borderBottomWidth: 1 },
  slot: { flex: 1, height: '100%' },
  rule: { position: 'absolute', left: 0, right: 0, borderTopWidth: 1 },
  count: { position: 'absolute', left: -GUTTER, top: -9, width: GUTTER, textAlign: 'left' },
  key: { width: 18, borderRadius: 4 },
});
