import { problemOf } from './cloud';
import { refsOf } from './ledger';
import { asMarker, type Seen } from './seen';
import type { Session } from './session';
import { SEEN_KEY } from './state';

async function latestGeneration(session: Session): Promise<number> {
  const own = session.state().generation ?? 0;
  for (const file of await session.files())
    if (file.generation > own && typeof (await session.download(file)) !== 'string') return file.generation;
  return own;
}

/** The cloud's part of Delete all: a marker of the next generation, then every older file. Safe to repeat. */
export async function emptyCloud(session: Session): Promise<void> {
  // A listing can lag behind this device's own uploads.
  const known = await session.files();
  await session.list();
  const next = session.state().nextGeneration ?? (await latestGeneration(session)) + 1;
  await session.update({ nextGeneration: next });

  async function deleteOlder(): Promise<void> {
    const { unconfirmed, leftBehind } = session.state();
    const files = [...known.splice(0), ...(await session.files())];
    const older = files.filter(({ generation }) => generation < next);
    const torn = files.filter(({ name, size }) => size === null && unconfirmed.includes(name));
    await session.discard([...new Set([...refsOf([...older, ...torn]), ...leftBehind])]);
  }

  const seen = await session.diary.read((reader) => reader.local<Seen>(SEEN_KEY));
  const mark = () => session.upload(next, asMarker(seen ?? ''), { marksDeletion: true });
  try {
    await mark();
  } catch (error) {
    if (problemOf(error) !== 'full') throw error;
    await deleteOlder();
    await mark();
  }
  await deleteOlder();
  // Another device may have been uploading meanwhile.
  await session.list();
  await deleteOlder();
}
