// What groups keep on this device. It is on the first screen's path, so it holds no network code.
import type { Credentials } from '@gut-diary/core/groups/responses';
import type { Diary } from '@gut-diary/core/diary/store/diary';
import { KEPT_PREFIX } from '@gut-diary/core/diary/store/writer';
import { readSecret, writeSecret } from '@/platform/secrets';

/** Set while there is a member on the server, or one still to erase there. */
export const IN_USE_KEY = `${KEPT_PREFIX}groups.inUse`;

/** Starts every key of the cache and the draft in AsyncStorage. */
export const SAVED_PREFIX = 'groups.';

export const markInUse = (own: Diary, inUse: boolean): Promise<void> =>
  own.write((writer) => writer.setLocal(IN_USE_KEY, inUse || null));

const secretJson = <T>(name: string) => ({
  read: async () => JSON.parse((await readSecret(name)) ?? 'null') as T | null,
  write: (value: T | null) => writeSecret(name, value && JSON.stringify(value)),
});

export const membership = secretJson<Credentials>('groups.member.v1');

/** The renewal secrets of members who have left here, and are still to be erased on the server. */
export const departures = secretJson<string[]>('groups.departures.v1');

const leaveListeners = new Set<() => void>();

export function onLeaveAll(listener: () => void): () => void {
  leaveListeners.add(listener);
  return () => void leaveListeners.delete(listener);
}

export const announceLeaveAll = (): void => leaveListeners.forEach((listener) => listener());
