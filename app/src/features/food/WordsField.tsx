import { offeredChips } from '@gut-diary/core/diary/records/chip';
import type { UsualMeal } from '@gut-diary/core/diary/usualMeals';
import { MEAL_LIMIT } from '@gut-diary/core/food/meal';
import { formatNumber } from '@gut-diary/core/text/format';
import { currentVoice } from '@gut-diary/core/text/i18n';
import { t } from '@lingui/core/macro';
import { useEffect, useMemo, useState } from 'react';
import { useProfile } from '@/state/diary';
import { loadKnowledge, useKnowledge } from '@/state/meals';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Stack } from '@/ui/Stack';
import { TOUCH } from '@/ui/theme';
import type { MealForm } from './useMealForm';
import { shortened } from './words';

/** More would push what was understood under the keyboard. */
const SUGGESTIONS = 3;

/** Whoever never types never pays for the catalogue. True if it could not be loaded. */
function useCatalogueFailed(isWanted: boolean): boolean {
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (!isWanted) return;
    loadKnowledge().then(
      ({ prepare }) => prepare(),
      () => setFailed(true),
    );
  }, [isWanted]);
  return failed;
}

interface Props {
  form: MealForm;
  usual: readonly UsualMeal[];
  onSubmit: () => void;
}

export function WordsField({ form, usual, onSubmit }: Props) {
  const { words } = form;
  const [wasFocused, setWasFocused] = useState(false);
  const failed = useCatalogueFailed(wasFocused || words !== '');
  const [limit, length] = [formatNumber(MEAL_LIMIT), formatNumber(words.length)];
  const error = form.isTooLong
    ? t`A meal can have ${limit} characters. This one has ${length}.`
    : form.lacksWords && t`Say what you ate or drank.`;
  return (
    <Stack gap="s">
      <Field
        label={t`What did you have?`}
        placeholder={t`Such as porridge with a banana`}
        value={words}
        onChangeText={form.type}
        onFocus={() => setWasFocused(true)}
        onSubmitEditing={() => words.trim() && onSubmit()}
        error={error || null}
        hint={failed ? t`Ingredients cannot be shown just now. The meal is saved all the same.` : undefined}
        autoCorrect={false}
        enterKeyHint="done"
        multiline
        blurOnSubmit
        numberOfLines={words.length > 36 || words.includes('\n') ? 3 : 1}
        style={{ minHeight: TOUCH, maxHeight: 3 * TOUCH }}
      />
      {form.isRetyped && words.trim() !== '' && <Suggestions line={words} usual={usual} onTake={form.type} />}
    </Stack>
  );
}

function Suggestions({ line, usual, onTake }: Pick<Props, 'usual'> & { line: string; onTake: (line: string) => void }) {
  const [knowledge, { chips }] = [useKnowledge(), useProfile()];
  const suggest = useMemo(() => {
    const own = [...usual.map(({ words }) => words), ...offeredChips(chips).flatMap(({ label }) => label ?? [])];
    return knowledge?.suggester({ language: currentVoice().language, own, limit: SUGGESTIONS });
  }, [knowledge, usual, chips]);
  const suggestions = suggest?.(line) ?? [];
  if (!suggestions.length) return null;
  return (
    <ChipGroup label={t`Suggestions`}>
      {suggestions.map(({ label, line: whole }) => (
        <Chip key={whole} label={shortened(label)} onPress={() => onTake(whole)} />
      ))}
    </ChipGroup>
  );
}
