import { mergeInbox } from '@gut-diary/core/diary/inbox/merge';
import { t } from '@lingui/core/macro';
import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { inbox } from '@/platform/inbox';
import { showErrorToast } from '@/platform/toast';
import { onForeground, useNow } from '@/state/clock';
import { useOwnDiary } from '@/state/diary';

/** Takes in quick logs at launch, on each return, and each minute for those that a watch sends meanwhile. */
export function InboxService() {
  const diary = useOwnDiary();
  const minute = useNow();
  const warned = useRef(false);

  const merge = useCallback(() => {
    mergeInbox(inbox, diary, Date.now()).then(
      () => (warned.current = false),
      () => {
        if (!warned.current) showErrorToast(t`Quick logs are waiting to be added. Check that there is free storage.`);
        warned.current = true;
      },
    );
  }, [diary]);

  useEffect(merge, [merge, minute]);
  useEffect(() => onForeground(merge), [merge]);
  useEffect(() => {
    // Android's Quick Settings slide over an app that stays active.
    if (process.env.EXPO_OS !== 'android') return;
    const subscription = AppState.addEventListener('focus', merge);
    return () => subscription.remove();
  }, [merge]);

  return null;
}
