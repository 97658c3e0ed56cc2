import { startTransition, useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';

/**
 * Follows a store that many screens draw from. The store's own hook would draw them all in one go, ahead of any tap or
 * toast; this draws them in slices.
 */
export function useUnhurried<State>(store: StoreApi<State>): State {
  const [state, setState] = useState(store.getState);
  useEffect(() => {
    const follow = () => startTransition(() => setState(store.getState()));
    follow();
    return store.subscribe(follow);
  }, [store]);
  return state;
}
