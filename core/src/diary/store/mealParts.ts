// What is done to a meal that is stored in parts is done to its parts: see ../mealsInParts.ts.
import { mealOf } from '../mealsInParts';
import type { Consumption } from '../records/consumption';
import { withDefaults, type DiaryRecord } from '../records/types';
import type { Database } from './database';
import type { Reader } from './reader';
import { changedFields, revise } from './revise';
import type { Version } from './version';

/** By the id of their meal, tombstones included. */
export async function storedParts(database: Database, ids: readonly string[]): Promise<Map<string, Version[]>> {
  const parts = new Map<string, Version[]>();
  const imported = ids.filter((id) => id.startsWith('in-'));
  if (!imported.length) return parts;
  const rows = await database.all<Version & { meal: string }>(
    `SELECT value AS meal, records.id, records.type, updatedAt, body, history
     FROM json_each(?) CROSS JOIN records ON records.id BETWEEN value || '.0' AND value || '.:'`,
    [JSON.stringify(imported)],
  );
  for (const { meal, ...version } of rows) parts.set(meal, [...(parts.get(meal) ?? []), version]);
  return parts;
}

export async function withPartIds(database: Database, ids: readonly string[]): Promise<string[]> {
  const parts = [...(await storedParts(database, ids)).values()].flat();
  return [...ids, ...parts.map(({ id }) => id)];
}

interface Writes extends Pick<Reader, 'database' | 'record'> {
  put(drafts: DiaryRecord[]): Promise<unknown>;
  remove(ids: string[]): Promise<unknown>;
  merge(versions: Version[], options: { unsent: boolean }): Promise<unknown>;
}

/** Before records are saved: a meal's parts follow it to a new time, and give way to new words or a correction. */
export async function prepareParts(writer: Writes, records: readonly DiaryRecord[]): Promise<void> {
  const meals = new Map(records.flatMap((record) => (record.type === 'meal' ? [[record.id, record]] : [])));
  for (const [id, versions] of await storedParts(writer.database, [...meals.keys()])) {
    const parts = versions.flatMap(({ body }) => (body ? withDefaults(JSON.parse(body) as Consumption) : []));
    const [edited, joined] = [meals.get(id), mealOf(id, parts)];
    if (!edited || !joined) continue;
    const stored = await writer.record('meal', id);
    // With the oldest possible stamp, so that two devices' edits of it merge by field.
    const start = !stored && revise(undefined, joined, 1);
    if (start) await writer.merge([start], { unsent: true });
    const changed = changedFields(stored ?? joined, edited);
    const { at, offset, approximate } = edited;
    const moved = changed.includes('at') && { at, offset, approximate, stoppedAt: null };
    if (changed.includes('words') || changed.includes('asOf')) await writer.remove(parts.map((part) => part.id));
    else await writer.put(parts.map((part) => ({ ...part, ...moved })));
  }
}
