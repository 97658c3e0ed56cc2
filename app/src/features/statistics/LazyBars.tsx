import { useIsFocused } from 'expo-router';
import { Component, lazy, Suspense, useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { statisticsText } from '@/text/statistics';
import { Text } from '@/ui/Text';
import { radius, themed } from '@/ui/theme';
import type { BarsProps } from './bars';
import { loadBars } from './loadBars';

const SkiaBars = lazy(loadBars);

/** Holds its place while the drawing engine loads, so that the figures around it show at once. */
export function LazyBars(props: BarsProps) {
  const styles = useStyles();
  // In a browser a hidden canvas goes on asking for frames, and fails for having no size.
  const isHidden = !useIsFocused() && process.env.EXPO_OS === 'web';
  // Loading the engine takes the thread, so it starts only once the figures have been drawn.
  const isDue = useDeferredValue(true, false);
  const waiting = <View style={styles.waiting} />;
  const failed = (
    <Text variant="small" color="muted" center style={styles.failed}>
      {statisticsText.noChart}
    </Text>
  );
  return (
    <View aria-hidden pointerEvents="none" style={styles.chart}>
      <Boundary fallback={failed}>
        {isDue && !isHidden ? (
          <Suspense fallback={waiting}>
            <SkiaBars {...props} />
          </Suspense>
        ) : (
          waiting
        )}
      </Boundary>
    </View>
  );
}

/** An engine that fails to load costs the bars, not the screen. */
class Boundary extends Component<{ fallback: ReactNode; children: ReactNode }> {
  override state = { failed: false };
  static getDerivedStateFromError = () => ({ failed: true });
  override render = () => (this.state.failed ? this.props.fallback : this.props.children);
}

const useStyles = themed((colors) => ({
  chart: { height: 116, borderBottomWidth: 1, borderBottomColor: colors.outline },
  waiting: { flex: 1, borderTopLeftRadius: radius.s, borderTopRightRadius: radius.s, backgroundColor: colors.page },
  failed: { marginVertical: 'auto' },
}));
