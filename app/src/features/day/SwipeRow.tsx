import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useLargeText } from '@/ui/textScale';

const START_POINTS = 10;

/** A flick counts as if the finger went on for this long. */
const FLICK_SECONDS = 0.05;

const SETTLE = { duration: 150, useNativeDriver: process.env.EXPO_OS !== 'web' };

interface Props {
  /** The buttons under the row. */
  actions: (close: () => void) => ReactNode;
  /** A swipe made with a mouse ends in a click on the row, which must then ignore it. */
  children: (isSwiped: boolean) => ReactNode;
}

/**
 * A row that slides left to show its actions, which are drawn only then. The library's Swipeable is much slower to draw,
 * and a day has many rows.
 */
export function SwipeRow({ actions, children }: Props) {
  const [shift] = useState(() => new Animated.Value(0));
  const [isSwiped, setIsSwiped] = useState(false);
  const [rest, setRest] = useState(0);
  const width = useLargeText() ? 224 : 152;

  function settle(toValue: number) {
    setRest(toValue);
    Animated.timing(shift, { toValue, ...SETTLE }).start(({ finished }) => finished && setIsSwiped(toValue !== 0));
  }
  const close = () => settle(0);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-START_POINTS, START_POINTS])
    .failOffsetY([-2 * START_POINTS, 2 * START_POINTS])
    .onStart(() => setIsSwiped(true))
    .onUpdate(({ translationX }) => shift.setValue(Math.max(-width, Math.min(0, rest + translationX))))
    .onEnd(({ translationX, velocityX }) =>
      settle(rest + translationX + velocityX * FLICK_SECONDS < -width / 2 ? -width : 0),
    );

  return (
    <View>
      {isSwiped && <View style={[styles.actions, { width }]}>{actions(close)}</View>}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX: shift }] }}>
          {children(isSwiped)}
          {rest !== 0 && (
            <View onStartShouldSetResponder={() => true} onResponderRelease={close} style={StyleSheet.absoluteFill} />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
});
