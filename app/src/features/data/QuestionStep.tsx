import { columnName } from '@gut-diary/core/files/import/messages';
import { NO_COLUMN, type Question } from '@gut-diary/core/files/import/questions';
import { formatDate } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';
import { Button } from '@/ui/Button';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Heading, Text } from '@/ui/Text';
import type { Import } from './useImport';

export const optionsOf = (question: Question) =>
  question.topic === 'dateOrder'
    ? (['dmy', 'mdy'] as const).map((value) => ({
        value,
        title: value === 'dmy' ? t`Day first` : t`Month first`,
        detail: formatDate(question.readings[value]),
      }))
    : question.options.map((column) => ({
        value: column.number,
        title: columnName(column),
        detail: column.examples.slice(0, 2).join('\n'),
      }));

function asking(question: Question): string {
  if (question.topic === 'dateOrder') return t`Which day is ${{ example: question.example }}?`;
  return question.topic === 'timeColumn'
    ? t`Which column says when it happened?`
    : t`Which column holds the Bristol type?`;
}

export function QuestionStep({ flow, step }: { flow: Import; step: Extract<Import['step'], { name: 'question' }> }) {
  const { question } = step;
  return (
    <Screen
      title={t`Import`}
      footer={<Button kind="secondary" label={t`Cancel`} onPress={() => flow.leaveQuestion(step)} />}
    >
      {flow.problem ? <Notice tone="danger" text={flow.problem} /> : null}
      <Stack gap="xs">
        <Heading announced>{asking(question)}</Heading>
        <Text color="muted">{question.file}</Text>
      </Stack>
      <List>
        {optionsOf(question).map(({ value, title, detail }) => (
          <Row key={value} title={title} detail={detail} onPress={() => flow.answer(step, value)} />
        ))}
        {'mayBeNone' in question && question.mayBeNone && (
          <Row title={t`None of these`} onPress={() => flow.answer(step, NO_COLUMN)} />
        )}
      </List>
    </Screen>
  );
}
