import { monthOf, type Month } from '@gut-diary/core/time/month';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useToday } from '@/state/clock';
import { useIsSample } from '@/state/diary';
import { openSheet, type SheetRequest } from '@/state/sheets';
import { homeText } from '@/text/home';
import { LogButtons } from '@/ui/LogButtons';
import { Screen } from '@/ui/Screen';
import { Calendar } from './Calendar';
import { MonthHeader } from './MonthHeader';
import { Today } from './Today';

/** `urgent` goes above the calendar, and the children are the cards under it. */
export function HomeScreen({ urgent, children }: { urgent: ReactNode; children: ReactNode }) {
  const thisMonth = monthOf(useToday());
  // Null follows the clock into the next month.
  const [chosen, setChosen] = useState<Month | null>(null);
  const month = chosen ?? thisMonth;
  const show = (next: Month) => setChosen(next === thisMonth ? null : next);

  // The other diary may have nothing in the month that was chosen.
  const isSample = useIsSample();
  useEffect(() => setChosen(null), [isSample]);

  // These buttons log for today, so its tile must be in view.
  function logToday(sheet: SheetRequest) {
    setChosen(null);
    openSheet(sheet);
  }

  // An import comes back here with a month that shows what it brought.
  const { month: linked } = useLocalSearchParams<{ month?: string }>();
  useEffect(() => {
    if (!linked) return;
    if (/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/.test(linked)) setChosen(linked < thisMonth ? linked : null);
    router.setParams({ month: undefined });
  }, [linked, thisMonth]);

  return (
    <Screen
      tab
      title={homeText.title}
      header={<MonthHeader month={month} thisMonth={thisMonth} onChange={show} />}
      footer={
        <LogButtons onEvent={(kind) => logToday({ name: 'event', kind })} onFood={() => logToday({ name: 'food' })} />
      }
    >
      {urgent}
      <Calendar month={month} onChange={show} />
      <Today />
      {children}
    </Screen>
  );
}
