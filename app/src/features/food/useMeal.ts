import type { Draft } from '@gut-diary/core/diary/records/types';
import { dayOf, type Day } from '@gut-diary/core/time/day';
import type { Moment } from '@gut-diary/core/time/moment';
import { defaultWhen, hasLapsed, isTooLate, momentOf, type When } from '@gut-diary/core/time/when';
import { useState } from 'react';
import { newId } from '@/platform/random';
import { useNow } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { useSave } from '@/state/save';
import { foodText } from '@/text/food';

/** A food or a medicine that one tap records. */
export interface Item {
  id: string;
  label: string;
  record(recordId: string, moment: Moment): Draft;
}

export type Meal = ReturnType<typeof useMeal>;

const start = (when: When, chosenAt: number) => ({ id: newId(), when, chosenAt, itemIds: [] as string[] });

/** What is tapped at one chosen time is one meal. Choosing another time, or coming back later, starts the next. */
export function useMeal(day: Day | undefined, openedAt: number) {
  const { dayStartHour } = useProfile().settings;
  const save = useSave();
  const now = useNow();
  const [meal, setMeal] = useState(() => start(defaultWhen(day, openedAt, dayStartHour), openedAt));
  if (hasLapsed(meal.when, meal.chosenAt, now)) setMeal(start(meal.when, now));
  const moment = momentOf(meal.when, meal.chosenAt);
  const present = Math.max(now, meal.chosenAt);

  const has = (items: readonly Item[]) => items.every(({ id }) => meal.itemIds.includes(id));
  const recordId = (item: Item) => `${meal.id}:${item.id}`.slice(0, 100);

  /** Records the items, or takes them back if this meal has them all. */
  async function toggle(items: readonly Item[]): Promise<void> {
    const ids = items.map(({ id }) => id);
    if (isTooLate(moment, present)) return;

    const labels = items.map(({ label }) => label);
    const undoing = has(items);
    const done = undoing
      ? await save((writer) => writer.remove(items.map(recordId)), foodText.removed(labels))
      : await save(
          (writer) => writer.put(items.map((item) => item.record(recordId(item), moment))),
          foodText.saved(labels),
        );
    if (!done) return;
    const tapped = (current: typeof meal) => ({
      ...current,
      itemIds: undoing ? current.itemIds.filter((id) => !ids.includes(id)) : [...current.itemIds, ...ids],
    });
    setMeal((current) => (current.id === meal.id ? tapped(current) : current));
  }

  return {
    when: meal.when,
    now: present,
    day: dayOf(moment, dayStartHour),
    setWhen: (chosen: When) => setMeal(start(chosen, Date.now())),
    has,
    toggle,
  };
}
