export type Provider = 'icloud' | 'drive' | 'webdav';

export interface CloudFile {
  /** What the cloud knows the file by. Drive lets two files share a name. */
  ref: string;
  name: string;
}

export interface Changes {
  /** `added` is all that there is: no token was given, it had expired, or the cloud has none. */
  whole: boolean;
  added: CloudFile[];
  removed: string[];
  token: string | null;
}

/** One flat folder of files that are never overwritten. Every failure is a `SyncError`. */
export interface Cloud {
  /** Whose cloud it is now. Asked before each listing. */
  account(): Promise<string>;
  /** Gives the new file's ref. A save that fails may still have landed, whole or in part. */
  save(name: string, bytes: Uint8Array): Promise<string>;
  /** May lag behind saves and repeat itself. Names only: a device must not download its own uploads. */
  fetchChanges(token: string | null): Promise<Changes>;
  /** Null once the file is gone. */
  read(ref: string): Promise<Uint8Array | null>;
  /** A file that is gone already is no error. */
  delete(refs: readonly string[]): Promise<void>;
}

export type Problem =
  | 'signedOut'
  | 'full'
  | 'unreachable'
  | 'noSuchHost'
  /** The server's certificate is not trusted, or no encrypted connection came about. */
  | 'insecure'
  /** The server redirects to where the password may not follow, or to some other file. */
  | 'moved'
  /** The server takes neither Basic nor Digest. */
  | 'signInMethod'
  /** The publisher has not registered this build with the cloud. */
  | 'unregistered'
  | 'noPlayServices'
  | 'busy'
  /** The address is no WebDAV folder, or the cloud will not do what was asked. */
  | 'refused'
  | 'otherAccount'
  /** The diary was there and no longer is. That is never taken as an order to delete. */
  | 'emptied'
  /** No file of the diary opens, so a joining device cannot tell which generation it is in. */
  | 'damaged'
  /** The database reached this device without its secure storage. */
  | 'keyMissing'
  /** The fault is on this device, such as a full disk. */
  | 'device';

export class SyncError extends Error {
  override name = 'SyncError';

  constructor(
    readonly problem: Problem,
    /** How long the cloud asked to be left alone. */
    readonly retryAfterMs = 0,
  ) {
    super(problem);
  }
}

export const problemOf = (error: unknown): Problem => (error instanceof SyncError ? error.problem : 'device');
