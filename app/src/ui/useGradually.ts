import { startTransition, useEffect, useState } from 'react';

/** About a screenful. */
const AT_FIRST = 12;
const STEP = 6;

/** A long list, a few more items at each draw: the first show sooner, and no frame has to lay out all of them. */
export function useGradually<Item>(items: readonly Item[], mayGrow = true): Item[] {
  const [count, setCount] = useState(AT_FIRST);
  const grows = mayGrow && count < items.length;
  useEffect(() => {
    if (grows) startTransition(() => setCount(count + STEP));
  }, [grows, count]);
  return items.slice(0, count);
}
