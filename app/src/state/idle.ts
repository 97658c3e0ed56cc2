import pLimit from 'p-limit';
import { startTransition, useEffect, useState } from 'react';

const inTurn = pLimit(1);

// Safari has no idle callback.
const idle = () => new Promise((resume) => (globalThis.requestIdleCallback ?? setTimeout)(resume));

/**
 * Follows `value` when there is nothing else to do, for drawing what nobody has asked for yet. Callers take turns, since
 * React would draw them all as one, and what the user asks for next would wait for the lot.
 */
export function useWhenIdle<T>(value: T | null): T | null {
  const [followed, setFollowed] = useState<T | null>(null);
  useEffect(() => {
    // A turn can take 50 ms however little it does, so none is spent on nothing.
    if (value === followed) return;
    let wanted = true;
    void inTurn(async () => {
      if (wanted) await idle();
      if (wanted) startTransition(() => setFollowed(value));
    });
    return () => void (wanted = false);
  }, [value, followed]);
  return followed;
}
