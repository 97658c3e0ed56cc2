import { DAYS_NEEDED, type Analysis } from '@gut-diary/core/evidence/triggers/result';
import { formatDay } from '@gut-diary/core/text/format';
import { addDays } from '@gut-diary/core/time/day';
import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Salad from 'lucide-react-native/icons/salad';
import { showErrorToast } from '@/platform/toast';
import { useToday } from '@/state/clock';
import { openSample, useIsSample } from '@/state/diary';
import { Button } from '@/ui/Button';
import { Card, Section } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { Stack } from '@/ui/Stack';
import { ProgressBar } from '@/ui/States';
import { Heading, Text } from '@/ui/Text';

/** Before there are enough days: how far along the diary is, and what will come when. */
export function TooEarly({ analysis: { loggedDays, leftOutLoggedDays } }: { analysis: Analysis }) {
  const isSample = useIsSample();
  const day = formatDay(addDays(useToday(), DAYS_NEEDED - loggedDays));
  const hasEnough = loggedDays + leftOutLoggedDays >= DAYS_NEEDED;
  const progress = t`${loggedDays} of ${DAYS_NEEDED} days logged`;
  return (
    <>
      <Card>
        <Heading>{hasEnough ? t`Too many days are left out` : t`Keep logging — ${DAYS_NEEDED} days needed.`}</Heading>
        <Text>
          {hasEnough
            ? t`Insights needs ${DAYS_NEEDED} logged days that are not left out. Put some back, or keep logging.`
            : t`Log what you eat, on good days too. If you log each day, your first list is here by ${day}.`}
        </Text>
        <Stack gap="xs">
          <ProgressBar label={progress} value={loggedDays / DAYS_NEEDED} />
          <Text variant="label">{progress}</Text>
        </Stack>
        {leftOutLoggedDays > 0 && (
          <Text variant="small" color="muted">
            {plural(leftOutLoggedDays, {
              one: '# more logged day is left out, and does not count.',
              other: '# more logged days are left out, and do not count.',
            })}
          </Text>
        )}
        {hasEnough && <Button label={t`Put days back`} onPress={() => router.navigate('/insights/left-out')} />}
      </Card>
      {!hasEnough && (
        <Section title={t`What will come`}>
          <List>
            <Row
              icon={ChartColumn}
              title={t`After two weeks`}
              detail={t`A first list. Most foods are still unclear.`}
            />
            <Row
              icon={Lightbulb}
              title={t`After a month or two`}
              detail={t`Foods that go with your symptoms, if any do, and how long they take. Stress, sleep and your cycle too.`}
            />
            <Row
              icon={Salad}
              title={t`As the weeks add up`}
              detail={t`Foods that seem fine, so that you can eat widely.`}
            />
          </List>
          {!isSample && (
            <Button
              kind="secondary"
              label={t`See a sample diary`}
              onPress={() => openSample().catch(() => showErrorToast(t`The sample could not be opened`))}
            />
          )}
        </Section>
      )}
    </>
  );
}
