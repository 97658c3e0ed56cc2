import type { Course } from '@gut-diary/core/evidence/triggers/detail';
import { rateRange, shareOf, wilson } from '@gut-diary/core/evidence/stats/proportions';
import { View } from 'react-native';
import { insights } from '@/text/insights';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { themed } from '@/ui/theme';

const HEIGHT = 140;

/** A symptom by the time since eating, against a line at the usual level. */
export function CourseChart({ course: { steps, usual, isCount } }: { course: Course }) {
  const styles = useStyles();
  const text = insights.food;
  const [rangeOf, figure] = isCount ? [rateRange, insights.rate] : [wilson, insights.share];
  const top = Math.max(shareOf(usual), 0.2, ...steps.map((step) => (step.of ? rangeOf(step).high : 0)));
  const height = (share: number) => (share / top) * HEIGHT;
  const spoken = [...steps.map((step) => text.stepSpoken(step, isCount)), text.usual(figure(usual))];
  return (
    <Stack gap="s" accessible role="img" aria-label={spoken.join('. ')}>
      <View style={styles.plot}>
        {steps.map((step) => {
          const { low, high } = rangeOf(step);
          return (
            <View key={step.from} style={styles.column}>
              {/* Solid only where chance alone would not explain the rise. */}
              <View style={[styles.bar, low > shareOf(usual) && styles.raised, { height: height(shareOf(step)) }]} />
              {step.of > 0 && <View style={[styles.whisker, { bottom: height(low), height: height(high - low) }]} />}
            </View>
          );
        })}
        <View style={[styles.usual, styles.across, { bottom: height(shareOf(usual)) }]} />
      </View>
      <Inline gap="none">
        {steps.map((step) => (
          <Stack key={step.from} gap="none" grow>
            <Text variant="label" center maxFontSizeMultiplier={1.1}>
              {figure(step)}
            </Text>
            <Text variant="caption" color="muted" center maxFontSizeMultiplier={1.1}>
              {text.step(step)}
            </Text>
          </Stack>
        ))}
      </Inline>
      <Inline>
        <View style={[styles.usual, styles.key]} />
        <Text variant="small" color="muted" style={{ flexShrink: 1 }}>
          {text.usual(figure(usual))}
        </Text>
      </Inline>
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  plot: { height: HEIGHT, flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.outline },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '64%', borderTopLeftRadius: 4, borderTopRightRadius: 4, backgroundColor: colors.rule },
  raised: { backgroundColor: colors.accent },
  whisker: { position: 'absolute', width: 2, backgroundColor: colors.outline },
  usual: { height: 2, backgroundColor: colors.caution },
  across: { position: 'absolute', left: 0, right: 0 },
  key: { width: 20 },
}));
