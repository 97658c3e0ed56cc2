import { correctDishes, isMealTooLong, logMeal, withFixes, type Fix } from '@gut-diary/core/diary/edits/meals';
import { wordsKey, type Meal } from '@gut-diary/core/diary/records/meal';
import { validate } from '@gut-diary/core/diary/records/types';
import type { UsualMeal } from '@gut-diary/core/diary/usualMeals';
import type { Writer } from '@gut-diary/core/diary/store/writer';
import { useMemo, useState } from 'react';
import { useDraft } from '@/state/draft';
import { touchSheet, type Opened } from '@/state/sheets';
import { useWhen } from '@/state/when';
import { shortened } from './words';

export type MealForm = ReturnType<typeof useMealForm>;

interface Answers extends Pick<Meal, 'words' | 'size'> {
  fixes: Fix[];
  /** The fixes hold for past meals too. */
  isForAll: boolean;
}

const NO_FIXES: Fix[] = [];

/** The meal that is being typed, or the one that `request` edits. */
export function useMealForm(request: Opened<'food'>, usual: readonly UsualMeal[]) {
  const { id, meal: original } = request;
  const when = useWhen(request, original);
  const [triedToSave, setTriedToSave] = useState(false);
  // What is tapped is stored at once with its time, so until there are words a chosen time is nothing to lose.
  const kept = useMemo(() => (request.meal || request.changes ? request : { ...request, when: undefined }), [request]);
  const draft = useDraft<Answers>(kept, {
    words: original?.words ?? '',
    size: original?.size ?? null,
    fixes: NO_FIXES,
    isForAll: false,
  });
  const { words, size, fixes, isForAll } = draft.value;
  const isRetyped = words !== original?.words;
  const key = wordsKey(words);
  const isOneFood = (original ?? usual.find((meal) => meal.key === key))?.isOneFood ?? false;
  const isTooLong = isMealTooLong(words, original?.words);

  function store(writer: Writer, fixed: readonly Fix[]) {
    const { moment } = when;
    const now = Date.now();
    const meal = validate({
      type: 'meal',
      id,
      ...original,
      ...moment,
      words: isRetyped ? words.trim() : words,
      size,
      isOneFood,
      approximate: original?.at === moment.at && original.approximate,
      asOf: original && !fixed.length ? original.asOf : now,
    });
    return correctDishes(writer, fixed, isForAll ? null : now).then(() => logMeal(writer, meal, original));
  }

  return {
    when,
    draft,
    ...draft.value,
    isOneFood,
    isRetyped,
    isTooLong,
    lacksWords: triedToSave && !key,
    /** The corrections up to this instant hold for it. */
    asOf: original && !fixes.length ? (original.asOf ?? when.moment.at) : Infinity,
    type: (typed: string) =>
      typed.trim() || original
        ? draft.change({ words: typed })
        : touchSheet(() => ({ changes: undefined, seen: undefined })),
    fix: (more: Fix[]) => draft.change({ fixes: withFixes(fixes, more) }),

    /** Takes the fixes of the dishes that the words still name. True once it is stored. */
    async save(fixed: readonly Fix[] = fixes): Promise<boolean> {
      setTriedToSave(true);
      if (!key || isTooLong || when.isFuture) return false;
      return draft.save((writer) => store(writer, fixed), when.saved(shortened(words)));
    },
  };
}
