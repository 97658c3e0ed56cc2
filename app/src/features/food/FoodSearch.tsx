import { chipNamed, isBuiltIn, offeredChips } from '@gut-diary/core/diary/chip';
import { useEffect, useState } from 'react';
import { useProfile } from '@/state/diary';
import { foodText } from '@/text/food';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { foodItem } from './items';
import type { Meal } from './useMeal';

/** The built-in chips that the words belong to: null for an unknown food, undefined until looked up. */
function useChipsFor(words: string): readonly string[] | null | undefined {
  const [answer, setAnswer] = useState<readonly string[] | null>();
  useEffect(() => {
    if (!words) return setAnswer(undefined);
    import('@gut-diary/core/vocabulary/chipsFor')
      .then(({ chipsFor }) => setAnswer(chipsFor(words)))
      .catch(() => setAnswer(null));
  }, [words]);
  return answer;
}

export function FoodSearch({ meal, onKeep }: { meal: Meal; onKeep: (label: string) => void }) {
  const offered = offeredChips(useProfile().chips);
  const [typed, setTyped] = useState('');
  const words = typed.trim();
  const chipIds = useChipsFor(words);
  const isOwnMatch = ({ id, label }: (typeof offered)[number]) =>
    !isBuiltIn(id) && label.toLowerCase() === words.toLowerCase();
  const items = offered.filter((chip) => chipIds?.includes(chip.id) || isOwnMatch(chip)).map(foodItem);

  return (
    <Stack gap="s">
      <Field
        label={foodText.search.label}
        placeholder={foodText.search.placeholder}
        value={typed}
        onChangeText={setTyped}
        maxLength={100}
        autoCorrect={false}
      />
      {chipIds !== undefined && (
        <Inline wrap aria-live="polite">
          {items.length ? (
            <Chip
              label={foodText.search.record(items.map(({ label }) => label))}
              checked={meal.has(items)}
              onPress={() => void meal.toggle(items)}
            />
          ) : (
            <Text variant="small">{chipIds ? foodText.search.none : foodText.search.unknown}</Text>
          )}
          {!chipNamed(offered, words) && (
            <Button kind="quiet" label={foodText.search.keep} onPress={() => onKeep(words)} />
          )}
        </Inline>
      )}
    </Stack>
  );
}
