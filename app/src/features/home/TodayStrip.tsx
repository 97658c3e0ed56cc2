import type { TimedRecord } from '@gut-diary/core/diary/records/types';
import { isUntimed, stretchesOf } from '@gut-diary/core/diary/timeline';
import { formatTime } from '@gut-diary/core/text/format';
import { useWindowDimensions, View } from 'react-native';
import { EntryPicture } from '@/ui/EntryPicture';
import { Text } from '@/ui/Text';
import { FRAME_WIDTH, space, themed } from '@/ui/theme';

export const STRIP_HEIGHT = 58;

const PICTURE = 34;

/** Room for "10:30 AM". */
const STOP_WIDTH = 54;

/** The latest of today's entries in a row, with one picture for a meal. It lies over the foot of its parent. */
export function TodayStrip({ timed }: { timed: TimedRecord[] }) {
  const styles = useStyles();
  const room = Math.floor((Math.min(useWindowDimensions().width, FRAME_WIDTH) - 2 * space.l - space.xl) / STOP_WIDTH);
  const all = stretchesOf(timed).flatMap(({ eaten, after }) => [...eaten.slice(0, 1), ...after]);
  const shown = all.slice(all.length > room ? 1 - room : 0);
  const earlier = all.length - shown.length;
  return (
    <View aria-hidden style={styles.strip}>
      <View style={styles.line} />
      {earlier > 0 && (
        <View style={styles.stop}>
          <View style={styles.earlier}>
            <Text variant="caption" color="muted" maxFontSizeMultiplier={1}>{`+${earlier}`}</Text>
          </View>
        </View>
      )}
      {shown.map((record) => (
        <View key={record.id} style={styles.stop}>
          <EntryPicture record={record} size={PICTURE} />
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1} style={styles.time}>
            {isUntimed(record) ? '' : formatTime(record)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  strip: {
    pointerEvents: 'none',
    position: 'absolute',
    left: -10,
    right: 0,
    bottom: 0,
    height: STRIP_HEIGHT - 6,
    flexDirection: 'row',
  },
  line: {
    position: 'absolute',
    left: STOP_WIDTH / 2,
    right: 0,
    top: PICTURE / 2 - 1,
    height: 2,
    backgroundColor: colors.rule,
  },
  stop: { width: STOP_WIDTH, alignItems: 'center', gap: 2 },
  earlier: {
    width: PICTURE,
    height: PICTURE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PICTURE / 2,
    borderWidth: 2,
    borderColor: colors.rule,
    backgroundColor: colors.card,
  },
  time: { fontSize: 11 },
}));
