import type { Effect, SignEffect } from '@gut-diary/core/evidence/treatments/effect';
import { effectSentence, signFigure, signLabel } from '@gut-diary/core/evidence/treatments/messages';
import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { Chart } from './charts/Chart';
import { Inline, Stack } from './Stack';
import { Statistic } from './Statistic';
import { Text } from './Text';
import { useColors } from './theme';

const MOST_SIGNS = 4;

/** Before and after a change of treatment: one sentence, the leading sign's days, and a line for each sign. */
export function EffectCard({ effect, caveats }: { effect: Effect; caveats?: (string | false)[] }) {
  // Harder and looser stools share one figure.
  const signs = effect.signs.filter(
    (sign, place, all) => all.findIndex((other) => signLabel(other) === signLabel(sign)) === place,
  );
  const method = [
    t`People start treatments when they are at their worst, and bad spells pass by themselves. So the four weeks after are held against your calm weeks of the half year before. The figures are for the four weeks on each side.`,
    t`A diary cannot prove what caused a change.`,
  ];
  return (
    <Statistic sentence={effectSentence(effect)} method={method} caveats={caveats}>
      {signs[0] && <Days sign={signs[0]} />}
      {signs.slice(0, Math.max(MOST_SIGNS, signs.filter(({ shift }) => shift).length)).map((sign) => {
        const [label, before, after] = [signLabel(sign), signFigure(sign, sign.before), signFigure(sign, sign.after)];
        return (
          <Inline
            key={sign.change}
            spread
            wrap
            accessible
            role="img"
            aria-label={t`${label}: ${before} before, ${after} after`}
          >
            <Text variant="small">{label}</Text>
            <Text variant={sign.shift ? 'label' : 'small'}>{`${before} → ${after}`}</Text>
          </Inline>
        );
      })}
    </Statistic>
  );
}

function Days({ sign }: { sign: SignEffect }) {
  const colors = useColors();
  const { before, after } = sign.days;
  const top = sign.unit === 'type' ? 7 : Math.max(1, ...[...before, ...after].map(Number));
  const [heights, none] = [(days: typeof before) => days.map((day) => (day ?? 0) / top), () => 0];
  const layers = [
    { color: colors.outline, values: [...heights(before), ...after.map(none)] },
    { color: colors.accent, values: [...before.map(none), ...heights(after)] },
  ];
  return (
    <Stack gap="xs" aria-hidden>
      <Text variant="caption" color="muted">
        {signLabel(sign)}
      </Text>
      <View pointerEvents="none" style={[styles.plot, { borderColor: colors.outline }]}>
        <Chart name="StackedBars" layers={layers} />
      </View>
      <Inline gap="none">
        <Text variant="caption" color="muted" center style={{ flex: before.length }}>
          {t`Before`}
        </Text>
        <Text variant="caption" color="accent" center style={{ flex: Math.max(7, after.length) }}>
          {t`After`}
        </Text>
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ plot: { height: 72, borderBottomWidth: 1 } });
