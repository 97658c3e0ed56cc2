import { chipNamed, offeredChips } from '@gut-diary/core/diary/records/chip';
import { t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';
import { useProfile } from '@/state/diary';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Live } from '@/ui/Live';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { foodItem } from './items';
import type { Meal } from './useMeal';

/** The built-in chips that the words belong to: null for an unknown food, undefined until looked up. */
function useChipsFor(words: string): readonly string[] | null | undefined {
  const [answer, setAnswer] = useState<readonly string[] | null>();
  if (!words && answer !== undefined) setAnswer(undefined);
  useEffect(() => {
    if (!words) return;
    import('@gut-diary/core/food/chipsFor')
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
  const named = chipNamed(offered, words);
  const items = offered.filter((chip) => chipIds?.includes(chip.id) || chip === named).map(foodItem);
  const foods = items.map(({ label }) => label).join(' + ');
  const answer = foods
    ? t`Record ${foods}`
    : chipIds
      ? t`That usually belongs to none of the built-in chips.`
      : t`That is not a food that Gut Diary knows.`;

  return (
    <Stack gap="none">
      <Field
        label={t`Which chip is this?`}
        placeholder={t`Such as latte or hummus`}
        value={typed}
        onChangeText={setTyped}
        maxLength={100}
        autoCorrect={false}
      />
      <Live says={chipIds === undefined ? undefined : answer}>
        {chipIds !== undefined && (
          <Inline wrap style={{ marginTop: space.s }}>
            {items.length ? (
              <Chip label={answer} checked={meal.has(items)} onPress={() => void meal.toggle(items)} />
            ) : (
              <Text variant="small">{answer}</Text>
            )}
            {!named && <Button kind="quiet" label={t`Make it a chip of my own`} onPress={() => onKeep(words)} />}
          </Inline>
        )}
      </Live>
    </Stack>
  );
}
