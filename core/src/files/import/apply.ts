import { REMINDED_KEY } from '../backup/reminder';
import type { CheckIn } from '../../diary/records/checkIn';
import { validate, type DiaryRecord } from '../../diary/records/types';
import { runJob, type Pause } from '../../job';
import type { Diary } from '../../diary/store/diary';
import { importStamp, type Version } from '../../diary/store/version';
import { pack, revise } from '../../diary/store/writer';
import { writePrepared } from '../../sync/wipe';
import { compare } from './compare';
import type { Plan } from './foods';
import { remember, type PastImport } from './history';
import type { Entry } from './reading';
import { tally } from './tally';

export interface ImportRequest extends Pick<PastImport, 'id' | 'at' | 'sources' | 'files'> {
  /** Whether entries that the user once deleted come back. */
  restoreDeleted: boolean;
}

/** The chips and medicines that a record names. */
function namedBy(record: DiaryRecord): (string | null)[] {
  if (record.type === 'event') return record.ticked;
  return 'chipId' in record ? [record.chipId] : record.type === 'dose' ? [record.medicineId] : [];
}

async function prepare(diary: Diary, plan: Plan, request: ImportRequest, pause: Pause) {
  const { restoreDeleted, ...about } = request;
  const [entries, extended, packs] = [[] as Entry[], [] as CheckIn[], [] as string[]];
  const named = new Set<string | null>();

  function add(records: DiaryRecord[], stored: Map<string, Version>): void {
    const versions = records.flatMap((record) => {
      const previous = stored.get(record.id);
      return revise(previous, validate({ ...record, importId: about.id }), importStamp(about.at, previous)) ?? [];
    });
    packs.push(pack(versions));
  }

  // Compared again: a sync may have changed the diary since the preview.
  await compare(diary, plan.entries, pause, (batch, stored) => {
    const wanted = restoreDeleted ? [...batch.fresh, ...batch.deleted] : batch.fresh;
    const records = wanted.flat();
    for (const id of records.flatMap(namedBy)) named.add(id);
    add(records, stored);
    entries.push(...wanted);
    extended.push(...batch.extended);
  });
  const needed = plan.definitions.filter(({ id }) => named.has(id)).map((definition): Entry => [definition]);
  await compare(
    diary,
    needed,
    () => pause(1),
    ({ fresh, deleted }, stored) => add([...fresh, ...deleted].flat(), stored),
  );

  const { dayStartHour } = (await diary.read((reader) => reader.profile())).settings;
  const { total, span } = await runJob(tally(entries, dayStartHour), () => pause(1));
  const done: PastImport = { ...about, count: total, span, extended };
  return { done, packs: entries.length ? packs : null };
}

/**
 * Adds what the diary lacks. All is checked and packed first, while saves still get through, and then stored in one
 * transaction, so a failure or a cancellation changes nothing.
 */
export const applyImport = (diary: Diary, plan: Plan, request: ImportRequest, pause: Pause): Promise<PastImport> =>
  writePrepared(
    diary,
    () => prepare(diary, plan, request, pause),
    async (writer, { done, packs }) => {
      if (!packs) return done;
      await writer.putPacked(packs);
      await remember(writer, done);
      // Imported stamps do not tell the backup reminder when the diary began.
      if ((await writer.local(REMINDED_KEY)) === null) await writer.setLocal(REMINDED_KEY, done.at);
      return done;
    },
  );
