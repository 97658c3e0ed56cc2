import { withFood, withTick } from '@gut-diary/core/diary/edits/ticks';
import { activeChips, foodsOf } from '@gut-diary/core/diary/foods';
import { usualFoods } from '@gut-diary/core/diary/habits';
import { chipName, offeredChips } from '@gut-diary/core/diary/records/chip';
import { MAX_HOURS_BEFORE } from '@gut-diary/core/diary/records/event';
import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { useProfile } from '@/state/diary';
import { fodmapsText, foodLabel } from '@/text/entry';
import { Button } from '@/ui/Button';
import { Labelled } from '@/ui/Card';
import { Chip, ChipGroup, Choice } from '@/ui/Chip';
import { Text } from '@/ui/Text';
import type { EventForm } from './useEventForm';

/** Until the user's own are known. With more chips than this the sheet would have to scroll. */
const SHOWN_AT_FIRST = 10;

export function FoodTicks({ form: { event, change, eaten } }: { form: EventForm }) {
  const { chips } = useProfile();
  const hoursBefore = (id: string) => event.ticks?.find(({ chipId }) => chipId === id)?.hoursBefore ?? null;
  const [showAll, setShowAll] = useState(false);
  // Asked for, since a row that appeared by itself would move the chips from under the thumb.
  const [askWhen, setAskWhen] = useState(event.ticked.some((id) => hoursBefore(id) !== null));
  const active = activeChips(eaten, event.at);
  const selected = foodsOf(event, eaten);
  const offered = offeredChips(chips);
  const usual = usualFoods(eaten);
  const first = usual ? offered.filter(({ id }) => usual.includes(id)) : offered.slice(0, SHOWN_AT_FIRST);
  const atHand = showAll ? offered : first;
  const shown = chips.filter(
    (chip) => atHand.includes(chip) || selected.includes(chip.id) || event.unticked.includes(chip.id),
  );
  const hidden = offered.filter((chip) => !shown.includes(chip)).length;
  const ticked = chips.filter(({ id }) => event.ticked.includes(id));
  const label = t`Recent food and drink`;

  return (
    <>
      <Labelled label={label}>
        <ChipGroup label={label}>
          {shown.map((chip) => {
            const checked = selected.includes(chip.id);
            return (
              <Chip
                key={chip.id}
                label={foodLabel(chip)}
                checked={checked}
                onPress={() => change(withFood(event, chip, !checked, active.has(chip.id)))}
              />
            );
          })}
          {hidden > 0 && (
            <Button
              kind="quiet"
              label={plural(hidden, { one: '# more', other: '# more' })}
              spokenLabel={plural(hidden, { one: '# more food', other: '# more foods' })}
              onPress={() => setShowAll(true)}
            />
          )}
          {ticked.length > 0 && !askWhen && <Button kind="quiet" label={t`When?`} onPress={() => setAskWhen(true)} />}
        </ChipGroup>
        {!usual && shown.some(({ id }) => id === 'fodmaps') && (
          <Text variant="caption" color="muted">
            {fodmapsText()}
          </Text>
        )}
      </Labelled>
      {askWhen &&
        ticked.map((chip) => {
          const food = chipName(chip);
          const question = t`When did you have ${food}?`;
          return (
            <Labelled key={chip.id} label={question}>
              <Choice
                label={question}
                options={[1, 3, 6, MAX_HOURS_BEFORE].map((hours) => ({ value: hours, label: t`${hours} h before` }))}
                value={hoursBefore(chip.id)}
                onChange={(hours) => change(withTick(event, chip, { hoursBefore: hours }))}
                onClear={() => change(withTick(event, chip, { hoursBefore: null }))}
                fill
              />
            </Labelled>
          );
        })}
    </>
  );
}
