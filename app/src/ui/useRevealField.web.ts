import { useEffect } from 'react';

/** Until a sheet has followed the window. */
const SETTLE_MS = 400;

/** An on-screen keyboard shrinks the window, which can leave the focused field under the sheet's footer. */
export function useRevealField() {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function revealSoon() {
      clearTimeout(timer);
      timer = setTimeout(() => document.activeElement?.scrollIntoView({ block: 'nearest' }), SETTLE_MS);
    }
    window.addEventListener('resize', revealSoon);
    return () => {
      clearTimeout(timer);
      window.removeEventListener('resize', revealSoon);
    };
  }, []);
  return { scroll: null, content: null };
}
