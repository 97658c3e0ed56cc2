import { DayScreen } from '@/features/day/DayScreen';
import { WarningCards } from '@/features/warnings/WarningCards';

export default function Day() {
  return <DayScreen urgent={<WarningCards />} />;
}
