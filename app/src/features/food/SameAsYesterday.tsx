import { chipName } from '@gut-diary/core/diary/records/chip';
import { mealsOf, sameAsDayBefore, type Intake } from '@gut-diary/core/diary/edits/intakes';
import type { DiarySlice } from '@gut-diary/core/diary/slice';
import { lastDays } from '@gut-diary/core/time/day';
import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { newId } from '@/platform/random';
import { showToast } from '@/platform/toast';
import { useNow, useToday } from '@/state/clock';
import { useIsSample } from '@/state/diary';
import { useSave } from '@/state/save';
import { common } from '@/text/common';
import { foodText } from '@/text/food';
import { formatTime } from '@/text/format';
import { Icon } from '@/ui/Icon';
import { Stack } from '@/ui/Stack';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { radius, space, themed } from '@/ui/theme';
import { useBusy } from '@/ui/useBusy';

const text = foodText.same;

/** Records the meals of the day before on the last day of `recent`. A second tap takes them back. */
export function SameAsYesterday({ recent }: { recent: DiarySlice }) {
  const styles = useStyles();
  const [save, isSample] = [useSave(), useIsSample()];
  const day = recent.range.to;
  const title = text.title(day === useToday());
  const offered = sameAsDayBefore(recent, useNow(), () => 'preview');
  const [added, setAdded] = useState<Intake[]>([]);
  const labelsOf = (chipIds: ReadonlySet<string>) => recent.chips.filter(({ id }) => chipIds.has(id)).map(chipName);
  const names = (foods: Intake[]) => labelsOf(new Set(foods.map(({ chipId }) => chipId)));

  async function record() {
    let foods: Intake[] = [];
    // Read afresh, since a food may have been tapped by itself after the sheet opened.
    const done = await save(async (writer) => {
      foods = sameAsDayBefore(await writer.slice(lastDays(2, day)), Date.now(), newId);
      await writer.put(foods);
    });
    if (!done) return;
    setAdded(foods);
    showToast(!foods.length ? text.nothingLeft : isSample ? common.savedInSample : foodText.saved(names(foods)));
  }

  async function takeBack() {
    if (await save((writer) => writer.remove(added.map(({ id }) => id)), foodText.removed(names(added)))) setAdded([]);
  }

  const isAdded = added.length > 0;
  const [press] = useBusy(isAdded ? takeBack : record);

  if (!offered.length) return null;
  const name = isAdded ? foodText.justAdded : title;
  const meals = mealsOf(isAdded ? added : offered)
    .map(({ first, chipIds }) => text.meal(formatTime(first), labelsOf(chipIds)))
    .join(' · ');
  return (
    <Tap label={`${name}, ${meals}`} onPress={press} style={[styles.tile, isAdded && styles.added]}>
      <Stack gap="none" grow>
        <Text variant="strong" color={isAdded ? 'onAccent' : 'accent'}>
          {name}
        </Text>
        <Text variant="caption" color={isAdded ? 'onAccent' : 'text'}>
          {meals}
        </Text>
      </Stack>
      <Icon shape={isAdded ? Check : Repeat} color={isAdded ? 'onAccent' : 'accent'} />
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.m,
    backgroundColor: colors.accentWash,
  },
  added: { backgroundColor: colors.accent },
}));
