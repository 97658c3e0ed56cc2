import { chipsHeld } from '@gut-diary/core/diary/mealIntakes';
import { isFodmapGroup } from '@gut-diary/core/food/components';
import { ownWord } from '@gut-diary/core/food/meal';
import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useProfile } from '@/state/diary';
import { useFodmapHints } from '@/state/programme';
import { Button } from '@/ui/Button';
import { Labelled } from '@/ui/Card';
import { ChipGroup, Choice } from '@/ui/Chip';
import { Live } from '@/ui/Live';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { AddIngredient } from './AddIngredient';
import { Ingredient } from './Ingredient';
import type { MealForm } from './useMealForm';
import type { Reading } from './useReading';
import { listed } from './words';

/** FODMAPs is followed by those of its groups that the meal holds. */
function heldName(chipId: string, { contents, nameOf }: Reading): string {
  if (chipId !== 'fodmaps') return nameOf(chipId);
  const groups = contents.components.filter(({ id, level }) => isFodmapGroup(id) && level === 'enough');
  return `${nameOf(chipId)} (${listed(groups.map(({ id }) => nameOf(id)))})`;
}

/** What the words were taken to hold, to be corrected with a tap. */
export function Understood({ form, reading }: { form: MealForm; reading: Reading }) {
  const { chips } = useProfile();
  const [isAdding, setIsAdding] = useState(false);
  const { contents } = reading;
  const hints = useFodmapHints(contents);
  const shown = reading.ingredients.filter(({ standing }) => standing !== 'sometimes');
  if (!contents.items.length)
    return <Text variant="small" color="muted">{t`No food was recognised. The meal is saved as you typed it.`}</Text>;

  const foods = listed(chipsHeld(contents, chips).map(({ id }) => heldName(id, reading)));
  const counts = foods ? t`Counts as ${foods}.` : undefined;
  return (
    <>
      <Labelled label={t`Ingredients`}>
        <ChipGroup label={t`Ingredients`}>
          {shown.map(({ id, dishes, standing }) => (
            <Ingredient
              key={id}
              name={reading.nameOf(id)}
              standing={standing}
              isOwn={ownWord(id) !== undefined}
              onPress={() => form.fix(dishes.map((dish) => ({ dish, foodId: id, holds: standing === 'removed' })))}
            />
          ))}
          {!isAdding && (
            <Button
              kind="quiet"
              icon={Plus}
              label={t`Add`}
              spokenLabel={t`Add an ingredient`}
              onPress={() => setIsAdding(true)}
            />
          )}
        </ChipGroup>
        <Live says={counts}>{counts && <Text variant="small">{counts}</Text>}</Live>
        <Text variant="caption" color="muted">
          {shown.some(({ standing }) => standing === 'usual')
            ? t`Dashed ones are only usual in the dish. Not a check for allergies or coeliac disease.`
            : t`Not a check for allergies or coeliac disease.`}
        </Text>
      </Labelled>
      {hints.length > 0 && <Notice text={hints.join('\n')} />}
      {isAdding && <AddIngredient reading={reading} onAdd={(fix) => form.fix([fix])} />}
      {reading.fixes.length > 0 && (
        <Labelled label={t`Remember this for the dish`}>
          <Choice
            label={t`Remember this for the dish`}
            options={[
              { value: false, label: t`From now on` },
              { value: true, label: t`Past meals too` },
            ]}
            value={form.isForAll}
            onChange={(isForAll) => form.draft.change({ isForAll })}
            fill
          />
        </Labelled>
      )}
    </>
  );
}
