import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shownPosts, withPost } from '../../src/groups/feed';
import { playfulFigures, standings } from '../../src/groups/ranking';
import { inviteCode, nickname } from '../../src/groups/requests';

test('thirty stools are 6 kg and 75 m, and four episodes of gas are 60 W', () => {
  expect(playfulFigures({ bowel_count: 30, gas_count: 4 })).toEqual({ kilograms: 6, metres: 75, watts: 60 });
});

test('equal figures share a place, and nothing wins none', () => {
  const entries = [3, 9, 9, 0].map((gas_count) => ({ member_id: '', nickname: '', bowel_count: 0, gas_count }));
  expect(standings(entries, 'watts').map(({ place, value }) => [place, value])).toEqual([
    [1, 135],
    [1, 135],
    [3, 45],
  ]);
});

test('the feed ends the same whatever the order of posts, removals and repeats', () => {
  const news = fc.array(fc.record({ number: fc.nat(6), removed: fc.boolean() }));
  const property = fc.property(news, (items) => {
    const posts = items.map(({ number, removed }) => ({
      id: number,
      created_at: new Date(number).toISOString(),
      removed,
    }));
    const alive = [6, 5, 4, 3, 2, 1, 0].filter((id) => {
      const versions = posts.filter((post) => post.id === id);
      return versions.length && !versions.some(({ removed }) => removed);
    });
    expect(shownPosts(posts.reduce(withPost, [])).map(({ id }) => id)).toEqual(alive);
  });
  fc.assert(property, { seed: 1 });
});

test('a code is read as people paste or type it', () => {
  for (const typed of ['k7m2pq9x', ' K7M2 PQ9X\n', 'K7M2-PQ9X']) expect(inviteCode.parse(typed)).toBe('K7M2PQ9X');
  for (const typed of ['K7M2PQ9', 'K7M2PQ9XX', 'K7M2PQ9!']) expect(inviteCode.safeParse(typed).success).toBe(false);
});

test('a nickname is tidied before its length counts, and cannot turn text backwards', () => {
  expect(nickname.parse('  Zoe\u0308   Lee ')).toBe('Zoë Lee');
  for (const typed of [' ab ', 'x'.repeat(21), 'ab\u202ecd']) expect(nickname.safeParse(typed).success).toBe(false);
});
