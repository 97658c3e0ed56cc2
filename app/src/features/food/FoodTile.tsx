import { chipName, isBuiltIn, type Chip } from '@gut-diary/core/diary/records/chip';
import { entryText } from '@/text/entry';
import { foodText } from '@/text/food';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { radius, space, themed } from '@/ui/theme';

export const TILE_MARGIN = 3;

interface Props {
  chip: Chip;
  added: boolean;
  onPress: () => void;
  onEdit: () => void;
}

export function FoodTile({ chip, added, onPress, onEdit }: Props) {
  const styles = useStyles();
  const name = entryText.chip(chipName(chip));
  const about = isBuiltIn(chip.id) ? foodText.examples[chip.id] : foodText.activeFor(chip.digestionHours);
  const detail = added ? foodText.justAdded : about;
  return (
    <Tap
      label={`${name}, ${detail}`}
      onPress={onPress}
      onLongPress={onEdit}
      style={[styles.tile, added && styles.added]}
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
    margin: TILE_MARGIN,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.m,
    backgroundColor: colors.sunken,
  },
  added: { backgroundColor: colors.accent },
}));
