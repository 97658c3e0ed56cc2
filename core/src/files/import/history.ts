import type { CheckIn } from '../../diary/records/checkIn';
import { BUILT_IN_CHIPS } from '../../diary/records/chip';
import { column } from '../../diary/store/database';
import type { Writer } from '../../diary/store/writer';
import type { DayRange } from '../../time/day';
import type { Source } from './messages';

/** The local value that lists this device's imports, the latest first. */
export const IMPORTS_KEY = 'imports';

export interface PastImport {
  id: string;
  at: number;
  sources: Source[];
  files: string[];
  count: number;
  span: DayRange | null;
  /** Check-ins as they were before the import added to them. */
  extended: CheckIn[];
}

const pastImports = async (writer: Writer) => (await writer.local<PastImport[]>(IMPORTS_KEY)) ?? [];

export async function remember(writer: Writer, done: PastImport): Promise<void> {
  await writer.setLocal(IMPORTS_KEY, [done, ...(await pastImports(writer))]);
}

/** Removes all that an import added, but for the chips and medicines that other entries have come to use. */
export async function undoImport(writer: Writer, importId: string): Promise<void> {
  const ids = await column(
    writer.database,
    `WITH others AS (SELECT body FROM records WHERE body IS NOT NULL AND body ->> 'importId' IS NOT ?1),
          used AS (SELECT coalesce(body ->> 'chipId', body ->> 'medicineId', body ->> 'mergedInto') AS id FROM others
                   UNION SELECT value FROM others, json_each(body, '$.ticked'))
     SELECT id AS value FROM records
     WHERE body ->> 'importId' = ?1
       AND (id IN (SELECT value FROM json_each(?2)) OR id NOT IN (SELECT id FROM used WHERE id IS NOT NULL))`,
    [importId, JSON.stringify(BUILT_IN_CHIPS.map(({ id }) => id))],
  );

  const imports = await pastImports(writer);
  const undone = imports.find(({ id }) => id === importId);
  const removed = new Set(ids);
  const putBack = undone?.extended.filter(({ id }) => removed.delete(id)) ?? [];
  await writer.erase([...removed]);
  await writer.put(putBack);
  const kept = imports
    .filter((other) => other !== undone)
    // A later import may hold one of this one's check-ins as the state to go back to.
    .map((other) => ({
      ...other,
      extended: other.extended.flatMap((checkIn) =>
        checkIn.importId === importId ? (undone?.extended.find(({ id }) => id === checkIn.id) ?? []) : checkIn,
      ),
    }));
  await writer.setLocal(IMPORTS_KEY, kept.length ? kept : null);
}
