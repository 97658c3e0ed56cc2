import { useEffect, useEffectEvent, type RefObject } from 'react';

/** What a modal would do by itself: it takes the focus to `title` and gives it back, and Escape dismisses it. */
export function useDialog(isOpen: boolean, title: RefObject<HTMLElement | null>, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!isOpen) return;
    const opener = document.activeElement as HTMLElement | null;
    const frame = requestAnimationFrame(() => title.current?.focus({ preventScroll: true }));
    const onKey = ({ key }: KeyboardEvent) => key === 'Escape' && dismiss();
    document.addEventListener('keyup', onKey);
    return () => {
      cancelAnimationFrame(frame);
      document.removeEventListener('keyup', onKey);
      requestAnimationFrame(() => opener?.focus({ preventScroll: true }));
    };
  }, [isOpen, title]);
}
