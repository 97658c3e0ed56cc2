import { mergeCheckIns, type CheckIn } from '../../diary/records/checkIn';
import { withDefaults, type TimedRecord } from '../../diary/records/types';
import { stepwiseReader, type Diary } from '../../diary/store/diary';
import { storedParts } from '../../diary/store/mealParts';
import { changedFields, wasDeleted } from '../../diary/store/revise';
import type { Version } from '../../diary/store/version';
import { digest } from '../../hash';
import { partsOf, type Pause } from '../../job';
import { addDays } from '../../time/day';
import { tally, type Tally } from '../../diary/tally';
import { likelyDoubles } from './doubles';
import { wholeId } from './ids';
import type { Entry } from './reading';

const BATCH_ENTRIES = 250;

type Standing =
  | 'fresh'
  | 'present'
  /** Once in the diary, and deleted since. */
  | 'deleted'
  /** New by its id, while the diary has the same thing at that time. */
  | 'double';

/** Entries of an import, by what the diary knows of them. */
export interface Comparison extends Record<Standing, Entry[]> {
  stored: Map<string, Version>;
}

/** Where the diary has had a check-in for that day, the file's goes beside it: see `onePerDay`. */
const beside = (checkIn: CheckIn): CheckIn => ({ ...checkIn, id: `${checkIn.id}:${digest(JSON.stringify(checkIn))}` });

function sortOutCheckIn(checkIn: CheckIn, stored: Map<string, Version>): [Standing, Entry] {
  const [own, added] = [stored.get(checkIn.id), beside(checkIn)];
  if (stored.get(added.id)?.body) return ['present', [checkIn]];
  if (!own?.body) return wasDeleted(own) ? ['deleted', [added]] : ['fresh', [checkIn]];
  // What the diary says of a day stands. The file only fills its gaps.
  const kept = withDefaults(JSON.parse(own.body) as CheckIn);
  if (!changedFields(kept, mergeCheckIns(kept, checkIn)).length) return ['present', [checkIn]];
  return [wasDeleted(stored.get(added.id)) ? 'deleted' : 'fresh', [added]];
}

/** `parts` are those in which version 0.3.1 stored it as a meal. */
function sortOut(entry: Entry, stored: Map<string, Version>, parts: Version[] = []): [Standing, Entry] {
  const [first] = entry;
  if (first.type === 'checkIn') return sortOutCheckIn(first, stored);
  const versions = [stored.get(first.id), ...parts];
  if (versions.some((version) => version?.body)) return ['present', entry];
  return [versions.some(wasDeleted) ? 'deleted' : 'fresh', entry];
}

/** Reads a batch at a time, so that saves get in between. */
export async function compare(diary: Diary, entries: readonly Entry[], pause: Pause): Promise<Comparison> {
  const reader = stepwiseReader(diary);
  const result: Comparison = { fresh: [], present: [], deleted: [], double: [], stored: new Map() };
  for (const [batch, progress] of partsOf(entries, BATCH_ENTRIES)) {
    const ids = batch
      .flat()
      .flatMap((record) => (record.type === 'checkIn' ? [record.id, beside(record).id] : record.id));
    for (const [id, version] of await reader.versions(ids)) result.stored.set(id, version);
    const eaten = batch.flatMap(([{ type, id }]) => (type === 'meal' || type === 'dose' ? wholeId(id) : []));
    const parts = await storedParts(reader.database, eaten);
    for (const entry of batch) {
      const [standing, sorted] = sortOut(entry, result.stored, parts.get(wholeId(entry[0].id)));
      result[standing].push(sorted);
    }
    await pause(progress);
  }

  const { span } = tally(result.fresh.flat());
  if (!span) return result;
  const around = await reader.slice({ from: addDays(span.from, -1), to: span.to });
  const doubles = likelyDoubles(result.fresh, new Set(result.present.map(([{ id }]) => id)), around);
  return { ...result, fresh: result.fresh.filter((entry) => !doubles.has(entry)), double: [...doubles] };
}

/** What the user may ask to have added as well. */
export interface Choices {
  restoreDeleted: boolean;
  addDoubles: boolean;
}

export const chosen = ({ fresh, deleted, double }: Comparison, { restoreDeleted, addDoubles }: Choices): Entry[] =>
  fresh.concat(restoreDeleted ? deleted : [], addDoubles ? double : []);

export interface Forecast extends Record<Exclude<Standing, 'fresh'>, Tally> {
  /** One record of each likely double. */
  doubles: TimedRecord[];
  toAdd(choices: Choices): Tally;
}

/** What importing these entries would do. */
export async function forecast(diary: Diary, entries: readonly Entry[], pause: Pause): Promise<Forecast> {
  const comparison = await compare(diary, entries, pause);
  const { dayStartHour } = (await diary.read((reader) => reader.profile())).settings;
  const count = (counted: Entry[]) => tally(counted.flat(), dayStartHour);
  return {
    present: count(comparison.present),
    deleted: count(comparison.deleted),
    double: count(comparison.double),
    doubles: comparison.double.flatMap(([first]) => ('at' in first ? first : [])),
    toAdd: (choices) => count(chosen(comparison, choices)),
  };
}
