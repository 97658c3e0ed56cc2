import type { Draft } from '@gut-diary/core/diary/records';
import type { Day } from '@gut-diary/core/time/day';
import type { Moment } from '@gut-diary/core/time/moment';
import { defaultWhen, isTooLate, momentOf, type When } from '@gut-diary/core/time/when';
import { useRef, useState } from 'react';
import { newId } from '@/platform/random';
import { useProfile } from '@/state/diary';
import { useSave } from '@/state/save';
import { foodText } from '@/text/food';

/** A second tap sooner than this is a slip of the thumb, not an undo. */
const DOUBLE_TAP_MS = 600;

/** A food or a medicine that one tap records. */
export interface Item {
  id: string;
  label: string;
  record(recordId: string, moment: Moment): Draft;
}

export type Meal = ReturnType<typeof useMeal>;

/** What is tapped at one chosen time is one meal. Choosing another time starts the next. */
export function useMeal(day: Day | undefined) {
  const { dayStartHour } = useProfile().settings;
  const save = useSave();
  const start = (when: When) => ({ id: newId(), when, moment: momentOf(when, Date.now()), itemIds: [] as string[] });
  const [meal, setMeal] = useState(() => start(defaultWhen(day, Date.now(), dayStartHour)));
  const lastTap = useRef({ key: '', at: 0 });

  const has = (items: readonly Item[]) => items.every(({ id }) => meal.itemIds.includes(id));
  const recordId = (item: Item) => `${meal.id}:${item.id}`.slice(0, 100);

  /** Records the items, or takes them back if this meal has them all. */
  async function toggle(items: readonly Item[]): Promise<void> {
    const ids = items.map(({ id }) => id);
    const tap = { key: meal.id + ids.join(), at: performance.now() };
    if (
      isTooLate(meal.moment, Date.now()) ||
      (tap.key === lastTap.current.key && tap.at - lastTap.current.at < DOUBLE_TAP_MS)
    )
      return;
    lastTap.current = tap;

    const labels = items.map(({ label }) => label);
    const undoing = has(items);
    const done = undoing
      ? await save((writer) => writer.remove(items.map(recordId)), foodText.removed(labels))
      : await save(
          (writer) => writer.put(items.map((item) => item.record(recordId(item), meal.moment))),
          foodText.saved(labels),
        );
    if (!done) return;
    setMeal((current) =>
      current.id !== meal.id
        ? current
        : {
            ...current,
            itemIds: undoing ? current.itemIds.filter((id) => !ids.includes(id)) : [...current.itemIds, ...ids],
          },
    );
  }

  return { when: meal.when, setWhen: (when: When) => setMeal(start(when)), has, toggle };
}
