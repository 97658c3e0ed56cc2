import { t } from '@lingui/core/macro';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { askForOwner } from '@/platform/deviceLock';

/** While enabled, locks at launch and each time the app leaves the screen, and asks once on each return. */
export function useLock(enabled: boolean): { locked: boolean; unlock: () => Promise<void> } {
  const [locked, setLocked] = useState(enabled);
  const asking = useRef(false);
  const shouldAsk = useRef(enabled);

  const unlock = useCallback(async () => {
    if (asking.current) return;
    asking.current = true;
    shouldAsk.current = false;
    // Removing the phone's passcode took the passcode, and must not shut its owner out of the diary.
    if ((await askForOwner(t`Unlock Gut Diary`)) !== 'refused') setLocked(false);
    asking.current = false;
  }, []);

  useEffect(() => {
    if (!enabled) return;
    const follow = (state: string) => {
      if (state === 'active' && shouldAsk.current) void unlock();
      // Android's passcode screen sends the app to the background too; asking again after it would never end.
      if (state !== 'background' || asking.current) return;
      shouldAsk.current = true;
      Keyboard.dismiss();
      setLocked(true);
    };
    // The system refuses to ask for an app that is not in front yet.
    if (AppState.currentState === 'active') follow('active');
    const subscription = AppState.addEventListener('change', follow);
    return () => subscription.remove();
  }, [enabled, unlock]);

  return { locked, unlock };
}
