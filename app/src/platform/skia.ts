/** Skia is built into a phone's app. */
export const loadSkia = async (): Promise<void> => undefined;
