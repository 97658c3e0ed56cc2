import { use } from 'react';
import { Pressable } from 'react-native';
import { OutOfReach } from './Inert';
import type { TapProps } from './tapProps';

/** The base of everything that can be tapped: it has a name and shows that it was pressed. */
export function Tap({ label, role = 'button', style, disabled, ...props }: TapProps) {
  return (
    <Pressable
      {...props}
      {...(use(OutOfReach) && { focusable: false })}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.45 }]}
    />
  );
}
