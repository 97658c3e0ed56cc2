import { useEffect, useEffectEvent, type RefObject } from 'react';
import { AccessibilityInfo, BackHandler, type Text } from 'react-native';

/** What a modal would do by itself: it takes the screen reader's focus to `title`, and the back button dismisses it. */
export function useDialog(isOpen: boolean, title: RefObject<Text | null>, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!isOpen) return;
    if (title.current) AccessibilityInfo.sendAccessibilityEvent(title.current, 'focus');
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => back.remove();
  }, [isOpen, title]);
}
