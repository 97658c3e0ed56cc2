import { memo, startTransition, useEffect, useState, type ComponentType } from 'react';
import { Loading } from './States';

/** A spinner that shows for less than this is only a flicker. */
const SLOW_MS = 250;

/**
 * A route's screen. Its code loads when it is first opened, and it is drawn in slices after the tap that opens it.
 * Not `React.lazy`, which keeps its spinner up for 300 ms however soon the module is there.
 */
export function lazyScreen<Name extends string, Props extends object = object>(
  load: () => Promise<Record<NoInfer<Name>, ComponentType<Props>>>,
  name: Name,
): ComponentType<Props> {
  // The router draws every mounted route again at each move.
  return memo(function Route(props: Props) {
    const [{ Page, error }, setLoaded] = useState<{ Page?: ComponentType<Props>; error?: unknown }>({});
    const [isSlow, setIsSlow] = useState(false);
    useEffect(() => {
      const timer = setTimeout(() => setIsSlow(true), SLOW_MS);
      // Not in the task of the tap, which the router fills.
      new Promise((resume) => setTimeout(resume, 0))
        .then(load)
        .then((screens) => startTransition(() => setLoaded({ Page: screens[name] })))
        .catch((error: unknown) => setLoaded({ error }))
        .finally(() => clearTimeout(timer));
      return () => clearTimeout(timer);
    }, []);
    if (error) throw error;
    return Page ? <Page {...props} /> : isSlow && <Loading />;
  });
}
