import { lazy, Suspense } from 'react';
import { Loading } from '@/ui/States';

// Both screens come from one module, or the parsers that they share would load with the first screen.
const Import = lazy(async () => ({ default: (await import('./screens')).ImportScreen }));
const Export = lazy(async () => ({ default: (await import('./screens')).ExportScreen }));

export const ImportRoute = () => (
  <Suspense fallback={<Loading />}>
    <Import />
  </Suspense>
);

export const ExportRoute = () => (
  <Suspense fallback={<Loading />}>
    <Export />
  </Suspense>
);
