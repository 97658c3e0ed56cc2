// The personal table: the latest answer for each group, over all programmes.
import { GROUPS, type Group } from '../../../diary/records/programme';
import type { DiarySlice } from '../../../diary/slice';
import { stage, type Job } from '../../../job';
import { addDays, type Day } from '../../../time/day';
import type { Catalogue } from '../../foods/catalogue';
import { judge } from '../verdict';
import { inOrder } from './course';
import { judgeProgramme, type Result } from './judge';
import { testsOfGroups, withChallenges } from './table';

export const reacts = (result: Result): boolean => result.answer === 'troublesome' || result.answer === 'upTo';

/** A food test is the longer experiment, so a result never says the opposite of a recent one. */
function* besideFoodTest(result: Result, slice: DiarySlice, today: Day): Job<Result> {
  const since = addDays(result.day ?? today, -365);
  const test = testsOfGroups(slice, today).find(({ chipId }) => chipId === result.group);
  if (!test || test.startDay < since || test.startDay < slice.range.from) return result;
  const { answer } = yield* judge(test, slice);
  const isOpposed =
    answer === 'affects' ? result.answer === 'fine' : answer === 'noEffect' && result.answer === 'troublesome';
  return isOpposed ? { ...result, answer: 'unsettled', doubt: 'foodTest' } : result;
}

export interface Results {
  /** For each group that any programme has had. */
  table: Result[];
  /** By the latest programme's own challenges, in its order, if it has had one. */
  latest: Result[];
}

/** Of the programmes that began within the slice. */
export function* resultsOf(slice: DiarySlice, catalogue?: Catalogue, today = slice.range.to): Job<Results> {
  const { from, to } = slice.range;
  const byGroup = new Map<Group, Result>();
  let latest: Result[] = [];
  for (const programme of withChallenges(slice).filter(({ startDay }) => startDay >= from && startDay <= to)) {
    const results = yield* stage(0, 0.9, judgeProgramme(programme, slice, catalogue));
    for (const result of results)
      if (result.answer !== 'untested' || !byGroup.has(result.group)) byGroup.set(result.group, result);
    if (programme === inOrder(slice).at(-1)) latest = results;
  }
  const table: Result[] = [];
  for (const result of GROUPS.flatMap((group) => byGroup.get(group) ?? []))
    table.push(yield* stage(0.9, 1, besideFoodTest(result, slice, today)));
  return { table, latest };
}
