import { selectionAsync } from 'expo-haptics';

/** The faint tick of making a choice. */
export const tick = (): void => void selectionAsync().catch(() => undefined);
