import type { FactorId } from '@gut-diary/core/evidence/circumstances';
import { factorName, factorSentence } from '@gut-diary/core/evidence/triggers/messages';
import { standsOut, type Factor } from '@gut-diary/core/evidence/triggers/result';
import { t } from '@lingui/core/macro';
import { Section } from '@/ui/Card';
import { List } from '@/ui/List';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { Comparison } from './Comparison';
import { Rating } from './Rating';

const sidesOf = (id: FactorId): [string, string] =>
  ({
    stress: [t`Higher stress`, t`Lower stress`] as [string, string],
    sleep: [t`Poor night`, t`Other nights`] as [string, string],
    cycle: [t`Around period`, t`Other days`] as [string, string],
  })[id];

/** Stress, sleep and the cycle. */
export function Factors({ factors }: { factors: Factor[] }) {
  if (!factors.length) return null;
  return (
    <Section title={t`Other than food`}>
      <List>
        {factors.map((factor) => {
          const [withIt, without] = sidesOf(factor.id);
          return (
            <Stack key={factor.id} gap="s" style={{ padding: space.l }}>
              <Inline spread wrap>
                <Text variant="strong">{factorName(factor.id)}</Text>
                <Rating evidence={factor.evidence} />
              </Inline>
              <Text variant={standsOut(factor) ? 'body' : 'small'}>{factorSentence(factor)}</Text>
              {standsOut(factor) && (
                <Comparison
                  title={t`Abnormal entries`}
                  sides={[
                    [withIt, factor.withIt],
                    [without, factor.without],
                  ]}
                />
              )}
            </Stack>
          );
        })}
      </List>
    </Section>
  );
}
