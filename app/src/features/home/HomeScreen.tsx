import { monthOf } from '@gut-diary/core/time/month';
import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useToday } from '@/state/clock';
import { useIsSample } from '@/state/diary';
import { openSheet, type SheetRequest } from '@/state/sheets';
import { LogButtons } from '@/ui/LogButtons';
import { Screen } from '@/ui/Screen';
import { Calendar } from './Calendar';
import { MonthHeader } from './MonthHeader';
import { chooseMonth } from './shownMonth';
import { Today } from './Today';

/** `urgent` goes above the calendar, and the children are the cards under it. */
export function HomeScreen({ urgent, children }: { urgent: ReactNode; children: ReactNode }) {
  const thisMonth = monthOf(useToday());

  // The other diary may have nothing in the month that was chosen.
  const isSample = useIsSample();
  useEffect(() => chooseMonth(null), [isSample]);

  // These buttons log for today, so its tile must be in view.
  function logToday(sheet: SheetRequest) {
    chooseMonth(null);
    openSheet(sheet);
  }

  // An import comes back here with a month that shows what it brought.
  const { month: linked } = useLocalSearchParams<{ month?: string }>();
  useEffect(() => {
    if (!linked) return;
    if (/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/.test(linked)) chooseMonth(linked < thisMonth ? linked : null);
    router.setParams({ month: undefined });
  }, [linked, thisMonth]);

  return (
    <Screen
      tab
      title={t`Diary`}
      header={<MonthHeader />}
      footer={
        <LogButtons onEvent={(kind) => logToday({ name: 'event', kind })} onFood={() => logToday({ name: 'food' })} />
      }
    >
      {urgent}
      <Calendar />
      <Today />
      {children}
    </Screen>
  );
}
