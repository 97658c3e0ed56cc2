// What is filled in on a sheet outlives a reload or a kill. It is health data, so it waits in the diary's own database.
import type { Diary } from '@gut-diary/core/diary/store/diary';
import type { Writer } from '@gut-diary/core/diary/store/writer';
import { useEffect, useState } from 'react';
import { useDiary, useOwnDiary } from './diary';
import { useSave } from './save';
import { touchSheet, useOpenSheet, type SheetRequest, type SheetState } from './sheets';

const DRAFT_KEY = 'draft.1';

function createKeeper(diary: Diary) {
  let latest: SheetState | null = null;
  let [isQueued, hasEnded] = [false, false];

  function keep(draft: SheetState | null) {
    if (hasEnded || draft === latest) return;
    latest = draft;
    // A write that still waits for its turn will take this one.
    if (isQueued) return;
    isQueued = true;
    const write = diary.write((writer) => {
      isQueued = false;
      return writer.setLocal(DRAFT_KEY, latest);
    });
    // The sheet still holds it, and Save will report the fault.
    write.catch(() => (isQueued = false));
  }

  return {
    keep,
    discard() {
      keep(null);
      hasEnded = true;
    },
    /** The draft goes in the transaction that stores its entry, so no kill can leave both. */
    async save(write: ReturnType<typeof useSave>, work: (writer: Writer) => Promise<unknown>, toast: string) {
      hasEnded = true;
      hasEnded = await write(async (writer) => {
        await work(writer);
        if (latest) await writer.setLocal(DRAFT_KEY, null);
      }, toast);
      return hasEnded;
    },
  };
}

/** The answers on a sheet, laid over `start`. Its time, from `useWhen`, is kept with them. */
export function useDraft<Answers extends object>(sheet: SheetState, start: Answers) {
  const [diary, write] = [useDiary(), useSave()];
  const [keeper] = useState(() => createKeeper(diary));
  const value: Answers = { ...start, ...sheet.changes };
  const seen: Answers = { ...start, ...sheet.seen };
  const unsaved = sheet.when !== undefined || JSON.stringify(value) !== JSON.stringify(seen);
  useEffect(() => keeper.keep(unsaved ? sheet : null), [keeper, sheet, unsaved]);

  return {
    value,
    /** With each changed field as it was when the user first changed it, for `amend`. */
    seen,
    change(fields: Partial<Answers>) {
      const before = Object.fromEntries(Object.keys(fields).map((field) => [field, start[field as keyof Answers]]));
      touchSheet((latest) => ({ changes: { ...latest.changes, ...fields }, seen: { ...before, ...latest.seen } }));
    },
    /** As `useSave`, and ends the draft. */
    save: (work: (writer: Writer) => Promise<unknown>, toast: string) => keeper.save(write, work, toast),
    discard: keeper.discard,
    /** The props of `Sheet`. */
    guard: { unsaved, reopened: sheet.reopened, onDiscard: keeper.discard },
  };
}

async function reopenDraft(own: Diary): Promise<void> {
  const draft = await own.read((reader) => reader.local<SheetRequest & SheetState>(DRAFT_KEY));
  if (!draft || useOpenSheet.getState().sheet) return;
  // Its sheet stores it again. One that a later version cannot draw would otherwise stop every launch.
  await own.write((writer) => writer.setLocal(DRAFT_KEY, null)).catch(() => undefined);
  useOpenSheet.setState({ sheet: { ...draft, reopened: true } });
}

/** At launch, brings back the sheet that was neither saved nor discarded. */
export function useReopenedDraft(): void {
  const own = useOwnDiary();
  useEffect(() => void reopenDraft(own).catch(() => undefined), [own]);
}
