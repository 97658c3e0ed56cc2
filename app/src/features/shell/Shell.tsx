import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import AppWindow from 'lucide-react-native/icons/app-window';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ToastHost } from '@/platform/ToastHost';
import { startClock } from '@/state/clock';
import { forgetDiary, startDiary, useStartup, type Startup } from '@/state/diary';
import { shell } from '@/text/shell';
import { Surround } from '@/ui/Screen';
import { EmptyState, ReadFailed } from '@/ui/States';
import { Pinned } from '@/ui/textScale';
import { SERIF } from '@/ui/theme';
import { Frame } from './Frame';
import { SampleBanner } from './SampleBanner';
import { UndoBar } from './UndoBar';

/** Draws its children once the diary is open. Until then nothing can be written. */
export function Shell({ children }: { children: ReactNode }) {
  const startup = useStartup();
  const [fontLoaded, fontError] = useFonts({ [SERIF]: SourceSerif4_600SemiBold });

  useEffect(() => {
    void startDiary();
    return forgetDiary;
  }, []);
  useEffect(startClock, []);

  if (startup === 'opening' || !(fontLoaded || fontError)) return <Frame />;
  return (
    <Frame centred={startup !== 'open'}>
      <StatusBar />
      {startup === 'open' ? <Open>{children}</Open> : <NotOpen reason={startup} />}
      <ToastHost />
    </Frame>
  );
}

function Open({ children }: { children: ReactNode }) {
  const [bannerHeight, setBannerHeight] = useState(0);
  const surround = useMemo(() => ({ bannerHeight, bar: <UndoBar /> }), [bannerHeight]);
  return (
    <Surround value={surround}>
      <View onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}>
        <Pinned>
          <SampleBanner />
        </Pinned>
      </View>
      {children}
    </Surround>
  );
}

function NotOpen({ reason }: { reason: Exclude<Startup, 'open' | 'opening'> }) {
  if (reason === 'unreadable') return <ReadFailed retry={startDiary} />;
  return (
    <EmptyState
      icon={reason === 'tooNew' ? CircleArrowUp : AppWindow}
      title={shell[reason].title}
      text={shell[reason].body}
    />
  );
}
