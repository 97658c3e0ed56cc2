import { daysToConfirm, DECLINED_KEY, emptyDaysRange, markEmpty } from '@gut-diary/core/diary/edits/emptyDays';
import { formatWeekday } from '@gut-diary/core/text/format';
import { weekdayOf, type Day } from '@gut-diary/core/time/day';
import { plural, t } from '@lingui/core/macro';
import X from 'lucide-react-native/icons/x';
import { useToday } from '@/state/clock';
import { useDiary } from '@/state/diary';
import { useLocal, useSlice } from '@/state/query';
import { offerUndo, useSave } from '@/state/save';
import { Button, IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { useLargeText } from '@/ui/textScale';
import { space } from '@/ui/theme';

/** Takes up to three days in order, of which the last may be yesterday. */
function question(days: readonly Day[], yesterday: Day): string {
  const [first, second] = days.filter((day) => day !== yesterday).map((day) => formatWeekday(weekdayOf(day), 'long'));
  if (!first) return t`No bowel movement yesterday?`;
  if (days.includes(yesterday))
    return second
      ? t`No bowel movement on ${first}, ${second} or yesterday?`
      : t`No bowel movement on ${first} or yesterday?`;
  return second ? t`No bowel movement on ${first} or ${second}?` : t`No bowel movement on ${first}?`;
}

export function EmptyDaysCard() {
  const save = useSave();
  const isLarge = useLargeText();
  const { data: slice } = useSlice(emptyDaysRange(useToday()));
  const { data: declinedUpTo } = useLocal<Day>(useDiary(), DECLINED_KEY);
  const days = slice && declinedUpTo !== undefined ? daysToConfirm(slice, declinedUpTo) : [];
  if (!slice || !days.length) return null;

  async function confirm() {
    const mark = (noStool: boolean) => save((writer) => markEmpty(writer, days, noStool));
    const count = days.length;
    const message = plural(count, { one: '# day marked as none', other: '# days marked as none' });
    if (await mark(true)) offerUndo(message, () => mark(false));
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
        {question(days, slice.range.to)}
      </Text>
      <Button
        kind="quiet"
        label={t`Confirm`}
        spokenLabel={t({ message: 'Confirm none', comment: 'That there was no bowel movement' })}
        onPress={confirm}
      />
      <IconButton
        label={t`Leave unlogged`}
        icon={X}
        color="muted"
        onPress={() => save((writer) => writer.setLocal(DECLINED_KEY, days.at(-1)))}
      />
    </Card>
  );
}
