import { foodTestDay, foodTestSchema } from '../../diary/records/foodTest';
import type { Draft } from '../../diary/records/types';
import { seededRandom } from '../../random';
import { addDays, daysIn, type Day } from '../../time/day';
import { drawPlan } from './design';
import { dayIndex, instructionOn, plannedRange } from './plan';

const SLIP_DAYS = [9, 20];

/** A finished lactose test for the sample diary, which must eat as `milkOn` says: the verdict comes from its entries. */
export function sampleFoodTest(today: Day): { records: Draft[]; milkOn: (day: Day) => boolean | null } {
  const plan = drawPlan(8, 28, addDays(today, -62), seededRandom(3).unit);
  const test = foodTestSchema.parse({ type: 'foodTest', id: 'sample', chipId: 'lactose', food: 'lactose', ...plan });
  const followed = (day: Day) => !SLIP_DAYS.includes(dayIndex(plan, day));
  return {
    records: [test, ...daysIn(plannedRange(plan)).map((day) => foodTestDay(test.id, day, followed(day)))],
    milkOn(day) {
      const instruction = instructionOn(plan, day);
      return instruction && (instruction === 'eat') === followed(day);
    },
  };
}
