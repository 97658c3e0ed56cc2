import { symptomLabel } from '@gut-diary/core/diary/records/symptom';
import { PERIOD_COLOR, strengthColor } from '@gut-diary/core/diary/strengthColors';
import { sumOf } from '@gut-diary/core/figures/finding';
import { ofDaysText } from '@gut-diary/core/figures/messages';
import { byCycleDay, byPartOfDay, PARTS_OF_DAY, type CyclePattern } from '@gut-diary/core/figures/trends/symptoms';
import type { Trend } from '@gut-diary/core/figures/trends/trend';
import { formatNumber } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chart } from '@/ui/charts/Chart';
import type { StackedBars } from '@/ui/charts/drawings';
import { Choice } from '@/ui/Chip';
import { Stack } from '@/ui/Stack';
import { Statistic } from '@/ui/Statistic';
import { useColors, useScheme } from '@/ui/theme';
import { AxisLabels } from './Axis';

/** With fewer timed entries, a time of day says nothing. */
const LEAST_TIMES = 3;

/** When one symptom comes: by time of day, and by day of the cycle. */
export function Patterns({ trend: { symptoms, logs } }: { trend: Trend }) {
  const [chosen, setChosen] = useState<string>();
  const patterns = symptoms
    .map((figure) => {
      const parts = byPartOfDay(figure);
      return { ...figure, parts: sumOf(parts, Number) >= LEAST_TIMES && parts, cycle: byCycleDay(figure, logs) };
    })
    .filter(({ parts, cycle, days }) => parts || (cycle && days >= LEAST_TIMES));
  const shown = patterns.find(({ name }) => name === chosen) ?? patterns[0];
  if (!shown) return null;
  const symptom = symptomLabel(shown.name);
  return (
    <>
      {patterns.length > 1 && (
        <Choice
          label={t`Symptom to look at`}
          options={patterns.map(({ name }) => ({ value: name, label: symptomLabel(name) }))}
          value={shown.name}
          onChange={setChosen}
        />
      )}
      {shown.parts && <TimeOfDay symptom={symptom} counts={shown.parts} />}
      {shown.cycle && <Cycle symptom={symptom} pattern={shown.cycle} />}
    </>
  );
}

function TimeOfDay({ symptom, counts }: { symptom: string; counts: number[] }) {
  const [most, total] = [Math.max(...counts), sumOf(counts, Number)];
  const part = counts.indexOf(most) === counts.lastIndexOf(most) ? PARTS_OF_DAY[counts.indexOf(most)] : undefined;
  const sentence = {
    morning: t`${symptom} came most often in the morning: ${most} of ${total} times.`,
    afternoon: t`${symptom} came most often in the afternoon: ${most} of ${total} times.`,
    evening: t`${symptom} came most often in the evening: ${most} of ${total} times.`,
    night: t`${symptom} came most often at night: ${most} of ${total} times.`,
    none: t`${symptom} kept to no one time of day.`,
  }[part ?? 'none'];
  const names = [t`Morning`, t`Afternoon`, t`Evening`, t`Night`];
  const figures = counts.map(formatNumber);
  const layer = { color: strengthColor(2, useScheme()).fill, values: counts.map((count) => count / most) };
  return (
    <Statistic
      sentence={sentence}
      method={[t`Each part is six hours, and the morning starts at 6. A check-in has no time, and is not counted.`]}
    >
      <Plot alt={names.map((name, place) => `${name}: ${figures[place]}`).join(', ')} layers={[layer]}>
        <AxisLabels labels={names} underEach />
        <AxisLabels labels={figures} underEach />
      </Plot>
    </Statistic>
  );
}

function Cycle({ symptom, pattern: { days, inPeriods, between } }: { symptom: string; pattern: CyclePattern }) {
  const scheme = useScheme();
  const [during, otherwise] = [ofDaysText(inPeriods.count, inPeriods.outOf), ofDaysText(between.count, between.outOf)];
  const top = Math.max(1, ...days.map(({ mean }) => mean ?? 0));
  const layer = (inPeriod: boolean, color: string) => ({
    color,
    values: days.map(({ mean, isPeriod }) => (isPeriod === inPeriod ? (mean ?? 0) / top : 0)),
  });
  const means = days.map(({ mean }) => (mean === null ? t`not known` : formatNumber(mean))).join('; ');
  const last = days.length;
  return (
    <Statistic
      sentence={t`${symptom} came on ${during} in periods, and ${otherwise} between them.`}
      method={[
        t`Bars show its average strength on each day of the cycle, over logged days. Pink bars are in a period.`,
      ]}
    >
      <Plot
        alt={t`Average strength from day 1 of the cycle: ${means}`}
        layers={[layer(true, PERIOD_COLOR[scheme]), layer(false, strengthColor(2, scheme).fill)]}
      >
        <AxisLabels labels={[t`Day 1 of the cycle`, t`Day ${last}`]} />
      </Plot>
    </Statistic>
  );
}

function Plot({ alt, layers, children }: { alt: string; children: ReactNode } & ComponentProps<typeof StackedBars>) {
  return (
    <Stack gap="xs" accessible role="img" aria-label={alt}>
      <View pointerEvents="none" style={{ height: 80, borderBottomWidth: 1, borderColor: useColors().outline }}>
        <Chart name="StackedBars" layers={layers} />
      </View>
      {children}
    </Stack>
  );
}
