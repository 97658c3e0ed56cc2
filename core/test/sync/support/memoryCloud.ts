import { SyncError } from '../../../src/sync/cloud';

/** The port at its simplest. `feed` makes it report changes by token; `lag` gives the ticks for which a change is unlisted. */
export function memoryCloud({ feed = false } = {}) {
  const log = [];
  let lastRef = 0;
  let tick = 0;

  const note = (ref, name) => log.push({ ref, name, listedAt: tick + cloud.lag() });
  const count = () => {
    tick++;
    cloud.requests++;
  };

  const cloud = {
    files: new Map(),
    owner: 'first account',
    capacity: Infinity,
    requests: 0,
    uploaded: 0,
    lag: () => 0,
    catchUp: () => void (tick += 1000),

    account: async () => cloud.owner,

    async save(name, bytes) {
      count();
      if (cloud.files.size >= cloud.capacity) throw new SyncError('full');
      const ref = `file-${++lastRef}`;
      cloud.uploaded += bytes.length;
      cloud.files.set(ref, { name, bytes });
      note(ref, name);
      return ref;
    },

    async fetchChanges(token) {
      count();
      const firstLate = log.findIndex(({ listedAt }) => listedAt > tick);
      const end = firstLate < 0 ? log.length : firstLate;
      const entries = feed ? log.slice(Number(token), end) : log.filter(({ listedAt }) => listedAt <= tick);
      const removed = new Set(entries.filter(({ name }) => !name).map(({ ref }) => ref));
      const added = entries.filter(({ ref }) => !removed.has(ref)).map(({ ref, name }) => ({ ref, name }));
      return feed
        ? { whole: token === null, added, removed: [...removed], token: String(end) }
        : { whole: true, added, removed: [], token: null };
    },

    async read(ref) {
      count();
      return cloud.files.get(ref)?.bytes ?? null;
    },

    async delete(refs) {
      for (const ref of refs) {
        count();
        if (cloud.files.delete(ref)) note(ref, null);
      }
    },
  };
  return cloud;
}
