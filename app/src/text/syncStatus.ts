import type { Problem } from '@gut-diary/core/sync/cloud';
import { dayOf } from '@gut-diary/core/time/day';
import { localMoment } from '@gut-diary/core/time/moment';
import { formatDate, formatTime } from './format';

/** The few words that the Settings list shares with the Sync screen. */
export const syncStatus = {
  deleting: 'Deleting from your cloud',
  stuck: 'Sync is not finishing',
  needsAttention: 'Needs your attention',

  problems: {
    signedOut: 'Signed out of your cloud',
    full: 'Your cloud is full',
    unreachable: 'Your cloud cannot be reached',
    noSuchHost: 'Your cloud’s server was not found',
    insecure: 'The connection to your cloud is not secure',
    moved: 'This address leads somewhere else',
    signInMethod: 'This server signs in another way',
    unregistered: 'This copy of Gut Diary cannot use this cloud',
    noPlayServices: 'Google Play services are not available',
    busy: 'Your cloud is busy',
    refused: 'Your cloud refused',
    otherAccount: 'This is another account',
    emptied: 'Your diary is no longer in the cloud',
    damaged: 'The diary in your cloud cannot be opened',
    keyMissing: 'Sync needs setting up again',
    device: 'Something failed on this device',
  } satisfies Record<Problem, string>,

  lastSynced(syncedAt: number | null, now: number): string {
    if (syncedAt === null) return 'Not synced yet';
    const moment = localMoment(syncedAt);
    const day = dayOf(moment, 0);
    return `Last synced ${day === dayOf(localMoment(now), 0) ? 'today' : formatDate(day)} at ${formatTime(moment)}`;
  },
};
