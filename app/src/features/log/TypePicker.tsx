import { BRISTOL_TYPES } from '@gut-diary/core/diary/bristol';
import { t } from '@lingui/core/macro';
import { useWindowDimensions, View } from 'react-native';
import { tick } from '@/platform/haptics';
import { typeTitle } from '@/text/entry';
import { BristolPicture } from '@/ui/BristolPicture';
import { Stack } from '@/ui/Stack';
import { Tap } from '@/ui/Tap';
import { ErrorText, Text } from '@/ui/Text';
import { FRAME_WIDTH, radius, space, themed, TOUCH } from '@/ui/theme';

const RING = 2;

interface Props {
  value: number | null;
  /** Shown while no type is chosen. */
  hint: string;
  /** Save was tapped without a type. */
  missing: boolean;
  onChange: (bristol: number) => void;
}

export function TypePicker({ value, hint, missing, onChange }: Props) {
  const styles = useStyles();
  const sheetWidth = Math.min(useWindowDimensions().width, FRAME_WIDTH);
  // On the narrowest phones it takes from the margins, so that each type is still wide enough for a thumb.
  const rowWidth = Math.max(sheetWidth - 2 * space.m, BRISTOL_TYPES.length * TOUCH);
  const size = Math.floor(rowWidth / BRISTOL_TYPES.length) - 4 * RING;
  function choose(type: number) {
    tick();
    onChange(type);
  }
  return (
    <Stack gap="xs">
      {missing ? (
        <ErrorText>{t`Choose a type to save this.`}</ErrorText>
      ) : (
        <Text variant="label" color={value ? 'text' : 'muted'}>
          {value ? typeTitle(value) : hint}
        </Text>
      )}
      <View role="radiogroup" aria-label={t`Bristol type`} style={[styles.row, { width: rowWidth }]}>
        {BRISTOL_TYPES.map((type) => (
          <Tap
            key={type}
            role="radio"
            label={typeTitle(type)}
            aria-checked={type === value}
            onPress={() => choose(type)}
            style={[styles.type, type === value && styles.chosen]}
          >
            <BristolPicture type={type} size={size} />
            <Text variant="label" color={type === value ? 'onAccent' : 'muted'}>
              {type}
            </Text>
          </Tap>
        ))}
      </View>
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', alignSelf: 'center' },
  type: {
    flex: 1,
    alignItems: 'center',
    gap: RING,
    paddingTop: 2 * RING,
    paddingBottom: RING,
    borderRadius: radius.m + RING,
  },
  chosen: { backgroundColor: colors.accent },
}));
