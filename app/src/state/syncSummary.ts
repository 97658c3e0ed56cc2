import { isStuck, SYNC_KEY, type SyncState } from '@gut-diary/core/sync/state';
import { t } from '@lingui/core/macro';
import { lastSynced, problemTitle } from '@/text/syncStatus';
import { useNow } from './clock';
import { useOwnDiary } from './diary';
import { useLocal } from './query';

/** One line on how sync stands, or undefined while it is off. */
export function useSyncSummary(): string | undefined {
  const state = useLocal<SyncState>(useOwnDiary(), SYNC_KEY).data;
  const now = useNow();
  if (!state || state.mode === 'off') return undefined;
  if (state.mode === 'deleting') return t`Deleting from your cloud`;
  if (state.problem) return problemTitle(state.problem);
  if (isStuck(state, now)) return t`Sync is not finishing`;
  const { damaged, tooNew, otherKeyIds } = state.findings;
  if (damaged || tooNew || otherKeyIds.length || state.undecided.length) return t`Needs your attention`;
  return lastSynced(state.syncedAt, now);
}
