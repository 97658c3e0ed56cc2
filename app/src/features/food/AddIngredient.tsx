import type { Fix } from '@gut-diary/core/diary/edits/meals';
import { canBeOwnWord, ownWordId } from '@gut-diary/core/food/meal';
import { capitalised } from '@gut-diary/core/text/capitalised';
import { t } from '@lingui/core/macro';
import { use, useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import { Labelled } from '@/ui/Card';
import { Chip, ChipGroup, Choice } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Revealer } from '@/ui/reveal';
import { Stack } from '@/ui/Stack';
import type { Reading } from './useReading';
import { shortened } from './words';

/** Offers what the dish sometimes holds, and finds any other food by its name. */
export function AddIngredient({ reading, onAdd }: { reading: Reading; onAdd: (fix: Fix) => void }) {
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<string>();
  const revealer = use(Revealer);
  const whole = useRef<View>(null);
  // Under a long list of ingredients, it would open out of sight.
  useEffect(() => revealer?.keep(whole.current), [revealer]);

  const dishes = reading.contents.items
    .filter((item, place, items) => items.findIndex(({ dish }) => dish === item.dish) === place)
    .map(({ dish, words }) => ({ value: dish, label: capitalised(shortened(words)) }));
  const dish = (dishes.find(({ value }) => value === chosen) ?? dishes[0])?.value ?? '';

  const query = typed.trim();
  const found = query
    ? reading.search(query)
    : reading.ingredients
        .filter(({ standing, dishes: inDishes }) => standing === 'sometimes' && inDishes.includes(dish))
        .map(({ id }) => ({ id, name: reading.nameOf(id) }));
  const offered = !found.length && canBeOwnWord(query) ? [{ id: ownWordId(query), name: query }] : found;

  function add(foodId: string) {
    setTyped('');
    onAdd({ dish, foodId, holds: true });
  }

  return (
    <Stack ref={whole}>
      {dishes.length > 1 && (
        <Labelled label={t`Add to`}>
          <Choice label={t`Add to`} options={dishes} value={dish} onChange={setChosen} />
        </Labelled>
      )}
      <Field
        label={t`Ingredient to add`}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => query && offered[0] && add(offered[0].id)}
        maxLength={100}
        autoCorrect={false}
      />
      <ChipGroup label={t`Ingredients to add`}>
        {offered.map(({ id, name }) => (
          <Chip key={id} label={`+ ${capitalised(name)}`} spokenLabel={t`Add ${name}`} onPress={() => add(id)} />
        ))}
      </ChipGroup>
    </Stack>
  );
}
