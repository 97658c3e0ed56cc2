import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Inert } from '@/ui/Inert';
import { Surround } from '@/ui/Screen';
import { useIsCovered } from '@/ui/SheetLayers';
import { Pinned } from '@/ui/textScale';
import { Frame } from './Frame';
import { SampleBanner } from './SampleBanner';
import { UndoBar } from './UndoBar';

/** Where the screens go: under the sample's banner, and under the waiting sheets, which are not modals. */
export function Stage({ children }: { children: ReactNode }) {
  const [bannerHeight, setBannerHeight] = useState(0);
  const surround = useMemo(() => ({ bannerHeight, bar: <UndoBar /> }), [bannerHeight]);
  return (
    <UnderSheets>
      <Frame>
        <View onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}>
          <Pinned>
            <SampleBanner />
          </Pinned>
        </View>
        <Surround value={surround}>{children}</Surround>
      </Frame>
    </UnderSheets>
  );
}

function UnderSheets({ children }: { children: ReactNode }) {
  const isCovered = useIsCovered();
  // The sheet's backdrop stops taps at once, so this can wait until the sheet is on its way.
  const isDue = useDeferredValue(isCovered);
  return (
    <Inert when={isCovered && isDue} style={{ flex: 1 }}>
      {children}
    </Inert>
  );
}
