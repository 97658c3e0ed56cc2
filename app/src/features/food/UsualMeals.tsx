import type { UsualMeal } from '@gut-diary/core/diary/usualMeals';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Button } from '@/ui/Button';
import { Labelled } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';
import { mealItem } from './items';
import type { Sitting } from './useSitting';

/** Favourites are shown besides. */
const SHOWN = { atFirst: 4, atMost: 24 };

export function UsualMeals({ usual, sitting }: { usual: readonly UsualMeal[]; sitting: Sitting }) {
  const [count, setCount] = useState(SHOWN.atFirst);
  const shown = usual.filter((meal, place) => place < count || meal.isFavourite || sitting.has([mealItem(meal)]));
  const label = t`Your meals`;
  if (!usual.length) return null;
  return (
    <Labelled label={label}>
      <ChipGroup label={label}>
        {shown.map((meal) => {
          const item = mealItem(meal);
          const name = item.label;
          return (
            <Chip
              key={meal.key}
              label={name}
              {...(meal.isFavourite && { detail: '★', spokenLabel: t`${name}, favourite` })}
              checked={sitting.has([item])}
              onPress={() => void sitting.toggle([item])}
            />
          );
        })}
        {count < SHOWN.atMost && shown.length < usual.length && (
          <Button kind="quiet" label={t`More`} spokenLabel={t`More meals`} onPress={() => setCount(SHOWN.atMost)} />
        )}
      </ChipGroup>
    </Labelled>
  );
}
