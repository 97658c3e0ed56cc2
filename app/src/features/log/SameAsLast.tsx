import type { StoolAnswers } from '@gut-diary/core/diary/habits';
import { t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import { tick } from '@/platform/haptics';
import { facts, signsText } from '@/text/entry';
import { Icon } from '@/ui/Icon';
import { Inline } from '@/ui/Stack';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { radius, space, themed, TOUCH } from '@/ui/theme';
import type { EventForm } from './useEventForm';

/** Fills in the last stool's answers, where they can be seen and changed before Save. */
export function SameAsLast({ last, form: { event, change } }: { last: StoolAnswers; form: EventForm }) {
  const styles = useStyles();
  const bristol = Number(last.bristol);
  const [title, answers] = [t`Same as last`, facts(t`Type ${bristol}`, signsText(last))];
  const isTaken = Object.entries(last).every(([field, value]) => event[field as keyof StoolAnswers] === value);
  function take() {
    tick();
    change(last);
  }
  return (
    <Tap label={`${title}, ${answers}`} onPress={take} style={styles.row}>
      <Icon shape={isTaken ? Check : Repeat} size={18} color="accent" />
      <Inline wrap grow style={{ rowGap: 0 }}>
        <Text variant="label" color="accent">
          {title}
        </Text>
        <Text variant="small" style={{ flexShrink: 1 }}>
          {answers}
        </Text>
      </Inline>
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  row: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.m,
    backgroundColor: colors.accentWash,
  },
}));
