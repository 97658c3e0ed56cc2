import { useLocalSearchParams } from 'expo-router';
import { NewTestScreen } from './NewTestScreen';
import { TestScreen } from './TestScreen';

export function TestRoute() {
  const { id, chip } = useLocalSearchParams<{ id: string; chip?: string }>();
  return id === 'new' ? <NewTestScreen chipId={chip} /> : <TestScreen id={id} />;
}
