import { offeredChips } from '@gut-diary/core/diary/chip';
import { useState } from 'react';
import { useProfile } from '@/state/diary';
import { entryText } from '@/text/entry';
import { logText } from '@/text/log';
import { Button } from '@/ui/Button';
import { Labelled } from '@/ui/Card';
import { Chip, ChipGroup, Choice } from '@/ui/Chip';
import type { EventForm } from './useEventForm';

/** With more chips than this the sheet would have to scroll. */
const SHOWN_AT_FIRST = 10;

const HOURS_BEFORE = [1, 3, 6, 12].map((value) => ({ value, label: logText.hoursBefore(value) }));

export function FoodTicks({ form }: { form: EventForm }) {
  const { chips } = useProfile();
  const [showAll, setShowAll] = useState(false);
  // Asked for, since a row that appeared by itself would move the chips from under the thumb.
  const [askWhen, setAskWhen] = useState(false);
  const offered = offeredChips(chips);
  const atHand = showAll ? offered : offered.slice(0, SHOWN_AT_FIRST);
  const shown = chips.filter(
    (chip) => atHand.includes(chip) || form.foods.includes(chip.id) || form.event.unticked.includes(chip.id),
  );
  const hidden = offered.filter((chip) => !shown.includes(chip)).length;
  const newFoods = chips.filter(({ id }) => form.newFoods.includes(id));

  return (
    <>
      <Labelled label={logText.foods}>
        <ChipGroup label={logText.foods}>
          {shown.map(({ id, label }) => {
            const checked = form.foods.includes(id);
            return (
              <Chip
                key={id}
                label={entryText.chip(label)}
                checked={checked}
                onPress={() => form.setFood(id, !checked)}
              />
            );
          })}
          {hidden > 0 && <Chip label={logText.moreFoods(hidden)} onPress={() => setShowAll(true)} />}
          {newFoods.length > 0 && !askWhen && (
            <Button kind="quiet" label={logText.askWhen} onPress={() => setAskWhen(true)} />
          )}
        </ChipGroup>
      </Labelled>
      {askWhen &&
        newFoods.map((chip) => (
          <Labelled key={chip.id} label={logText.eatenWhen(chip.label)}>
            <Choice
              label={logText.eatenWhen(chip.label)}
              options={HOURS_BEFORE}
              value={form.hoursBefore[chip.id] ?? null}
              onChange={(hours) => form.setHoursBefore(chip.id, hours)}
              onClear={() => form.setHoursBefore(chip.id, undefined)}
              fill
            />
          </Labelled>
        ))}
    </>
  );
}
