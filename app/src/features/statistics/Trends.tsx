import type { Trend, TrendLength } from '@gut-diary/core/figures/trends/trend';
import { t } from '@lingui/core/macro';
import { Choice } from '@/ui/Chip';
import { Statistic } from '@/ui/Statistic';
import { Measurements } from './Measurements';
import { Patterns } from './Patterns';
import { TrendChart } from './TrendChart';
import { trendSentence } from './trendWords';

export function Trends({ trend, onChoose }: { trend: Trend; onChoose: (length: TrendLength) => void }) {
  const method = [
    trend.length === 'year'
      ? t`Each bar is a week, coloured by Bristol type. A symptom’s mark is the average of its daily worst.`
      : t`Each bar is a day’s stools, coloured by Bristol type. A symptom’s mark grows with its worst that day.`,
    t`Where the diary does not say how many stools there were, the chart is shaded.`,
  ];
  return (
    <>
      <Choice
        fill
        label={t`Length of the trend`}
        options={[
          { value: 'week', label: t`Week` },
          { value: 'month', label: t({ message: 'Month', context: 'length' }) },
          { value: 'quarter', label: t`3 months` },
          { value: 'year', label: t`Year` },
        ]}
        value={trend.length}
        onChange={onChoose}
      />
      <Statistic sentence={trendSentence(trend)} method={method}>
        <TrendChart trend={trend} />
      </Statistic>
      <Patterns trend={trend} />
      <Measurements range={trend.summary.range} />
    </>
  );
}
