import { ResultsSection } from '@/features/foodTest/programme/ResultTable';
import { InsightsScreen } from '@/features/insights/InsightsScreen';

export default function Insights() {
  return (
    <InsightsScreen>
      <ResultsSection />
    </InsightsScreen>
  );
}
