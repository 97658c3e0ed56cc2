import { createHash, randomBytes, randomInt } from 'node:crypto';
import { INVITE_CODE_LENGTH } from '@gut-diary/core/groups/limits';

export const newSecret = (): string => randomBytes(32).toString('base64url');

/** Secrets are 256 random bits, so a fast hash is enough. */
export const hashOf = (secret: string): string => createHash('sha256').update(secret).digest('base64url');

/** Without 0, O, 1, I and L, which are misread. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const randomInviteCode = (): string =>
  Array.from({ length: INVITE_CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
