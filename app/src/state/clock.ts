import { dayOf, type Day } from '@gut-diary/core/time/day';
import { localMoment, MINUTE_MS } from '@gut-diary/core/time/moment';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { createStore, useStore } from 'zustand';
import '@/platform/systemZone';
import { useDiary, useProfile } from './diary';

const clock = createStore(() => ({ now: Date.now() }));

const refreshClock = (): void => clock.setState({ now: Date.now() });

/** Calls back each time the app comes to the front. Returns the way to stop. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

/** Ticks on each full minute, so that midnight is noticed at once. Returns the way to stop. */
export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = () => {
    refreshClock();
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  tick();
  const stopWatching = onForeground(refreshClock);
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}

/** An entry made a second ago must not look as if it lay in the future. */
export function useClockAfterWrites(): void {
  const diary = useDiary();
  useEffect(() => diary.subscribe(({ records }) => records && refreshClock()), [diary]);
}

/** For display. It can be a minute behind: entries take `Date.now()`. */
export const useNow = (): number => useStore(clock).now;

export function useToday(): Day {
  const { dayStartHour } = useProfile().settings;
  return useStore(clock, ({ now }) => dayOf(localMoment(now), dayStartHour));
}
