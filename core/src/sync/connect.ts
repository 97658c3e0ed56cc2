import type { Diary } from '../diary/store/diary';
import type { Writer } from '../diary/store/writer';
import type { Cloud, Provider } from './cloud';
import { keyIdsIn } from './fileName';
import { knownFiles, refsOf } from './ledger';
import { changeSyncState, forgetCloud, readSyncState, SYNC_KEY, type SyncState } from './state';
import { inTurn } from './turn';

export interface Survey {
  account: string;
  /** The keys of the diaries that are there already. */
  keyIds: string[];
}

/** Looks at a cloud before anything is merged or written. */
export async function survey(cloud: Cloud): Promise<Survey> {
  return { account: await cloud.account(), keyIds: keyIdsIn((await cloud.fetchChanges(null)).added) };
}

/** Turns sync on, or moves it to another account or key. */
export const connect = (diary: Diary, provider: Provider, found: Survey, keyId: string): Promise<void> =>
  inTurn(diary, () => diary.write((writer) => link(writer, provider, found, keyId)));

async function link(writer: Writer, provider: Provider, { account, keyIds }: Survey, keyId: string): Promise<void> {
  const before = await readSyncState(writer);
  if (before?.mode === 'deleting') throw new Error('Delete all has to finish first');
  const samePlace = before?.provider === provider && before.account === account;
  const sameKey = before?.keyId === keyId;
  if (samePlace && sameKey && keyIds.includes(keyId) && before.problem !== 'emptied')
    return changeSyncState(writer, { mode: 'on', problem: null });

  const merged = (await knownFiles(writer.database)).filter(({ size }) => size !== null);
  await forgetCloud(writer);
  await writer.database.exec('UPDATE records SET unsent = 1 WHERE unsent != 1');
  await writer.setLocal(SYNC_KEY, {
    mode: 'on',
    provider,
    account,
    keyId,
    token: null,
    generation: null,
    nextGeneration: null,
    undecided: [],
    unconfirmed: [],
    leftBehind: samePlace && !sameKey ? refsOf(merged) : [],
    ignoredKeyIds: keyIds.filter((id) => id !== keyId),
    syncedAt: null,
    problem: null,
    findings: { damaged: 0, tooNew: 0, otherKeyIds: [] },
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
