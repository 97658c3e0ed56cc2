import { lazy, Suspense, type ComponentType } from 'react';
import { Loading } from './States';

/** A route that fetches its screen from a feature's one lazy module, so that the first screen stays small. */
export function lazyScreen<Name extends string>(
  load: () => Promise<Record<NoInfer<Name>, ComponentType>>,
  name: Name,
): ComponentType {
  const Page = lazy<ComponentType>(async () => ({ default: (await load())[name] }));
  return function Route() {
    return (
      <Suspense fallback={<Loading />}>
        <Page />
      </Suspense>
    );
  };
}
