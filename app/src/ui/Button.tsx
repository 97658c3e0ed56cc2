import { use } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Revealer } from './reveal';
import { Tap } from './Tap';
import { Text } from './Text';
import { radius, space, TOUCH, useColors, type Colors } from './theme';
import { useBusy } from './useBusy';

const KINDS = {
  primary: { fill: 'accent', text: 'onAccent' },
  secondary: { fill: 'accentWash', text: 'accent' },
  quiet: { fill: null, text: 'accent' },
  danger: { fill: 'dangerWash', text: 'danger' },
} as const satisfies Record<string, { fill: keyof Colors | null; text: keyof Colors }>;

interface Props {
  label: string;
  /** A fuller name for screen readers, where several buttons share a label. */
  spokenLabel?: string;
  /** While a returned promise is pending, further presses are ignored. */
  onPress: () => unknown;
  kind?: keyof typeof KINDS;
  icon?: IconShape;
  large?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, spokenLabel = label, onPress, kind = 'primary', icon, large, disabled, style }: Props) {
  const colors = useColors();
  const revealer = use(Revealer);
  const [press, busy] = useBusy(() => {
    if (kind !== 'primary' || !revealer) return onPress();
    // An error that is already there is why this will be refused, and it may have been scrolled away.
    revealer.showError();
    return !revealer.refusals.size && onPress();
  });
  const { fill, text } = KINDS[kind];
  return (
    <Tap
      label={spokenLabel}
      onPress={press}
      disabled={disabled}
      aria-busy={busy}
      style={[
        styles.button,
        large && styles.large,
        fill ? { backgroundColor: colors[fill] } : styles.quiet,
        busy && styles.busy,
        style,
      ]}
    >
      {icon && <Icon shape={icon} color={text} size={large ? 22 : 18} />}
      <Text variant="strong" color={text} center style={[styles.label, large && styles.largeLabel]}>
        {label}
      </Text>
    </Tap>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  disabled,
  repeats,
  color = 'accent',
}: Pick<Props, 'label' | 'onPress' | 'disabled'> & { icon: IconShape; repeats?: boolean; color?: keyof Colors }) {
  const [press] = useBusy(onPress);
  return (
    <Tap label={label} onPress={press} disabled={disabled} repeats={repeats} style={styles.icon}>
      <Icon shape={icon} size={22} color={color} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.m,
  },
  large: { minHeight: 56 },
  quiet: { paddingHorizontal: space.s },
  busy: { opacity: 0.6 },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 18, lineHeight: 24 },
  icon: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
