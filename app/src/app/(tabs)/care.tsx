import { CareScreen } from '@/features/care/CareScreen';
import { WarningSigns } from '@/features/warnings/WarningSigns';

export default function Care() {
  return (
    <CareScreen>
      <WarningSigns />
    </CareScreen>
  );
}
