import { WarningCards } from '@/features/warnings/WarningCards';
import { later } from '@/later/later';

const MeasurementsScreen = later('MeasurementsScreen');

export default function Measurements() {
  return (
    <MeasurementsScreen>
      <WarningCards />
    </MeasurementsScreen>
  );
}
