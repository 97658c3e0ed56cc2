import { useRef, useState } from 'react';

/** Showing work that ends sooner than this would be a flicker. */
const NOTICED_MS = 150;

/** Wraps a press handler so that a second press is ignored until the first one's promise has settled. */
export function useBusy(action: () => unknown): [press: () => void, busy: boolean] {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  function press() {
    if (running.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    running.current = true;
    const timer = setTimeout(() => setBusy(true), NOTICED_MS);
    void result.finally(() => {
      running.current = false;
      clearTimeout(timer);
      setBusy(false);
    });
  }
  return [press, busy];
}
