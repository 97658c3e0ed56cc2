import { offeredChips } from '@gut-diary/core/diary/records/chip';
import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { useProfile } from '@/state/diary';
import type { Opened } from '@/state/sheets';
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
import { Recorded } from './Recorded';
import { Repeats } from './Repeats';
import { useMeal, type Meal } from './useMeal';

interface Props {
  request: Opened<'food'>;
  onClose: () => void;
}

export function FoodSheet({ request, onClose }: Props) {
  const meal = useMeal(request);
  const offered = offeredChips(useProfile().chips);
  const columns = useLargeText() ? 1 : 2;
  const sheet = useRef<SheetHandle>(null);
  const [editing, setEditing] = useState<ChipRequest | null>(null);

  // One after the other: iOS leaves the lower sheet up when two go at once.
  function leave() {
    setEditing(null);
    sheet.current?.close();
  }

  // With a future time chosen, what was tapped still has the one before, which the user did not mean.
  const finish = () => (meal.when.isFuture && meal.recorded.items.length ? undefined : sheet.current?.close());

  const footer = (
    <>
      <Recorded meal={meal} />
      <Inline>
        <Button large kind="secondary" icon={Plus} label={t`New chip`} onPress={() => setEditing({ label: '' })} />
        <Button large label={t`Done`} onPress={finish} style={{ flex: 1 }} />
      </Inline>
    </>
  );

  return (
    <Sheet
      ref={sheet}
      title={t`Food and drink`}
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
      <WhenPicker {...meal.picker} />
      <FoodSearch meal={meal} onKeep={(label) => setEditing({ label })} />
      <Repeats meal={meal} />
      <Text variant="label" color="muted" style={{ marginBottom: -space.xs }}>
        {t`Tap to record, or hold to edit`}
      </Text>
      {editing && <ChipSheet request={editing} onClose={() => setEditing(null)} onLeave={leave} />}
    </Sheet>
  );
}

function Medicines({ meal }: { meal: Meal }) {
  const asNeeded = useProfile().medicines.filter(({ archived, startDay }) => !archived && !startDay);
  if (!asNeeded.length) return null;
  return (
    <Labelled label={t`Medicines`}>
      <ChipGroup label={t`Medicines`}>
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
