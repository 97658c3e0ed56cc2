import type { Meal } from '@gut-diary/core/diary/records/meal';
import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import { useRemove } from '@/state/save';
import type { Opened } from '@/state/sheets';
import { Button } from '@/ui/Button';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { Inline } from '@/ui/Stack';
import { WhenPicker } from '@/ui/WhenPicker';
import { MealDetails } from './MealDetails';
import { useMealForm } from './useMealForm';
import { useReading } from './useReading';
import { useUsualMeals } from './useUsualMeals';
import { WordsField } from './WordsField';

interface Props {
  request: Opened<'food'>;
  meal: Meal;
  onClose: () => void;
}

/** Edits or deletes a meal. */
export function MealSheet({ request, meal, onClose }: Props) {
  const usual = useUsualMeals(meal);
  const form = useMealForm(request, usual);
  const reading = useReading(form);
  const remove = useRemove();
  const sheet = useRef<SheetHandle>(null);
  const closeAfter = async (done: Promise<boolean>) => (await done) && sheet.current?.close();
  const save = () => closeAfter(form.save(reading?.fixes));

  function deleteMeal() {
    form.draft.discard();
    return closeAfter(remove([meal.id], t`Entry deleted`));
  }

  const footer = (
    <Inline>
      <Button large kind="danger" label={t`Delete`} onPress={deleteMeal} />
      <Button large label={t`Save`} onPress={save} style={{ flex: 1 }} />
    </Inline>
  );
  return (
    <Sheet ref={sheet} title={t`Edit meal`} footer={footer} {...form.draft.guard} onClose={onClose}>
      <WhenPicker {...form.when.picker} />
      <WordsField form={form} usual={usual} onSubmit={() => void save()} />
      <MealDetails form={form} reading={reading} />
    </Sheet>
  );
}
