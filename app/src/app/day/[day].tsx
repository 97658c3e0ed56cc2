import { DayScreen } from '@/features/day/DayScreen';
import { DueOnDay } from '@/features/medicines/DueOnDay';
import { WarningCards } from '@/features/warnings/WarningCards';

export default function Day() {
  return <DayScreen urgent={<WarningCards />} below={(day) => <DueOnDay day={day} />} />;
}
