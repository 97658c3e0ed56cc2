import type { Day } from '@gut-diary/core/time/day';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { locale } from '@/platform/locale';
import { useProfile } from '@/state/diary';
import { Choice } from '@/ui/Chip';
import { Stack } from '@/ui/Stack';
import { TOUCH } from '@/ui/theme';
import { WeekdayNames } from '@/ui/WeekdayNames';
import { TILE_GAP } from './DayTile';
import { Legend } from './Legend';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';
import { useMonthView, useShownMonth, type MonthView } from './shownMonth';

const SWIPE_POINTS = 50;

const open = (day: Day) => router.navigate(`/day/${day}`);

const swipeGesture = (onSwipe: (step: number) => void) =>
  Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-15, 15])
    .failOffsetY([-20, 20])
    .onEnd(({ translationX }) => Math.abs(translationX) > SWIPE_POINTS && onSwipe(translationX < 0 ? 1 : -1));

export function Calendar() {
  const { month, step } = useShownMonth();
  const firstWeekday = useProfile().settings.firstWeekday ?? locale.firstWeekday;
  const [view, setView] = useMonthView();
  const swipe = swipeGesture(step);

  return (
    <Stack gap="s">
      <MonthHeader />
      <Choice<MonthView>
        label={t`Colour the month by`}
        options={[
          { value: 'stools', label: t`Stools` },
          { value: 'symptoms', label: t`Symptoms` },
        ]}
        value={view}
        onChange={setView}
        fill
      />
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Stack gap="xs" collapsable={false} style={styles.month}>
          <View aria-hidden style={styles.week}>
            <WeekdayNames first={firstWeekday} style={styles.cell} />
          </View>
          <MonthGrid month={month} view={view} firstWeekday={firstWeekday} onOpen={open} />
        </Stack>
      </GestureDetector>
      <Legend view={view} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  // On the narrowest phones it takes from the margins, so that a day is still wide enough for a thumb.
  month: { alignSelf: 'center', width: '100%', minWidth: 7 * TOUCH - TILE_GAP },
  week: { flexDirection: 'row', gap: TILE_GAP },
  cell: { flex: 1 },
});
