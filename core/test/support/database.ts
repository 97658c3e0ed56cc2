import sqlite from 'node-sqlite3-wasm';

/** Real SQLite behind core's `Database` port, in memory unless a file is given. */
export function openDatabase(path = ':memory:') {
  const connection = new sqlite.Database(path);
  return {
    exec: async (sql) => connection.exec(sql),
    run: async (sql, params) => void connection.run(sql, params),
    all: async (sql, params) => connection.all(sql, params),
    close: () => connection.close(),
  };
}
