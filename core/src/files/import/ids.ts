import { digest } from '../../hash';

/** The same key always gives the same id, which is how an entry is known again. */
export const derivedId = (key: string): string => `in-${digest(key)}`;
