import { hasEnded } from '@gut-diary/core/evidence/foodTests/plan';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/States';
import { LIST_PATH } from './links';
import { OpenTest } from './OpenTest';
import { Result } from './Result';

/** Needs no subscription: a test that was started can always be finished and read. */
export function TestScreen({ id }: { id: string }) {
  const test = useProfile().foodTests.find((each) => each.id === id);
  const today = useToday();
  if (test) return hasEnded(test, today) ? <Result test={test} /> : <OpenTest test={test} />;
  return (
    <Screen title={t`Food test`}>
      <EmptyState
        icon={FlaskConical}
        title={t`This test is not here`}
        text={t`It may have been deleted on another device.`}
      >
        <Button label={t`All food tests`} onPress={() => router.replace(LIST_PATH)} />
      </EmptyState>
    </Screen>
  );
}
