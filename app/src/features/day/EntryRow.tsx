import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { common } from '@/text/common';
import { dayText } from '@/text/day';
import { IconButton } from '@/ui/Button';
import { Stack } from '@/ui/Stack';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { space, themed } from '@/ui/theme';

export const PICTURE_SIZE = 40;

interface Props {
  time: string;
  picture: ReactNode;
  title: string;
  lines: string[];
  note: string;
  prominent: boolean;
  onEdit: () => void;
  onDelete: () => unknown;
}

/** A tap edits and the bin deletes; a swipe offers both. */
export function EntryRow({ time, picture, title, lines, note, prominent, onEdit, onDelete }: Props) {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const [swiped, setSwiped] = useState(false);
  const shownLines = lines.filter(Boolean);
  const name = `${title}, ${time}`;

  const action = (label: string, kind: 'edit' | 'delete', onPress: () => unknown) => (
    <Tap
      label={label}
      tabIndex={swiped ? 0 : -1}
      onPress={() => {
        swipeable.current?.close();
        onPress();
      }}
      style={[styles.action, styles[kind]]}
    >
      <Text variant="label" color="onAccent">
        {label}
      </Text>
    </Tap>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
      renderRightActions={() => (
        <View aria-hidden={!swiped} style={styles.actions}>
          {action(common.edit, 'edit', onEdit)}
          {action(common.delete, 'delete', onDelete)}
        </View>
      )}
    >
      <View style={styles.row}>
        <Tap
          label={[dayText.editSpoken(name), ...shownLines, note].filter(Boolean).join('. ')}
          onPress={() => !swiped && onEdit()}
          style={styles.entry}
        >
          <View style={styles.picture}>{picture}</View>
          <Stack gap="none" grow>
            <Text variant={prominent ? 'strong' : 'body'}>{title}</Text>
            <Text variant="small" color="muted">
              {[time, ...shownLines].join(' · ')}
            </Text>
            {note ? (
              <Text variant="small" style={styles.note}>
                {note}
              </Text>
            ) : null}
          </Stack>
        </Tap>
        <IconButton
          label={dayText.deleteSpoken(name)}
          icon={Trash}
          color="outline"
          onPress={() => !swiped && onDelete()}
        />
      </View>
    </Swipeable>
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs, backgroundColor: colors.card },
  entry: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingLeft: space.m,
    paddingVertical: 10,
  },
  picture: { width: PICTURE_SIZE, alignItems: 'center' },
  note: { marginTop: space.xs, fontStyle: 'italic' },
  actions: { flexDirection: 'row' },
  action: { minWidth: 72, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.s },
  edit: { backgroundColor: colors.accent },
  delete: { backgroundColor: colors.danger },
}));
