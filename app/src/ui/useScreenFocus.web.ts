import { useEffect, useRef } from 'react';

/**
 * A browser drops the focus when the screen that held it is hidden. This gives it to the screen in front:
 * to the control that had it last, or else to the screen itself, whose name is then read out.
 */
export function useScreenFocus(isInFront: boolean) {
  const screen = useRef<HTMLElement>(null);
  const last = useRef<HTMLElement>(null);

  useEffect(() => {
    const main = screen.current;
    if (!main || !isInFront) return;
    // Asking now would lay out the page in the task that has just drawn it.
    const frame = requestAnimationFrame(() => {
      const held = document.activeElement;
      if (held && held !== document.body && held.getClientRects().length) return;
      main.tabIndex = -1;
      (last.current?.isConnected ? last.current : main).focus({ preventScroll: true });
    });
    const remember = ({ target }: FocusEvent) => (last.current = target as HTMLElement);
    main.addEventListener('focusin', remember);
    return () => {
      cancelAnimationFrame(frame);
      main.removeEventListener('focusin', remember);
    };
  }, [isInFront]);

  return screen;
}
