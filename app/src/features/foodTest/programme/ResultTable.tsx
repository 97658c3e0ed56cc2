import type { Result } from '@gut-diary/core/evidence/foodTests/programme/judge';
import {
  answerWord,
  groupTitle,
  programmeTitle,
  resultSentence,
} from '@gut-diary/core/evidence/foodTests/programme/messages';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useProgrammeResults } from '@/state/programme';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { List } from '@/ui/List';
import { Badge } from '@/ui/Notice';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { PROGRAMME_PATH } from '../links';

const TONES = { fine: 'good', upTo: 'caution', troublesome: 'danger', unsettled: 'info', untested: undefined } as const;

export const ResultTable = ({ table }: { table: readonly Result[] }) => (
  <List>
    {table.map((result) => {
      const [group, word, sentence] = [groupTitle(result.group), answerWord(result), resultSentence(result)];
      return (
        <Stack key={group} role="group" aria-label={group} gap="xs" style={{ padding: space.m, paddingLeft: space.l }}>
          <Inline spread wrap>
            <Text variant="strong">{group}</Text>
            <Badge tone={TONES[result.answer]} text={word} />
          </Inline>
          {sentence ? (
            <Text variant="small" color="muted">
              {sentence}
            </Text>
          ) : null}
        </Stack>
      );
    })}
  </List>
);

/** Beside the trigger list. */
export function ResultsSection() {
  const tried = useProgrammeResults().data?.table.filter(({ answer }) => answer !== 'untested');
  if (!tried?.length) return null;
  return (
    <Section title={programmeTitle()}>
      <ResultTable table={tried} />
      <Button kind="quiet" label={t`Open the programme`} onPress={() => router.navigate(PROGRAMME_PATH)} />
    </Section>
  );
}
