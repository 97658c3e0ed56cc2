import { FORMAT } from './fileName';
import { enterGeneration } from './generation';
import { unsentCount, type KnownFile } from './ledger';
import { RECORDS_A_FILE } from './progress';
import { fromMarker } from './seen';
import type { Session } from './session';

/** A file that vanishes between listing and reading was compacted, and its successor needs a new listing. */
const MOST_LISTINGS = 3;

/** Merges each new file. Gives the number of files that it refused. */
export async function pull(session: Session, listingsLeft = MOST_LISTINGS): Promise<number> {
  await session.list();
  let damaged = 0;
  let vanished = false;

  const isNew = ({ size, format, generation }: KnownFile) =>
    size === null && format <= FORMAT && generation >= (session.state().generation ?? 0);
  const files = (await session.files()).filter(isNew);
  if (files.length) session.expect(files.length * RECORDS_A_FILE + (await session.query(unsentCount)));

  for (const file of files) {
    const state = session.state();
    if (!isNew(file)) continue;
    const batch = await session.download(file);
    if (batch === 'gone') {
      vanished = true;
      await session.forget([file.ref]);
    } else if (batch === 'damaged') {
      // This device's own broken-off upload is the one kind that is known to hold nothing of value.
      if (state.unconfirmed.includes(file.name)) await session.discard([file.ref]);
      else damaged++;
    } else {
      const [seen, records] = file.marksDeletion ? [fromMarker(batch.versions), []] : ['', batch.versions];
      // The name is authenticated, so a file that opens proves its generation.
      if (file.generation !== state.generation)
        await session.commit((writer) => enterGeneration(writer, state, file.generation, seen));
      if (session.state().undecided.length) return damaged;
      await session.note(file, batch.size, records, { merge: true });
    }
  }
  return vanished && listingsLeft > 1 ? pull(session, listingsLeft - 1) : damaged;
}
