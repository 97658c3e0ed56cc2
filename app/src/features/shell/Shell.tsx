import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { t } from '@lingui/core/macro';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import AppWindow from 'lucide-react-native/icons/app-window';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastHost } from '@/platform/ToastHost';
import { onForeground, startClock } from '@/state/clock';
import { forgetDiary, startDiary, useStartup, type Startup } from '@/state/diary';
import { followDevice } from '@/state/language';
import { EmptyState, ReadFailed } from '@/ui/States';
import { TapShield } from '@/ui/TapShield';
import { SERIF } from '@/ui/theme';
import { Frame } from './Frame';
import { InLanguage } from './InLanguage';

/** Draws its children once the diary is open. Until then nothing can be written. */
export function Shell({ children }: { children: ReactNode }) {
  const startup = useStartup();
  const [fontLoaded, fontError] = useFonts({ [SERIF]: SourceSerif4_600SemiBold });

  useEffect(() => {
    void startDiary();
    return forgetDiary;
  }, []);
  useEffect(startClock, []);
  useEffect(() => onForeground(followDevice), []);

  if (startup === 'opening' || !(fontLoaded || fontError)) return <Frame />;
  return (
    <GestureHandlerRootView>
      <StatusBar />
      {startup === 'open' ? (
        <KeyboardProvider>{children}</KeyboardProvider>
      ) : (
        <Frame centred>
          <InLanguage>
            <NotOpen reason={startup} />
          </InLanguage>
        </Frame>
      )}
      <TapShield />
      <ToastHost />
    </GestureHandlerRootView>
  );
}

function NotOpen({ reason }: { reason: Exclude<Startup, 'open' | 'opening'> }) {
  if (reason === 'unreadable') return <ReadFailed level={1} retry={startDiary} />;
  return reason === 'tooNew' ? (
    <EmptyState
      level={1}
      icon={CircleArrowUp}
      title={t`This diary needs a newer Gut Diary`}
      text={t`Update the app to open it. Nothing has been changed or deleted.`}
    />
  ) : (
    <EmptyState
      level={1}
      icon={AppWindow}
      title={t`Gut Diary is open in another tab`}
      text={t`Close that tab and the diary opens here.`}
    />
  );
}
