import { dayLogs, emptyDayLog, isConfirmedEmpty } from '@gut-diary/core/diary/days';
import { addDays, dayOf } from '@gut-diary/core/time/day';
import { DAY_MS } from '@gut-diary/core/time/moment';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { useNow, useToday } from '@/state/clock';
import { openSample, useProfile } from '@/state/diary';
import { useDiaryQuery } from '@/state/query';
import { homeText } from '@/text/home';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Inline, Stack } from '@/ui/Stack';
import { Tap } from '@/ui/Tap';
import { Heading, Text } from '@/ui/Text';
import { TOUCH } from '@/ui/theme';
import { ActiveFoods } from './ActiveFoods';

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
      return { log, lastStool, consumptions: slice.consumptions, isNew: !lastStool && !(await reader.span()) };
    },
    [today],
  );

  if (!data) return null;
  if (data.isNew) return <Welcome />;

  const { log, lastStool } = data;
  const text = homeText.today;
  const count = isConfirmedEmpty(log) ? text.confirmedNone : text.stools(log.stools.length);
  const details = [
    lastStool &&
      (lastStool.untimed ? text.lastStoolOn(dayOf(lastStool, dayStartHour)) : text.lastStool(now - lastStool.at)),
    log.gas.length > 0 && text.gas(log.gas.length),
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
      <ActiveFoods consumptions={data.consumptions} now={now} />
    </Stack>
  );
}

function Welcome() {
  const text = homeText.welcome;
  return (
    <Card>
      <Heading>{text.title}</Heading>
      <Inline>
        <Icon shape={Lock} size={16} color="muted" />
        <Text variant="small" color="muted" style={{ flex: 1 }}>
          {text.privacy}
        </Text>
      </Inline>
      <Inline wrap>
        <Button kind="secondary" label={text.sample} onPress={openSample} style={{ flexGrow: 1 }} />
        <Button kind="secondary" label={text.import} onPress={() => router.navigate('/settings/import')} />
      </Inline>
    </Card>
  );
}
