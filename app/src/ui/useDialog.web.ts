import { useEffect, useEffectEvent, type RefObject } from 'react';

/** Moving the focus sooner would delay the sheet's first frame. */
const ON_ITS_WAY_MS = 100;

/** What a modal would do by itself: it takes the focus to `title` and gives it back, and Escape dismisses it. */
export function useDialog(isOpen: boolean, title: RefObject<HTMLElement | null>, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!isOpen) return;
    const opener = document.activeElement as HTMLElement | null;
    // Another sheet may have opened from within this one.
    const inFront = () => [...document.querySelectorAll('[aria-modal=true]')].at(-1);
    const timer = setTimeout(() => {
      if (!inFront()?.contains(document.activeElement)) title.current?.focus({ preventScroll: true });
    }, ON_ITS_WAY_MS);
    const onKey = ({ key }: KeyboardEvent) => key === 'Escape' && inFront()?.contains(title.current) && dismiss();
    document.addEventListener('keyup', onKey, true);
    return () => {
      clearTimeout(timer);
      document.removeEventListener('keyup', onKey, true);
      requestAnimationFrame(() => opener?.focus({ preventScroll: true }));
    };
  }, [isOpen, title]);
}
