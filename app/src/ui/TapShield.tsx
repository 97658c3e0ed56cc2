import { useEffect } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

/** A second tap this soon, and this near the first, is a slip of the thumb. Nobody reads and aims so fast. */
const SLIP_MS = 400;
const SLIP_POINTS = 24;

const useLastTap = create<{ x: number; y: number } | null>(() => null);

/** False for the second tap of a pair. A press by keyboard or screen reader has no place, and always counts. */
export function acceptTap(event: GestureResponderEvent | undefined, { repeats = false } = {}): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (!x || !y) return true;
  // A busy phone can take the second tap before it has drawn the shield.
  const last = useLastTap.getState();
  if (last && Math.abs(x - last.x) < SLIP_POINTS - 1 && Math.abs(y - last.y) < SLIP_POINTS - 1) return false;
  if (!repeats) useLastTap.setState({ x, y }, true);
  return true;
}

/**
 * Covers the spot of the last tap for a moment, so that a second one lands on nothing that has come under the finger.
 * Everywhere else answers at once. It goes last in the window, and in each modal.
 */
export function TapShield() {
  const tap = useLastTap();
  // Timed from the drawing of the tap's result, however long that took.
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => useLastTap.setState(null, true), SLIP_MS);
    return () => clearTimeout(timer);
  }, [tap]);
  if (!tap) return null;
  const size = 2 * SLIP_POINTS;
  return (
    <View
      aria-hidden
      collapsable={false}
      style={{ position: 'absolute', left: tap.x - SLIP_POINTS, top: tap.y - SLIP_POINTS, width: size, height: size }}
    />
  );
}
