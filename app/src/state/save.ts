import { amend } from '@gut-diary/core/diary/edits/amend';
import { removeWhole, type Undo } from '@gut-diary/core/diary/edits/ticks';
import type { DiaryRecord } from '@gut-diary/core/diary/records/types';
import type { Writer } from '@gut-diary/core/diary/store/writer';
import { t } from '@lingui/core/macro';
import { useCallback } from 'react';
import { create } from 'zustand';
import { showErrorToast, showToast } from '@/platform/toast';
import { useDiary, useIsSample } from './diary';

type Work = (writer: Writer) => Promise<unknown>;

/** Confirms a change, and in the sample diary says that it is not kept. */
export function useSavedToast(): (toast: string) => void {
  const isSample = useIsSample();
  return useCallback((toast) => showToast(isSample ? t`Changed in the sample only` : toast), [isSample]);
}

/** Writes to the diary on screen. The toast follows the commit; a failure is shown, and gives false. */
export function useSave(): (work: Work, toast?: string) => Promise<boolean> {
  const [diary, toastSaved] = [useDiary(), useSavedToast()];
  return useCallback(
    async (work, toast) => {
      try {
        await diary.write(work);
      } catch {
        showErrorToast(t`Not saved. Check that there is free storage, then try again.`);
        return false;
      }
      if (toast) toastSaved(toast);
      return true;
    },
    [diary, toastSaved],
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

/** Saves work that gives the way to take it back, and offers that. */
export function useWithUndo(): (work: (writer: Writer) => Promise<Undo | null>, message: string) => Promise<boolean> {
  const save = useSave();
  return async (work, message) => {
    const result: { undo?: Undo | null } = {};
    const done = await save(async (writer) => (result.undo = await work(writer)));
    const { undo } = result;
    if (done && undo) offerUndo(message, () => save(undo));
    return done;
  };
}

/** Deletes records and offers Undo. */
export function useRemove(): (ids: readonly string[], message: string) => Promise<boolean> {
  const withUndo = useWithUndo();
  return (ids, message) => withUndo((writer) => removeWhole(writer, ids), message);
}

/** For a deletion that only marks its record. */
export function useAmendWithUndo(): (seen: DiaryRecord, edited: DiaryRecord, message: string) => Promise<boolean> {
  const withUndo = useWithUndo();
  return (seen, edited, message) =>
    withUndo(async (writer) => {
      await amend(writer, seen, edited);
      return (later) => amend(later, edited, seen);
    }, message);
}
