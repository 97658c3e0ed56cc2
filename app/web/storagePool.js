// Where a browser keeps SQLite's files. metro.config.js gives expo-sqlite's worker this in place of its own class.
import { AccessHandlePoolVFS as Pool } from 'expo-sqlite-pool';

const SQLITE_IOERR = 10;
const SQLITE_FULL = 13;

/** The database, its journal, and the temporary files of a rebuild. */
const FILES_NEEDED = 6;

/** SQLite rolls back after an error code. An exception would pass straight through it, and leave a write half done. */
function asResultCode(work) {
  try {
    return work();
  } catch (error) {
    return error.name === 'QuotaExceededError' ? SQLITE_FULL : SQLITE_IOERR;
  }
}

export class AccessHandlePoolVFS extends Pool {
  static async create(name, module) {
    const pool = new AccessHandlePoolVFS(name, module);
    await pool.isReady();
    // The library fills only an empty pool, and a first launch can be cut short after one file.
    await pool.addCapacity(FILES_NEEDED - pool.getCapacity());
    return pool;
  }

  jWrite(...args) {
    return asResultCode(() => super.jWrite(...args));
  }

  jTruncate(...args) {
    return asResultCode(() => super.jTruncate(...args));
  }

  jSync(...args) {
    return asResultCode(() => super.jSync(...args));
  }
}
