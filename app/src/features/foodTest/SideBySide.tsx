import type { Comparison } from '@gut-diary/core/evidence/counts/compare';
import { delayLabel } from '@gut-diary/core/evidence/counts/messages';
import { countedWords } from '@gut-diary/core/evidence/signs/words';
import { outOfText } from '@gut-diary/core/figures/messages';
import { formatNumber } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { Card, Section } from '@/ui/Card';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useLargeText } from '@/ui/textScale';
import { withoutLabel } from './titles';

const tallyText = ({ count, of }: Comparison['withIt'], isCount: boolean) =>
  !of ? '–' : isCount ? formatNumber(count) : outOfText(count, of);

/** The counts that a verdict rests on. */
export function SideBySide({ figures, watched }: { figures: Comparison[]; watched: string }) {
  const isLarge = useLargeText();
  if (!figures.length) return null;
  const column = [styles.figure, isLarge && styles.half];
  const notes = [
    figures.some(({ delay }) => delay)
      ? t`Each row counts from the portions, against the same hours on the days without, or all other times if those hold few entries.`
      : t`Each row counts whole days, on the side that they were drawn for.`,
    figures.some(({ isCount }) => isCount) && t`Single numbers cover as many hours on both sides.`,
    watched,
  ];
  return (
    <Section title={t`Side by side`} note={notes.filter(Boolean).join(' ')}>
      <Card>
        <Inline aria-hidden style={styles.head}>
          {[t({ message: 'With', comment: 'The days of a test with its food' }), withoutLabel()].map((name) => (
            <Text key={name} variant="label" color="muted" style={column}>
              {name}
            </Text>
          ))}
        </Inline>
        {figures.map((figure) => {
          const { change, delay, isCount } = figure;
          const [name, when] = [countedWords(figure), delay && delayLabel(delay)];
          const [withFood, without] = [tallyText(figure.withIt, isCount), tallyText(figure.without, isCount)];
          const row = [name, when].filter(Boolean).join(', ');
          return (
            <Inline
              key={change}
              wrap={isLarge}
              accessible
              role="group"
              aria-label={t`${row}: ${withFood} with, ${without} without`}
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
