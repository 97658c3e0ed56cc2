import { base64 } from '@scure/base';
import { SyncError, type Changes, type Cloud, type Problem } from '../cloud';
import { createFeed } from './feed';

/** A `CKError`, with the errors of single records or zones inside it. */
export interface CloudKitError {
  code: number;
  retryAfterSeconds?: number | null;
  inner?: CloudKitError[];
}

export type CloudKitReply<T> = { value: T; error?: undefined } | { error: CloudKitError };

/** The Swift module: one CloudKit call each, in the app's zone of the private database. */
export interface CloudKitModule {
  userId(): Promise<CloudKitReply<string>>;
  createZone(): Promise<CloudKitReply<true>>;
  saveRecord(name: string, base64: string): Promise<CloudKitReply<true>>;
  fetchRecord(name: string): Promise<CloudKitReply<string>>;
  fetchChanges(
    token: string | null,
  ): Promise<CloudKitReply<{ changed: string[]; deleted: string[]; token: string; moreComing: boolean }>>;
  deleteRecords(names: string[]): Promise<CloudKitReply<true>>;
}

const UNKNOWN_ITEM = 11;
const TOKEN_EXPIRED = 21;
const LIMIT_EXCEEDED = 27;
/** zoneNotFound, userDeletedZone. */
const NO_ZONE = [26, 28];
const GONE = [UNKNOWN_ITEM, ...NO_ZONE];

const PROBLEMS: [Problem, number[]][] = [
  // notAuthenticated, managedAccountRestricted, accountTemporarilyUnavailable
  ['signedOut', [9, 32, 36]],
  ['full', [25]],
  // badContainer, missingEntitlement
  ['unregistered', [5, 8]],
  // serviceUnavailable, requestRateLimited, zoneBusy
  ['busy', [6, 7, 23]],
  // networkUnavailable, networkFailure, serverResponseLost
  ['unreachable', [3, 4, 34]],
];

/** A partial failure is only a wrapper: the cause sits inside. */
const causes = (error: CloudKitError): CloudKitError[] => (error.inner?.length ? error.inner.flatMap(causes) : [error]);

const failedWith = ({ error }: CloudKitReply<unknown>, codes: number[]) =>
  Boolean(error && causes(error).every(({ code }) => codes.includes(code)));

function valueOf<T>(reply: CloudKitReply<T>): T {
  if (!reply.error) return reply.value;
  const all = [reply.error, ...causes(reply.error)];
  const [problem = 'refused'] = PROBLEMS.find(([, codes]) => all.some(({ code }) => codes.includes(code))) ?? [];
  throw new SyncError(problem, Math.max(...all.map(({ retryAfterSeconds }) => retryAfterSeconds ?? 0)) * 1000);
}

/** A file is a record with one field of bytes. */
export function cloudKitCloud(cloudKit: CloudKitModule): Cloud {
  let zoneWasMissing = false;

  async function since(start: string | null): Promise<Changes> {
    const feed = createFeed();
    for (let token = start; ;) {
      const reply = await cloudKit.fetchChanges(token);
      zoneWasMissing = failedWith(reply, NO_ZONE);
      if (zoneWasMissing) return { whole: true, added: [], removed: [], token: null };
      if (start && failedWith(reply, [TOKEN_EXPIRED])) return since(null);
      const page = valueOf(reply);
      for (const name of page.changed) feed.add({ ref: name, name });
      page.deleted.forEach(feed.remove);
      token = page.token;
      if (!page.moreComing) return { ...feed.result(), whole: !start, token };
    }
  }

  async function remove(refs: readonly string[]): Promise<void> {
    const reply = await cloudKit.deleteRecords([...refs]);
    if (refs.length > 1 && failedWith(reply, [LIMIT_EXCEEDED])) {
      await remove(refs.slice(0, refs.length >> 1));
      await remove(refs.slice(refs.length >> 1));
    } else if (!failedWith(reply, GONE)) valueOf(reply);
  }

  return {
    account: async () => valueOf(await cloudKit.userId()),

    async save(name, bytes) {
      // Only after a listing has shown the engine that it is missing: the user may have erased it on purpose.
      if (zoneWasMissing) valueOf(await cloudKit.createZone());
      zoneWasMissing = false;
      valueOf(await cloudKit.saveRecord(name, base64.encode(bytes)));
      return name;
    },

    fetchChanges: since,

    async read(ref) {
      const reply = await cloudKit.fetchRecord(ref);
      return failedWith(reply, GONE) ? null : base64.decode(valueOf(reply));
    },

    delete: remove,
  };
}
