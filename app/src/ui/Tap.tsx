import { use, type ReactNode } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { OutOfReach } from './Inert';
import { keysFor } from './keys';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress' | 'hitSlop' | 'children'> {
  /** What a screen reader calls it. For voice control, it holds the words that are shown, in their order. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** How far outside it a tap still counts. */
  hitSlop?: number;
  children?: ReactNode;
}

/** The base of everything that can be tapped: it has a name and shows that it was pressed. */
export function Tap({ label, role = 'button', style, disabled, onPress, children, ...props }: TapProps) {
  return (
    <Pressable
      {...props}
      {...(!disabled && keysFor(role, onPress))}
      {...(use(OutOfReach) && { focusable: false })}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.45 }]}
    >
      {/* Browsers ignore `hitSlop`. */}
      {process.env.EXPO_OS === 'web' && props.hitSlop && !disabled ? (
        <View style={{ position: 'absolute', inset: -props.hitSlop }} />
      ) : null}
      {children}
    </Pressable>
  );
}
