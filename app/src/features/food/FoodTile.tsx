import { isBuiltIn, type BuiltInChipId, type Chip } from '@gut-diary/core/diary/records/chip';
import { plural, t } from '@lingui/core/macro';
import { foodLabel } from '@/text/entry';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { radius, space, themed } from '@/ui/theme';

export const TILE_MARGIN = 3;

export const activeFor = ({ digestionHours: hours }: Chip): string =>
  plural(hours, { one: 'Active for # hour', other: 'Active for # hours' });

const examplesOf = (chipId: BuiltInChipId) =>
  ({
    gluten: t`Bread, pasta, cereal`,
    lactose: t`Milk, ice cream`,
    fodmaps: t`Onion, garlic, beans`,
    alcohol: t`Beer, wine, spirits`,
    coffee: t`Espresso, latte, decaf`,
    spicy: t`Chilli, curry`,
    fried: t`Fries, battered food`,
    sugar: t`Sweets, cake, cola`,
  })[chipId];

interface Props {
  chip: Chip;
  added: boolean;
  onPress: () => void;
  onEdit: () => void;
}

export function FoodTile({ chip, added, onPress, onEdit }: Props) {
  const styles = useStyles();
  const name = foodLabel(chip);
  const about = isBuiltIn(chip.id) ? examplesOf(chip.id) : activeFor(chip);
  const detail = added ? t`Recorded. Tap to undo` : about;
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
