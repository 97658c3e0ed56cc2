import { withPost } from '@gut-diary/core/groups/feed';
import { PAGE_POSTS } from '@gut-diary/core/groups/limits';
import type { Group, Post, PostPage } from '@gut-diary/core/groups/responses';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, type InfiniteData, type Query, type QueryKey } from '@tanstack/react-query';
import { isDenied } from './client';
import { onLeaveAll, SAVED_PREFIX } from './device';

const CACHE_PREFIX = `${SAVED_PREFIX}cache.v1.`;

/** Calls are always tried, since only the server's answer tells whether it can be reached. */
export const newQueryClient = () =>
  new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity } },
  });

/** A key is an endpoint's name and its input. */
export const cache = newQueryClient();

const LIST_KEY = ['listGroups', {}] as const;
export const feedKey = (id: string) => ['listPosts', { id }] as const;

type Feed = InfiniteData<PostPage>;

export const knownGroups = (): Group[] => cache.getQueryData<{ groups: Group[] }>(LIST_KEY)?.groups ?? [];

const storageKey = (queryKey: QueryKey) => CACHE_PREFIX + JSON.stringify(queryKey);

/** The cache is only a convenience: without it the next call gives the same. */
const ignore = () => undefined;

function newestPage({ pages, pageParams }: Feed): Feed {
  const newest = pages.slice(0, 1).map((page) => ({ posts: page.posts.slice(0, PAGE_POSTS.max), next: null }));
  return { pages: newest, pageParams: pageParams.slice(0, 1) };
}

function save({ queryKey, state: { data } }: Query): void {
  const kept = queryKey[0] === 'listPosts' ? newestPage(data as Feed) : data;
  AsyncStorage.setItem(storageKey(queryKey), JSON.stringify(kept)).catch(ignore);
}

function forget(query: Query): void {
  query.setState({ data: undefined });
  AsyncStorage.removeItem(storageKey(query.queryKey)).catch(ignore);
}

function forgetGroupsLeft(): void {
  for (const query of cache.getQueryCache().getAll()) {
    const { id } = query.queryKey[1] as { id?: string };
    if (id && !knownGroups().some((group) => group.id === id)) forget(query);
  }
}

export async function restoreCache(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(CACHE_PREFIX));
  for (const [key, value] of await AsyncStorage.multiGet(keys)) {
    if (value) cache.setQueryData(JSON.parse(key.slice(CACHE_PREFIX.length)), JSON.parse(value), { updatedAt: 1 });
  }
}

export function keepCacheSaved(): void {
  cache.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    if (event.action.type === 'success') save(event.query);
    else if (event.action.type === 'error' && isDenied(event.action.error)) forget(event.query);
    else return;
    if (event.query.queryKey[0] === 'listGroups') forgetGroupsLeft();
  });
}

onLeaveAll(() => void cache.resetQueries());

/** Reads again what is on screen. A read under way is dropped, since it may be from before the change. */
export async function refresh(queryKey?: QueryKey): Promise<void> {
  await cache.cancelQueries({ queryKey });
  await cache.invalidateQueries({ queryKey });
}

export function takePost(post: Post): void {
  const queryKey = feedKey(post.group_id);
  const take = () =>
    cache.setQueryData<Feed>(queryKey, (feed) => feed && { ...feed, pages: withPost(feed.pages, post) });
  take();
  // A read under way would overwrite it with what the server had a moment ago.
  const feed = cache.getQueryCache().find({ queryKey });
  if (feed?.state.fetchStatus === 'fetching') feed.promise?.then(take, ignore);
}

export async function takeGroup(group: Group): Promise<void> {
  await cache.cancelQueries({ queryKey: LIST_KEY });
  const byId = new Map(knownGroups().map((known) => [known.id, known])).set(group.id, group);
  cache.setQueryData(LIST_KEY, { groups: [...byId.values()] });
}
