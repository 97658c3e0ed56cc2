import { t } from '@lingui/core/macro';
import { Component, lazy, Suspense, type ComponentProps, type ComponentType, type ReactNode } from 'react';
import { loadSkia } from '@/platform/skia';
import { Text } from '../Text';
import type * as Drawings from './drawings';

type Name = keyof typeof Drawings;

const Drawing = lazy(async () => {
  // Skia would leave a blank, which reads as nothing logged.
  if (typeof document !== 'undefined' && !document.createElement('canvas').getContext('webgl2'))
    throw new Error('This browser has no WebGL');
  await loadSkia();
  const drawings = await import('./drawings');
  return {
    default({ name, ...props }: { name: Name }) {
      const Named = drawings[name] as ComponentType;
      return <Named {...props} />;
    },
  };
});

/** Fills its parent with one of `drawings.ts`, given that one's props. Labels and figures are text outside it. */
export function Chart<Shown extends Name>(props: { name: Shown } & ComponentProps<(typeof Drawings)[Shown]>) {
  return (
    <Boundary>
      <Suspense>
        <Drawing {...props} />
      </Suspense>
    </Boundary>
  );
}

/** An engine that fails to load costs the chart, not the screen. */
class Boundary extends Component<{ children: ReactNode }> {
  override state = { failed: false };
  static getDerivedStateFromError = () => ({ failed: true });
  override render = () =>
    this.state.failed ? (
      <Text variant="small" color="muted" center style={{ marginVertical: 'auto' }}>
        {t`The chart could not be drawn. The figures below are complete.`}
      </Text>
    ) : (
      this.props.children
    );
}
