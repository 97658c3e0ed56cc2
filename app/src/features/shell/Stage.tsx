import type { ReactNode } from 'react';
import { ScreenBar } from '@/ui/Screen';
import { Pinned } from '@/ui/textScale';
import { Frame } from './Frame';
import { SampleBanner } from './SampleBanner';
import { UndoBar } from './UndoBar';

/** Where the screens go: under the sample's banner, and with the Undo bar. */
export function Stage({ children }: { children: ReactNode }) {
  return (
    <Frame>
      <Pinned>
        <SampleBanner />
      </Pinned>
      <ScreenBar value={<UndoBar />}>{children}</ScreenBar>
    </Frame>
  );
}
