import { dayLogs, emptyDayLog, isConfirmedEmpty } from '@gut-diary/core/diary/days';
import type { GutEvent } from '@gut-diary/core/diary/records/event';
import { formatDate, formatDuration } from '@gut-diary/core/text/format';
import { addDays, dayOf } from '@gut-diary/core/time/day';
import { DAY_MS, MINUTE_MS } from '@gut-diary/core/time/moment';
import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { useNow, useToday } from '@/state/clock';
import { openSample, useProfile } from '@/state/diary';
import { useWithMeals } from '@/state/meals';
import { useDiaryQuery } from '@/state/query';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Inline, Stack } from '@/ui/Stack';
import { Tap } from '@/ui/Tap';
import { Heading, Text } from '@/ui/Text';
import { TOUCH } from '@/ui/theme';
import { ActiveFoods } from './ActiveFoods';

function lastStoolText(stool: GutEvent, now: number, dayStartHour: number): string {
  if (stool.untimed) {
    const date = formatDate(dayOf(stool, dayStartHour));
    return t`Last logged stool on ${date}`;
  }
  const ms = now - stool.at;
  const time = formatDuration(ms);
  if (ms < MINUTE_MS) return t`Last stool just now`;
  return ms < DAY_MS ? t`Last stool ${time} ago` : t`Last logged stool ${time} ago`;
}

export function Today() {
  const now = useNow();
  const today = useToday();
  const { dayStartHour } = useProfile().settings;
  const { data } = useDiaryQuery(
    async (reader) => {
      // After a flight west, food eaten "tomorrow" can still be active.
      const slice = await reader.slice({ from: today, to: addDays(today, 1) });
      const lastStool = await reader.lastStool(Date.now() + DAY_MS);
      const log = dayLogs(slice).find(({ day }) => day === today) ?? emptyDayLog(today);
      return { log, lastStool, slice, isNew: !lastStool && !(await reader.span()) };
    },
    [today],
  );
  const eaten = useWithMeals(data?.slice)?.consumptions ?? [];

  if (!data) return null;
  if (data.isNew) return <Welcome />;

  const { log, lastStool } = data;
  const [stools, episodes] = [log.stools.length, log.gas.length];
  const count = isConfirmedEmpty(log)
    ? t`No bowel movement today`
    : plural(stools, { 0: 'No stool logged today', one: '# stool today', other: '# stools today' });
  const details = [
    lastStool && lastStoolText(lastStool, now, dayStartHour),
    episodes > 0 && plural(episodes, { one: '# episode of gas', other: '# episodes of gas' }),
  ].filter(Boolean);
  return (
    <Stack gap="s">
      <Tap
        label={[count, ...details].join(', ')}
        onPress={() => router.navigate(`/day/${today}`)}
        style={{ minHeight: TOUCH, flexDirection: 'row', alignItems: 'center' }}
      >
        <Stack gap="none" grow>
          <Text variant="heading">{count}</Text>
          {details.length > 0 && (
            <Text variant="small" color="muted">
              {details.join(' · ')}
            </Text>
          )}
        </Stack>
        <Icon shape={ChevronRight} color="outline" />
      </Tap>
      <ActiveFoods consumptions={eaten} now={now} />
    </Stack>
  );
}

function Welcome() {
  return (
    <Card>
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
    </Card>
  );
}
