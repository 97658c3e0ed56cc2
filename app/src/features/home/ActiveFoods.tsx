import { stopChip } from '@gut-diary/core/diary/edits/intakes';
import { activeChips } from '@gut-diary/core/diary/foods';
import { chipName } from '@gut-diary/core/diary/records/chip';
import type { Chip as FoodChip } from '@gut-diary/core/diary/records/chip';
import { consume, type Consumption } from '@gut-diary/core/diary/records/consumption';
import type { Writer } from '@gut-diary/core/diary/store/writer';
import { formatDuration } from '@gut-diary/core/text/format';
import { localMoment } from '@gut-diary/core/time/moment';
import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import { newId } from '@/platform/random';
import { useProfile } from '@/state/diary';
import { useSave } from '@/state/save';
import { fodmapsText, foodLabel } from '@/text/entry';
import { savedText } from '@/text/when';
import { Button } from '@/ui/Button';
import { Chip, ChipGroup } from '@/ui/Chip';
import { foodIcon } from '@/ui/EntryPicture';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { Inline } from '@/ui/Stack';
import { Text } from '@/ui/Text';

interface Active {
  chip: FoodChip;
  /** How long it stays active. */
  time: string;
}

const timeLeft = ({ time }: Active) => t`${time} left`;

export function ActiveFoods({ consumptions, now }: { consumptions: Consumption[]; now: number }) {
  const { chips } = useProfile();
  const [chosen, setChosen] = useState<Active | null>(null);
  const ends = activeChips(consumptions, now);
  const active = chips.flatMap((chip) => {
    const end = ends.get(chip.id);
    return end ? { chip, time: formatDuration(end - now) } : [];
  });

  return (
    <>
      {active.length > 0 && (
        <ChipGroup label={t`Active foods`}>
          {active.map((food) => (
            <Chip
              key={food.chip.id}
              icon={foodIcon(food.chip.id)}
              label={foodLabel(food.chip)}
              detail={timeLeft(food)}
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
  time,
  consumptions,
  onClose,
}: Active & { consumptions: Consumption[]; onClose: () => void }) {
  const save = useSave();
  const sheet = useRef<SheetHandle>(null);
  const [id] = useState(newId);
  const food = chipName(chip);
  const store = async (work: (writer: Writer) => Promise<void>, toast: string) =>
    (await save(work, toast)) && sheet.current?.close();

  const footer = (
    <Inline>
      <Button
        large
        kind="secondary"
        label={t({ message: 'Stop', comment: 'Stop counting a food as active' })}
        onPress={() => store((writer) => stopChip(writer, consumptions, chip.id, Date.now()), t`Stopped: ${food}`)}
        style={{ flex: 1 }}
      />
      <Button
        large
        label={t`Had it again`}
        onPress={() => store((writer) => writer.put([consume(id, chip, localMoment(Date.now()))]), savedText(food))}
        style={{ flex: 2 }}
      />
    </Inline>
  );
  return (
    <Sheet ref={sheet} title={foodLabel(chip)} footer={footer} onClose={onClose}>
      <Text color="muted">{t`It is added to what you log for another ${time}.`}</Text>
      {chip.id === 'fodmaps' && <Text color="muted">{fodmapsText()}</Text>}
    </Sheet>
  );
}
