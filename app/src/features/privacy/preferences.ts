import { KEPT_PREFIX } from '@gut-diary/core/diary/store/writer';
import { t } from '@lingui/core/macro';
import { showErrorToast } from '@/platform/toast';
import { useOwnDiary } from '@/state/diary';
import { useLocal } from '@/state/query';

/** A choice made for this device, whichever diary is on screen. Null is off. */
function usePreference<T>(key: string) {
  const diary = useOwnDiary();
  return {
    ...useLocal<T>(diary, key),
    set: (value: T | null): Promise<void> =>
      diary
        .write((writer) => writer.setLocal(key, value))
        .catch(() => showErrorToast(t`Not saved. Check that there is free storage, then try again.`)),
  };
}

/** Kept, or Delete all on another device would silently unlock this one. */
export const useLockPreference = () => usePreference<true>(`${KEPT_PREFIX}appLock`);

/** "HH:mm". */
export const useReminderTime = () => usePreference<string>('reminderTime');
