import { delayLabel } from '@gut-diary/core/evidence/counts/messages';
import { countedWords } from '@gut-diary/core/evidence/signs/words';
import type { Course } from '@gut-diary/core/evidence/triggers/detail';
import { rateRange, shareOf, wilson, type Tally } from '@gut-diary/core/evidence/stats/proportions';
import { formatDecimal, formatNumber } from '@gut-diary/core/text/format';
import { plural, t } from '@lingui/core/macro';
import { View } from 'react-native';
import { Card, Section } from '@/ui/Card';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { themed } from '@/ui/theme';
import { shareText } from './words';

const HEIGHT = 140;

/** A symptom by the time since eating, against a line at the usual level. */
export function CourseChart({ course }: { course: Course }) {
  const counted = course.measure ? countedWords(course.measure) : t`Abnormal entries`;
  return (
    <Section
      title={course.unit === 'hours' ? t`Hours after eating` : t`Days after eating`}
      note={
        course.isCount
          ? t`${counted}, as a number an hour. The thin lines show how far chance could move each bar.`
          : t`${counted}, as a share of all. The thin lines show how far chance could move each bar.`
      }
    >
      <Card>
        <Plot {...course} />
      </Card>
    </Section>
  );
}

const rateText = (tally: Tally) => (tally.of ? formatDecimal(shareOf(tally)) : '–');

function spokenStep(step: Course['steps'][number], isCount: boolean): string {
  const [delay, count, all] = [delayLabel(step), formatNumber(step.count), step.of];
  return isCount
    ? plural(all, { one: `${delay}: ${count} in # hour`, other: `${delay}: ${count} in # hours` })
    : t`${delay}: ${count} of ${all}`;
}

function Plot({ steps, usual, isCount }: Course) {
  const styles = useStyles();
  const [rangeOf, figure] = isCount ? [rateRange, rateText] : [wilson, shareText];
  const top = Math.max(shareOf(usual), 0.2, ...steps.map((step) => (step.of ? rangeOf(step).high : 0)));
  const height = (share: number) => (share / top) * HEIGHT;
  const level = figure(usual);
  const usualText = t`Your usual level: ${level}`;
  const spoken = [...steps.map((step) => spokenStep(step, isCount)), usualText];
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
              {step.unit === 'hours' ? `${formatNumber(step.from)}–${formatNumber(step.to)}` : delayLabel(step)}
            </Text>
          </Stack>
        ))}
      </Inline>
      <Inline>
        <View style={[styles.usual, styles.key]} />
        <Text variant="small" color="muted" style={{ flexShrink: 1 }}>
          {usualText}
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
