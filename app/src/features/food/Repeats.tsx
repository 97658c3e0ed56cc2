import { usualCombinations } from '@gut-diary/core/diary/edits/repeats';
import { offeredChips } from '@gut-diary/core/diary/records/chip';
import type { DiarySlice } from '@gut-diary/core/diary/slice';
import { capitalised } from '@gut-diary/core/text/capitalised';
import { lastDays } from '@gut-diary/core/time/day';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { useSlice } from '@/state/query';
import { Labelled } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';
import { foodItem } from './items';
import { SameAsYesterday } from './SameAsYesterday';
import type { Sitting } from './useSitting';

const RECENT_DAYS = 14;
const COMBINATIONS_SHOWN = 3;

/** One-tap ways to record what was eaten on the days before the meal's. */
export function Repeats({ sitting }: { sitting: Sitting }) {
  const today = useToday();
  const day = sitting.when.day < today ? sitting.when.day : today;
  const latest = useSlice(lastDays(RECENT_DAYS, day)).data;
  // Held while the sheet is open: a list that changed with each tap would move the chips from under the thumb.
  const [recent, setRecent] = useState<DiarySlice>();
  if (latest?.range.to === day && recent?.range.to !== day) setRecent(latest);

  if (!recent) return null;
  return (
    <>
      <SameAsYesterday key={recent.range.to} recent={recent} sitting={sitting} />
      <Combinations recent={recent} sitting={sitting} />
    </>
  );
}

function Combinations({ recent, sitting }: { recent: DiarySlice; sitting: Sitting }) {
  const offered = offeredChips(useProfile().chips);
  const combinations = usualCombinations(recent.consumptions, new Set(offered.map(({ id }) => id)));
  if (!combinations.length) return null;
  return (
    <Labelled label={t`Recent combinations`}>
      <ChipGroup label={t`Recent combinations`}>
        {combinations.slice(0, COMBINATIONS_SHOWN).map((chipIds) => {
          const items = offered.filter(({ id }) => chipIds.includes(id)).map(foodItem);
          return (
            <Chip
              key={chipIds.join()}
              label={capitalised(items.map(({ label }) => label).join(' + '))}
              checked={sitting.has(items)}
              onPress={() => void sitting.toggle(items)}
            />
          );
        })}
      </ChipGroup>
    </Labelled>
  );
}
