import type { ReactNode } from 'react';
import { WarningCards } from '@/features/warnings/WarningCards';
import { lazyScreen } from '@/ui/lazyScreen';

const DayScreen = lazyScreen<'DayScreen', { urgent: ReactNode }>(() => import('@/features/day/DayScreen'), 'DayScreen');
const urgent = <WarningCards />;

export default function Day() {
  return <DayScreen urgent={urgent} />;
}
