import { useEffect, useEffectEvent, type RefObject } from 'react';

/** Moving the focus sooner would delay the sheet's first frame. */
const ON_ITS_WAY_MS = 100;

/** What a modal would do by itself: it takes the focus to `title` and gives it back, and Escape dismisses it. */
export function useDialog(isOpen: boolean, title: RefObject<HTMLElement | null>, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!isOpen) return;
    const opener = document.activeElement as HTMLElement | null;
    const timer = setTimeout(() => {
      const isTaken = title.current?.closest('[role=dialog]')?.contains(document.activeElement);
      if (!isTaken) title.current?.focus({ preventScroll: true });
    }, ON_ITS_WAY_MS);
    const onKey = ({ key }: KeyboardEvent) => key === 'Escape' && dismiss();
    document.addEventListener('keyup', onKey);
    return () => {
      clearTimeout(timer);
      document.removeEventListener('keyup', onKey);
      requestAnimationFrame(() => opener?.focus({ preventScroll: true }));
    };
  }, [isOpen, title]);
}
