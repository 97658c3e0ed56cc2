import { EVIDENCE_ORDER } from '@gut-diary/core/evidence/triggers/evidence';
import { coeliacTestAdvice, disclaimer } from '@gut-diary/core/evidence/triggers/messages';
import { t } from '@lingui/core/macro';
import { useProfile } from '@/state/diary';
import { Section } from '@/ui/Card';
import { List } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { SourcesLink } from '@/ui/SourcesLink';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { Rating } from './Rating';
import { sentences } from './words';

const Part = ({ title, text }: { title: string; text: string }) => (
  <Section title={title}>
    <Text>{text}</Text>
  </Section>
);

export function HowScreen() {
  const isCoeliac = useProfile().settings.diagnoses.includes('coeliac');
  const meanings = {
    likely: t`The pattern would be hard to get by chance.`,
    possible: t`There is a pattern, and it could still be chance.`,
    unclear: t`Your diary cannot tell yet. This is the usual answer at first.`,
    unlikely: t`Your diary speaks against a clear effect at your usual amounts. It says nothing of allergy or coeliac disease.`,
  };
  return (
    <Screen title={t`How this works`}>
      <Part
        title={t`It compares you with yourself`}
        text={t`For each food, it looks at your stools, gas, symptoms and check-ins in the two days after you had it, and compares them with other times. Any one sign is enough. It uses your last 12 months, and runs on this device.`}
      />
      <Part
        title={t`It looks inside your meals`}
        text={t`A meal that you type is read as its usual ingredients, and those as what they bring, such as the fructans of onion and garlic. When such foods agree, what they share is named. When only one of them stands out, that one is.`}
      />
      <Part
        title={t`It allows for what misleads`}
        text={t`Mornings, any full meal, stress, poor sleep, flares, periods and medicines all move symptoms, so they are allowed for first. Foods that you eat together compete for the blame. A food noted after a bad event counts for less than one logged when you had it.`}
      />
      <Part
        title={t`It can be wrong`}
        text={t`It has been measured only on simulated diaries. Of those with no trigger, fewer than 1 in 20 had a food called likely. Real triggers are often missed at first: a third to a half were found after two months. A diary shows what goes together; a food test is the way to check a cause.`}
      />
      <Part
        title={t`What helps`}
        text={t`Log foods when you have them, on good days too. Have a suspect food on some days and not on others. Leave out days of illness or travel.`}
      />
      <Section title={t`The four ratings`}>
        <List>
          {EVIDENCE_ORDER.map((evidence) => (
            <Stack key={evidence} gap="xs" style={{ alignItems: 'flex-start', padding: space.m }}>
              <Rating evidence={evidence} />
              <Text variant="small">{meanings[evidence]}</Text>
            </Stack>
          ))}
        </List>
      </Section>
      <Notice text={sentences(disclaimer(), !isCoeliac && coeliacTestAdvice())} />
      <SourcesLink />
    </Screen>
  );
}
