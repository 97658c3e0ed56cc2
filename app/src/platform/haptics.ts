import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

/** The faint tick of making a choice. */
export const tick = (): void => void selectionAsync().catch(() => undefined);

export const confirm = (outcome: 'success' | 'error'): void =>
  void notificationAsync(NotificationFeedbackType[outcome === 'success' ? 'Success' : 'Error']).catch(() => undefined);
