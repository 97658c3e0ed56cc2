import { chipName, offeredChips } from '@gut-diary/core/diary/records/chip';
import type { FoodMatch } from '@gut-diary/core/files/import/foods';
import { plural, t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import { useProfile } from '@/state/diary';
import { entryText } from '@/text/entry';
import { Button } from '@/ui/Button';
import { Labelled, Section } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';
import { List, Row, SwitchRow } from '@/ui/List';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { ShortList } from './ShortList';

type OnChange = (food: FoodMatch) => void;

export function FoodReview({ foods, onChange }: { foods: readonly FoodMatch[]; onChange: OnChange }) {
  const { chips } = useProfile();
  const [openWords, setOpenWords] = useState<string | null>(null);
  const open = foods.find(({ words }) => words === openWords);

  function chipsOf({ chipIds, ownChip, unknown }: FoodMatch): string {
    const labels = chips.filter(({ id }) => chipIds.includes(id)).map((chip) => entryText.chip(chipName(chip)));
    return [...labels, ...(ownChip ? [t`Its own chip`] : [])].join(', ') || (unknown ? t`Not recognised` : t`No chip`);
  }

  if (!foods.length) return null;
  return (
    <Section
      title={t`Foods`}
      note={t`Tap a food to change its chips, or to keep it as a chip of its own. Your words are kept either way.`}
    >
      <ShortList items={foods}>
        {(food) => (
          <Row
            key={food.words}
            title={food.words}
            detail={`${chipsOf(food)} · ${plural({ count: food.times }, { one: 'once', other: '# times' })}`}
            onPress={() => setOpenWords(food.words)}
          />
        )}
      </ShortList>
      {open && <FoodMatchSheet food={open} onChange={onChange} onClose={() => setOpenWords(null)} />}
    </Section>
  );
}

function FoodMatchSheet({ food, onChange, onClose }: { food: FoodMatch; onChange: OnChange; onClose: () => void }) {
  const sheet = useRef<SheetHandle>(null);
  const { chips } = useProfile();
  const { chipIds } = food;
  const toggle = (id: string) =>
    onChange({ ...food, chipIds: chipIds.includes(id) ? chipIds.filter((other) => other !== id) : [...chipIds, id] });
  return (
    <Sheet
      ref={sheet}
      title={food.words}
      onClose={onClose}
      footer={<Button large label={t`Done`} onPress={() => sheet.current?.close()} />}
    >
      <Labelled label={t`Counts as`}>
        <ChipGroup label={t`Counts as`}>
          {offeredChips(chips).map((chip) => (
            <Chip
              key={chip.id}
              label={entryText.chip(chipName(chip))}
              checked={chipIds.includes(chip.id)}
              onPress={() => toggle(chip.id)}
            />
          ))}
        </ChipGroup>
      </Labelled>
      <List>
        <SwitchRow
          title={t`Keep as its own chip`}
          detail={t`Insights then rates this food by itself`}
          on={food.ownChip}
          onChange={(ownChip) => onChange({ ...food, ownChip })}
        />
      </List>
    </Sheet>
  );
}
