import { inBatches } from './batch';
import { filesWithDeletedContent, idsIn, smallFiles } from './ledger';
import type { Session } from './session';

const MOST_SMALL_FILES = 32;

/**
 * Rewrites the files that still hold a deleted record's content, and joins small files once there are many.
 * The new files carry every record of the old ones, at least as new, and are read back before anything is deleted.
 * So two devices that compact at once only leave a copy too many.
 */
export async function compact(session: Session, generation: number): Promise<void> {
  const small = await session.query(smallFiles);
  const stale = await session.query(filesWithDeletedContent);
  const refs = [...new Set(small.length > MOST_SMALL_FILES ? [...stale, ...small] : stale)];
  if (!refs.length) return;
  const ids = await session.query((database) => idsIn(database, refs));
  await inBatches(session.diary, ids, (versions) => session.upload(generation, versions, { readBack: true }));
  await session.discard(refs);
}
