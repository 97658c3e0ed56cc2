import { GROUPS, type Challenge, type Group, type Programme } from '../../../diary/records/programme';
import type { Day } from '../../../time/day';
import type { RatedFood } from '../../triggers/result';
import { drawSides } from '../design';
import type { Size } from './challenge';
import { componentOf } from './foods';
import type { Result } from './judge';

const RISING = '123';

const REPEAT_DAYS = 6;

/** What a group needs next: its three rising portions, or one size on days drawn at random. */
export type Need = 'rising' | Size;

/**
 * Foods that are missed come first, and then the least suspect, so that the diet widens soon.
 * One that the diary has not rated goes between those that it clears and those that it blames.
 */
export function orderOf(groups: readonly Group[], missed: readonly Group[], rated: readonly RatedFood[]): Group[] {
  const chanceOf = (id: string) => rated.find(({ foodId }) => foodId === id)?.chance;
  const rank = (group: Group) =>
    (missed.includes(group) ? 0 : 2) + (chanceOf(group) ?? chanceOf(componentOf(group)) ?? 0.1);
  return GROUPS.filter((group) => groups.includes(group)).sort((a, b) => rank(a) - rank(b));
}

export type Wanted = Pick<Result, 'group' | 'food'> & { need: Need };

export const untried = (group: Group): Wanted => ({ group, food: null, need: 'rising' });

/** Every group has its first challenge before any is repeated: by then more is known of the usual days. */
export const stillToTry = (results: readonly Pick<Result, keyof Wanted>[]): Wanted[] =>
  results
    .flatMap(({ group, food, need }) => (need ? { group, food, need } : []))
    .sort((a, b) => Number(a.need !== 'rising') - Number(b.need !== 'rising'));

/** `unit` gives random numbers from 0 up to 1. One id a day, so that two devices begin the same challenge. */
export function drawChallenge(
  programme: Programme,
  { group, food, need }: { group: Group; food: string; need: Need },
  startDay: Day,
  unit: () => number,
): Challenge {
  const portions =
    need === 'rising'
      ? RISING
      : drawSides(REPEAT_DAYS, unit)
          .map((side) => (side > 0 ? need : 0))
          .join('');
  const [id, programmeId] = [`${programme.id}:${startDay}`, programme.id];
  return { type: 'challenge', id, programmeId, group, food, startDay, portions, stoppedDay: null, stopReason: null };
}
