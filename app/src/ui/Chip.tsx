import { StyleSheet } from 'react-native';
import { tick } from '@/platform/haptics';
import { Inline } from './Stack';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';
import { radius, space, TOUCH, useColors } from './theme';

interface ChipProps extends Pick<TapProps, 'label' | 'role' | 'accessibilityHint' | 'onPress' | 'style' | 'disabled'> {
  spokenLabel?: string;
  /** Given for a checkbox or radio, left out for a button. */
  checked?: boolean;
  /** A quieter word after the label. */
  detail?: string;
}

export function Chip({ label, detail, spokenLabel, checked, role, onPress, style, ...rest }: ChipProps) {
  const colors = useColors();
  function press() {
    tick();
    onPress();
  }
  return (
    <Tap
      label={spokenLabel ?? (detail ? `${label}, ${detail}` : label)}
      role={role ?? (checked === undefined ? 'button' : 'checkbox')}
      aria-checked={checked}
      {...rest}
      onPress={press}
      style={[styles.chip, { backgroundColor: checked ? colors.accent : colors.sunken }, style]}
    >
      <Text variant="label" color={checked ? 'onAccent' : 'text'} center style={styles.label}>
        {label}
      </Text>
      {detail ? (
        <Text variant="small" color={checked ? 'onAccent' : 'muted'}>
          {detail}
        </Text>
      ) : null}
    </Tap>
  );
}

interface ChoiceProps<T> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: T; label: string; spokenLabel?: string }[];
  value: T | null;
  onChange: (value: T) => void;
  /** Where no answer is allowed: tapping the chosen option again calls this. */
  onClear?: () => void;
  /** Stretches the options across the width. */
  fill?: boolean;
}

/** One of a few options. */
export function Choice<T>({ label, options, value, onChange, onClear, fill }: ChoiceProps<T>) {
  return (
    <Inline role="radiogroup" aria-label={label} wrap style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          spokenLabel={option.spokenLabel}
          // Phones do not read out the group's name.
          accessibilityHint={label}
          checked={option.value === value}
          onPress={() => (option.value === value && onClear ? onClear() : onChange(option.value))}
          style={fill && styles.fill}
        />
      ))}
    </Inline>
  );
}

/** Lays out chips in rows. */
export const ChipGroup = ({
  label,
  role = 'group',
  children,
}: {
  label: string;
  role?: 'group' | 'radiogroup';
  children: React.ReactNode;
}) => (
  <Inline role={role} aria-label={label} wrap style={styles.group}>
    {children}
  </Inline>
);

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.m,
    borderRadius: radius.m,
  },
  label: { flexShrink: 1 },
  fill: { flexGrow: 1, paddingHorizontal: space.s },
  group: { gap: 6 },
});
