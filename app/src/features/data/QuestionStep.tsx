import { NO_COLUMN, type Question } from '@gut-diary/core/files/import/questions';
import { common } from '@/text/common';
import { importText } from '@/text/data';
import { formatDate } from '@/text/format';
import { Button } from '@/ui/Button';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Heading, Text } from '@/ui/Text';
import type { Import } from './useImport';

const text = importText.question;

export const optionsOf = (question: Question) =>
  question.topic === 'dateOrder'
    ? (['dmy', 'mdy'] as const).map((value) => ({
        value,
        title: text.orders[value],
        detail: formatDate(question.readings[value]),
      }))
    : question.options.map(({ number, name, examples }) => ({
        value: number,
        title: name,
        detail: examples.slice(0, 2).join('\n'),
      }));

export function QuestionStep({ flow, step }: { flow: Import; step: Extract<Import['step'], { name: 'question' }> }) {
  const { question } = step;
  return (
    <Screen title={importText.title} footer={<Button kind="secondary" label={common.cancel} onPress={flow.restart} />}>
      {flow.problem ? <Notice tone="danger" text={flow.problem} /> : null}
      <Stack gap="xs">
        <Heading announced>
          {question.topic === 'dateOrder' ? text.dateOrder(question.example) : text[question.topic]}
        </Heading>
        <Text color="muted">{question.file}</Text>
      </Stack>
      <List>
        {optionsOf(question).map(({ value, title, detail }) => (
          <Row key={value} title={title} detail={detail} onPress={() => flow.answer(step, question, value)} />
        ))}
        {'mayBeNone' in question && question.mayBeNone && (
          <Row title={text.none} onPress={() => flow.answer(step, question, NO_COLUMN)} />
        )}
      </List>
    </Screen>
  );
}
