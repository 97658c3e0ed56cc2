import type { CheckIn } from '../diary/checkIn';
import { partsOf, type Pause } from '../job';
import type { Reader } from '../store/reader';
import { mergeCheckIns } from './mergeCheckIns';
import type { Entry } from './reading';

export const BATCH_ENTRIES = 200;

/** The entries of an import, by what the diary knows of them. */
export interface Comparison {
  fresh: Entry[];
  present: Entry[];
  /** Once in the diary, and deleted since. */
  deleted: Entry[];
  /** The diary's own check-ins that fresh ones add to. */
  extended: CheckIn[];
}

export async function compare(reader: Reader, entries: readonly Entry[], pause: Pause): Promise<Comparison> {
  const result: Comparison = { fresh: [], present: [], deleted: [], extended: [] };
  for (const [batch, progress] of partsOf(entries, BATCH_ENTRIES)) {
    const stored = await reader.versions(batch.flat().map(({ id }) => id));
    for (const entry of batch) {
      const [first] = entry;
      const body = stored.get(first.id)?.body;
      if (first.type === 'checkIn' && body) {
        // What the diary says of a day stands. The file only fills its gaps.
        const own = JSON.parse(body) as CheckIn;
        const merged = mergeCheckIns(own, first, (kept) => kept);
        const addsNothing = JSON.stringify(merged) === JSON.stringify(own);
        result[addsNothing ? 'present' : 'fresh'].push([merged]);
        if (!addsNothing) result.extended.push(own);
      } else if (entry.some(({ id, type }) => type === first.type && stored.get(id)?.body)) result.present.push(entry);
      else result[body === null ? 'deleted' : 'fresh'].push(entry);
    }
    await pause(progress);
  }
  return result;
}
