import { Premium } from '@/features/premium/Premium';
import { ReportScreen } from '@/features/report/ReportScreen';

export default function Report() {
  return (
    <Premium feature="report">
      <ReportScreen />
    </Premium>
  );
}
