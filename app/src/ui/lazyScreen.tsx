import { useEffect, useState, type ComponentType } from 'react';
import { Loading } from './States';

/**
 * A route that fetches its screen from a feature's one lazy module, so that the first screen stays small. Not
 * `React.lazy`, which keeps its spinner up for 300 ms however soon the module is there.
 */
export function lazyScreen<Name extends string, Props extends object = object>(
  load: () => Promise<Record<NoInfer<Name>, ComponentType<Props>>>,
  name: Name,
): ComponentType<Props> {
  let loaded: { Page?: ComponentType<Props>; error?: unknown } = {};
  return function Route(props) {
    const [{ Page, error }, setState] = useState(loaded);
    useEffect(() => {
      load().then(
        (screens) => setState(loaded.Page ? loaded : (loaded = { Page: screens[name] })),
        (error: unknown) => setState({ error }),
      );
    }, []);
    if (error) throw error;
    return Page ? <Page {...props} /> : <Loading />;
  };
}
