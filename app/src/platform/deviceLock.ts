import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export const hasDeviceLock: boolean = true;

/** Asks for a face, a fingerprint or the phone's passcode. */
export async function askForOwner(promptMessage: string): Promise<'owner' | 'refused' | 'noPasscode'> {
  try {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noPasscode';
    return (await authenticateAsync({ promptMessage, requireConfirmation: false })).success ? 'owner' : 'refused';
  } catch {
    return 'refused';
  }
}
