import { problemOf, SyncError, type Problem, type Provider } from '@gut-diary/core/sync/cloud';
import type { WebDavLogin } from '@gut-diary/core/sync/clouds/webdav';
import { connect, survey, type Survey } from '@gut-diary/core/sync/connect';
import type { Key } from '@gut-diary/core/sync/key';
import { readSyncState } from '@gut-diary/core/sync/state';
import { useEffect, useRef, useState } from 'react';
import { systemCloud } from '@/platform/systemCloud';
import { useOwnDiary } from '@/state/diary';
import { readConnection, storeKey, writeConnection, type Place } from '@/state/syncSecrets';
import { currentKey, findKey } from './keys';
import { openCloud, syncSoon } from './runner';

export interface Target {
  place: Place;
  found: Survey;
}

export type Step =
  | { name: 'login'; login?: WebDavLogin }
  | ({ name: 'newCode' } & Target)
  | ({ name: 'enterCode'; keyIds: string[] } & Target);

export type Setup = ReturnType<typeof useSetup>;

/** The way from a chosen cloud to a settled key. Nothing is merged or uploaded before `finish`. */
export function useSetup() {
  const own = useOwnDiary();
  const [step, setStep] = useState<Step | null>(null);
  const [failure, setFailure] = useState<{ problem: Problem; provider: Provider } | null>(null);

  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  /** `signal` aborts once the user has cancelled, left, or begun another attempt. Nothing may follow from it then. */
  async function attempt(provider: Provider, work: (signal: AbortSignal) => Promise<void>): Promise<void> {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    setFailure(null);
    await work(signal).catch((error: unknown) => signal.aborted || setFailure({ problem: problemOf(error), provider }));
  }

  function close(): void {
    running.current?.abort();
    setStep(null);
    setFailure(null);
  }

  async function finish({ place, found }: Target, { id, code }: Key): Promise<void> {
    await storeKey({ id, code }, 'first');
    await writeConnection({ ...place, key: { id, code } });
    await connect(own, place.provider, found, id);
    close();
    syncSoon();
  }

  async function startDiary(target: Target): Promise<void> {
    const key = await currentKey();
    if (key) await finish(target, key);
    else setStep({ ...target, name: 'newCode' });
  }

  /** While Delete all is unfinished, signing in only renews the way to the same cloud. */
  async function renew({ place, found }: Target, account: string): Promise<void> {
    const connection = await readConnection();
    if (!connection) throw new SyncError('keyMissing');
    if (found.account !== account) throw new SyncError('otherAccount');
    await writeConnection({ ...place, key: connection.key });
    close();
    syncSoon();
  }

  async function open(place: Place, signal: AbortSignal, onlyKeyIds?: string[]): Promise<void> {
    if (place.provider !== 'webdav') await systemCloud?.signIn();
    const target = { place, found: await survey(openCloud(place)) };
    const state = await own.read(readSyncState);
    const keyIds = onlyKeyIds ?? target.found.keyIds;
    const key = await findKey(keyIds);
    if (signal.aborted) return;

    if (state?.mode === 'deleting') await renew(target, state.account);
    else if (key) await finish(target, key);
    else if (keyIds.length) setStep({ ...target, name: 'enterCode', keyIds });
    else await startDiary(target);
  }

  return {
    step,
    failure,
    close,
    open: (place: Place) => attempt(place.provider, (signal) => open(place, signal)),
    finish: (target: Target, key: Key) => attempt(target.place.provider, () => finish(target, key)),
    startDiary: (target: Target) => attempt(target.place.provider, () => startDiary(target)),

    /** Uses the stored sign-in unless `askLogin` is set. `keyIds` limits it to joining one of those diaries. */
    begin: (provider: Provider, { askLogin, keyIds }: { askLogin?: boolean; keyIds?: string[] } = {}) =>
      attempt(provider, async (signal) => {
        if (provider !== 'webdav') return open({ provider }, signal, keyIds);
        const connection = await readConnection();
        const login = connection?.provider === 'webdav' ? connection.login : undefined;
        if (login && !askLogin) await open({ provider, login }, signal, keyIds);
        else setStep({ name: 'login', login });
      }),
  };
}
