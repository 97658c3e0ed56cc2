import { t } from '@lingui/core/macro';
import { checkInId } from '../diary/records/checkIn';
import { BUILT_IN_CHIPS } from '../diary/records/chip';
import { consume } from '../diary/records/consumption';
import type { Draft } from '../diary/records/types';
import { seededRandom, type Random } from '../random';
import type { Day } from '../time/day';
import { HOUR_MS, localMoment, MINUTE_MS, momentAtClock } from '../time/moment';
import { plainMeals, TEST_PORTIONS, usualHabits } from './habits';

const notes = () => [
  t`Had to leave a meeting`,
  t`Cramps eased afterwards`,
  t`Came on quickly`,
  t`Bloated for an hour before`,
];

const within = (low: number, high: number, value: number) => Math.min(high, Math.max(low, Math.round(value)));

/** One day's meals, and the stools and gas that follow. `milk` says whether a food test has it eaten or avoided. */
export function sampleDay(day: Day, random: Random, milk: boolean | null = null): Draft[] {
  const midnight = momentAtClock(`${day}T00:00`).at;
  const drafts: Draft[] = [];
  const id = () => `${day}:${drafts.length}`;
  const at = (hour: number) => localMoment(midnight + Math.round((hour * HOUR_MS) / MINUTE_MS) * MINUTE_MS);
  const stress = within(0, 4, 1.3 + random.normal());

  const habits =
    milk === null
      ? usualHabits()
      : [...usualHabits().filter(({ foods }) => !foods.includes('lactose')), ...(milk ? TEST_PORTIONS : [])];
  const meals = habits
    .filter(({ chance }) => random.chance(chance))
    .map((meal) => ({
      ...meal,
      hour: meal.hour + 0.3 * random.normal(),
    }));
  // A stream of its own, so that the choice of words changes nothing else, and one that does not depend on the date.
  const wording = seededRandom(Math.round(1e6 * meals.reduce((sum, { hour }) => sum + hour, stress)));
  const plain = plainMeals().filter(({ hour }) => !meals.some((meal) => meal.isMain && Math.abs(meal.hour - hour) < 2));
  for (const { hour, foods, words } of [...meals, ...plain]) {
    if (words.length) drafts.push({ type: 'meal', id: id(), words: wording.pick(words), ...at(hour) });
    else
      for (const chip of BUILT_IN_CHIPS)
        if (foods.some((food) => food === chip.id)) drafts.push(consume(id(), chip, at(hour)));
  }

  const milkHours = meals.filter(({ foods }) => foods.includes('lactose')).map(({ hour }) => hour);
  const isUpset = (hour: number) => milkHours.some((eaten) => hour - eaten > 1.5 && hour - eaten < 7);
  const afterMilk = (chance: number) =>
    milkHours.filter(() => random.chance(chance)).map((eaten) => eaten + random.between(2, 6));
  const sometime = (chance: number, from: number, to: number) =>
    random.chance(chance) ? [random.between(from, to)] : [];

  const stoolHours = [...sometime(0.85, 7, 9.5), ...sometime(0.55, 12, 22), ...afterMilk(0.75)];
  for (const hour of stoolHours) {
    const bristol = within(1, 7, 3.45 + 0.12 * stress + (isUpset(hour) ? 1.9 : 0) + 0.9 * random.normal());
    drafts.push({
      type: 'event',
      id: id(),
      kind: 'bowel',
      ...at(hour),
      bristol,
      stress,
      urgency: bristol > 5 && random.chance(0.6),
      pain: random.chance(isUpset(hour) ? 0.4 : 0.05),
      straining: bristol < 3 && random.chance(0.6),
      note: bristol > 5 && random.chance(0.2) ? random.pick(notes()) : '',
    });
    if (bristol === 7)
      drafts.push({ type: 'dose', id: id(), medicineId: 'loperamide', amount: '2 mg', ...at(hour + 0.3) });
  }

  for (const hour of [...sometime(0.3, 10, 22), ...afterMilk(0.6)]) {
    const gasIntensity = within(1, 3, (isUpset(hour) ? 2.4 : 1.3) + 0.5 * random.normal());
    drafts.push({ type: 'event', id: id(), kind: 'gas', ...at(hour), gasIntensity, stress });
  }

  const checkIn = { type: 'checkIn', id: checkInId(day), day } as const;
  if (!stoolHours.length) drafts.push({ ...checkIn, noStool: true });
  else if (random.chance(0.4)) {
    const upset = Math.min(2, milkHours.length);
    drafts.push({
      ...checkIn,
      pain: within(0, 10, 1 + 2 * upset + random.normal()),
      bloating: within(0, 3, 0.4 + upset + 0.5 * random.normal()),
    });
  }
  return drafts;
}
