import { digest } from '../../hash';
import { FIRST_REAL_TIME } from './version';

/**
 * Says when a field was written. A plain stamp is a time alone, for a record that was written whole.
 * An edit's stamp adds a tag, which tells it from another device's edit of the same millisecond.
 */
export type Stamp = string;

const TIME_DIGITS = 10;

export const plainStamp = (time: number): Stamp => time.toString(36).padStart(TIME_DIGITS, '0');

export const editStamp = (time: number, content: string): Stamp => plainStamp(time) + digest(content).slice(-6);

export const isPlain = (stamp: Stamp): boolean => stamp.length === TIME_DIGITS;

export const isFromImport = (stamp: Stamp): boolean => stamp < plainStamp(FIRST_REAL_TIME);

/**
 * Sorts stamps by which wins. An edit beats a record that was written whole, whatever their clocks say: that write is
 * either the original, or version 0.3.1's, which restates every field.
 */
export const rankOf = (stamp: Stamp): string => (isPlain(stamp) || isFromImport(stamp) ? '0' : '1') + stamp;
