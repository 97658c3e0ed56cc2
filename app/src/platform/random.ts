import { getRandomValues } from 'expo-crypto';

export { randomUUID as newId } from 'expo-crypto';

// Not getRandomBytes, which falls back to Math.random in development builds.
export const randomBytes = (count: number): Uint8Array => getRandomValues(new Uint8Array(count));
