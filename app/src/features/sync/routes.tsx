import { lazy, Suspense } from 'react';
import { Loading } from '@/ui/States';

function routeTo(name: 'SyncScreen' | 'BackupScreen') {
  const Page = lazy(async () => ({ default: (await import('./lazy'))[name] }));
  return function Route() {
    return (
      <Suspense fallback={<Loading />}>
        <Page />
      </Suspense>
    );
  };
}

export const SyncRoute = routeTo('SyncScreen');
export const BackupRoute = routeTo('BackupScreen');
