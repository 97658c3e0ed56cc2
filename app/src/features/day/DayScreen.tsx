import { logOn } from '@gut-diary/core/diary/timeline';
import { day as daySchema } from '@gut-diary/core/diary/records/fields';
import type { DiarySlice } from '@gut-diary/core/diary/slice';
import { formatDay } from '@gut-diary/core/text/format';
import { addDays, dayOf, FIRST_DAY, LAST_DAY, type Day } from '@gut-diary/core/time/day';
import { localMoment } from '@gut-diary/core/time/moment';
import { t } from '@lingui/core/macro';
import { Redirect, router, useLocalSearchParams, useNavigation } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { useSlice } from '@/state/query';
import { openSheet, type SheetRequest } from '@/state/sheets';
import { facts } from '@/text/entry';
import { Button, IconButton } from '@/ui/Button';
import { List, Row } from '@/ui/List';
import { LogButtons } from '@/ui/LogButtons';
import { Screen } from '@/ui/Screen';
import { Inline } from '@/ui/Stack';
import { EmptyState, Loaded } from '@/ui/States';
import { IntakeSheet, type IntakeRequest } from './IntakeSheet';
import { Timeline } from './Timeline';
import { checkInFacts, dayTitle } from './words';

interface Props {
  /** Above the entries. */
  urgent: ReactNode;
  below: (day: Day) => ReactNode;
}

export function DayScreen(props: Props) {
  const { data: day } = daySchema.safeParse(useLocalSearchParams().day);
  // No record can be older.
  return day && day >= '1900-01-01' ? <DayPage {...props} day={day} /> : <Redirect href="/" />;
}

/** On any other day, what a wrong clock or a file has put there can still be corrected. */
const takesEntries = (day: Day, today: Day) => day >= FIRST_DAY && day <= today;

/** Today's page stays today's when midnight passes, as Home does. */
function useFollowToday(day: Day, today: Day): void {
  const navigation = useNavigation<{ setParams(params: { day: Day }): void }>();
  const wasToday = useRef(today);
  useEffect(() => {
    if (day === wasToday.current && day !== today) navigation.setParams({ day: today });
    wasToday.current = today;
  }, [day, today, navigation]);
}

function DayPage({ day, urgent, below }: Props & { day: Day }) {
  const today = useToday();
  const { dayStartHour } = useProfile().settings;
  const [previous, next] = [addDays(day, -1), addDays(day, 1)];
  // A food of this day can be a tick on an entry of the next.
  const query = useSlice({ from: day, to: day < LAST_DAY ? next : day });
  const [editing, setEditing] = useState<IntakeRequest | null>(null);
  const [previousDay, nextDay] = [formatDay(previous), day < today ? formatDay(next) : null];
  const [showsBins, setShowsBins] = useState(false);
  const hasEntries = query.data && logOf(query.data).timed.length > 0;
  useFollowToday(day, today);

  // `today` can be a minute behind.
  const add = (request: SheetRequest) =>
    openSheet({ ...request, day: day === today ? dayOf(localMoment(Date.now()), dayStartHour) : day });

  return (
    <Screen
      title={dayTitle(day, today)}
      action={
        hasEntries && (
          <IconButton
            label={showsBins ? t`Finish removing` : t`Remove entries`}
            icon={showsBins ? Check : Trash}
            color={showsBins ? 'accent' : 'muted'}
            onPress={() => setShowsBins(!showsBins)}
          />
        )
      }
      footer={takesEntries(day, today) && <LogButtons onAdd={add} />}
    >
      {urgent}
      <Loaded query={query}>
        {(slice) => <Entries slice={slice} showsBins={showsBins} onEditIntake={setEditing} />}
      </Loaded>
      {below(day)}
      <Inline spread wrap>
        {day > FIRST_DAY && (
          <Button
            kind="quiet"
            icon={ChevronLeft}
            label={previousDay}
            spokenLabel={t`Previous day, ${previousDay}`}
            onPress={() => router.setParams({ day: previous })}
          />
        )}
        {nextDay && (
          <Button
            kind="quiet"
            icon={ChevronRight}
            label={nextDay}
            spokenLabel={t`Next day, ${nextDay}`}
            onPress={() => router.setParams({ day: next })}
            style={{ flexDirection: 'row-reverse' }}
          />
        )}
      </Inline>
      {editing && <IntakeSheet {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

const logOf = (slice: DiarySlice) => logOn(slice, slice.range.from);

function Entries(props: Omit<ComponentProps<typeof Timeline>, 'log'>) {
  const log = logOf(props.slice);
  const { day, checkIn, isPeriod } = log;
  const isOpen = takesEntries(day, useToday());
  const answers = facts(
    checkIn && checkInFacts(checkIn, log.stools.length > 0),
    isPeriod && isOpen && t({ message: 'Period', context: 'menstruation' }),
  );
  const summary = [answers, checkIn?.note].filter(Boolean).join('\n');
  return (
    <>
      {log.timed.length > 0 && <Timeline {...props} log={log} />}
      {!log.timed.length && !summary && (
        <EmptyState
          icon={NotebookPen}
          title={t`Nothing logged`}
          text={isOpen ? t`Whatever you add here is saved to this day.` : t`Nothing can be added to this day.`}
        />
      )}
      {(summary || isOpen) && (
        <List>
          <Row
            icon={ClipboardCheck}
            title={summary ? t`Check-in` : t`Check in`}
            detail={summary || t`Sleep, pain, or no bowel movement`}
            onPress={() => openSheet({ name: 'checkIn', day })}
          />
        </List>
      )}
    </>
  );
}
