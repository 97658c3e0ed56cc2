// Delete all tells the other devices which entries it had seen, without telling what they were.
import type { Database } from '../diary/store/database';
import { allStamps, currentStamps, opened } from '../diary/store/state';
import { VERSION_COLUMNS, type Version } from '../diary/store/version';
import { digest } from '../hash';

/** A mark for each edit of each record, end to end. */
export type Seen = string;

/** With 41 bits, one unseen entry in ten million would pass for seen in the longest diary. */
const MARK_LENGTH = 8;

/** A marker must fit a CloudKit record. An entry that is left off is asked about. */
const MOST_MARKS = 150_000;

const PAGE_ROWS = 500;

/** The last digits of each half of the digest, since the first ones vary less. */
function markOf(id: string, stamp: string): string {
  const whole = digest(`${id} ${stamp}`);
  return whole.slice(3, 7) + whole.slice(-4);
}

async function eachVersion(database: Database, visit: (version: Version) => void): Promise<void> {
  for (let after: string | undefined = ''; after !== undefined;) {
    const page: Version[] = await database.all(
      `SELECT ${VERSION_COLUMNS} FROM records WHERE id > ? AND type != 'setting' ORDER BY id LIMIT ${PAGE_ROWS}`,
      [after],
    );
    page.forEach(visit);
    after = page.at(-1)?.id;
  }
}

/** All that this device holds or has deleted, after what an unfinished Delete all had seen. */
export async function seenHere(database: Database, earlier: Seen): Promise<Seen> {
  const marks = [earlier];
  await eachVersion(database, (version) =>
    marks.push(...allStamps(opened(version)).map((stamp) => markOf(version.id, stamp))),
  );
  return marks.join('').slice(0, MOST_MARKS * MARK_LENGTH);
}

/** The records that say something which the deleting device had not seen. */
export async function unseenIn(database: Database, seen: Seen): Promise<Version[]> {
  const marks = new Set(seen.match(new RegExp(`.{${MARK_LENGTH}}`, 'g')));
  const unseen: Version[] = [];
  await eachVersion(database, (version) => {
    if (version.body && currentStamps(opened(version)).some((stamp) => !marks.has(markOf(version.id, stamp))))
      unseen.push(version);
  });
  return unseen;
}

/** A marker's one line. It is never stored as a record. */
export const asMarker = (seen: Seen): Version[] => [
  { id: 'seen', type: 'seen', updatedAt: 0, body: JSON.stringify({ marks: seen }), history: null },
];

export const fromMarker = ([line]: readonly Version[]): Seen =>
  (JSON.parse(line?.body ?? '{}') as { marks?: Seen }).marks ?? '';
