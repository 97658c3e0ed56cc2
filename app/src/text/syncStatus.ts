// The few words that the Settings list shares with the Sync screen.
import type { Problem } from '@gut-diary/core/sync/cloud';
import { formatDate, formatTime } from '@gut-diary/core/text/format';
import { dayOf } from '@gut-diary/core/time/day';
import { localMoment } from '@gut-diary/core/time/moment';
import { t } from '@lingui/core/macro';

export const problemTitle = (problem: Problem): string =>
  ({
    signedOut: t`Signed out of your cloud`,
    full: t`Your cloud is full`,
    unreachable: t`Your cloud cannot be reached`,
    noSuchHost: t`Your cloud’s server was not found`,
    insecure: t`The connection to your cloud is not secure`,
    moved: t`This address leads somewhere else`,
    signInMethod: t`This server signs in another way`,
    unregistered: t`This copy of Gut Diary cannot use this cloud`,
    noPlayServices: t`Google Play services are not available`,
    busy: t`Your cloud is busy`,
    refused: t`Your cloud refused`,
    otherAccount: t`This is another account`,
    emptied: t`Your diary is no longer in the cloud`,
    damaged: t`The diary in your cloud cannot be opened`,
    keyMissing: t`Sync needs setting up again`,
    device: t`Something failed on this device`,
  })[problem];

export function lastSynced(syncedAt: number | null, now: number): string {
  if (syncedAt === null) return t`Not synced yet`;
  const moment = localMoment(syncedAt);
  const [day, time] = [dayOf(moment, 0), formatTime(moment)];
  return day === dayOf(localMoment(now), 0)
    ? t`Last synced today at ${time}`
    : t`Last synced ${{ date: formatDate(day) }} at ${time}`;
}
