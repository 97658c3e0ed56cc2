import { validate } from '../../../src/diary/records/types';
import { mealIdOf, portionsOf } from '../../../src/evidence/foodTests/programme/challenge';
import { foodsFor, portionWords } from '../../../src/evidence/foodTests/programme/foods';
import { addDays, daysIn } from '../../../src/time/day';

const at = (day, hour) => Date.parse(day) + hour * 3_600_000;

/** Its restriction ends on 20 January. */
export const programmeOf = (fields) =>
  validate({
    type: 'programme',
    id: 'programme:2027-01-06',
    madeDay: '2027-01-06',
    startDay: '2027-01-07',
    weeks: 2,
    groups: ['lactose', 'fructose', 'sorbitol', 'wheat'],
    ...fields,
  });

/** The challenge, and then a meal at 9:00 for each of its portions. */
export function challengeOf(group, startDay, { eaten = 3, programmeId = programmeOf().id, ...fields } = {}) {
  const [food] = foodsFor(group, false);
  const id = `${programmeId}:${startDay}`;
  const challenge = validate({ type: 'challenge', id, programmeId, group, food, startDay, portions: '123', ...fields });
  const meals = portionsOf(challenge).map(({ place, size }) =>
    validate({
      type: 'meal',
      id: mealIdOf(challenge, place),
      words: portionWords(food, size),
      at: at(addDays(startDay, place), 9),
      offset: 0,
    }),
  );
  return [challenge, ...meals.slice(0, eaten)];
}

/** Three stools and a check-in each day: ordinary, or loose and painful after 9:00 where `isBad`. */
export const gutOf = (from, to, isBad = (_day) => false) =>
  daysIn({ from, to }).flatMap((day, index) => [
    ...[7, 12, 15].map((hour) => {
      const fields =
        isBad(day) && hour > 9 ? { bristol: 7, pain: true } : { bristol: 3 + ((index * index + hour) % 3) };
      return validate({ type: 'event', id: `${day}:${hour}`, kind: 'bowel', at: at(day, hour), offset: 0, ...fields });
    }),
    validate({
      type: 'checkIn',
      id: `checkIn:${day}`,
      day,
      pain: (isBad(day) ? 6 : 0) + (index % 2),
      bloating: isBad(day) ? 3 : Number(index % 3 === 0),
    }),
  ]);
