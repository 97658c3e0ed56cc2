import { Premium } from '@/features/premium/Premium';
import { later } from '@/later/later';

const ReportScreen = later('ReportScreen');

export default function Report() {
  return (
    <Premium feature="report">
      <ReportScreen />
    </Premium>
  );
}
