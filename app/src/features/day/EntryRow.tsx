import { t } from '@lingui/core/macro';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { IconButton } from '@/ui/Button';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { useLargeText } from '@/ui/textScale';
import { themed } from '@/ui/theme';
import { spokenLine } from './EntryLine';
import type { EntryWords } from './words';

interface Props {
  words: EntryWords;
  /** It lies on the band of a meal. */
  isEaten: boolean;
  showsBin: boolean;
  onEdit: () => void;
  onDelete: () => unknown;
  children: ReactNode;
}

/** A tap edits, and a swipe offers to edit or delete. */
export function EntryRow({ words, isEaten, showsBin, onEdit, onDelete, children }: Props) {
  const styles = useStyles();
  const { title, time } = words;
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
      <View style={[styles.row, isEaten && styles.eaten]}>
        <Tap
          label={spokenLine(t`Edit ${title}, ${time}`, words)}
          onPress={() => !isSwiped && onEdit()}
          style={styles.entry}
        >
          {children}
        </Tap>
        {showsBin && (
          <IconButton
            label={t`Delete ${title}, ${time}`}
            icon={Trash}
            color="danger"
            onPress={() => !isSwiped && onDelete()}
          />
        )}
      </View>
    </Swipeable>
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.card },
  eaten: { backgroundColor: colors.sunken },
  entry: { flex: 1 },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  edit: { backgroundColor: colors.accent },
  delete: { backgroundColor: colors.danger },
}));
