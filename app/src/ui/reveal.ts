import { createContext, use, useEffect, useRef, useState, type RefObject } from 'react';
import type { HostInstance, ScrollView } from 'react-native';
import { space } from './theme';

/** A scroll view or a list. The sheet's library leaves this out of its types. */
type Scrollable = { getNativeScrollRef?(): unknown } | null;

function createRevealer() {
  let scrollable: Scrollable = null;
  let covered = 0;
  let kept: HostInstance | null = null;
  const errors = new Set<HostInstance>();

  /** Scrolls as little as it takes. */
  function reveal() {
    const scroller = scrollable?.getNativeScrollRef?.() as (HostInstance & Pick<ScrollView, 'scrollTo'>) | undefined;
    if (!kept || !scroller?.contains(kept)) return;
    const [view, box] = [scroller.getBoundingClientRect(), kept.getBoundingClientRect()];
    const by = Math.max(box.bottom + space.s - (view.bottom - covered), Math.min(0, box.top - space.s - view.top));
    if (by) scroller.scrollTo({ y: Math.max(0, scroller.scrollTop + by), animated: false });
  }

  /** Brings it into view, and again whenever a keyboard or a footer changes the room. */
  function keep(element: HostInstance | null) {
    kept = element;
    reveal();
  }

  return {
    errors,
    /** Fields that show something which their form does not hold. While there is one, the main action is refused. */
    refusals: new Set<symbol>(),
    keep,
    reveal,
    attach: (view: object | null) => void (scrollable = view),
    /** How much of the scroll view's foot lies under a footer. */
    setCovered(height: number) {
      covered = height;
      reveal();
    },
    showError: () => [...errors].slice(0, 1).forEach(keep),
  };
}

/** For a screen or sheet: keeps the field in use, and what is wrong, clear of the keyboard and the footer. */
export const useRevealer = () => useState(createRevealer)[0];

export const Revealer = createContext<ReturnType<typeof createRevealer> | null>(null);

/** Gives the ref for a message that comes into view when it appears, and when Save is then refused. */
export function useErrorInView<Element extends HostInstance>(isError = true): RefObject<Element | null> {
  const revealer = use(Revealer);
  const ref = useRef<Element>(null);
  useEffect(() => {
    const element = ref.current;
    if (!revealer || !element || !isError) return;
    revealer.errors.add(element);
    revealer.keep(element);
    return () => void revealer.errors.delete(element);
  }, [revealer, isError]);
  return ref;
}

/** For a field that cannot pass on what it shows, so that Save does not take the value from before. */
export function useRefusal(isRefusing: boolean): void {
  const revealer = use(Revealer);
  useEffect(() => {
    if (!revealer || !isRefusing) return;
    const field = Symbol();
    revealer.refusals.add(field);
    return () => void revealer.refusals.delete(field);
  }, [revealer, isRefusing]);
}
