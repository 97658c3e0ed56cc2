import { readMeasurementTrends, type MeasurementTrend } from '@gut-diary/core/figures/trends/measurements';
import { formatDate, formatDay, formatMeasured } from '@gut-diary/core/text/format';
import type { Day, DayRange } from '@gut-diary/core/time/day';
import { plural, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/state/clock';
import { useDiaryQuery } from '@/state/query';
import { Chart } from '@/ui/charts/Chart';
import { Stack } from '@/ui/Stack';
import { Loaded } from '@/ui/States';
import { Statistic } from '@/ui/Statistic';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { AxisLabel, AxisLabels } from './Axis';

/** A card for each thing that the user measures. */
export function Measurements({ range: { from, to } }: { range: DayRange }) {
  const query = useDiaryQuery((reader) => readMeasurementTrends(reader, { from, to }), [from, to]);
  if (!query.data && !query.failed) return null;
  return <Loaded query={query}>{(trends) => trends.map((trend) => <Measure key={trend.key} trend={trend} />)}</Loaded>;
}

function Measure({ trend }: { trend: MeasurementTrend }) {
  const today = useToday();
  const { label, points, range } = trend;
  const dateOf = (day: Day) => (range.from.slice(0, 4) === today.slice(0, 4) ? formatDay(day) : formatDate(day));
  const [first, firstDate] = [trend.first.text, dateOf(trend.first.day)];
  const [latest, date] = [trend.latest.text, dateOf(trend.latest.day)];
  const [count, lowest, highest] = [points.length, trend.lowest.text, trend.highest.text];
  const spread = plural(count, {
    one: `# reading. Lowest ${lowest}, highest ${highest}.`,
    other: `# readings. Lowest ${lowest}, highest ${highest}.`,
  });
  return (
    <Statistic
      sentence={
        count > 1
          ? t`${label} was ${first} on ${firstDate}, and ${latest} on ${date}.`
          : t`${label} was ${latest} on ${date}.`
      }
      method={[
        t`Each dot is a reading, in the unit that you used last. With fewer than three in this time, the chart reaches further back.`,
        t`Your doctor can say what a result means for you.`,
      ]}
      caveats={[count > 1 && points.some(({ bound }) => bound) && t`A ring is a result given only as a limit.`]}
    >
      {count > 1 && <Plot trend={trend} alt={`${label}: ${spread}`} dates={[range.from, range.to].map(dateOf)} />}
      {count > 2 && (
        <Text aria-hidden variant="small" color="muted">
          {spread}
        </Text>
      )}
    </Statistic>
  );
}

function Plot({ trend: { scale, places }, alt, dates }: { trend: MeasurementTrend; alt: string; dates: string[] }) {
  const colors = useColors();
  const [low = '', high = ''] = scale.map(formatMeasured);
  const marginLeft = DIGIT * Math.max(low.length, high.length) + INSET;
  return (
    <Stack accessible role="img" aria-label={alt} gap="s" style={{ marginLeft }}>
      <View aria-hidden pointerEvents="none" style={[styles.plot, { borderColor: colors.rule }]}>
        <AxisLabel style={[styles.value, { top: -9, left: -marginLeft }]}>{high}</AxisLabel>
        <AxisLabel style={[styles.value, { bottom: -9, left: -marginLeft }]}>{low}</AxisLabel>
        <View style={styles.canvas}>
          <Chart name="DottedLine" places={places} color={colors.accent} ground={colors.card} inset={INSET} />
        </View>
      </View>
      <AxisLabels labels={dates} />
    </Stack>
  );
}

const [DIGIT, INSET] = [8, 6];

const styles = StyleSheet.create({
  plot: { height: 88, marginTop: 8, borderTopWidth: 1, borderBottomWidth: 1 },
  value: { position: 'absolute' },
  canvas: { position: 'absolute', inset: -INSET },
});
