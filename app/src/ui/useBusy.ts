import { useRef, useState } from 'react';

/** Wraps a press handler so that a second press is ignored until the first one's promise has settled. */
export function useBusy(action: () => unknown): [press: () => void, busy: boolean] {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const mark = (value: boolean) => setBusy((running.current = value));
  const press = () => {
    if (running.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    mark(true);
    void result.finally(() => mark(false));
  };
  return [press, busy];
}
