import { compareMonths, type ChosenMonths, type MonthComparison } from '@gut-diary/core/figures/months';
import { monthOf, type Month } from '@gut-diary/core/time/month';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { showErrorToast } from '@/platform/toast';
import { useToday } from '@/state/clock';
import { openSample, useIsSample } from '@/state/diary';
import { useDiaryQuery } from '@/state/query';
import { monthName, statisticsText as text, type MonthPair } from '@/text/statistics';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { EmptyState, Loaded } from '@/ui/States';
import { Charts } from './Charts';
import { Medicines, Symptoms } from './Details';
import { MonthChoice } from './MonthChoice';

export function StatisticsScreen() {
  return (
    <Screen
      tab
      title={text.title}
      action={<Button kind="quiet" icon={Share} label={text.export} onPress={() => router.navigate('/report')} />}
    >
      {/* Months chosen in one diary mean nothing in the other. */}
      <Comparison key={String(useIsSample())} />
    </Screen>
  );
}

function named({ months: [month, against] }: MonthComparison): MonthPair {
  const nameOf = (own: Month, other: Month) => ({ name: monthName(own, other) });
  return [
    { ...month, ...nameOf(month.month, against.month) },
    { ...against, ...nameOf(against.month, month.month) },
  ];
}

function Comparison() {
  const today = useToday();
  const [chosen, setChosen] = useState<ChosenMonths>({});
  const query = useDiaryQuery((reader) => compareMonths(reader, today, chosen), [today, chosen]);
  return (
    <Loaded query={query}>
      {(comparison) => {
        if (!comparison) return <NothingYet />;
        const pair = named(comparison);
        return (
          <>
            <MonthChoice
              pair={pair}
              firstMonth={monthOf(comparison.span.from)}
              onChoose={(change) => setChosen({ ...chosen, ...change })}
            />
            {pair.some(({ days }) => days.logged) ? (
              <>
                <Charts pair={pair} />
                <Symptoms pair={pair} />
              </>
            ) : (
              <Notice text={text.nothingLogged(pair)} />
            )}
            <Medicines pair={pair} />
          </>
        );
      }}
    </Loaded>
  );
}

const NothingYet = () => (
  <EmptyState icon={ChartColumn} title={text.empty.title} text={text.empty.body}>
    <Button
      kind="secondary"
      label={text.empty.sample}
      onPress={() => openSample().catch(() => showErrorToast(text.empty.sampleFailed))}
    />
  </EmptyState>
);
