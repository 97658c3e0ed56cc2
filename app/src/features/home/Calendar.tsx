import type { Day } from '@gut-diary/core/time/day';
import { addMonths, type Month } from '@gut-diary/core/time/month';
import { startTransition, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { locale } from '@/platform/locale';
import { useProfile } from '@/state/diary';
import { useWhenIdle } from '@/state/idle';
import { prepareSheets } from '@/state/sheets';
import { goTo } from '@/ui/navigation';
import { Stack } from '@/ui/Stack';
import { TOUCH } from '@/ui/theme';
import { WeekdayNames } from '@/ui/WeekdayNames';
import { TILE_GAP } from './DayTile';
import { Legend } from './Legend';
import { MonthGrid } from './MonthGrid';
import { useShownMonth } from './shownMonth';

const SWIPE_POINTS = 50;

// A swipe made with a mouse ends in a click on the tile where it began.
let isSwiping = false;

const open = (day: Day) => isSwiping || goTo(`/day/${day}`);

const swipeGesture = (onSwipe: (step: number) => void) =>
  Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-15, 15])
    .failOffsetY([-20, 20])
    .onStart(() => (isSwiping = true))
    .onFinalize(() => setTimeout(() => (isSwiping = false), 50))
    .onEnd(({ translationX }) => Math.abs(translationX) > SWIPE_POINTS && onSwipe(translationX < 0 ? 1 : -1));

export function Calendar() {
  const { month: wanted, onChange } = useShownMonth();
  const firstWeekday = useProfile().settings.firstWeekday ?? locale.firstWeekday;
  // Once the month is on screen, those beside it are read and drawn out of sight, so that a change has only to show one.
  const [shown, setShown] = useState<Month | null>(null);
  const settled = useWhenIdle(shown);
  function onShown(month: Month) {
    startTransition(() => setShown(month));
    prepareSheets();
  }
  const months = [...new Set([wanted, ...(settled ? [-1, 0, 1].map((step) => addMonths(settled, step)) : [])])].sort();
  const swipe = swipeGesture((step) => onChange(addMonths(wanted, step)));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Stack gap="xs" collapsable={false} style={styles.month}>
        <View aria-hidden style={styles.week}>
          <WeekdayNames first={firstWeekday} style={styles.cell} />
        </View>
        <View>
          {months.map((month) => (
            <MonthGrid
              key={month}
              month={month}
              isShown={month === wanted}
              firstWeekday={firstWeekday}
              onOpen={open}
              onShown={onShown}
            />
          ))}
        </View>
        <Legend />
      </Stack>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones it takes from the margins, so that a day is still wide enough for a thumb.
  month: { alignSelf: 'center', width: '100%', minWidth: 7 * TOUCH - TILE_GAP },
  week: { flexDirection: 'row', gap: TILE_GAP },
  cell: { flex: 1 },
});
