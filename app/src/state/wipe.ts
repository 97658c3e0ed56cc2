import type { Diary } from '@gut-diary/core/diary/store/diary';
import { deleteAll, finishWipe, type WipeOrigin } from '@gut-diary/core/sync/wipe';
import { clearTemporaryFiles } from '@/platform/files';
import { clearInbox } from '@/platform/inbox';
import { unshareCode } from '@/platform/sharedCodes';
import { leaveAllGroups } from './groups/leaveAll';
import { withdrawUndo } from './save';
import { forgetKeys, readKeys } from './syncSecrets';

async function clearOutside(own: Diary, origin: WipeOrigin): Promise<void> {
  withdrawUndo();
  clearTemporaryFiles();
  await leaveAllGroups(own);
  // A device that was emptied from afar goes on syncing, under the same key.
  if (origin === 'elsewhere') return;
  for (const { id } of await readKeys()) await unshareCode(id);
  await forgetKeys();
}

let finishing: Promise<void> | undefined;

/** Completes a wipe, if one is unfinished. */
export const finishDeviceWipe = (own: Diary): Promise<void> =>
  (finishing ??= finishWipe(own, (origin) => clearOutside(own, origin)).finally(() => (finishing = undefined)));

export async function deleteEverything(own: Diary): Promise<void> {
  // First, or its entries could be merged into the emptied diary.
  await clearInbox();
  await deleteAll(own);
  await finishDeviceWipe(own);
}
