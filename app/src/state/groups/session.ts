import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { onConnectionChange } from '@/platform/connection';
import { useIsSample, useOwnDiary } from '../diary';
import { usePremiumUntil } from '../entitlement';
import { cache, keepCacheSaved, newQueryClient, restoreCache } from './cache';
import { call, setPremiumUntil, type Call } from './client';
import { markInUse, membership } from './device';
import { callExample } from './example';
import { restoreOutbox } from './outbox';

let starting: Promise<unknown> | undefined;
let started = false;

function start(): Promise<unknown> {
  onlineManager.setEventListener(onConnectionChange);
  AppState.addEventListener('change', (state) => focusManager.setFocused(state !== 'background'));
  return Promise.allSettled([restoreCache(), restoreOutbox()]).then(() => {
    keepCacheSaved();
    started = true;
  });
}

/** False until what was saved on the device has been read. */
export function useGroupsStarted(): boolean {
  const own = useOwnDiary();
  const premiumUntil = usePremiumUntil();
  const [ready, setReady] = useState(started);
  useEffect(() => setPremiumUntil(premiumUntil), [premiumUntil]);
  useEffect(() => {
    // An iPhone's keychain outlives the app, so after a reinstall there can be a member but no mark.
    const mark = async () => (await membership.read()) && markInUse(own, true);
    starting ??= Promise.allSettled([start(), mark()]);
    void starting.then(() => setReady(true));
  }, [own]);
  return ready;
}

/** Someone who has never created or joined a group has none, and the server need not be asked. */
const callIfMember: Call = async (name, input) => {
  const isList = name === 'listGroups' || name === 'listBlocks';
  return isList && !(await membership.read()) ? ({ groups: [], blocks: [] } as never) : call(name, input);
};

const SERVER = { call: callIfMember, cache };
const EXAMPLE = { call: callExample, cache: newQueryClient() };

/** Where the screens' groups come from. */
export const useSource = () => (useIsSample() ? EXAMPLE : SERVER);
