import { Premium } from '@/features/premium/Premium';
import { lazyScreen } from '@/ui/lazyScreen';

const ReportScreen = lazyScreen(() => import('@/features/report/ReportScreen'), 'ReportScreen');

export default function Report() {
  return (
    <Premium feature="report">
      <ReportScreen />
    </Premium>
  );
}
