import type { DayLog } from '@gut-diary/core/diary/days';
import { nextStep } from '@gut-diary/core/diary/nextStep';
import { saysSomething } from '@gut-diary/core/diary/records/checkIn';
import type { Reader } from '@gut-diary/core/diary/store/reader';
import { logOn } from '@gut-diary/core/diary/timeline';
import { addDays, type Day } from '@gut-diary/core/time/day';
import { DAY_MS, localMoment } from '@gut-diary/core/time/moment';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Lock from 'lucide-react-native/icons/lock';
import Utensils from 'lucide-react-native/icons/utensils';
import { View } from 'react-native';
import { useNow, useToday } from '@/state/clock';
import { openSample, useProfile } from '@/state/diary';
import { useWithMeals } from '@/state/meals';
import { useDiaryQuery } from '@/state/query';
import { openSheet } from '@/state/sheets';
import { facts } from '@/text/entry';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { lookBefore } from '@/ui/navigation';
import { Inline, Stack } from '@/ui/Stack';
import { Tap } from '@/ui/Tap';
import { Heading, Text } from '@/ui/Text';
import { space, themed, TOUCH } from '@/ui/theme';
import { ActiveFoods } from './ActiveFoods';
import { STRIP_HEIGHT, TodayStrip } from './TodayStrip';
import { lastStoolText, todayPhrases } from './words';

async function readToday(reader: Reader, today: Day) {
  // After a flight west, food eaten "tomorrow" can still be active.
  const slice = await reader.slice({ from: today, to: addDays(today, 1) });
  const lastStool = await reader.lastStool(Date.now() + DAY_MS);
  return { log: logOn(slice, today), lastStool, slice, isNew: !lastStool && !(await reader.span()) };
}

export function Today() {
  const [now, today, styles] = [useNow(), useToday(), useStyles()];
  const { dayStartHour, troubles } = useProfile().settings;
  const { data, failed } = useDiaryQuery((reader) => readToday(reader, today), [today]);
  const eaten = useWithMeals(data?.slice)?.consumptions ?? [];
  // About its usual size, so that the month does not jump.
  if (!data) return failed ? null : <Card style={{ height: 180 }} />;

  const { log, lastStool, isNew } = data;
  const [headline, ...details] = todayPhrases(log, troubles);
  if (lastStool) details.push(lastStoolText(lastStool, now, dayStartHour));
  const hasStrip = log.timed.length > 0;
  return (
    <Card style={styles.card}>
      {isNew ? (
        <Welcome />
      ) : (
        // The strip lies over the button and not in it, as voice control knows a button by the words that it holds.
        <View>
          <Tap
            label={[headline, ...details].join(', ')}
            onPress={() => router.navigate(`/day/${today}`)}
            style={[styles.summary, hasStrip && { paddingBottom: STRIP_HEIGHT + space.xs }]}
          >
            <Stack gap="none" grow>
              <Text variant="heading">{headline}</Text>
              {details.length > 0 && (
                <Text variant="small" color="muted">
                  {facts(...details)}
                </Text>
              )}
            </Stack>
            <Icon shape={ChevronRight} color="outline" />
          </Tap>
          {hasStrip && <TodayStrip timed={log.timed} />}
        </View>
      )}
      <ActiveFoods consumptions={eaten} now={now} />
      <Inline wrap spread gap="none" style={styles.steps}>
        <CheckInButton log={log} />
        {!isNew && <NextStepButton log={log} now={now} />}
      </Inline>
    </Card>
  );
}

function CheckInButton({ log: { day, checkIn } }: { log: DayLog }) {
  const isDone = checkIn && saysSomething(checkIn);
  return (
    <Button
      kind="quiet"
      icon={isDone ? Check : ClipboardCheck}
      label={isDone ? t`Checked in` : t`Check in`}
      onPress={() => openSheet({ name: 'checkIn', day })}
    />
  );
}

function NextStepButton({ log, now }: { log: DayLog; now: number }) {
  const next = nextStep(log, localMoment(now));
  if (!next) return null;
  return next.step === 'lookBack' ? (
    <Button kind="quiet" icon={History} label={t`What came before`} onPress={() => lookBefore(next.entry)} />
  ) : (
    <Button kind="quiet" icon={Utensils} label={t`Add what you ate`} onPress={() => openSheet({ name: 'food' })} />
  );
}

function Welcome() {
  return (
    <>
      <Heading>{t`Tap Log to make your first entry`}</Heading>
      <Inline>
        <Icon shape={Lock} size={16} color="muted" />
        <Text variant="small" color="muted" style={{ flex: 1 }}>
          {t`No account. Your diary stays on this device.`}
        </Text>
      </Inline>
      <Inline wrap>
        <Button kind="secondary" label={t`See a sample diary`} onPress={openSample} style={{ flexGrow: 1 }} />
        <Button kind="secondary" label={t`Import`} onPress={() => router.navigate('/settings/import')} />
      </Inline>
    </>
  );
}

const useStyles = themed((colors) => ({
  card: { paddingTop: space.m, paddingBottom: 0 },
  summary: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center' },
  steps: {
    marginHorizontal: -space.l,
    paddingHorizontal: space.s,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
}));
