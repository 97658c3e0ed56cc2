import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The database, or a transaction on it. */
export type Db = PgDatabase<PgQueryResultHKT>;

export const CHANNEL = 'group_events';

export interface Listener {
  hear(payload: string): void;
  /** While false, events are being missed. */
  setListening(listening: boolean): void;
}

export interface Store {
  /** Connects and migrates. Call it once. */
  open(listener?: Listener): Promise<Db>;
  close(): Promise<void>;
}
