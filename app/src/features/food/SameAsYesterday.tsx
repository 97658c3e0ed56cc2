import { sameAsDayBefore, sittingsOf, type Eaten } from '@gut-diary/core/diary/edits/repeats';
import { chipName } from '@gut-diary/core/diary/records/chip';
import type { DiarySlice } from '@gut-diary/core/diary/slice';
import { formatTime } from '@gut-diary/core/text/format';
import { lastDays } from '@gut-diary/core/time/day';
import { t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { newId } from '@/platform/random';
import { useNow, useToday } from '@/state/clock';
import { useSave, useSavedToast } from '@/state/save';
import { Icon } from '@/ui/Icon';
import { Stack } from '@/ui/Stack';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { radius, space, themed } from '@/ui/theme';
import { useBusy } from '@/ui/useBusy';
import type { Sitting } from './useSitting';
import { listed, removedText, shortened } from './words';

/** Records the meals of the day before on the last day of `recent`. A second tap takes them back. */
export function SameAsYesterday({ recent, sitting }: { recent: DiarySlice; sitting: Sitting }) {
  const styles = useStyles();
  const [save, toastSaved] = [useSave(), useSavedToast()];
  const day = recent.range.to;
  const title = day === useToday() ? t`Same as yesterday` : t`Same as the day before`;
  const offered = sameAsDayBefore(recent, useNow(), () => 'preview');
  const [added, setAdded] = useState<Eaten[]>([]);
  const names = (foods: Eaten[]) => [
    ...new Set(foods.flatMap((food) => (food.type === 'meal' ? shortened(food.words) : []))),
    ...recent.chips.filter(({ id }) => foods.some((food) => 'chipId' in food && food.chipId === id)).map(chipName),
  ];

  async function record() {
    let foods: Eaten[] = [];
    // Read afresh, since a food may have been tapped by itself after the sheet opened.
    const done = await save(async (writer) => {
      foods = sameAsDayBefore(await writer.slice(lastDays(2, day)), Date.now(), newId);
      await writer.put(foods);
    });
    if (!done) return;
    setAdded(foods);
    toastSaved(foods.length ? sitting.when.saved(listed(names(foods)), foods[0]) : t`Those foods are recorded already`);
  }

  async function takeBack() {
    if (await save((writer) => writer.remove(added.map(({ id }) => id)), removedText(names(added)))) setAdded([]);
  }

  const isAdded = added.length > 0;
  const [press] = useBusy(isAdded ? takeBack : record);

  if (!offered.length) return null;
  const name = isAdded ? t`Recorded. Tap to undo` : title;
  const meals = sittingsOf(isAdded ? added : offered)
    .map((foods) => `${formatTime(foods[0])}\u00a0${names(foods).join(' + ')}`)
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
