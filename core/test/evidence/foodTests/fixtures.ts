import { foodTestDay } from '../../../src/diary/records/foodTest';
import { validate } from '../../../src/diary/records/types';
import { instructionOn, plannedRange } from '../../../src/evidence/foodTests/plan';
import { daysIn } from '../../../src/time/day';

export const lactoseTest = (fields) =>
  validate({
    type: 'foodTest',
    id: 'test',
    chipId: 'lactose',
    food: 'lactose',
    startDay: '2027-01-07',
    delayHours: 8,
    order: 'FNNFNFFNFFNNNFNFFNFNNNFFNFFN',
    periodDays: 1,
    restDays: 0,
    ...fields,
  });

export const allDone = (test) => daysIn(plannedRange(test)).map((day) => foodTestDay(test.id, day, true));

/** Stools at these hours of every planned day, with the fields that `describe` gives. Null leaves one out. */
export const stoolsOf = (test, describe, hours = [7, 11, 15, 19]) =>
  daysIn(plannedRange(test)).flatMap((day, index) =>
    hours.flatMap((hour) => {
      const fields = describe({ index, hour, afterFood: instructionOn(test, day) === 'eat' && hour > 8 });
      const at = Date.parse(day) + hour * 3_600_000;
      return fields ? validate({ type: 'event', id: `${day}:${hour}`, kind: 'bowel', at, offset: 0, ...fields }) : [];
    }),
  );

/** Types 3 to 5, in no relation to the plan. */
export const ordinary = ({ index, hour }) => ({ bristol: 3 + ((index * index + hour) % 3) });

export const upsetBy = (reaction) => (moment) => ({ ...ordinary(moment), ...(moment.afterFood && reaction) });
