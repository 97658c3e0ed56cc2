import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say this. A browser ignores it, and reads live regions instead. */
export const announce = (text: string): void =>
  AccessibilityInfo.announceForAccessibilityWithOptions?.(text, { queue: true });
