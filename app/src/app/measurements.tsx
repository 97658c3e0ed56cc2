import { MeasurementsScreen } from '@/features/measurements/MeasurementsScreen';
import { WarningCards } from '@/features/warnings/WarningCards';

export default function Measurements() {
  return (
    <MeasurementsScreen>
      <WarningCards />
    </MeasurementsScreen>
  );
}
