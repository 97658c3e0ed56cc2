import BookOpen from 'lucide-react-native/icons/book-open';
import { leaveSample } from '@/state/diary';
import { inSampleText as text } from '@/text/data';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/States';

/** A file imported into the sample would be lost, and one exported from it could later pass for the user's own. */
export const SampleNotice = ({ title }: { title: string }) => (
  <Screen title={title}>
    <EmptyState icon={BookOpen} title={text.title} text={text.body}>
      <Button label={text.leave} onPress={leaveSample} />
    </EmptyState>
  </Screen>
);
