import { t } from '@lingui/core/macro';
import BookOpen from 'lucide-react-native/icons/book-open';
import { leaveSample } from '@/state/diary';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/States';

/** A file imported into the sample would be lost, and one exported from it could later pass for the user's own. */
export const SampleNotice = ({ title }: { title: string }) => (
  <Screen title={title}>
    <EmptyState
      icon={BookOpen}
      title={t`This is the sample diary`}
      text={t`Only your own diary can be imported into or exported.`}
    >
      <Button label={t`Go to my diary`} onPress={leaveSample} />
    </EmptyState>
  </Screen>
);
