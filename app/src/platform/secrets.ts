import * as SecureStore from 'expo-secure-store';

// Readable in the background once the phone has been unlocked, and never copied to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (name: string): Promise<string | null> => SecureStore.getItemAsync(name, options);

/** Null removes it. */
export const writeSecret = (name: string, value: string | null): Promise<void> =>
  value === null ? SecureStore.deleteItemAsync(name, options) : SecureStore.setItemAsync(name, value, options);
