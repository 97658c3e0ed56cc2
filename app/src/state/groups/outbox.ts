import { isRefusal, Refusal } from '@gut-diary/core/groups/refusal';
import type { NewPost } from '@gut-diary/core/groups/requests';
import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import { create } from 'zustand';
import { takePost } from './cache';
import { call } from './client';
import { onLeaveAll, SAVED_PREFIX } from './device';

const KEY = `${SAVED_PREFIX}outbox.v1`;

export interface Draft {
  groupId: string;
  groupName: string;
  /** Its id is made once, so that sending it again makes no second post. */
  post: NewPost;
  /** Why the server would not take it. It then waits for the user. */
  refusal?: string;
}

interface Outbox {
  /** The one post that waits to be sent. */
  draft: Draft | null;
  /** What is in each group's composer. */
  typed: Record<string, string | undefined>;
  /** By group, the month and counts that the server has. */
  shared: Record<string, string | undefined>;
  rulesAccepted: boolean;
}

const EMPTY: Outbox = { draft: null, typed: {}, shared: {}, rulesAccepted: false };

export const useOutbox = create<Outbox>(() => EMPTY);

onLeaveAll(() => useOutbox.setState(EMPTY));

export async function restoreOutbox(): Promise<void> {
  useOutbox.setState({ ...EMPTY, ...JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}') });
}

/** Shows the change at once. If it cannot be stored it still holds until the app is closed, and gives false. */
export function changeOutbox(change: (outbox: Outbox) => Partial<Outbox>): Promise<boolean> {
  useOutbox.setState(change);
  return AsyncStorage.setItem(KEY, JSON.stringify(useOutbox.getState())).then(
    () => true,
    () => false,
  );
}

export const setTyped = (groupId: string, text: string) =>
  changeOutbox(({ typed }) => ({ typed: { ...typed, [groupId]: text || undefined } }));

const inTurn = pLimit(1);

/** Rejects when it is worth trying again. */
export const sendDraft = (): Promise<void> =>
  inTurn(async () => {
    const { draft } = useOutbox.getState();
    if (!draft || draft.refusal) return;
    const settle = (next: Draft | null) => changeOutbox((outbox) => (outbox.draft === draft ? { draft: next } : {}));
    try {
      takePost(await call('addPost', { id: draft.groupId, body: draft.post }));
      await settle(null);
    } catch (error) {
      if (!(error instanceof Refusal) || isRefusal(error, 'unavailable')) throw error;
      await settle({ ...draft, refusal: error.message });
    }
  });
