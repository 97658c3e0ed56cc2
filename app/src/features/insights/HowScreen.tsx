import { EVIDENCE_ORDER } from '@gut-diary/core/evidence/triggers/evidence';
import { COELIAC_TEST_ADVICE, DISCLAIMER } from '@gut-diary/core/evidence/triggers/messages';
import { useProfile } from '@/state/diary';
import { insights } from '@/text/insights';
import { Section } from '@/ui/Card';
import { List } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { Rating } from './Rating';

export function HowScreen() {
  const { title, parts, words, meanings } = insights.how;
  const isCoeliac = useProfile().settings.diagnoses.includes('coeliac');
  return (
    <Screen title={title}>
      {parts.map((part) => (
        <Section key={part.title} title={part.title}>
          <Text>{part.text}</Text>
        </Section>
      ))}
      <Section title={words}>
        <List>
          {EVIDENCE_ORDER.map((evidence) => (
            <Stack key={evidence} gap="xs" style={{ alignItems: 'flex-start', padding: space.m }}>
              <Rating evidence={evidence} />
              <Text variant="small">{meanings[evidence]}</Text>
            </Stack>
          ))}
        </List>
      </Section>
      <Notice text={isCoeliac ? DISCLAIMER : `${DISCLAIMER} ${COELIAC_TEST_ADVICE}`} />
    </Screen>
  );
}
