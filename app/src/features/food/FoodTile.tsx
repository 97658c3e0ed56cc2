import { isBuiltIn, type Chip } from '@gut-diary/core/diary/records/chip';
import useLatestCallback from 'use-latest-callback';
import { entryText } from '@/text/entry';
import { foodText } from '@/text/food';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { useLargeText } from '@/ui/textScale';
import { radius, space, themed } from '@/ui/theme';

interface Props {
  chip: Chip;
  added: boolean;
  onPress: () => void;
  onEdit: () => void;
}

export function FoodTile({ chip, added, onPress, onEdit }: Props) {
  const styles = useStyles();
  const isLarge = useLargeText();
  const press = useLatestCallback(onPress);
  const edit = useLatestCallback(onEdit);
  const name = entryText.chip(chip.label);
  const about = isBuiltIn(chip.id) ? foodText.examples[chip.id] : foodText.activeFor(chip.digestionHours);
  const detail = added ? foodText.justAdded : about;
  return (
    <Tap
      label={`${name}, ${detail}`}
      onPress={press}
      onLongPress={edit}
      style={[styles.tile, isLarge && styles.wide, added && styles.added]}
    >
      <Text variant="strong" color={added ? 'onAccent' : 'text'}>
        {name}
      </Text>
      <Text variant="caption" color={added ? 'onAccent' : 'muted'}>
        {detail}
      </Text>
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.m,
    backgroundColor: colors.sunken,
  },
  wide: { flexBasis: '100%' },
  added: { backgroundColor: colors.accent },
}));
