import { offeredChips } from '@gut-diary/core/diary/chip';
import { usualCombinations } from '@gut-diary/core/diary/meals';
import { lastDays, type Day } from '@gut-diary/core/time/day';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState } from 'react';
import { useToday } from '@/state/clock';
import { useDiary, useProfile } from '@/state/diary';
import { common } from '@/text/common';
import { foodText } from '@/text/food';
import { Button } from '@/ui/Button';
import { Labelled } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { Inline } from '@/ui/Stack';
import { WhenPicker } from '@/ui/WhenPicker';
import { ChipSheet, type ChipRequest } from './ChipSheet';
import { FoodSearch } from './FoodSearch';
import { FoodTile } from './FoodTile';
import { foodItem, medicineItem } from './items';
import { useMeal, type Meal } from './useMeal';

const RECENT_DAYS = 14;
const COMBINATIONS_SHOWN = 3;

export function FoodSheet({ day, onClose }: { day?: Day; onClose: () => void }) {
  const { chips } = useProfile();
  const meal = useMeal(day);
  const sheet = useRef<SheetHandle>(null);
  const [editing, setEditing] = useState<ChipRequest | null>(null);

  // One after the other: iOS leaves the lower sheet up when two go at once.
  function leave() {
    setEditing(null);
    sheet.current?.close();
  }

  const footer = (
    <Inline>
      <Button large kind="secondary" icon={Plus} label={foodText.chips.add} onPress={() => setEditing({ label: '' })} />
      <Button large label={common.done} onPress={() => sheet.current?.close()} style={{ flex: 1 }} />
    </Inline>
  );

  return (
    <Sheet ref={sheet} title={foodText.title} footer={footer} onClose={onClose}>
      <WhenPicker value={meal.when} onChange={meal.setWhen} />
      <FoodSearch meal={meal} onKeep={(label) => setEditing({ label })} />
      <Combinations meal={meal} />
      <Labelled label={foodText.hint}>
        <ChipGroup label={foodText.title}>
          {offeredChips(chips).map((chip) => (
            <FoodTile
              key={chip.id}
              chip={chip}
              added={meal.has([foodItem(chip)])}
              onPress={() => void meal.toggle([foodItem(chip)])}
              onEdit={() => setEditing({ chip })}
            />
          ))}
        </ChipGroup>
      </Labelled>
      <Medicines meal={meal} />
      {editing && <ChipSheet request={editing} onClose={() => setEditing(null)} onLeave={leave} />}
    </Sheet>
  );
}

function Combinations({ meal }: { meal: Meal }) {
  const diary = useDiary();
  const today = useToday();
  const offered = offeredChips(useProfile().chips);
  const [combinations, setCombinations] = useState<string[][]>([]);

  // Read once: a list that changed with each tap would move the chips from under the thumb.
  useEffect(() => {
    diary
      .read((reader) => reader.slice(lastDays(RECENT_DAYS, today)))
      .then(({ consumptions, chips }) =>
        setCombinations(usualCombinations(consumptions, new Set(offeredChips(chips).map(({ id }) => id)))),
      )
      .catch(() => setCombinations([]));
  }, [diary, today]);

  if (!combinations.length) return null;
  return (
    <Labelled label={foodText.usual}>
      <ChipGroup label={foodText.usual}>
        {combinations.slice(0, COMBINATIONS_SHOWN).map((chipIds) => {
          const items = offered.filter(({ id }) => chipIds.includes(id)).map(foodItem);
          return (
            <Chip
              key={chipIds.join()}
              label={foodText.together(items.map(({ label }) => label))}
              checked={meal.has(items)}
              onPress={() => void meal.toggle(items)}
            />
          );
        })}
      </ChipGroup>
    </Labelled>
  );
}

function Medicines({ meal }: { meal: Meal }) {
  const asNeeded = useProfile().medicines.filter(({ archived, startDay }) => !archived && !startDay);
  if (!asNeeded.length) return null;
  return (
    <Labelled label={foodText.medicines}>
      <ChipGroup label={foodText.medicines}>
        {asNeeded.map((medicine) => {
          const items = [medicineItem(medicine)];
          return (
            <Chip
              key={medicine.id}
              label={medicine.name}
              detail={medicine.dose}
              checked={meal.has(items)}
              onPress={() => void meal.toggle(items)}
            />
          );
        })}
      </ChipGroup>
    </Labelled>
  );
}
