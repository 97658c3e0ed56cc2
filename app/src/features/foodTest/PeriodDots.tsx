import type { Verdict } from '@gut-diary/core/evidence/foodTests/verdict';
import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { radius, themed } from '@/ui/theme';
import { withFoodLabel, withoutLabel } from './titles';

const DOT = 12;
const LANE = 52;

const average = (levels: number[]) => levels.reduce((sum, level) => sum + level, 0) / levels.length;

/** One lane of dots for the periods with the food and one for those without, on one scale from better to worse. */
export function PeriodDots({ food, periods }: { food: string; periods: Verdict['periods'] }) {
  const styles = useStyles();
  const levelsOf = (side: boolean) => periods.filter(({ withFood }) => withFood === side).map(({ level }) => level);
  const [withFood, without] = [levelsOf(true), levelsOf(false)];
  if (!withFood.length || !without.length) return null;

  const widest = Math.max(...periods.map(({ level }) => Math.abs(level))) || 1;
  const place = (level: number) => ({ left: `${50 + (46 * level) / widest}%` as const });
  const total = withFood.length;
  const worse = withFood.filter((level) => level > average(without)).length;

  const lane = (name: string, levels: number[], dotStyle: object) => (
    <Stack gap="xs">
      <Text variant="label">{name}</Text>
      <View style={styles.lane}>
        {[...levels]
          .sort((a, b) => a - b)
          .map((level, rank) => (
            // Neighbours take turns in three rows, so that they do not hide each other.
            <View key={rank} style={[styles.dot, dotStyle, place(level), { top: 6 + (rank % 3) * (DOT + 2) }]} />
          ))}
        <View style={[styles.average, place(average(levels))]} />
      </View>
    </Stack>
  );

  return (
    <Stack gap="s">
      <Stack
        accessible
        role="img"
        aria-label={t`${worse} of the ${total} periods with the food had more symptoms than the average period without it.`}
        gap="s"
      >
        {lane(withFoodLabel(food), withFood, styles.withFood)}
        {lane(withoutLabel(), without, styles.without)}
        <Inline spread>
          <Text variant="caption" color="muted">
            {t`Fewer symptoms`}
          </Text>
          <Text variant="caption" color="muted">
            {t`More symptoms`}
          </Text>
        </Inline>
      </Stack>
      <Text variant="small" color="muted">
        {t`Each dot is one period of the test, and each line is their average.`}
      </Text>
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  lane: { height: LANE, borderRadius: radius.s, backgroundColor: colors.sunken },
  dot: { position: 'absolute', width: DOT, height: DOT, marginLeft: -DOT / 2, borderRadius: radius.round },
  withFood: { backgroundColor: colors.accent },
  without: { borderWidth: 1.5, borderColor: colors.muted, backgroundColor: colors.card },
  average: { position: 'absolute', width: 2, height: LANE, marginLeft: -1, backgroundColor: colors.text },
}));
