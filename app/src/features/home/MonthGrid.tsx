import { dayLogs, emptyDayLog } from '@gut-diary/core/diary/days';
import type { Day } from '@gut-diary/core/time/day';
import { monthOf, monthRange, weeksOf, type Month } from '@gut-diary/core/time/month';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/state/clock';
import { useSlice } from '@/state/query';
import { ReadFailed } from '@/ui/States';
import { DayTile, TILE_GAP } from './DayTile';
import type { MonthView } from './shownMonth';
import { tileFacts } from './tileFacts';

interface Props {
  month: Month;
  view: MonthView;
  firstWeekday: number;
  onOpen: (day: Day) => void;
}

export function MonthGrid({ month, view, firstWeekday, onOpen }: Props) {
  const today = useToday();
  const { data: slice, failed, retry } = useSlice(monthRange(month));
  if (failed) return <ReadFailed retry={retry} />;

  // The last month stays until the next has been read.
  const shown = slice ? monthOf(slice.range.from) : month;
  const logs = slice && new Map(dayLogs(slice).map((log) => [log.day, log]));
  const factsOn = (day: Day) => tileFacts(logs?.get(day) ?? emptyDayLog(day, slice?.periods));
  return (
    <View style={styles.weeks}>
      {weeksOf(shown, firstWeekday).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) => (
            <View key={column} style={styles.day}>
              {/* Unread days stay blank: drawn as missed, they would look like a lost diary. */}
              {day && logs && <DayTile facts={factsOn(day)} view={view} today={today} onOpen={onOpen} />}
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
