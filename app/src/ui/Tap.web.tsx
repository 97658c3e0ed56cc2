import type { KeyboardEvent, MouseEvent, PointerEvent } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { followKey } from './keys';
import type { TapProps } from './tapProps';
import { FLAT } from './theme';

const LONG_PRESS_MS = 500;

/** `index.html` dims what has this mark while it is pressed. */
const MARK = { tap: '' };

// There is one long press at a time. The click that ends it is not a tap.
let holding: ReturnType<typeof setTimeout> | undefined;
const letGo = () => clearTimeout(holding);
const held = new WeakSet<EventTarget>();

const longPress = (onLongPress: () => void) => ({
  onPointerDown({ button, currentTarget }: PointerEvent) {
    letGo();
    held.delete(currentTarget);
    if (button !== 0) return;
    holding = setTimeout(() => {
      held.add(currentTarget);
      onLongPress();
    }, LONG_PRESS_MS);
  },
  onPointerUp: letGo,
  // Also when a finger starts to scroll.
  onPointerLeave: letGo,
  onContextMenu: (event: MouseEvent) => event.preventDefault(),
});

/** Not a Pressable, which in a browser draws itself again at each hover, focus, press and release, ahead of the tap's result. */
export function Tap({
  label,
  role = 'button',
  style,
  disabled,
  hitSlop,
  onPress,
  onLongPress,
  children,
  ...props
}: TapProps) {
  const handlers: object = {
    dataSet: MARK,
    onClick(event: MouseEvent) {
      event.stopPropagation();
      // A click from the keyboard has no count.
      if (!(held.delete(event.currentTarget) && event.detail)) onPress();
    },
    onKeyDown: (event: KeyboardEvent<HTMLElement>) => followKey(event, role, onPress),
    ...(onLongPress && longPress(onLongPress)),
  };
  return (
    <View
      {...props}
      {...(!disabled && handlers)}
      role={role}
      aria-label={label}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      style={[style, !hitSlop && styles.flat, disabled ? styles.disabled : styles.enabled]}
    >
      {hitSlop && !disabled ? <View style={{ position: 'absolute', inset: -hitSlop }} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  flat: FLAT,
  enabled: { cursor: 'pointer', touchAction: 'manipulation', userSelect: 'none' } as ViewStyle,
  disabled: { opacity: 0.45 },
});
