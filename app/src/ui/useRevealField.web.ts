import { useEffect, useRef } from 'react';

/** A sheet changes size over several frames. */
const SETTLE_MS = 100;

/** An on-screen keyboard shrinks what scrolls, which can leave the focused field under a footer. */
export function useRevealField() {
  const scroll = useRef<HTMLElement>(null);
  useEffect(() => {
    const scroller = scroll.current;
    if (!scroller) return;
    let timer: ReturnType<typeof setTimeout>;
    const reveal = () => scroller.querySelector('input:focus, textarea:focus')?.scrollIntoView({ block: 'nearest' });
    const resized = new ResizeObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(reveal, SETTLE_MS);
    });
    resized.observe(scroller);
    return () => resized.disconnect();
  }, []);
  return { scroll, content: null };
}
