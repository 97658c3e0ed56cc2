import { columnName } from '@gut-diary/core/files/import/messages';
import { EVERYONE, NO_COLUMN, type Question } from '@gut-diary/core/files/import/questions';
import { formatDate } from '@gut-diary/core/text/format';
import { plural, t } from '@lingui/core/macro';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Heading, Text } from '@/ui/Text';
import { ShortList } from './ShortList';
import type { Asked, Import } from './useImport';

function optionsOf(question: Question): { value: string | number; title: string; detail?: string }[] {
  switch (question.topic) {
    case 'dateOrder':
      return (['dmy', 'mdy'] as const).map((value) => ({
        value,
        title: value === 'dmy' ? t`Day first` : t`Month first`,
        detail: formatDate(question.readings[value]),
      }));
    case 'person':
      return question.people.map(({ name, rows }) => ({
        value: name,
        title: name,
        detail: plural({ count: rows }, { one: '# row', other: '# rows' }),
      }));
    case 'columns':
      return [];
    default:
      return question.options.map((column) => ({
        value: column.number,
        title: columnName(column),
        detail: column.examples.slice(0, 2).join('\n'),
      }));
  }
}

export function answerText(question: Question, withFile: boolean): string {
  if (question.topic === 'columns') return withFile ? question.file : t`See or change what each holds`;
  const chosen = optionsOf(question).find(({ value }) => value === question.answer);
  return chosen?.title ?? (question.topic === 'person' ? t`All of them` : t`No column`);
}

function asking(question: Question): string {
  if (question.topic === 'dateOrder') return t`Which day is ${{ example: question.example }}?`;
  if (question.topic === 'person') return t`Whose rows should be imported?`;
  return question.topic === 'timeColumn'
    ? t`Which column says when it happened?`
    : t`Which column holds the Bristol type?`;
}

export function QuestionStep({ flow, step }: { flow: Import; step: Asked }) {
  const { question } = step;
  const options = optionsOf(question);
  if (question.topic === 'person') options.push({ value: EVERYONE, title: t`All of them` });
  if ('mayBeNone' in question && question.mayBeNone) options.push({ value: NO_COLUMN, title: t`None of these` });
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
      <ShortList items={options} first={30}>
        {({ value, title, detail }) => (
          <Row key={value} title={title} detail={detail} onPress={() => flow.answer(step, value)} />
        )}
      </ShortList>
    </Screen>
  );
}
