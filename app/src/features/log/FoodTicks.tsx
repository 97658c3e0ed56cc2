import { chipName, offeredChips } from '@gut-diary/core/diary/records/chip';
import { activeChips, foodsOf } from '@gut-diary/core/diary/foods';
import { withFood } from '@gut-diary/core/diary/edits/logEvent';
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

export function FoodTicks({
  tickedBefore,
  consumptions,
  hoursBefore,
  setHoursBefore,
  change,
  ...event
}: EventForm['foods']) {
  const { chips } = useProfile();
  const [showAll, setShowAll] = useState(false);
  // Asked for, since a row that appeared by itself would move the chips from under the thumb.
  const [askWhen, setAskWhen] = useState(false);
  const active = activeChips(consumptions, event.at);
  const selected = foodsOf(event, consumptions);
  const offered = offeredChips(chips);
  const atHand = showAll ? offered : offered.slice(0, SHOWN_AT_FIRST);
  const shown = chips.filter(
    (chip) => atHand.includes(chip) || selected.includes(chip.id) || event.unticked.includes(chip.id),
  );
  const hidden = offered.filter((chip) => !shown.includes(chip)).length;
  const newFoods = chips.filter(({ id }) => event.ticked.includes(id) && !active.has(id) && !tickedBefore.includes(id));

  return (
    <>
      <Labelled label={logText.foods}>
        <ChipGroup label={logText.foods}>
          {shown.map((chip) => {
            const { id } = chip;
            const checked = selected.includes(id);
            return (
              <Chip
                key={id}
                label={entryText.chip(chipName(chip))}
                checked={checked}
                onPress={() => change(withFood(event, id, !checked, active.has(id)))}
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
          <Labelled key={chip.id} label={logText.eatenWhen(chipName(chip))}>
            <Choice
              label={logText.eatenWhen(chipName(chip))}
              options={HOURS_BEFORE}
              value={hoursBefore[chip.id] ?? null}
              onChange={(hours) => setHoursBefore({ ...hoursBefore, [chip.id]: hours })}
              onClear={() => setHoursBefore({ ...hoursBefore, [chip.id]: undefined })}
              fill
            />
          </Labelled>
        ))}
    </>
  );
}
