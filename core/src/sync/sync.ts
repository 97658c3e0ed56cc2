import { inBatches } from './batch';
import { problemOf, SyncError } from './cloud';
import { compact } from './compact';
import { emptyCloud } from './emptyCloud';
import { FORMAT, keyIdsIn } from './fileName';
import { knownFiles, refsOf, unsentIds } from './ledger';
import { pull } from './pull';
import { waitAfter } from './schedule';
import { createSession, OvertakenError, type Link, type Session } from './session';
import { changeSyncState, forgetCloud, readSyncState } from './state';
import { inTurn } from './turn';

/** One round with the cloud. A failure is noted in the sync state and thrown; a crash loses nothing. */
export const sync = (link: Link): Promise<void> => inTurn(link.diary, () => round(link));

async function round(link: Link): Promise<void> {
  const state = await link.diary.read(readSyncState);
  if (!state || state.mode === 'off' || state.undecided.length) return;
  const session = createSession(link, state);
  try {
    if (link.key.id !== state.keyId) throw new SyncError('keyMissing');
    if (state.tryingSince === null) await session.update({ tryingSince: link.now() });
    if (state.mode === 'deleting') {
      await emptyCloud(session);
      await link.diary.write(forgetCloud);
    } else await exchange(session, link);
  } catch (error) {
    if (error instanceof OvertakenError) return;
    const wait = waitAfter(error);
    const failure = { problem: problemOf(error), waitUntil: wait ? link.now() + wait : null };
    await link.diary.write((writer) => changeSyncState(writer, failure));
    throw error;
  }
}

async function exchange(session: Session, { diary, key, now }: Link): Promise<void> {
  const damaged = await pull(session);
  if (session.state().undecided.length) return;
  const generation = await settleGeneration(session);
  const files = await session.files();

  await session.discard(refsOf(files.filter((file) => file.generation < generation)));
  const unsent = await session.query(unsentIds);
  session.expect(unsent.length);
  await inBatches(diary, unsent, (versions) => session.upload(generation, versions));
  await session.discard(session.state().leftBehind);
  await compact(session, generation);

  const accounted = [key.id, ...session.state().ignoredKeyIds];
  const findings = {
    damaged,
    tooNew: files.filter(({ format }) => format > FORMAT).length,
    otherKeyIds: keyIdsIn(await session.query(knownFiles)).keyIds.filter((keyId) => !accounted.includes(keyId)),
  };
  await session.update({
    syncedAt: now(),
    tryingSince: null,
    waitUntil: null,
    problem: null,
    wasOff: false,
    leftBehind: [],
    findings,
  });
}

/** The generation to write in. The first device leaves a marker, which tells the next that there is a key to ask for. */
async function settleGeneration(session: Session): Promise<number> {
  const { generation } = session.state();
  const files = await session.files();
  if (generation !== null) {
    if (!files.some((file) => file.generation >= generation)) throw new SyncError('emptied');
    return generation;
  }
  if (files.some((file) => file.generation > 0)) throw new SyncError('damaged');
  await session.upload(0, []);
  await session.update({ generation: 0 });
  return 0;
}
