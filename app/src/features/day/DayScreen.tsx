import { dayLogs, emptyDayLog } from '@gut-diary/core/diary/days';
import { day as daySchema } from '@gut-diary/core/diary/records/fields';
import type { DiarySlice } from '@gut-diary/core/diary/slice';
import { addDays, type Day } from '@gut-diary/core/time/day';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useToday } from '@/state/clock';
import { useSlice } from '@/state/query';
import { openSheet } from '@/state/sheets';
import { checkInSummary } from '@/text/checkIn';
import { dayText } from '@/text/day';
import { formatDate, formatLongDay, formatDay } from '@/text/format';
import { Button } from '@/ui/Button';
import { List, Row } from '@/ui/List';
import { LogButtons } from '@/ui/LogButtons';
import { Screen } from '@/ui/Screen';
import { Inline } from '@/ui/Stack';
import { EmptyState, Loaded } from '@/ui/States';
import { Timeline } from './Timeline';

/** `urgent` goes above the entries. */
export function DayScreen({ urgent }: { urgent: ReactNode }) {
  const { data: day } = daySchema.safeParse(useLocalSearchParams().day);
  return day ? <DayPage day={day} urgent={urgent} /> : <Redirect href="/" />;
}

function DayPage({ day, urgent }: { day: Day; urgent: ReactNode }) {
  const today = useToday();
  const query = useSlice({ from: day, to: day });
  const [previous, next] = [addDays(day, -1), addDays(day, 1)];
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);

  return (
    <Screen
      title={isThisYear ? formatLongDay(day) : formatDate(day)}
      footer={
        <LogButtons
          onEvent={(kind) => openSheet({ name: 'event', kind, day })}
          onFood={() => openSheet({ name: 'food', day })}
        />
      }
    >
      {urgent}
      <Loaded query={query}>{(slice) => <Entries slice={slice} />}</Loaded>
      <Inline spread wrap>
        <Button
          kind="quiet"
          icon={ChevronLeft}
          label={formatDay(previous)}
          spokenLabel={dayText.previous(formatDay(previous))}
          onPress={() => router.setParams({ day: previous })}
        />
        {day < today && (
          <Button
            kind="quiet"
            icon={ChevronRight}
            label={formatDay(next)}
            spokenLabel={dayText.next(formatDay(next))}
            onPress={() => router.setParams({ day: next })}
            style={{ flexDirection: 'row-reverse' }}
          />
        )}
      </Inline>
    </Screen>
  );
}

function Entries({ slice }: { slice: DiarySlice }) {
  const day = slice.range.from;
  const log = dayLogs(slice)[0] ?? emptyDayLog(day);
  const { checkIn } = log;
  const summary = checkIn && [checkInSummary(checkIn, log.stools.length > 0), checkIn.note].filter(Boolean).join('\n');
  const hasEntries = slice.events.length + log.consumptions.length + log.doses.length > 0;
  return (
    <>
      {hasEntries && <Timeline slice={slice} log={log} />}
      {!hasEntries && !summary && (
        <EmptyState icon={NotebookPen} title={dayText.empty.title} text={dayText.empty.body} />
      )}
      <List>
        <Row
          icon={ClipboardCheck}
          title={summary ? dayText.checkedIn : dayText.checkIn}
          detail={summary || dayText.checkInHint}
          onPress={() => openSheet({ name: 'checkIn', day })}
        />
      </List>
    </>
  );
}
