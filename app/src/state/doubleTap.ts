import { useRef } from 'react';

/** A second tap sooner than this is a slip of the thumb. */
const DOUBLE_TAP_MS = 600;

/** Gives a function to call at each tap, which tells whether it only repeats the last tap on `target`. */
export function useIsDoubleTap(): (target?: string) => boolean {
  const last = useRef({ target: '', at: -Infinity });
  return (target = '') => {
    const at = performance.now();
    if (target === last.current.target && at - last.current.at < DOUBLE_TAP_MS) return true;
    last.current = { target, at };
    return false;
  };
}
