import type { Side } from '@gut-diary/core/evidence/foodTests/sides';
import type { Verdict } from '@gut-diary/core/evidence/foodTests/verdict';
import { StyleSheet } from 'react-native';
import { foodTest } from '@/text/foodTest';
import { formatNumber, formatPercent } from '@/text/format';
import { Card, Section } from '@/ui/Card';
import { Inline } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useLargeText } from '@/ui/textScale';

const text = foodTest.result;

const FIGURES = Object.keys(text.rows) as (keyof Side)[];

function shown(side: Side, figure: keyof Side): string {
  const value = side[figure];
  return value === null ? text.none : figure === 'painShare' ? formatPercent(value) : formatNumber(value);
}

export function SideBySide({ verdict, note }: { verdict: Verdict; note: string }) {
  const isLarge = useLargeText();
  const column = [styles.figure, isLarge && styles.half];
  return (
    <Section title={text.figures} note={note}>
      <Card>
        <Inline aria-hidden style={styles.head}>
          {[text.with, foodTest.days.without].map((name) => (
            <Text key={name} variant="label" color="muted" style={column}>
              {name}
            </Text>
          ))}
        </Inline>
        {FIGURES.map((figure) => {
          const [withFood, without] = [shown(verdict.withFood, figure), shown(verdict.without, figure)];
          return (
            <Inline
              key={figure}
              wrap={isLarge}
              accessible
              role="group"
              aria-label={text.rowSpoken(text.rows[figure], withFood, without)}
            >
              <Text style={isLarge ? styles.nameAbove : styles.name}>{text.rows[figure]}</Text>
              <Text variant="strong" style={column}>
                {withFood}
              </Text>
              <Text style={column}>{without}</Text>
            </Inline>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  head: { justifyContent: 'flex-end' },
  name: { flex: 1 },
  nameAbove: { width: '100%' },
  half: { flex: 1 },
  figure: { width: '24%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
