import { toast } from 'burnt';

export const showToast = (title: string): void =>
  void toast({ title, preset: 'done', haptic: 'success', duration: 2.5 });

export const showErrorToast = (title: string): void =>
  void toast({ title, preset: 'error', haptic: 'error', duration: 6 });
