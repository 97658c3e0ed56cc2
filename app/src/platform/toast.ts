import { toast } from 'burnt';
import { Alert } from 'react-native';
import { confirm } from './haptics';

export function showToast(title: string): void {
  confirm('success');
  void toast({ title, preset: 'done', duration: 2.5 });
}

export function showErrorToast(title: string): void {
  confirm('error');
  // A phone's toast holds about 28 characters, and an error needs a sentence.
  if (process.env.EXPO_OS === 'web') void toast({ title, preset: 'error', duration: 6 });
  else Alert.alert(title);
}
