import { hasEnded } from '@gut-diary/core/evidence/foodTests/plan';
import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { foodTest as text } from '@/text/foodTest';
import { foodTestCard } from '@/text/foodTestCard';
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
    <Screen title={foodTestCard.name}>
      <EmptyState icon={FlaskConical} title={text.missing.title} text={text.missing.text}>
        <Button label={text.missing.action} onPress={() => router.replace(LIST_PATH)} />
      </EmptyState>
    </Screen>
  );
}
