import { startTransition, useEffect, useState } from 'react';

/** A long list, a few more items at each draw: the first show sooner, and no frame has to lay out all of them. */
export function useGradually<Item>(items: readonly Item[], { mayGrow = true, screenful = 12 } = {}): Item[] {
  const [count, setCount] = useState(screenful);
  const grows = mayGrow && count < items.length;
  useEffect(() => {
    if (grows) startTransition(() => setCount(count + Math.ceil(screenful / 2)));
  }, [grows, count, screenful]);
  return items.slice(0, count);
}
