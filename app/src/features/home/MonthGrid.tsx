import { dayLogs } from '@gut-diary/core/diary/days';
import type { Day } from '@gut-diary/core/time/day';
import { monthRange, weeksOf, type Month } from '@gut-diary/core/time/month';
import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/state/clock';
import { useDiaryQuery } from '@/state/query';
import { ReadFailed } from '@/ui/States';
import { DayTile, TILE_GAP, tileFacts } from './DayTile';

interface GridProps {
  month: Month;
  firstWeekday: number;
  onOpen: (day: Day) => void;
}

interface Props extends GridProps {
  isShown: boolean;
  /** Its days have been read, and are on screen. */
  onShown: (month: Month) => void;
}

export const MonthGrid = memo(function MonthGrid({ isShown, onShown, ...grid }: Props) {
  const { month } = grid;
  const today = useToday();
  const { data, failed, retry } = useDiaryQuery(
    async (reader) => new Map(dayLogs(await reader.slice(monthRange(month))).map((log) => [log.day, tileFacts(log)])),
    [month],
  );
  const isOnScreen = isShown && data !== undefined;
  useEffect(() => {
    if (isOnScreen) onShown(month);
  }, [isOnScreen, month, onShown]);

  return (
    <View style={!isShown && styles.hidden}>
      {failed ? <ReadFailed retry={retry} /> : <Weeks {...grid} today={today} facts={data} />}
    </View>
  );
});

interface WeeksProps extends GridProps {
  today: Day;
  facts: Map<Day, ReturnType<typeof tileFacts>> | undefined;
}

const Weeks = memo(function Weeks({ month, firstWeekday, onOpen, today, facts }: WeeksProps) {
  return (
    <View style={styles.weeks}>
      {weeksOf(month, firstWeekday).map((week, row) => (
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
});

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  weeks: { gap: TILE_GAP },
  week: { flexDirection: 'row', gap: TILE_GAP },
  day: { flex: 1, height: 50 },
});
