import pLimit from 'p-limit';
import { readableAgain } from './admit';
import { inTransaction, type Database } from './database';
import { indexUses } from './firstUses';
import { migrate } from './migrations';
import { createReader, type Reader } from './reader';
import { createWriter, type Change, type Writer } from './writer';

export interface Diary {
  /** Sees only committed data. Do not call `read` or `write` from inside either: they share one queue. */
  read<T>(work: (reader: Reader) => Promise<T>): Promise<T>;
  /** The one write path: validates, commits all or nothing, then tells the listeners. */
  write<T>(work: (writer: Writer) => Promise<T>): Promise<T>;
  subscribe(listener: (change: Change) => void): () => void;
}

/** Rejects when the database cannot be read, so that a failure is never taken for an empty diary. */
export async function openDiary(database: Database, now: () => number): Promise<Diary> {
  // Deleted content is overwritten, not left in free pages. Emptying the journal is quicker than deleting it.
  await database.exec('PRAGMA secure_delete = ON; PRAGMA journal_mode = TRUNCATE');
  await migrate(database);
  await indexUses(database);

  const inTurn = pLimit(1);
  // Every slice needs the profile, which only a write can change.
  const memory = { profile: null };
  const reader = createReader(database, memory);
  const listeners = new Set<(change: Change) => void>();

  const diary: Diary = {
    read: (work) => inTurn(work, reader),

    async write(work) {
      const change: Change = { edited: false, records: false, localKeys: [] };
      const result = await inTurn(() => {
        memory.profile = null;
        return inTransaction(database, () => work(createWriter(database, now, change)));
      });
      if (change.records || change.localKeys.length) for (const listener of [...listeners]) listener(change);
      return result;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };

  const readable = await readableAgain(database);
  if (readable.length) await diary.write((writer) => writer.rewrite(readable));
  return diary;
}

/** For long work: each query takes a turn of its own, so that saves get in between. It sees them, too. */
export const stepwiseReader = (diary: Diary): Reader =>
  createReader({
    exec: (sql) => diary.read(({ database }) => database.exec(sql)),
    run: (sql, params) => diary.read(({ database }) => database.run(sql, params)),
    all: (sql, params) => diary.read(({ database }) => database.all(sql, params)),
  });
