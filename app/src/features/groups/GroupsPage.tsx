import { lazy, Suspense } from 'react';
import { Loading } from '@/ui/States';
import type { PageName } from './entry';

const Page = lazy(async () => ({ default: (await import('./entry')).Page }));

export const GroupsPage = ({ name }: { name: PageName }) => (
  <Suspense fallback={<Loading />}>
    <Page name={name} />
  </Suspense>
);
