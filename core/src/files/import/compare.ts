import type { CheckIn } from '../../diary/records/checkIn';
import { between, partsOf, runJob, type Pause } from '../../job';
import type { Diary } from '../../diary/store/diary';
import type { Version } from '../../diary/store/version';
import { mergeCheckIns } from './mergeCheckIns';
import type { Entry } from './reading';
import { tally, type Tally } from './tally';

const BATCH_ENTRIES = 100;

/** Entries of an import, by what the diary knows of them. */
interface Comparison {
  fresh: Entry[];
  present: Entry[];
  /** Once in the diary, and deleted since. */
  deleted: Entry[];
  /** The diary's own check-ins that fresh ones add to. */
  extended: CheckIn[];
}

function sortOut(entries: readonly Entry[], stored: Map<string, Version>): Comparison {
  const result: Comparison = { fresh: [], present: [], deleted: [], extended: [] };
  for (const entry of entries) {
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
  return result;
}

/** Compares a batch at a time, so that saves get in between. */
export async function compare(
  diary: Diary,
  entries: readonly Entry[],
  pause: Pause,
  visit: (comparison: Comparison, stored: Map<string, Version>) => void,
): Promise<void> {
  for (const [batch, progress] of partsOf(entries, BATCH_ENTRIES)) {
    const stored = await diary.read((reader) => reader.versions(batch.flat().map(({ id }) => id)));
    visit(sortOut(batch, stored), stored);
    await pause(progress);
  }
}

/** `restored` is what is added if deleted entries come back too. */
export type Forecast = Record<'fresh' | 'present' | 'deleted' | 'restored', Tally>;

/** What importing these entries would do. */
export async function forecast(diary: Diary, entries: readonly Entry[], pause: Pause): Promise<Forecast> {
  const all: Omit<Comparison, 'extended'> = { fresh: [], present: [], deleted: [] };
  await compare(diary, entries, between(0, 0.9, pause), (batch) => {
    for (const kind of ['fresh', 'present', 'deleted'] as const) all[kind].push(...batch[kind]);
  });
  const { dayStartHour } = (await diary.read((reader) => reader.profile())).settings;
  const count = (counted: Entry[]) => runJob(tally(counted, dayStartHour), () => pause(1));
  return {
    fresh: await count(all.fresh),
    present: await count(all.present),
    deleted: await count(all.deleted),
    restored: await count(all.fresh.concat(all.deleted)),
  };
}
