import { SyncError } from '../../../src/sync/cloud';

export class Crash extends Error {}

/** Stands between one device and its database and cloud. Once its fuse has burnt down, the process is as good as dead. */
export function faultsFor(random) {
  const faults = { fuse: Infinity, rate: 0, met: new Set() };

  function strikes(fault) {
    const struck = random.chance(faults.rate);
    if (struck) faults.met.add(fault);
    return struck;
  }

  function step() {
    if (--faults.fuse >= 0) return;
    faults.met.add('crash');
    throw new Crash();
  }

  /** Waits a while on both sides of a call, so that devices that sync together interleave. */
  async function remote(call) {
    const wait = async () => {
      for (let ticks = random.between(0, 60); ticks > 0; ticks--) await null;
    };
    await wait();
    step();
    if (strikes('lost request')) throw new SyncError('unreachable');
    const reply = await call();
    await wait();
    step();
    if (strikes('lost reply')) throw new SyncError('unreachable');
    return reply;
  }

  return Object.assign(faults, {
    database: (database) => ({
      // SQLite rolls a dead process's transaction back.
      exec: async (sql) => (sql === 'ROLLBACK' || step(), database.exec(sql)),
      run: async (sql, params) => (step(), database.run(sql, params)),
      all: async (sql, params) => (step(), database.all(sql, params)),
    }),

    cloud: (cloud) => ({
      account: cloud.account,
      read: (ref) => remote(() => cloud.read(ref)),
      fetchChanges: (token) => remote(() => cloud.fetchChanges(strikes('expired token') ? null : token)),
      save: (name, bytes) =>
        remote(async () => {
          if (strikes('torn upload')) {
            await cloud.save(name, bytes.slice(0, random.between(0, bytes.length)));
            throw new SyncError('unreachable');
          }
          if (strikes('duplicate')) await cloud.save(name, bytes);
          return cloud.save(name, bytes);
        }),
      async delete(refs) {
        for (const ref of refs) await remote(() => cloud.delete([ref]));
      },
    }),
  });
}
