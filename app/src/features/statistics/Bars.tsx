import { Component, lazy, Suspense, useDeferredValue, type ReactNode } from 'react';
import { statisticsText } from '@/text/statistics';
import { Text } from '@/ui/Text';
import type { BarsProps } from './barShape';

const SkiaBars = lazy(() => import('./SkiaBars'));

export function Bars(props: BarsProps) {
  // Loading the engine takes the thread, so it starts only once the figures have been drawn.
  const isDue = useDeferredValue(true, false);
  const failed = (
    <Text variant="small" color="muted" center style={{ marginVertical: 'auto' }}>
      {statisticsText.noChart}
    </Text>
  );
  return (
    <Boundary fallback={failed}>
      <Suspense>{isDue && <SkiaBars {...props} />}</Suspense>
    </Boundary>
  );
}

/** An engine that fails to load costs the bars, not the screen. */
class Boundary extends Component<{ fallback: ReactNode; children: ReactNode }> {
  override state = { failed: false };
  static getDerivedStateFromError = () => ({ failed: true });
  override render = () => (this.state.failed ? this.props.fallback : this.props.children);
}
