import type { Link } from '@gut-diary/core/evidence/counts/link';
import { countedWords } from '@gut-diary/core/evidence/signs/words';
import { shareOf, type Tally } from '@gut-diary/core/evidence/stats/proportions';
import { formatNumber } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { radius, themed } from '@/ui/theme';
import { shareText } from './words';

type Side = [label: string, tally: Tally];

export interface Bars {
  /** What is counted. */
  title: string;
  sides: [Side, Side];
  /** The tallies are numbers of entries, and not shares. */
  isCount?: boolean;
}

export const barsOf = ([first]: Link): Bars => ({
  title: countedWords(first),
  isCount: first.isCount,
  sides: [
    [t`After it`, first.withIt],
    [first.isCount ? t`Without it` : t`Other times`, first.without],
  ],
});

const figureOf = (tally: Tally, isCount?: boolean) => (isCount ? formatNumber(tally.count) : shareText(tally));

/** A button's name has to hold all the words that it shows, for those who use voice control. */
export const spokenBars = ({ title, sides, isCount }: Bars): string =>
  `${title}: ${sides.map(([label, tally]) => `${label} ${figureOf(tally, isCount)}`).join(', ')}.`;

export function Comparison({ title, sides, isCount }: Bars) {
  const styles = useStyles();
  const full = (isCount && Math.max(...sides.map(([, tally]) => shareOf(tally)))) || 1;
  return (
    <Stack gap="xs">
      <Text variant="label" color="muted">
        {title}
      </Text>
      {sides.map(([label, tally], index) => (
        <Inline key={label}>
          <Text variant="small" style={styles.label}>
            {label}
          </Text>
          <View style={styles.track}>
            <View style={[styles.bar, index > 0 && styles.other, { width: `${(100 * shareOf(tally)) / full}%` }]} />
          </View>
          <Text variant="label" style={styles.share}>
            {figureOf(tally, isCount)}
          </Text>
        </Inline>
      ))}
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
