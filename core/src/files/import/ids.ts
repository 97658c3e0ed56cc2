import { digest } from '../../hash';

/** The same key always gives the same id, which is how an entry is known again. */
export const derivedId = (key: string): string => `in-${digest(key)}`;

/** For the meals of one cell, which version 0.3.1 took for a single meal with the first one's id. */
export const partId = (id: string, index: number): string => (index ? `${id}~${index}` : id);

export const wholeId = (id: string): string => id.replace(/~\d+$/, '');

export const isDerived = (id: string): boolean => id.startsWith('in-');
