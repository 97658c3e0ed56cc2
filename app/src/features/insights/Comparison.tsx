import { shareOf, type Tally } from '@gut-diary/core/evidence/stats/proportions';
import { View } from 'react-native';
import { insights } from '@/text/insights';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { radius, themed } from '@/ui/theme';

type Side = [label: string, tally: Tally];

interface Props {
  sentence: string;
  sides: [Side, Side];
  /** The tallies are numbers of entries, and not shares. */
  isCount?: boolean;
}

/** Two shares as bars, under the sentence that gives them in full. Screen readers get the sentence. */
export function Comparison({ sentence, sides, isCount }: Props) {
  const styles = useStyles();
  const full = (isCount && Math.max(...sides.map(([, tally]) => shareOf(tally)))) || 1;
  return (
    <Stack gap="s">
      <Text variant="small" color="muted">
        {sentence}
      </Text>
      <Stack gap="xs" aria-hidden>
        {sides.map(([label, tally], index) => (
          <Inline key={label}>
            <Text variant="small" style={styles.label}>
              {label}
            </Text>
            <View style={styles.track}>
              <View style={[styles.bar, index > 0 && styles.other, { width: `${(100 * shareOf(tally)) / full}%` }]} />
            </View>
            <Text variant="label" style={styles.share}>
              {isCount ? insights.count(tally) : insights.share(tally)}
            </Text>
          </Inline>
        ))}
      </Stack>
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  label: { width: '36%', maxWidth: 110 },
  track: { flex: 1, height: 10, borderRadius: radius.round, backgroundColor: colors.sunken, overflow: 'hidden' },
  bar: { height: 10, borderRadius: radius.round, backgroundColor: colors.accent },
  other: { backgroundColor: colors.outline },
  share: { minWidth: 42, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
