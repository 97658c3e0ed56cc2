import { toast } from 'burnt';
import { confirm } from './haptics';

export function showToast(title: string): void {
  confirm('success');
  void toast({ title, preset: 'done', duration: 2.5 });
}

export function showErrorToast(title: string): void {
  confirm('error');
  void toast({ title, preset: 'error', duration: 6 });
}
