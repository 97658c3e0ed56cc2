import { View } from 'react-native';
import { tick } from '@/platform/haptics';
import { Tap } from './Tap';
import { Text } from './Text';
import { radius, space, themed, TOUCH } from './theme';

export interface Option<T> {
  value: T;
  label: string;
  spokenLabel?: string;
}

interface Props<T> {
  label: string;
  options: readonly Option<T>[];
  value: T | null;
  onPress: (value: T) => void;
}

/** What `Choice` draws for a short scale: one track, so that it reads as one question. */
export function Segments<T>({ label, options, value, onPress }: Props<T>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Tap
          key={option.label}
          role="radio"
          label={option.spokenLabel ?? option.label}
          // Phones do not read out the group's name.
          accessibilityHint={label}
          aria-checked={option.value === value}
          onPress={() => {
            tick();
            onPress(option.value);
          }}
          style={[styles.segment, option.value === value && styles.chosen]}
        >
          <Text variant="control" color={option.value === value ? 'accent' : 'text'} center>
            {option.label}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.m, backgroundColor: colors.sunken },
  segment: {
    flexGrow: 1,
    minWidth: TOUCH,
    maxWidth: '100%',
    minHeight: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.m,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentWash },
}));
