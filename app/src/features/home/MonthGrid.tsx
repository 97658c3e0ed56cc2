import { dayLogs } from '@gut-diary/core/diary/days';
import type { Day } from '@gut-diary/core/time/day';
import { monthOf, monthRange, weeksOf, type Month } from '@gut-diary/core/time/month';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/state/clock';
import { useSlice } from '@/state/query';
import { ReadFailed } from '@/ui/States';
import { DayTile, TILE_GAP, tileFacts } from './DayTile';

interface Props {
  month: Month;
  firstWeekday: number;
  onOpen: (day: Day) => void;
}

export function MonthGrid({ month, firstWeekday, onOpen }: Props) {
  const today = useToday();
  const { data: slice, failed, retry } = useSlice(monthRange(month));
  if (failed) return <ReadFailed retry={retry} />;

  // The last month stays until the next has been read.
  const shown = slice ? monthOf(slice.range.from) : month;
  const facts = slice && new Map(dayLogs(slice).map((log) => [log.day, tileFacts(log)]));
  return (
    <View style={styles.weeks}>
      {weeksOf(shown, firstWeekday).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) => (
            <View key={column} style={styles.day}>
              {/* Unread days stay blank: drawn as missed, they would look like a lost diary. */}
              {day && facts && <DayTile day={day} today={today} onOpen={onOpen} {...facts.get(day)} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weeks: { gap: TILE_GAP },
  week: { flexDirection: 'row', gap: TILE_GAP },
  day: { flex: 1, height: 50 },
});
