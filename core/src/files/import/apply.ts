import { idsNamedBy, validate } from '../../diary/records/types';
import type { Diary } from '../../diary/store/diary';
import { revise } from '../../diary/store/revise';
import { importTime, type Version } from '../../diary/store/version';
import { between, partsOf, type Pause } from '../../job';
import { writePrepared } from '../../sync/wipe';
import { REMINDED_KEY } from '../backup/reminder';
import { tally } from '../../diary/tally';
import { chosen, compare, type Choices } from './compare';
import { remember, type PastImport } from './history';
import type { Entry, Plan } from './reading';

const STEP_RECORDS = 100;

export type ImportRequest = Pick<PastImport, 'id' | 'at' | 'sources' | 'files'> & Choices;

async function prepare(diary: Diary, plan: Plan, request: ImportRequest, pause: Pause) {
  const { restoreDeleted, addDoubles, ...about } = request;
  // Compared again: a sync may have changed the diary since the preview.
  const entries = await compare(diary, plan.entries, between(0, 0.3, pause));
  const records = chosen(entries, request).flat();
  const named = new Set(records.flatMap(idsNamedBy));
  const needed = plan.definitions.filter(({ id }) => named.has(id)).map((definition): Entry => [definition]);
  const definitions = await compare(diary, needed, () => pause(0.3));

  const versions: Version[] = [];
  for (const [part, progress] of partsOf(records.concat(...definitions.fresh, ...definitions.deleted), STEP_RECORDS)) {
    for (const record of part) {
      const previous = entries.stored.get(record.id) ?? definitions.stored.get(record.id);
      const version =
        !previous?.body &&
        revise(previous, validate({ ...record, importId: about.id }), importTime(about.at, previous));
      if (version) versions.push(version);
    }
    await pause(0.3 + 0.7 * progress);
  }

  const { dayStartHour } = (await diary.read((reader) => reader.profile())).settings;
  const { total, span } = tally(records, dayStartHour);
  const done: PastImport = { ...about, count: total, span };
  return { done, versions };
}

/**
 * Adds what the diary lacks. All is checked first, while saves still get through, and then stored in one transaction,
 * so a failure or a cancellation changes nothing.
 */
export const applyImport = (diary: Diary, plan: Plan, request: ImportRequest, pause: Pause): Promise<PastImport> =>
  writePrepared(
    diary,
    () => prepare(diary, plan, request, pause),
    async (writer, { done, versions }) => {
      if (!versions.length) return done;
      await writer.merge(versions, { unsent: true });
      await remember(writer, done);
      // Imported times do not tell the backup reminder when the diary began.
      if ((await writer.local(REMINDED_KEY)) === null) await writer.setLocal(REMINDED_KEY, done.at);
      return done;
    },
  );
