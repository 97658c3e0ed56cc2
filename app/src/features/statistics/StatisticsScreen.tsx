import { compareMonths, type ChosenMonths } from '@gut-diary/core/figures/months';
import { monthOf } from '@gut-diary/core/time/month';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { showErrorToast } from '@/platform/toast';
import { useToday } from '@/state/clock';
import { openSample, useIsSample } from '@/state/diary';
import { useDiaryQuery } from '@/state/query';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { EmptyState, Loaded } from '@/ui/States';
import { Charts } from './Charts';
import { Medicines } from './Medicines';
import { MonthChoice } from './MonthChoice';
import { named } from './pair';
import { Symptoms } from './Symptoms';

export function StatisticsScreen() {
  return (
    <Screen
      tab
      title={t`Statistics`}
      action={
        <Button
          kind="quiet"
          icon={Share}
          label={t({ message: 'Export', comment: 'A button that opens the doctor’s report' })}
          onPress={() => router.navigate('/report')}
        />
      }
    >
      {/* Months chosen in one diary mean nothing in the other. */}
      <Comparison key={String(useIsSample())} />
    </Screen>
  );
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
        const [{ name: month }, { name: against }] = pair;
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
              <Notice text={t`Nothing was logged in ${month} or ${against}. Tap a month to choose another.`} />
            )}
            <Medicines pair={pair} />
          </>
        );
      }}
    </Loaded>
  );
}

const NothingYet = () => (
  <EmptyState
    icon={ChartColumn}
    title={t`Nothing to count yet`}
    text={t`Log a few days, and this page compares each month with the last.`}
  >
    <Button
      kind="secondary"
      label={t`See a sample diary`}
      onPress={() => openSample().catch(() => showErrorToast(t`The sample diary could not be opened.`))}
    />
  </EmptyState>
);
