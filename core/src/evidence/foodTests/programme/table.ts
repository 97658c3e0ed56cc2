// What the screens need to know of the personal table before the model is loaded.
import type { FoodTest } from '../../../diary/records/foodTest';
import { GROUPS, type Group, type Programme } from '../../../diary/records/programme';
import type { Profile } from '../../../diary/slice';
import type { Day, DayRange } from '../../../time/day';
import { endedTests, rangeOf } from '../plan';
import { challengesOf, earliest, endOf, inOrder } from './course';
import type { Result } from './judge';

/** Tolerance changes, so from this long after its last challenge a group is offered again. */
export const DAYS_TO_NEW_TRY = 90;

export const withChallenges = (profile: Profile): Programme[] =>
  inOrder(profile).filter((each) => challengesOf(each, profile).length);

export const testsOfGroups = ({ foodTests }: Profile, today: Day): FoodTest[] =>
  endedTests(foodTests, today).filter(({ chipId }) => GROUPS.some((group) => group === chipId));

/** What `resultsOf` has to read. Null before the first challenge. */
export function resultsRange(profile: Profile, today: Day): DayRange | null {
  const programmes = withChallenges(profile).filter(({ startDay }) => startDay <= today);
  if (!programmes.length) return null;
  const days = [
    ...programmes.flatMap((programme) => [programme.startDay, earliest(endOf(programme, profile), today)]),
    ...testsOfGroups(profile, today).flatMap((test) => Object.values(rangeOf(test))),
  ].sort();
  return { from: days[0] as Day, to: earliest(days.at(-1), today) };
}

/** The groups that a new programme takes up. */
export const toTryAgain = (table: readonly Result[]): Group[] =>
  table.filter(({ answer }) => answer !== 'fine').map(({ group }) => group);
