import type { DiaryRecord } from '@gut-diary/core/diary/records/types';
import type { Writer } from '@gut-diary/core/diary/store/writer';
import { useCallback } from 'react';
import { create } from 'zustand';
import { showErrorToast, showToast } from '@/platform/toast';
import { common } from '@/text/common';
import { useDiary, useIsSample } from './diary';
import { useIsDoubleTap } from './doubleTap';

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
  const isDoubleTap = useIsDoubleTap();
  return async (ids, message) => {
    // The second tap of a pair would hit the row that has moved up, and its Undo would replace this one's.
    if (isDoubleTap()) return false;
    let removed: DiaryRecord[] = [];
    const done = await save(async (writer) => (removed = await writer.remove(ids)));
    if (done) useUndoOffer.setState({ offer: { message, undo: () => save((writer) => writer.put(removed)) } });
    return done;
  };
}
