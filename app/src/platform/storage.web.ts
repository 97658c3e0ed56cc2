const LOCK = 'gut-diary-database';

let claim: Promise<void> | undefined;

/** Only one tab can open the database. Resolves once this tab may, which lasts until it closes. */
export function claimStorage(onWait: () => void): Promise<void> {
  claim ??= new Promise((claimed, failed) => {
    // A reloading page briefly waits for its former self, which deserves no notice.
    const notice = setTimeout(onWait, 500);
    navigator.locks
      .request(LOCK, () => {
        clearTimeout(notice);
        claimed();
        return new Promise(() => undefined);
      })
      .catch(failed);
  });
  return claim;
}

/** Asks the browser not to evict the diary, and stores the app itself for use offline. */
export function keepStorage(): void {
  void navigator.storage.persist();
  if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
}

/** SQLite's worker never recovers from a start that failed. */
export const resetStorage = (): void => location.reload();
