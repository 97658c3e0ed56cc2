import type { Writer } from '@gut-diary/core/store/writer';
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

export const useUndoOffer = create<{ offer: { message: string; undo: () => Promise<boolean> } | null }>(() => ({
  offer: null,
}));

export const withdrawUndo = (): void => useUndoOffer.setState({ offer: null });

/** Deletes records and offers Undo. */
export function useRemove(): (ids: readonly string[], message: string) => Promise<boolean> {
  const save = useSave();
  return async (ids, message) => {
    let undo: Work | undefined;
    const done = await save(async (writer) => {
      const removed = await writer.remove(ids);
      undo = (again) => again.put(removed);
    });
    const restore = undo;
    if (done && restore) useUndoOffer.setState({ offer: { message, undo: () => save(restore) } });
    return done;
  };
}
