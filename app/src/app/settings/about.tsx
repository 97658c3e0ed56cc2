import type { PropsWithChildren } from 'react';
import { WarningSigns } from '@/features/warnings/WarningSigns';
import { lazyScreen } from '@/ui/lazyScreen';

const AboutMeScreen = lazyScreen<'AboutMeScreen', Required<PropsWithChildren>>(
  () => import('@/features/aboutMe/AboutMeScreen'),
  'AboutMeScreen',
);

export default function Route() {
  return (
    <AboutMeScreen>
      <WarningSigns />
    </AboutMeScreen>
  );
}
