import { formatTime } from '@gut-diary/core/text/format';
import { dayOf } from '@gut-diary/core/time/day';
import { t } from '@lingui/core/macro';
import { useToday } from '@/state/clock';
import { shortDay } from '@/text/when';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import type { Sitting } from './useSitting';
import { listed } from './words';

/** Says what the sheet has stored, and at what time. */
export function Recorded({ sitting }: { sitting: Sitting }) {
  const today = useToday();
  const { items, moment } = sitting.recorded;
  if (!items.length || !moment) return null;

  const eaten = dayOf(moment, sitting.picker.dayStartHour);
  const [day, time, foods] = [shortDay(eaten, today), formatTime(moment), listed(items.map(({ label }) => label))];
  return (
    <Inline>
      <Text variant="small" numberOfLines={2} style={{ flex: 1 }}>
        {eaten === today ? t`At ${time}: ${foods}` : t`${day}, at ${time}: ${foods}`}
      </Text>
      <Button kind="quiet" label={t`Another meal`} onPress={sitting.next} />
    </Inline>
  );
}
