import type { DiarySlice } from '@gut-diary/core/diary/slice';
import type { Diary } from '@gut-diary/core/diary/store/diary';
import type { Reader } from '@gut-diary/core/diary/store/reader';
import type { DayRange } from '@gut-diary/core/time/day';
import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useState, type DependencyList } from 'react';
import { useDiary } from './diary';

export interface Query<T> {
  /** Undefined until first read. While other inputs are being read, it is still the last answer. */
  data: T | undefined;
  failed: boolean;
  retry: () => void;
}

function useRead<T>(diary: Diary, load: (reader: Reader) => Promise<T>, localKey?: string): Query<T> {
  // Not `useIsFocused`, which would draw everything that reads the diary again at each move between screens.
  const navigation = useNavigation();
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState<{ diary: Diary; data?: T; failed: boolean }>();

  useEffect(() => {
    let wanted = true;
    let queued = false;
    let isStale = false;
    const show = (next: { data?: T; failed: boolean }) => wanted && setAnswer({ diary, ...next });
    function read() {
      isStale = !navigation.isFocused();
      // A read that still waits for its turn will see this change too.
      if (isStale || queued) return;
      queued = true;
      diary
        .read(async (reader) => {
          queued = false;
          return wanted ? load(reader) : undefined;
        })
        .then(
          (data) => show({ data, failed: false }),
          () => show({ failed: true }),
        );
    }
    read();
    const stop = diary.subscribe(
      ({ records, localKeys }) => (localKey ? localKeys.includes(localKey) : records) && read(),
    );
    const stopWaiting = navigation.addListener('focus', () => isStale && read());
    return () => {
      wanted = false;
      stop();
      stopWaiting();
    };
  }, [diary, load, localKey, navigation, attempt]);

  const current = answer?.diary === diary ? answer : undefined;
  return { data: current?.data, failed: current?.failed ?? false, retry: () => setAttempt(attempt + 1) };
}

/** Reads from the diary on screen, and again after each change of records while the screen is in front. */
export function useDiaryQuery<T>(load: (reader: Reader) => Promise<T>, inputs: DependencyList): Query<T> {
  // eslint-disable-next-line react-hooks/exhaustive-deps, react-hooks/use-memo -- the rule checks the callers' lists instead
  return useRead(useDiary(), useCallback(load, inputs));
}

export const useSlice = ({ from, to }: DayRange): Query<DiarySlice> =>
  useDiaryQuery((reader) => reader.slice({ from, to }), [from, to]);

/** Follows a value that stays on this device. Its data is null when nothing is stored. */
export function useLocal<T>(diary: Diary, key: string): Query<T | null> {
  return useRead(
    diary,
    useCallback((reader: Reader) => reader.local<T>(key), [key]),
    key,
  );
}
