import { daysToConfirm, DECLINED_KEY, emptyDaysRange, markEmpty } from '@gut-diary/core/diary/edits/emptyDays';
import type { Day } from '@gut-diary/core/time/day';
import X from 'lucide-react-native/icons/x';
import { useToday } from '@/state/clock';
import { useDiary } from '@/state/diary';
import { useLocal, useSlice } from '@/state/query';
import { offerUndo, useSave } from '@/state/save';
import { checkInText } from '@/text/checkIn';
import { Button, IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { useLargeText } from '@/ui/textScale';
import { space } from '@/ui/theme';

const text = checkInText.emptyDays;

export function EmptyDaysCard() {
  const save = useSave();
  const isLarge = useLargeText();
  const { data: slice } = useSlice(emptyDaysRange(useToday()));
  const { data: declinedUpTo } = useLocal<Day>(useDiary(), DECLINED_KEY);
  const days = slice && declinedUpTo !== undefined ? daysToConfirm(slice, declinedUpTo) : [];
  if (!slice || !days.length) return null;

  async function confirm() {
    const mark = (noStool: boolean) => save((writer) => markEmpty(writer, days, noStool));
    if (await mark(true)) offerUndo(text.confirmed(days.length), () => mark(false));
  }

  return (
    <Card
      style={{
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        alignItems: 'center',
        gap: 0,
        padding: space.xs,
        paddingLeft: space.m,
      }}
    >
      <Text variant="small" style={{ flex: 1, minWidth: isLarge ? '100%' : 0, paddingVertical: space.xs }}>
        {text.question(days, slice.range.to)}
      </Text>
      <Button kind="quiet" label={text.confirm} spokenLabel={text.confirmSpoken} onPress={confirm} />
      <IconButton
        label={text.decline}
        icon={X}
        color="muted"
        onPress={() => save((writer) => writer.setLocal(DECLINED_KEY, days.at(-1)))}
      />
    </Card>
  );
}
