// Each use of a detail has an index by time, so its first record is found without reading any other.
import { ALL_USES, firstUsesIn, type FirstUses, type Use } from '../details';
import { column, inTransaction, type Database } from './database';
import type { Reader } from './reader';

const PREFIX = 'use_';

const nameOf = ({ type, field, value }: Use) => PREFIX + [type, field, value].filter(Boolean).join('_');

const conditionOf = ({ type, field, value }: Use) =>
  value === undefined
    ? `type = '${type}' AND json_type(body, '$.${field}') NOT IN ('null', 'false')`
    : `type = '${type}' AND body ->> '${field}' = '${value}'`;

const INDEXES = new Map(ALL_USES.map((use) => [nameOf(use), conditionOf(use)]));

/** Makes the indexes that are missing, and drops those of details that have gone. */
export async function indexUses(database: Database): Promise<void> {
  const present = await column(database, `SELECT name AS value FROM sqlite_master WHERE name GLOB '${PREFIX}*'`);
  const changes = [
    ...present.filter((name) => !INDEXES.has(name)).map((name) => `DROP INDEX ${name}`),
    ...[...INDEXES]
      .filter(([name]) => !present.includes(name))
      .map(([name, condition]) => `CREATE INDEX ${name} ON records (at) WHERE ${condition}`),
  ];
  if (changes.length) await inTransaction(database, () => database.exec(changes.join(';')));
}

/** With its index named, SQLite refuses the query rather than read every record. */
const FIRST_ROWS = [...INDEXES]
  .map(([name, condition]) => `(SELECT rowid FROM records INDEXED BY ${name} WHERE ${condition} ORDER BY at LIMIT 1)`)
  .join(', ');

export const storedFirstUses = async (reader: Reader): Promise<FirstUses> =>
  firstUsesIn(await reader.where(`rowid IN (${FIRST_ROWS})`), (await reader.profile()).settings.dayStartHour);
