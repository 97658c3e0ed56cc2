import { dayLogs, isLogged } from '@gut-diary/core/diary/days';
import { isReviewDue, LEAST_REVIEW_DAYS, REVIEW_SEEN_KEY } from '@gut-diary/core/figures/trends/review';
import { lastDays, type Day } from '@gut-diary/core/time/day';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import X from 'lucide-react-native/icons/x';
import { useToday } from '@/state/clock';
import { useDiary } from '@/state/diary';
import { useLocal, useSlice } from '@/state/query';
import { useSave } from '@/state/save';
import { IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { space, TOUCH } from '@/ui/theme';

/** From the third logged day, and then once a week. */
export function ReviewCard() {
  const today = useToday();
  const { data: seen } = useLocal<Day>(useDiary(), REVIEW_SEEN_KEY);
  return seen !== undefined && isReviewDue(seen, today) ? <Offer today={today} /> : null;
}

function Offer({ today }: { today: Day }) {
  const save = useSave();
  const { data: slice } = useSlice(lastDays(7, today));
  if (!slice || dayLogs(slice).filter(isLogged).length < LEAST_REVIEW_DAYS) return null;
  const putAway = () => save((writer) => writer.setLocal(REVIEW_SEEN_KEY, today));
  function open() {
    router.navigate('/review');
    void putAway();
  }
  const label = t`Look back at your week`;
  return (
    <Card style={{ flexDirection: 'row', alignItems: 'center', gap: 0, padding: space.xs, paddingLeft: space.m }}>
      <Tap label={label} onPress={open} style={OFFER}>
        <Icon shape={CalendarCheck} color="accent" />
        <Text variant="label" color="accent" style={{ flex: 1 }}>
          {label}
        </Text>
      </Tap>
      <IconButton label={t`Not this week`} icon={X} color="muted" onPress={putAway} />
    </Card>
  );
}

const OFFER = { flex: 1, minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.m } as const;
