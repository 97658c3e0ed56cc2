import { useEffect, useEffectEvent, type RefObject } from 'react';
import { AccessibilityInfo, BackHandler, type Text } from 'react-native';

/** A screen reader will not move to what has yet to slide in. */
const ON_SCREEN_MS = 250;

/** What a modal would do by itself: it takes the screen reader's focus to `title`, and the back button dismisses it. */
export function useDialog(isOpen: boolean, title: RefObject<Text | null>, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!isOpen) return;
    const focus = () => title.current && AccessibilityInfo.sendAccessibilityEvent(title.current, 'focus');
    const timer = setTimeout(focus, ON_SCREEN_MS);
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => {
      clearTimeout(timer);
      back.remove();
    };
  }, [isOpen, title]);
}
