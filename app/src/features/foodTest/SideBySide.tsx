import type { Comparison } from '@gut-diary/core/evidence/counts/compare';
import { countedWords } from '@gut-diary/core/evidence/signs/words';
import { StyleSheet } from 'react-native';
import { delayLabel } from '@/text/delay';
import { foodTest } from '@/text/foodTest';
import { Card, Section } from '@/ui/Card';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useLargeText } from '@/ui/textScale';

const text = foodTest.result;

/** The counts that a verdict rests on. */
export function SideBySide({ figures, watched }: { figures: Comparison[]; watched: string }) {
  const isLarge = useLargeText();
  if (!figures.length) return null;
  const column = [styles.figure, isLarge && styles.half];
  const notes = [
    figures.some(({ delay }) => delay) ? text.atDelay : text.overPeriods,
    figures.some(({ isCount }) => isCount) && text.countsNote,
    watched,
  ];
  return (
    <Section title={text.figures} note={notes.filter(Boolean).join(' ')}>
      <Card>
        <Inline aria-hidden style={styles.head}>
          {[text.with, foodTest.days.without].map((name) => (
            <Text key={name} variant="label" color="muted" style={column}>
              {name}
            </Text>
          ))}
        </Inline>
        {figures.map((figure) => {
          const { change, delay, isCount } = figure;
          const [name, when] = [countedWords(figure), delay && delayLabel(delay)];
          const [withFood, without] = [text.figure(figure.withIt, isCount), text.figure(figure.without, isCount)];
          return (
            <Inline
              key={change}
              wrap={isLarge}
              accessible
              role="group"
              aria-label={text.rowSpoken([name, when].filter(Boolean).join(', '), withFood, without)}
            >
              <Stack gap="none" style={isLarge ? styles.nameAbove : styles.name}>
                <Text>{name}</Text>
                {when ? (
                  <Text variant="small" color="muted">
                    {when}
                  </Text>
                ) : null}
              </Stack>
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
