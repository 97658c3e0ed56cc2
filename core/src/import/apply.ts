import { REMINDED_KEY } from '../backup/reminder';
import type { DiaryRecord } from '../diary/records';
import { between, partsOf, type Pause } from '../job';
import type { Writer } from '../store/writer';
import { BATCH_ENTRIES, compare } from './compare';
import type { Plan } from './foods';
import { remember, type PastImport } from './history';
import { spanOf, tally } from './tally';

export interface ImportRequest extends Pick<PastImport, 'id' | 'at' | 'sources' | 'files'> {
  /** Whether entries that the user once deleted come back. */
  restoreDeleted: boolean;
}

/** The chips and medicines that a record names. */
function namedBy(record: DiaryRecord): (string | null)[] {
  if (record.type === 'event') return record.ticked;
  return 'chipId' in record ? [record.chipId] : record.type === 'dose' ? [record.medicineId] : [];
}

/** Adds what the diary lacks. It runs inside one write, so a failure or a cancellation changes nothing. */
export async function applyImport(
  writer: Writer,
  plan: Plan,
  request: ImportRequest,
  pause: Pause,
): Promise<PastImport> {
  const { restoreDeleted, ...about } = request;
  // Compared again: a sync may have changed the diary since the preview.
  const { fresh, deleted, extended } = await compare(writer, plan.entries, between(0, 0.2, pause));
  const entries = restoreDeleted ? [...fresh, ...deleted] : fresh;

  const named = new Set<string | null>();
  const add = (records: DiaryRecord[]) =>
    writer.put(
      records.map((record) => ({ ...record, importId: about.id })),
      { imported: true },
    );
  for (const [part, progress] of partsOf(entries, BATCH_ENTRIES)) {
    const records = part.flat();
    for (const id of records.flatMap(namedBy)) named.add(id);
    await add(records);
    await pause(0.2 + 0.8 * progress);
  }
  const needed = plan.definitions.filter(({ id }) => named.has(id));
  const stored = await writer.versions(needed.map(({ id }) => id));
  await add(needed.filter(({ id }) => !stored.get(id)?.body));

  const { dayStartHour } = (await writer.profile()).settings;
  const span = spanOf(
    entries.map((entry) => entry[0]),
    dayStartHour,
  );
  const done: PastImport = { ...about, count: tally(entries).total, span, extended };
  if (entries.length) await remember(writer, done);
  // Imported stamps do not tell the backup reminder when the diary began.
  if (entries.length && (await writer.local(REMINDED_KEY)) === null) await writer.setLocal(REMINDED_KEY, about.at);
  return done;
}
