import { offeredChips } from '@gut-diary/core/diary/records/chip';
import type { Day } from '@gut-diary/core/time/day';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { useProfile } from '@/state/diary';
import { common } from '@/text/common';
import { foodText } from '@/text/food';
import { Button } from '@/ui/Button';
import { Labelled } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { Inline } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useLargeText } from '@/ui/textScale';
import { space } from '@/ui/theme';
import { WhenPicker } from '@/ui/WhenPicker';
import { ChipSheet, type ChipRequest } from './ChipSheet';
import { FoodSearch } from './FoodSearch';
import { FoodTile, TILE_MARGIN } from './FoodTile';
import { foodItem, medicineItem } from './items';
import { Repeats } from './Repeats';
import { useMeal, type Meal } from './useMeal';

interface Props {
  request: { day?: Day; openedAt: number };
  onClose: () => void;
}

export function FoodSheet({ request, onClose }: Props) {
  const meal = useMeal(request.day, request.openedAt);
  const offered = offeredChips(useProfile().chips);
  const columns = useLargeText() ? 1 : 2;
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
    <Sheet
      ref={sheet}
      title={foodText.title}
      footer={footer}
      onClose={onClose}
      list={{
        data: offered,
        numColumns: columns,
        renderItem: ({ item: chip }) => (
          <FoodTile
            chip={chip}
            added={meal.has([foodItem(chip)])}
            onPress={() => void meal.toggle([foodItem(chip)])}
            onEdit={() => setEditing({ chip })}
          />
        ),
        itemMargin: TILE_MARGIN,
        after: <Medicines meal={meal} />,
      }}
    >
      <WhenPicker value={meal.when} now={meal.now} onChange={meal.setWhen} />
      <FoodSearch meal={meal} onKeep={(label) => setEditing({ label })} />
      <Repeats meal={meal} />
      <Text variant="label" color="muted" style={{ marginBottom: -space.xs }}>
        {foodText.hint}
      </Text>
      {editing && <ChipSheet request={editing} onClose={() => setEditing(null)} onLeave={leave} />}
    </Sheet>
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
