import { dayLogs } from '@gut-diary/core/diary/days';
import type { Day } from '@gut-diary/core/time/day';
import { addMonths, monthRange, weeksOf, type Month } from '@gut-diary/core/time/month';
import { router } from 'expo-router';
import { memo, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { locale } from '@/platform/locale';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { useDiaryQuery } from '@/state/query';
import { Stack } from '@/ui/Stack';
import { ReadFailed } from '@/ui/States';
import { TOUCH } from '@/ui/theme';
import { WeekdayNames } from '@/ui/WeekdayNames';
import { DayTile, TILE_GAP, tileFacts } from './DayTile';
import { Legend } from './Legend';

const SWIPE_POINTS = 50;

export function Calendar({ month: wanted, onChange }: { month: Month; onChange: (month: Month) => void }) {
  const firstWeekday = useProfile().settings.firstWeekday ?? locale.firstWeekday;
  const { data, failed, retry } = useDiaryQuery(
    async (reader) => {
      const logs = dayLogs(await reader.slice(monthRange(wanted)));
      return { month: wanted, facts: new Map(logs.map((log) => [log.day, tileFacts(log)])) };
    },
    [wanted],
  );

  // A swipe made with a mouse ends in a click on the tile where it began.
  const swiping = useRef(false);
  const open = useCallback((day: Day) => swiping.current || router.navigate(`/day/${day}`), []);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-15, 15])
    .failOffsetY([-20, 20])
    .onStart(() => (swiping.current = true))
    .onFinalize(() => setTimeout(() => (swiping.current = false), 50))
    .onEnd(
      ({ translationX }) =>
        Math.abs(translationX) > SWIPE_POINTS && onChange(addMonths(wanted, translationX < 0 ? 1 : -1)),
    );

  if (failed) return <ReadFailed retry={retry} />;
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Stack gap="xs" collapsable={false} style={styles.month}>
        <View aria-hidden style={styles.week}>
          <WeekdayNames first={firstWeekday} style={styles.cell} />
        </View>
        <Weeks month={data?.month ?? wanted} facts={data?.facts} firstWeekday={firstWeekday} onOpen={open} />
        <Legend />
      </Stack>
    </GestureDetector>
  );
}

interface WeeksProps {
  month: Month;
  facts: Map<Day, ReturnType<typeof tileFacts>> | undefined;
  firstWeekday: number;
  onOpen: (day: Day) => void;
}

/** Drawn once for a change of month: when its days have been read. */
const Weeks = memo(function Weeks({ month, facts, firstWeekday, onOpen }: WeeksProps) {
  const today = useToday();
  return weeksOf(month, firstWeekday).map((week, row) => (
    <View key={row} style={styles.week}>
      {week.map((day, column) => (
        <View key={column} style={[styles.cell, styles.day]}>
          {/* Unread days stay blank: drawn as missed, they would look like a lost diary. */}
          {day && facts && <DayTile day={day} today={today} onOpen={onOpen} {...facts.get(day)} />}
        </View>
      ))}
    </View>
  ));
});

const styles = StyleSheet.create({
  // On the narrowest phones it takes from the margins, so that a day is still wide enough for a thumb.
  month: { alignSelf: 'center', width: '100%', minWidth: 7 * TOUCH - TILE_GAP },
  week: { flexDirection: 'row', gap: TILE_GAP },
  cell: { flex: 1 },
  day: { height: 50 },
});
