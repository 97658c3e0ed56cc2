import { namesIn } from '../../../src/evidence/foods/names';
import { analyze } from '../../../src/evidence/triggers/analyze';
import { sliceOf } from '../../../src/diary/slice';
import * as catalogue from '../../../src/food/knowledge';
import { finish } from '../../../src/job';
import { seededRandom } from '../../../src/random';
import { addDays } from '../../../src/time/day';

export const day = (index) => addDays('2026-01-05', index);

export const sliceFor = (records) => sliceOf(records, { from: day(0), to: day(364) });

export const analysisOf = (records) => finish(analyze(sliceFor(records), catalogue));

export const nameOf = namesIn(sliceFor([]).chips, catalogue);

export const rowFor = (records, foodId) => {
  const { triggers, unrated } = analysisOf(records);
  return [...triggers, ...unrated].find((food) => food.foodId === foodId);
};

/** Calls `write(at, random, index)` for each day, where `at('08:00')` is that time on the day. */
export function diaryOf(days, write, seed = 1) {
  const random = seededRandom(seed);
  return Array.from({ length: days }, (_, index) => write((clock) => `${day(index)}T${clock}`, random, index))
    .flat(Infinity)
    .filter(Boolean);
}
