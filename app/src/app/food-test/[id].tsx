import { useLocalSearchParams } from 'expo-router';
import { NewTestScreen } from '@/features/foodTest/NewTestScreen';
import { TestScreen } from '@/features/foodTest/TestScreen';

// One route for both, since on the web whatever two routes share is loaded with the first screen.
export default function FoodTest() {
  const { id, chip } = useLocalSearchParams<{ id: string; chip?: string }>();
  return id === 'new' ? <NewTestScreen chipId={chip} /> : <TestScreen id={id} />;
}
