import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { abuseIn } from '../src/abuse';

const modelLabelled = (name) =>
  readFileSync(new URL(`posts/${name}.txt`, import.meta.url), 'utf8')
    .split('\n')
    .filter((line) => line && !line.startsWith('#'));

test('ordinary posts about bowels, medicines and doctors pass, typos included', () => {
  const posts = modelLabelled('ordinary');
  expect(posts.length).toBeGreaterThan(300);
  expect(posts.filter(abuseIn)).toEqual([]);
});

test('abuse is refused, and its words are named as they were typed', () => {
  const posts = modelLabelled('abusive').map((line) => line.split(' => '));
  expect(posts.map(([post]) => [post, abuseIn(post)])).toEqual(posts);
});

test('invisible characters hide nothing', () => expect(abuseIn('s\u200blu\u00adt')).toBe('slut'));
