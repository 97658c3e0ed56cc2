import { offeredChips } from '@gut-diary/core/diary/records/chip';
import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { useProfile } from '@/state/diary';
import type { Opened } from '@/state/sheets';
import { fodmapsText } from '@/text/entry';
import { Button } from '@/ui/Button';
import { Labelled } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useLargeText } from '@/ui/textScale';
import { space } from '@/ui/theme';
import { WhenPicker } from '@/ui/WhenPicker';
import { ChipSheet, type ChipRequest } from './ChipSheet';
import { FoodTile, TILE_MARGIN } from './FoodTile';
import { foodItem, medicineItem } from './items';
import { MealDetails } from './MealDetails';
import { Recorded } from './Recorded';
import { Repeats } from './Repeats';
import { useMealForm } from './useMealForm';
import { useReading } from './useReading';
import { useSitting, type Sitting } from './useSitting';
import { useUsualMeals } from './useUsualMeals';
import { UsualMeals } from './UsualMeals';
import { WordsField } from './WordsField';

interface Props {
  request: Opened<'food'>;
  onClose: () => void;
}

/** What is tapped is recorded at once. Typing puts the meal's details, and Save, in place of what can be tapped. */
export function FoodSheet({ request, onClose }: Props) {
  const sitting = useSitting(request);
  const usual = useUsualMeals(sitting.when.moment);
  const form = useMealForm(request, usual);
  const reading = useReading(form);
  const isTyping = form.words.trim() !== '';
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
  const finish = () => (sitting.when.isFuture && sitting.recorded.items.length ? undefined : sheet.current?.close());

  const save = async () => (await form.save(reading?.fixes)) && sheet.current?.close();

  const footer = isTyping ? (
    <Button large label={t`Save`} onPress={save} />
  ) : (
    <>
      <Recorded sitting={sitting} />
      <Inline wrap>
        <Button large kind="secondary" icon={Plus} label={t`New food`} onPress={() => setEditing({ label: '' })} />
        <Button large label={t`Done`} onPress={finish} style={{ flexGrow: 1 }} />
      </Inline>
    </>
  );

  return (
    <Sheet
      ref={sheet}
      title={t`Food and drink`}
      footer={footer}
      {...form.draft.guard}
      onClose={onClose}
      list={{
        data: isTyping ? [] : offered,
        numColumns: columns,
        renderItem: ({ item: chip }) => (
          <FoodTile
            chip={chip}
            added={sitting.has([foodItem(chip)])}
            onPress={() => void sitting.toggle([foodItem(chip)])}
            onEdit={() => setEditing({ chip })}
          />
        ),
        itemMargin: TILE_MARGIN,
        after: !isTyping && (
          <Stack>
            {offered.some(({ id }) => id === 'fodmaps') && (
              <Text variant="caption" color="muted">
                {fodmapsText()}
              </Text>
            )}
            <Medicines sitting={sitting} />
          </Stack>
        ),
      }}
    >
      <WhenPicker {...sitting.picker} />
      <WordsField form={form} usual={usual} onSubmit={() => void save()} />
      {isTyping ? (
        <MealDetails form={form} reading={reading} />
      ) : (
        <>
          <UsualMeals usual={usual} sitting={sitting} />
          <Repeats sitting={sitting} />
          <Text variant="label" color="muted" style={{ marginBottom: -space.xs }}>
            {t`Tap to record, or hold to edit`}
          </Text>
        </>
      )}
      {editing && <ChipSheet request={editing} onClose={() => setEditing(null)} onLeave={leave} />}
    </Sheet>
  );
}

function Medicines({ sitting }: { sitting: Sitting }) {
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
              checked={sitting.has(items)}
              onPress={() => void sitting.toggle(items)}
            />
          );
        })}
      </ChipGroup>
    </Labelled>
  );
}
