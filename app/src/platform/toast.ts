import { toast } from 'burnt';
import { Alert } from 'react-native';
import { announce } from './announce';
import { confirm } from './haptics';

export function showToast(title: string): void {
  confirm('success');
  // Android's toasts and a browser's are read out; this one is not.
  if (process.env.EXPO_OS === 'ios') announce(title);
  void toast({ title, preset: 'done', duration: 2.5 });
}

export function showErrorToast(title: string): void {
  confirm('error');
  // A phone's toast holds about 28 characters, and an error needs a sentence.
  if (process.env.EXPO_OS === 'web') void toast({ title, preset: 'error', duration: 6 });
  else Alert.alert(title);
}
