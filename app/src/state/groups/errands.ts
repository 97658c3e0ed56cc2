import type { Diary } from '@gut-diary/core/diary/store/diary';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { onForeground } from '../clock';
import { cache } from './cache';
import { finishLeaving } from './client';
import { reportLapse, shareCounts } from './counts';
import { onLeaveAll } from './device';
import { sendDraft, sendWithdrawals, useOutbox } from './outbox';
import { waitAfter } from './retry';

/** Lets a run of edits, or an import, end before counting. */
const SETTLE_MS = 1000;

/** True while the user has left, and the server could not yet be told. */
export const useIsErasing = create<boolean>(() => false);

/** Does what is owed to the server, whichever screen is open, and nothing if nothing is. Returns the way to stop. */
export function startErrands(own: Diary, isPremium: boolean): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let [failures, stopped] = [0, false];

  async function run(): Promise<void> {
    const errands = [
      finishLeaving(own),
      sendWithdrawals(),
      ...(isPremium ? [sendDraft(), shareCounts(own)] : [reportLapse()]),
    ];
    const failed = (await Promise.allSettled(errands)).map(({ status }) => status === 'rejected');
    useIsErasing.setState(failed[0] === true, true);
    if (failed.includes(true)) runIn(waitAfter(failures++));
    else failures = 0;
  }

  function runIn(ms = 0): void {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(() => void run(), ms);
  }

  runIn();
  const stops = [
    onForeground(() => runIn()),
    onLeaveAll(() => runIn()),
    onlineManager.subscribe((online) => online && runIn()),
    own.subscribe(({ records }) => records && runIn(SETTLE_MS)),
    useOutbox.subscribe(
      ({ draft, withdrawn }, before) => (draft !== before.draft || withdrawn !== before.withdrawn) && runIn(),
    ),
    // A fresh list shows that the server is back, and may hold a new opt-in.
    cache.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success' && event.query.queryKey[0] === 'listGroups')
        runIn();
    }),
  ];
  return () => {
    stopped = true;
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
