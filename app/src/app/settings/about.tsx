import { AboutMeScreen } from '@/features/aboutMe/AboutMeScreen';
import { WarningSigns } from '@/features/warnings/WarningSigns';

export default function Route() {
  return (
    <AboutMeScreen>
      <WarningSigns />
    </AboutMeScreen>
  );
}
