import { t } from '@lingui/core/macro';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { IconButton } from '@/ui/Button';
import { Stack } from '@/ui/Stack';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { useLargeText } from '@/ui/textScale';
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
  const shownLines = lines.filter(Boolean);
  const labels = { edit: t`Edit`, delete: t`Delete` };

  const row = useRef<SwipeableMethods>(null);
  // Until then the actions are out of a keyboard's and a screen reader's way. A tap on an open row only shuts it.
  const [isSwiped, setIsSwiped] = useState(false);
  const width = useLargeText() ? 224 : 152;

  const actions = (['edit', 'delete'] as const).map((kind) => (
    <Tap
      key={kind}
      label={labels[kind]}
      onPress={() => {
        row.current?.close();
        (kind === 'edit' ? onEdit : onDelete)();
      }}
      style={[styles.action, styles[kind]]}
    >
      <Text variant="label" color="onAccent">
        {labels[kind]}
      </Text>
    </Tap>
  ));

  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      renderRightActions={() => <View style={{ width, flexDirection: 'row' }}>{isSwiped && actions}</View>}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <View style={styles.row}>
        <Tap
          label={[t`Edit ${title}, ${time}`, ...shownLines, note].filter(Boolean).join('. ')}
          onPress={() => !isSwiped && onEdit()}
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
          label={t`Delete ${title}, ${time}`}
          icon={Trash}
          color="outline"
          onPress={() => !isSwiped && onDelete()}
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
  action: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  edit: { backgroundColor: colors.accent },
  delete: { backgroundColor: colors.danger },
}));
