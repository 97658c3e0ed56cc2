import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

const usesICloud = process.env.EXPO_PUBLIC_ICLOUD !== 'off';

// Named by key, so that two devices never overwrite each other's. Every query filters on `cloudSync`.
const itemOf = (keyId: string) => ({ service: `gut-diary.key.${keyId}`, cloudSync: true });

/** Null too while it is on its way, or iCloud Keychain is off: the recovery code is then asked for. */
export async function readSharedCode(keyId: string): Promise<string | null> {
  const item = usesICloud && (await getGenericPassword(itemOf(keyId)).catch(() => null));
  return item ? item.password : null;
}

export async function shareCode(keyId: string, code: string): Promise<void> {
  if (usesICloud && !(await readSharedCode(keyId)))
    await setGenericPassword(keyId, code, { ...itemOf(keyId), accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK });
}

export async function unshareCode(keyId: string): Promise<void> {
  if (usesICloud) await resetGenericPassword(itemOf(keyId));
}
