import { use } from 'react';
import { Pressable, View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { browserPress, endsSwipe } from './browserPress';
import { OutOfReach } from './Inert';
import { acceptTap } from './TapShield';

export interface TapProps extends Omit<ViewProps, 'hitSlop'> {
  /** What a screen reader calls it. For voice control, it holds the words that are shown, in their order. */
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  /** How far outside it a tap still counts. */
  hitSlop?: number;
  /** It stays in place and is meant to be tapped in a run, as a stepper is, so a quick second tap counts. */
  repeats?: boolean;
}

const IS_WEB = process.env.EXPO_OS === 'web';

/** A long press in a browser would select the label. */
const UNSELECTABLE: object = IS_WEB ? { userSelect: 'none' } : {};

/** The base of everything that can be tapped: it has a name, shows that it was pressed, and takes a double tap as one. */
export function Tap({ label, role = 'button', style, onPress, repeats, children, ...props }: TapProps) {
  const { disabled, hitSlop } = props;
  const press = (event?: GestureResponderEvent) =>
    !(IS_WEB && endsSwipe(event)) && acceptTap(event, { repeats }) && onPress();
  return (
    <Pressable
      {...props}
      {...(use(OutOfReach) && { focusable: false })}
      {...(IS_WEB && !disabled && browserPress(role, onPress))}
      role={role}
      aria-label={label}
      onPress={press}
      style={({ pressed }) => [style, UNSELECTABLE, pressed && { opacity: 0.6 }, disabled && { opacity: 0.45 }]}
    >
      {/* react-native-web has no `hitSlop`. */}
      {IS_WEB && hitSlop ? <View style={{ position: 'absolute', inset: -hitSlop }} /> : null}
      {children}
    </Pressable>
  );
}
