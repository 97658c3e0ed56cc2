import type { CheckIn } from '../../diary/records/checkIn';
import { isBuiltIn } from '../../diary/records/chip';
import { idsNamedBy } from '../../diary/records/types';
import { retracted } from '../../diary/store/revise';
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
  /** Up to version 0.3.1, an import wrote into the diary's own check-ins. These are as they were before. */
  extended?: CheckIn[];
}

const pastImports = async (writer: Writer) => (await writer.local<PastImport[]>(IMPORTS_KEY)) ?? [];

export async function remember(writer: Writer, done: PastImport): Promise<void> {
  await writer.setLocal(IMPORTS_KEY, [done, ...(await pastImports(writer))]);
}

/**
 * Takes back what is still that import's alone. What the user has edited stays, as does what came by sync or from
 * another import as well, and the foods and medicines that other entries have come to use.
 */
export async function undoImport(writer: Writer, importId: string): Promise<void> {
  const imports = await pastImports(writer);
  const records = await writer.all();
  const brought = new Set(records.filter((record) => record.importId === importId).map(({ id }) => id));
  const putBack = imports.find(({ id }) => id === importId)?.extended?.filter(({ id }) => brought.delete(id)) ?? [];

  for (let staying = records.filter(({ id }) => !brought.has(id)); staying.length;) {
    const named = new Set(staying.flatMap(idsNamedBy));
    staying = records.filter(({ id }) => named.has(id) && !isBuiltIn(id) && brought.delete(id));
  }
  await writer.replace([...brought], (version) => retracted(version, importId));
  await writer.put(putBack);
  const others = imports.filter(({ id }) => id !== importId);
  await writer.setLocal(IMPORTS_KEY, others.length ? others : null);
}
