/** A page's lock would be no lock: whoever has the browser can read its storage. */
export const hasDeviceLock = false;

export const askForOwner = async (): Promise<'noPasscode'> => 'noPasscode';
