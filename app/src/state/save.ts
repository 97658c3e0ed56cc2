import type { DiaryRecord } from '@gut-diary/core/diary/records/types';
import type { Writer } from '@gut-diary/core/diary/store/writer';
import { useCallback } from 'react';
import { create } from 'zustand';
import { showErrorToast, showToast } from '@/platform/toast';
import { common } from '@/text/common';
import { useDiary, useIsSample } from './diary';

type Work = (writer: Writer) => Promise<unknown>;

/** Writes to the diary on screen. The toast follows the commit; a failure is shown, and gives false. */
export function useSave(): (work: Work, toast?: string) => Promise<boolean> {
  const diary = useDiary();
  const isSample = useIsSample();
  return useCallback(
    async (work, toast) => {
      try {
        await diary.write(work);
      } catch {
        showErrorToast(common.saveFailed);
        return false;
      }
      if (toast) showToast(isSample ? common.savedInSample : toast);
      return true;
    },
    [diary, isSample],
  );
}

export interface UndoOffer {
  /** What was done, such as "Entry deleted". */
  message: string;
  /** False if it failed, and the offer then stays. */
  undo: () => Promise<boolean>;
}

/** The latest is last, and is undone first. */
export const useUndoOffers = create<UndoOffer[]>(() => []);

export const offerUndo = (message: string, undo: UndoOffer['undo']): void =>
  useUndoOffers.setState((offers) => [...offers, { message, undo }], true);

export async function takeUndo(offer: UndoOffer): Promise<void> {
  if (await offer.undo()) useUndoOffers.setState((offers) => offers.filter((other) => other !== offer), true);
}

export const withdrawUndo = (): void => useUndoOffers.setState([], true);

/** Deletes records and offers Undo. */
export function useRemove(): (ids: readonly string[], message: string) => Promise<boolean> {
  const save = useSave();
  return async (ids, message) => {
    let removed: DiaryRecord[] = [];
    const done = await save(async (writer) => (removed = await writer.remove(ids)));
    if (done && removed.length) offerUndo(message, () => save((writer) => writer.put(removed)));
    return done;
  };
}
