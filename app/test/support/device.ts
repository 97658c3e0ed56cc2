import { openDatabase } from '../../../core/test/support/database';

/** What the stand-ins for native modules hold. It outlives a relaunch, and is new for each test. */
export const device = { database: null, secrets: new Map(), toasts: [], failSql: null };

export function resetDevice() {
  Object.assign(device, { database: openDatabase(), secrets: new Map(), toasts: [], failSql: null });
}

/** expo-sqlite over real SQLite. Statements that match `device.failSql` fail, as on a damaged disk. */
export const sqlite = {
  async openDatabaseAsync(name) {
    const database = name === ':memory:' ? openDatabase() : device.database;
    const call = (method) => (sql, params) =>
      device.failSql?.test(sql) ? Promise.reject(new Error('disk I/O error')) : database[method](sql, params);
    const prepareAsync = async (sql) => ({
      async executeAsync(params) {
        const rows = await call('all')(sql, params);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => undefined,
    });
    return { execAsync: call('exec'), prepareAsync };
  },
};

export const secureStore = {
  getItemAsync: async (name) => device.secrets.get(name) ?? null,
  setItemAsync: async (name, value) => void device.secrets.set(name, value),
  deleteItemAsync: async (name) => void device.secrets.delete(name),
};
