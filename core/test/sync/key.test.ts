import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newKey, readCode } from '../../src/sync/key';

const keys = fc.uint8Array({ minLength: 16, maxLength: 16 }).map((secret) => newKey(() => secret));
const ALPHABET = [...'QPZRY9X8GF2TVDW0S3JN54KHCE6MUA7L'];
const settings = { seed: 1, numRuns: 200 };

test('a recovery code gives its key back however it is spaced, cased or misread', () => {
  fc.assert(
    fc.property(keys, fc.constantFrom('', ' ', '–', '\n'), (key, separator) => {
      expect(key.code).toMatch(/^\w{4}(-\w{4}){7}$/);
      const typed = key.code.replaceAll('-', separator).replaceAll('0', 'O').replaceAll('L', '1').replaceAll('8', 'B');
      expect(readCode(` ${typed.toLowerCase()} `)).toEqual(key);
    }),
    settings,
  );
});

test('up to four wrong characters are always caught', () => {
  const slips = fc.array(fc.tuple(fc.nat(31), fc.constantFrom(...ALPHABET)), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(keys, slips, ({ code }, changes) => {
      const right = code.replaceAll('-', '');
      const typed = [...right];
      for (const [at, character] of changes) typed[at] = character;
      fc.pre(typed.join('') !== right);
      expect(readCode(typed.join(''))).toBe('mistyped');
      expect(readCode(right.slice(1))).toBe('wrongLength');
    }),
    settings,
  );
});
