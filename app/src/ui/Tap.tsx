import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { keysFor } from './keys';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader calls it. For voice control, it holds the words that are shown, in their order. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: it has a name and shows that it was pressed. */
export function Tap({ label, role = 'button', style, disabled, onPress, ...props }: TapProps) {
  return (
    <Pressable
      {...props}
      {...(!disabled && keysFor(role, onPress))}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.45 }]}
    />
  );
}
