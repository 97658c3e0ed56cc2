import { tick } from '@/platform/haptics';
import { Icon, type IconShape } from './Icon';
import { Segments, type Option } from './Segments';
import { Inline } from './Stack';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';
import { space, themed, TOUCH } from './theme';

interface ChipProps extends Pick<TapProps, 'label' | 'role' | 'accessibilityHint' | 'onPress' | 'style' | 'disabled'> {
  spokenLabel?: string;
  icon?: IconShape;
  /** Given for a checkbox or radio, left out for a button. */
  checked?: boolean;
  /** A quieter word after the label. */
  detail?: string;
}

export function Chip({ label, icon, detail, spokenLabel, checked, role, onPress, style, ...rest }: ChipProps) {
  const styles = useStyles();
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
      style={[styles.chip, checked && styles.checked, style]}
    >
      {icon && <Icon shape={icon} size={16} color={checked ? 'onAccent' : 'muted'} />}
      <Text variant="control" color={checked ? 'onAccent' : 'text'} center style={styles.label}>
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
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T) => void;
  /** Where no answer is allowed: tapping the chosen option again calls this. */
  onClear?: () => void;
  /** Stretches the options across the width: up to five as one track of segments. */
  fill?: boolean;
}

const MOST_SEGMENTS = 5;

/** One of a few options. */
export function Choice<T>({ label, options, value, onChange, onClear, fill }: ChoiceProps<T>) {
  const choose = (chosen: T) => (chosen === value && onClear ? onClear() : onChange(chosen));
  if (fill && options.length <= MOST_SEGMENTS)
    return <Segments label={label} options={options} value={value} onPress={choose} />;
  return (
    <ChipGroup role="radiogroup" label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          spokenLabel={option.spokenLabel}
          // Phones do not read out the group's name.
          accessibilityHint={label}
          checked={option.value === value}
          onPress={() => choose(option.value)}
          style={fill && { flexGrow: 1 }}
        />
      ))}
    </ChipGroup>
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
  <Inline role={role} aria-label={label} wrap style={{ gap: 6 }}>
    {children}
  </Inline>
);

const useStyles = themed((colors) => ({
  chip: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.m,
    borderRadius: TOUCH / 2,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
