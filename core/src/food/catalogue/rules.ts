import type { Component } from '../components';
import { CHANGES } from '../data/changes';
import { PAIRS } from '../data/pairs';
import { isKindOf } from './foods';
import { idsIn, markedIn, once, rowsOf, sidesOf, type Marked } from './table';

export interface Change {
  sameAsLeavingOut: string;
  cancels: Component[];
  replaces: [kind: string, by: string][];
}

export interface Pair {
  firsts: Marked[];
  isNear: boolean;
  seconds: Marked[];
  takes: Marked[];
  adds: Marked[];
}

export const changes = once(
  () =>
    new Map(
      rowsOf(CHANGES).map(([id = '', sameAsLeavingOut = '', cancels, replaces]): [string, Change] => [
        id,
        { sameAsLeavingOut, cancels: idsIn(cancels) as Component[], replaces: idsIn(replaces).map(sidesOf) },
      ]),
    ),
);

/** "Without gluten" is "gluten-free". */
export const changeLeavingOut = (food: string): string | undefined =>
  [...changes()].find(([, change]) => change.sameAsLeavingOut === food)?.[0];

export const pairs = once(() =>
  rowsOf(PAIRS).map(([firsts, where, seconds, takes, adds]): Pair => ({
    firsts: markedIn(firsts),
    isNear: where === 'near',
    seconds: markedIn(seconds),
    takes: markedIn(takes),
    adds: markedIn(adds),
  })),
);

const isAmong = (food: string, listed: Marked[]) =>
  listed.some(({ id, sign }) => (sign === '*' ? !id || isKindOf(food, id) : food === id));

const byFirst = new Map<string, Pair[]>();

export function pairsFor(first: string, second: string): Pair[] {
  const candidates = byFirst.get(first) ?? pairs().filter(({ firsts }) => isAmong(first, firsts));
  byFirst.set(first, candidates);
  return candidates.filter(({ seconds }) => isAmong(second, seconds));
}
