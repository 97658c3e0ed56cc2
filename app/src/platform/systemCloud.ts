import type { SystemCloud } from './systemCloudType';

/** A browser has none. */
export const systemCloud: SystemCloud | null = null;
