import { FORMAT } from './fileName';
import { enterGeneration } from './generation';
import { noteContents } from './ledger';
import type { Session } from './session';

/** A file that vanishes between listing and reading was compacted, and its successor needs a new listing. */
const MOST_LISTINGS = 3;

/** Merges each new file in a transaction of its own. Gives the number of files that it refused. */
export async function pull(session: Session, listingsLeft = MOST_LISTINGS): Promise<number> {
  await session.list();
  let damaged = 0;
  let vanished = false;

  for (const file of await session.files()) {
    const { generation, unconfirmed } = session.state();
    if (file.size !== null || file.format !== FORMAT || file.generation < (generation ?? 0)) continue;
    const batch = await session.download(file);
    if (batch === 'gone') {
      vanished = true;
      await session.forget([file.ref]);
    } else if (batch === 'damaged') {
      // This device's own broken-off upload is the one kind that is known to hold nothing of value.
      if (unconfirmed.includes(file.name)) await session.discard([file.ref]);
      else damaged++;
    } else {
      // The name is authenticated, so a file that opens proves its generation.
      if (file.generation !== generation) await session.commit((writer) => enterGeneration(writer, generation, file));
      if (session.state().undecided.length) return damaged;
      await session.commit(async (writer) => {
        await writer.merge(batch.versions, { unsent: false });
        await noteContents(writer.database, file, batch.size, batch.versions);
        if (unconfirmed.includes(file.name)) return { unconfirmed: unconfirmed.filter((name) => name !== file.name) };
      });
    }
  }
  return vanished && listingsLeft > 1 ? pull(session, listingsLeft - 1) : damaged;
}
