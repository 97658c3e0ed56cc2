import { isFavourite, setFavourite } from '@gut-diary/core/diary/edits/meals';
import { t } from '@lingui/core/macro';
import { useProfile } from '@/state/diary';
import { useSave } from '@/state/save';
import { Chip, Choice } from '@/ui/Chip';
import { Inline } from '@/ui/Stack';
import { Understood } from './Understood';
import type { MealForm } from './useMealForm';
import type { Reading } from './useReading';

/** All that follows a meal's words, and all of it optional. */
export function MealDetails({ form, reading }: { form: MealForm; reading: Reading | null }) {
  const save = useSave();
  const meal = { words: form.words.trim(), isOneFood: form.isOneFood };
  const isStarred = isFavourite(useProfile(), meal.words);
  if (!meal.words || form.isTooLong) return null;
  return (
    <>
      {reading && <Understood form={form} reading={reading} />}
      <Inline wrap spread>
        <Choice<'small' | 'large'>
          label={t`Size of the meal`}
          options={[
            { value: 'small', label: t({ message: 'Small', context: 'meal' }), spokenLabel: t`Small meal` },
            { value: 'large', label: t({ message: 'Large', context: 'meal' }), spokenLabel: t`Large meal` },
          ]}
          value={form.size}
          onChange={(size) => form.draft.change({ size })}
          onClear={() => form.draft.change({ size: null })}
        />
        <Chip
          label={t`Favourite`}
          spokenLabel={t`Favourite`}
          detail={isStarred ? '★' : '☆'}
          checked={isStarred}
          onPress={() => void save((writer) => setFavourite(writer, meal, !isStarred))}
        />
      </Inline>
    </>
  );
}
