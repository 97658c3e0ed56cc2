import { dayLogs } from '@gut-diary/core/diary/days';
import type { Day } from '@gut-diary/core/time/day';
import { monthRange, weeksOf, type Month } from '@gut-diary/core/time/month';
import { useIsFocused } from 'expo-router';
import { memo, useDeferredValue, useEffect } from 'react';
import { View } from 'react-native';
import { useToday } from '@/state/clock';
import { useWhenIdle } from '@/state/idle';
import { useDiaryQuery } from '@/state/query';
import { Inert } from '@/ui/Inert';
import { ReadFailed } from '@/ui/States';
import { FLAT, PAINTED, themed } from '@/ui/theme';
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
  const styles = useStyles();
  const today = useToday();
  const { data, failed, retry } = useDiaryQuery(
    async (reader) => new Map(dayLogs(await reader.slice(monthRange(month))).map((log) => [log.day, tileFacts(log)])),
    [month],
  );
  // This touches every tile, so it comes after the frame that shows the change.
  const isReachable = useDeferredValue(isShown);
  // In a frame of its own, not in the one that lays it out or comes back to Home.
  const isPainted = useWhenIdle((useIsFocused() && data !== undefined) || null);
  const isOnScreen = isShown && data !== undefined;
  useEffect(() => {
    if (isOnScreen) onShown(month);
  }, [isOnScreen, month, onShown]);

  return (
    <View aria-hidden={!isShown} style={[isPainted && PAINTED, !isShown && styles.aside]}>
      <Inert when={!isReachable}>
        {failed ? isShown && <ReadFailed retry={retry} /> : <Weeks {...grid} today={today} facts={data} />}
      </Inert>
    </View>
  );
});

interface WeeksProps extends GridProps {
  today: Day;
  facts: Map<Day, ReturnType<typeof tileFacts>> | undefined;
}

const Weeks = memo(function Weeks({ month, firstWeekday, onOpen, today, facts }: WeeksProps) {
  const styles = useStyles();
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

const useStyles = themed((colors) => ({
  aside: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0, zIndex: -1 },
  // Without a ground of its own, a browser keeps each tile of a hidden month in a layer.
  weeks: { gap: TILE_GAP, margin: -TILE_GAP, padding: TILE_GAP, backgroundColor: colors.page },
  week: { ...FLAT, flexDirection: 'row', gap: TILE_GAP },
  day: { flex: 1, height: 50 },
}));
