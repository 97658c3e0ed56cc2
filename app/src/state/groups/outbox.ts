import { isRefusal, Refusal } from '@gut-diary/core/groups/refusal';
import type { NewPost } from '@gut-diary/core/groups/requests';
import type { Post } from '@gut-diary/core/groups/responses';
import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import { create } from 'zustand';
import { feedKey, refresh, takePost } from './cache';
import { call } from './client';
import { onLeaveAll, SAVED_PREFIX } from './device';

const KEY = `${SAVED_PREFIX}outbox.v1`;

export interface Draft {
  groupId: string;
  groupName: string;
  /** Its id is made once, so that sending it again makes no second post. */
  post: NewPost;
  /** The code with which the server refused it (0.3.1 kept a sentence here). It then waits for the user. */
  refusal?: string;
  refusedWords?: string;
}

interface Outbox {
  /** The one post that waits to be sent. */
  draft: Draft | null;
  /** Drafts that were discarded or edited. The server may have them, or be about to, until it confirms their removal. */
  withdrawn: { groupId: string; postId: string }[];
  /** What is in each group's composer, and whether the summary goes with it. */
  typed: Record<string, string | undefined>;
  attached: Record<string, boolean | undefined>;
  /** By group, the month and counts that the server has. */
  shared: Record<string, string | undefined>;
  rulesAccepted: boolean;
}

const EMPTY: Outbox = { draft: null, withdrawn: [], typed: {}, attached: {}, shared: {}, rulesAccepted: false };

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

export const setAttached = (groupId: string, isAttached: boolean) =>
  changeOutbox(({ attached }) => ({ attached: { ...attached, [groupId]: isAttached || undefined } }));

/** Makes a post the draft, and empties its group's composer. */
export const queueDraft = (draft: Draft) =>
  changeOutbox(({ typed, attached }) => ({
    draft,
    typed: { ...typed, [draft.groupId]: undefined },
    attached: { ...attached, [draft.groupId]: undefined },
    rulesAccepted: true,
  }));

const without = ({ groupId, post }: Draft, { withdrawn }: Outbox) => ({
  draft: null,
  withdrawn: [...withdrawn, { groupId, postId: post.id }],
});

export const discardDraft = () => changeOutbox((outbox) => (outbox.draft ? without(outbox.draft, outbox) : {}));

/** Takes the draft back into its own group's composer. */
export const editDraft = () =>
  changeOutbox((outbox) => {
    const { draft, typed, attached } = outbox;
    if (!draft) return {};
    const { groupId, post } = draft;
    return {
      ...without(draft, outbox),
      typed: { ...typed, [groupId]: [post.body, typed[groupId]].filter(Boolean).join('\n') },
      attached: { ...attached, [groupId]: Boolean(post.summary) || attached[groupId] },
    };
  });

const isDraft = (postId: string) => useOutbox.getState().draft?.post.id === postId;

/** Shows a post from the server. The socket can bring the draft itself, before its sending is answered. */
export async function receivePost(post: Post): Promise<void> {
  takePost(post);
  if (isDraft(post.id)) await changeOutbox(() => ({ draft: null }));
}

// A withdrawal does not wait for the sending: if it overtakes it, nobody ever sees the post.
const [sending, withdrawing] = [pLimit(1), pLimit(1)];

/** Rejects when it is worth trying again. */
export const sendDraft = (): Promise<void> =>
  sending(async () => {
    const { draft, withdrawn } = useOutbox.getState();
    // An edited post goes only once its first version is gone.
    if (!draft || draft.refusal || withdrawn.length) return;
    try {
      const post = await call('addPost', { id: draft.groupId, body: draft.post });
      if (isDraft(post.id)) await receivePost(post);
    } catch (error) {
      if (!(error instanceof Refusal) || isRefusal(error, 'unavailable')) throw error;
      if (isDraft(draft.post.id))
        await changeOutbox(() => ({ draft: { ...draft, refusal: error.code, refusedWords: error.words } }));
    }
  });

/** Rejects when it is worth trying again. */
export const sendWithdrawals = (): Promise<void> =>
  withdrawing(async () => {
    for (const { groupId, postId } of useOutbox.getState().withdrawn) {
      await call('removePost', { id: groupId, post_id: postId }).catch((error: unknown) => {
        // These say that the member has no posts there any more.
        if (!isRefusal(error, 'not_a_member', 'not_found', 'banned', 'unauthorised')) throw error;
      });
      await refresh(feedKey(groupId));
      // The answer can come after Delete all, which must leave nothing behind.
      if (useOutbox.getState().withdrawn.length)
        await changeOutbox(({ withdrawn }) => ({ withdrawn: withdrawn.filter((other) => other.postId !== postId) }));
    }
  });
