import type { AnswerOf, EndpointName, InputOf } from '@gut-diary/core/groups/endpoints';
import { shownPosts } from '@gut-diary/core/groups/feed';
import { isRefusal } from '@gut-diary/core/groups/refusal';
import { onlineManager, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo, useState, useSyncExternalStore } from 'react';
import { showErrorToast, showToast } from '@/platform/toast';
import { messageFor } from '@/text/groupProblems';
import { useIsSample } from '../diary';
import { feedKey, refresh } from './cache';
import { isDenied, type Call } from './client';
import { useOutbox } from './outbox';
import { useSource } from './session';

const RETRY_MS = 10_000;

export interface Answer<T> {
  /** The server's answer, or the saved one. */
  data: T | undefined;
  /** "unavailable": the server refuses, even with a new token. */
  problem: 'offline' | 'unavailable' | 'banned' | null;
  retry: () => unknown;
}

/** Asks only while its screen is in front, and again now and then while the server cannot be reached. */
const useAsking = () => ({
  subscribed: useIsFocused(),
  refetchInterval: ({ state: { error } }: { state: { error: unknown } }) =>
    error !== null && !isDenied(error) && RETRY_MS,
});

const watchOnline = (listener: () => void) => onlineManager.subscribe(listener);

function useProblem({ error, isPending }: { error: unknown; isPending: boolean }): Answer<unknown>['problem'] {
  const isOnline = useSyncExternalStore(watchOnline, () => onlineManager.isOnline());
  const isSample = useIsSample();
  // Trying again clears the error, and the screen would flicker back to its spinner.
  const [lastError, setLastError] = useState(error);
  if (!isPending && error !== lastError) setLastError(error);
  if (isSample) return null;
  if (isRefusal(lastError, 'banned')) return 'banned';
  if (isDenied(lastError)) return 'unavailable';
  return lastError || !isOnline ? 'offline' : null;
}

export function useAnswer<Name extends EndpointName>(name: Name, input: InputOf<Name>): Answer<AnswerOf<Name>> {
  const { call, cache } = useSource();
  const query = useQuery({ queryKey: [name, input], queryFn: () => call(name, input), ...useAsking() }, cache);
  return { data: query.data, problem: useProblem(query), retry: () => query.refetch() };
}

export function useFeed(id: string) {
  const { call, cache } = useSource();
  const query = useInfiniteQuery(
    {
      queryKey: feedKey(id),
      queryFn: ({ pageParam }) => call('listPosts', { id, query: { before: pageParam || undefined } }),
      initialPageParam: '',
      getNextPageParam: ({ next }) => next,
      ...useAsking(),
    },
    cache,
  );
  const withdrawn = useOutbox((outbox) => outbox.withdrawn);
  return {
    data: useMemo(
      () =>
        query.data &&
        shownPosts(query.data.pages).filter((post) => !withdrawn.some(({ postId }) => postId === post.id)),
      [query.data, withdrawn],
    ),
    problem: useProblem(query),
    retry: () => query.refetch(),
    readOlder: query.hasNextPage ? () => query.fetchNextPage({ cancelRefetch: false }) : undefined,
  };
}

/** Changes something on the server, and reads what is on screen again. A failure is shown, and gives false. */
export function useChange(): (work: (call: Call) => Promise<unknown>, toast?: string) => Promise<boolean> {
  const { call } = useSource();
  return async (work, toast) => {
    try {
      await work(call);
    } catch (error) {
      showErrorToast(messageFor(error));
      return false;
    }
    await refresh();
    if (toast) showToast(toast);
    return true;
  };
}
