import type { Side } from '@gut-diary/core/foodTest/sides';
import type { Verdict } from '@gut-diary/core/foodTest/verdict';
import { StyleSheet } from 'react-native';
import { foodTest } from '@/text/foodTest';
import { formatNumber, formatPercent } from '@/text/format';
import { Card, Section } from '@/ui/Card';
import { Inline } from '@/ui/Stack';
import { Text } from '@/ui/Text';

const text = foodTest.result;

const FIGURES = Object.keys(text.rows) as (keyof Side)[];

function shown(side: Side, figure: keyof Side): string {
  const value = side[figure];
  return value === null ? text.none : figure === 'painShare' ? formatPercent(value) : formatNumber(value);
}

export function SideBySide({ verdict, note }: { verdict: Verdict; note: string }) {
  return (
    <Section title={text.figures} note={note}>
      <Card>
        <Inline aria-hidden style={styles.head}>
          {[text.with, foodTest.days.without].map((name) => (
            <Text key={name} variant="label" color="muted" style={styles.figure}>
              {name}
            </Text>
          ))}
        </Inline>
        {FIGURES.map((figure) => {
          const [withFood, without] = [shown(verdict.withFood, figure), shown(verdict.without, figure)];
          return (
            <Inline
              key={figure}
              accessible
              role="group"
              aria-label={text.rowSpoken(text.rows[figure], withFood, without)}
            >
              <Text style={styles.name}>{text.rows[figure]}</Text>
              <Text variant="strong" style={styles.figure}>
                {withFood}
              </Text>
              <Text style={styles.figure}>{without}</Text>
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
  figure: { width: '24%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
