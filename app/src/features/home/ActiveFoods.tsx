import { chipName } from '@gut-diary/core/diary/records/chip';
import type { Chip as FoodChip } from '@gut-diary/core/diary/records/chip';
import { consume, type Consumption } from '@gut-diary/core/diary/records/consumption';
import { activeChips } from '@gut-diary/core/diary/foods';
import { stopChip } from '@gut-diary/core/diary/edits/intakes';
import type { Writer } from '@gut-diary/core/diary/store/writer';
import { localMoment } from '@gut-diary/core/time/moment';
import { useRef, useState } from 'react';
import { newId } from '@/platform/random';
import { useProfile } from '@/state/diary';
import { useSave } from '@/state/save';
import { entryText } from '@/text/entry';
import { foodText } from '@/text/food';
import { homeText } from '@/text/home';
import { Button } from '@/ui/Button';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { Inline } from '@/ui/Stack';
import { Text } from '@/ui/Text';

const text = homeText.active;

interface Active {
  chip: FoodChip;
  msLeft: number;
}

export function ActiveFoods({ consumptions, now }: { consumptions: Consumption[]; now: number }) {
  const { chips } = useProfile();
  const [chosen, setChosen] = useState<Active | null>(null);
  const ends = activeChips(consumptions, now);
  const active = chips.flatMap((chip) => {
    const end = ends.get(chip.id);
    return end ? { chip, msLeft: end - now } : [];
  });

  return (
    <>
      {active.length > 0 && (
        <ChipGroup label={text.label}>
          {active.map((food) => (
            <Chip
              key={food.chip.id}
              label={entryText.chip(chipName(food.chip))}
              detail={text.left(food.msLeft)}
              onPress={() => setChosen(food)}
            />
          ))}
        </ChipGroup>
      )}
      {chosen && <ActiveFoodSheet {...chosen} consumptions={consumptions} onClose={() => setChosen(null)} />}
    </>
  );
}

function ActiveFoodSheet({
  chip,
  msLeft,
  consumptions,
  onClose,
}: Active & { consumptions: Consumption[]; onClose: () => void }) {
  const save = useSave();
  const sheet = useRef<SheetHandle>(null);
  const [id] = useState(newId);
  const store = async (work: (writer: Writer) => Promise<void>, toast: string) =>
    (await save(work, toast)) && sheet.current?.close();

  const footer = (
    <Inline>
      <Button
        large
        kind="secondary"
        label={text.stop}
        onPress={() =>
          store((writer) => stopChip(writer, consumptions, chip.id, Date.now()), text.stopped(chipName(chip)))
        }
        style={{ flex: 1 }}
      />
      <Button
        large
        label={text.again}
        onPress={() =>
          store((writer) => writer.put([consume(id, chip, localMoment(Date.now()))]), foodText.saved([chipName(chip)]))
        }
        style={{ flex: 2 }}
      />
    </Inline>
  );
  return (
    <Sheet ref={sheet} title={entryText.chip(chipName(chip))} footer={footer} onClose={onClose}>
      <Text color="muted">{text.about(msLeft)}</Text>
    </Sheet>
  );
}
