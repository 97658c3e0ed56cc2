import { compareMonths, type ChosenMonths } from '@gut-diary/core/figures/months';
import { readTrend, type TrendLength } from '@gut-diary/core/figures/trends/trend';
import { monthOf } from '@gut-diary/core/time/month';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { showErrorToast } from '@/platform/toast';
import { useToday } from '@/state/clock';
import { openSample, useIsSample } from '@/state/diary';
import { useDiaryQuery } from '@/state/query';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { EmptyState, Loaded } from '@/ui/States';
import { Charts } from './Charts';
import { Medicines } from './Medicines';
import { MonthChoice } from './MonthChoice';
import { named } from './pair';
import { Symptoms } from './Symptoms';
import { Trends } from './Trends';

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
      <Figures key={String(useIsSample())} />
    </Screen>
  );
}

function Figures() {
  const today = useToday();
  const [length, setLength] = useState<TrendLength>();
  const query = useDiaryQuery((reader) => readTrend(reader, today, length), [today, length]);
  return (
    <Loaded query={query}>
      {(trend) =>
        trend ? (
          <>
            <Trends trend={trend} onChoose={setLength} />
            <List>
              <Row icon={CalendarCheck} title={t`Your week in review`} onPress={() => router.navigate('/review')} />
            </List>
            <Months />
          </>
        ) : (
          <NothingYet />
        )
      }
    </Loaded>
  );
}

function Months() {
  const today = useToday();
  const [chosen, setChosen] = useState<ChosenMonths>({});
  const query = useDiaryQuery((reader) => compareMonths(reader, today, chosen), [today, chosen]);
  return (
    <Loaded query={query}>
      {(comparison) => {
        if (!comparison) return null;
        const pair = named(comparison);
        return (
          <>
            <Section title={t`Month by month`}>
              <MonthChoice
                pair={pair}
                firstMonth={monthOf(comparison.span.from)}
                onChoose={(change) => setChosen({ ...chosen, ...change })}
              />
            </Section>
            {pair.some(({ days }) => days.logged) ? (
              <>
                <Charts pair={pair} />
                <Symptoms pair={pair} />
              </>
            ) : (
              <Notice text={t`Nothing was logged in this time. Tap a month to choose another.`} />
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
    text={t`From your first entry, this page shows your stools and symptoms day by day.`}
  >
    <Button
      kind="secondary"
      label={t`See a sample diary`}
      onPress={() => openSample().catch(() => showErrorToast(t`The sample diary could not be opened.`))}
    />
  </EmptyState>
);
