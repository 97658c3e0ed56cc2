import type { Diary } from '../diary/store/diary';
import type { Writer } from '../diary/store/writer';
import type { Cloud, Provider } from './cloud';
import { keyIdsIn } from './fileName';
import { knownFiles, refsOf } from './ledger';
import { changeSyncState, forgetCloud, FRESH_STATE, readSyncState, SYNC_KEY, type SyncState } from './state';
import { inTurn } from './turn';

export interface Survey {
  account: string;
  /** The keys of the diaries that are there already. */
  keyIds: string[];
  deletedKeyIds: string[];
}

/** Looks at a cloud before anything is merged or written. */
export async function survey(cloud: Cloud): Promise<Survey> {
  return { account: await cloud.account(), ...keyIdsIn((await cloud.fetchChanges(null)).added) };
}

/** Turns sync on, or moves it to another account or key. */
export const connect = (diary: Diary, provider: Provider, found: Survey, keyId: string): Promise<void> =>
  inTurn(diary, () => diary.write((writer) => link(writer, provider, found, keyId)));

async function link(writer: Writer, provider: Provider, found: Survey, keyId: string): Promise<void> {
  const { account, keyIds, deletedKeyIds } = found;
  const before = await readSyncState(writer);
  if (before?.mode === 'deleting') throw new Error('Delete all has to finish first');
  const samePlace = before?.provider === provider && before.account === account;
  const sameKey = before?.keyId === keyId;
  if (samePlace && sameKey && [...keyIds, ...deletedKeyIds].includes(keyId) && before.problem !== 'emptied')
    return changeSyncState(writer, {
      mode: 'on',
      wasOff: before.wasOff || before.mode === 'off',
      tryingSince: null,
      problem: null,
    });

  const merged = (await knownFiles(writer.database)).filter(({ size }) => size !== null);
  await forgetCloud(writer);
  await writer.database.exec('UPDATE records SET unsent = 1 WHERE unsent != 1');
  await writer.setLocal(SYNC_KEY, {
    ...FRESH_STATE,
    mode: 'on',
    provider,
    account,
    keyId,
    leftBehind: samePlace && !sameKey ? refsOf(merged) : [],
    ignoredKeyIds: keyIds.filter((id) => id !== keyId),
  } satisfies SyncState);
}

/** The cloud keeps its copy. An unfinished Delete all is given up. */
export const disconnect = (diary: Diary): Promise<void> =>
  diary.write(async (writer) => {
    if ((await readSyncState(writer))?.mode === 'deleting') await forgetCloud(writer);
    else await changeSyncState(writer, { mode: 'off' });
  });

export const ignoreOtherDiaries = (diary: Diary): Promise<void> =>
  diary.write(async (writer) => {
    const state = await readSyncState(writer);
    if (!state) return;
    await changeSyncState(writer, {
      ignoredKeyIds: [...state.ignoredKeyIds, ...state.findings.otherKeyIds],
      findings: { ...state.findings, otherKeyIds: [] },
    });
  });
