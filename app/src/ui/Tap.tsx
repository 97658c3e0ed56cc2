import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TapProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader calls it. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: it has a name and shows that it was pressed. */
export function Tap({ label, role = 'button', style, disabled, onPress, ...props }: TapProps) {
  // react-native-web gives the space bar to buttons only.
  const spaceBar = role !== 'button' &&
    process.env.EXPO_OS === 'web' && {
      onKeyDown(event: Parameters<NonNullable<typeof onPress>>[0] & { key: string }) {
        if (event.key !== ' ' || disabled) return;
        event.preventDefault();
        onPress?.(event);
      },
    };
  return (
    <Pressable
      {...props}
      {...spaceBar}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.45 }]}
    />
  );
}
