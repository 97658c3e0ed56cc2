import { lazy, Suspense, type ComponentProps } from 'react';
import { Loading } from '@/ui/States';

// Several screens show it, which in a browser would otherwise put it in the first download.
const Paywall = lazy(async () => ({ default: (await import('./Paywall')).Paywall }));

export const LazyPaywall = (props: ComponentProps<typeof Paywall>) => (
  <Suspense fallback={<Loading />}>
    <Paywall {...props} />
  </Suspense>
);
