import { columnName } from '@gut-diary/core/files/import/messages';
import { COLUMN_USES, type ColumnUse, type ColumnUses, type Question } from '@gut-diary/core/files/import/questions';
import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Chip';
import { List, Row, SwitchRow } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { Stack } from '@/ui/Stack';
import { Heading, Text } from '@/ui/Text';
import { ShortList } from './ShortList';
import type { Asked, Import } from './useImport';

type Columns = Extract<Question, { topic: 'columns' }>;

const EXAMPLE_LENGTH = 30;

const examplesOf = ({ examples }: Columns['columns'][number]) =>
  examples
    .map((text) => (text.length > EXAMPLE_LENGTH ? `${text.slice(0, EXAMPLE_LENGTH)}…` : text).replace(/\s+/g, ' '))
    .join(' · ');

const namesOfUses = (): Record<ColumnUse | 'detail', string> => ({
  food: t`Foods`,
  bristol: t`Bristol type`,
  count: t`Number of stools`,
  stool: t`A stool, where filled`,
  symptom: t`Symptom`,
  severity: t`How strong`,
  medicine: t`Medicines`,
  note: t`Notes`,
  kind: t`Kind of entry`,
  person: t`Whose row`,
  unused: t`Not imported`,
  detail: t({ message: 'A detail', comment: 'Of an entry, such as blood' }),
});

/** Lets the user say what each column of a spreadsheet holds. */
export function ColumnsStep({ flow, step, question }: { flow: Import; step: Asked; question: Columns }) {
  const sheet = useRef<SheetHandle>(null);
  const [open, setOpen] = useState<Columns['columns'][number] | null>(null);
  const { answer = { uses: {} }, columns } = question;
  const names = namesOfUses();
  const change = (changed: Partial<ColumnUses>) =>
    flow.revise(step, { ...question, answer: { ...answer, ...changed } });

  const footer = (
    <>
      <Button large label={t`Continue`} onPress={() => flow.answer(step, answer)} />
      <Button kind="quiet" label={t`Cancel`} onPress={() => flow.leaveQuestion(step)} />
    </>
  );
  return (
    <Screen title={t`Import`} footer={footer}>
      {flow.problem ? <Notice tone="danger" text={flow.problem} /> : null}
      <Stack gap="xs">
        <Heading announced>{t`What does each column hold?`}</Heading>
        <Text color="muted">{question.file}</Text>
      </Stack>
      {columns.length > 0 && (
        <ShortList items={columns} first={30}>
          {(column) => (
            <Row
              key={column.number}
              title={columnName(column)}
              detail={examplesOf(column)}
              value={names[answer.uses[column.number] ?? column.use]}
              onPress={() => setOpen(column)}
            />
          )}
        </ShortList>
      )}
      {!question.hasStools && (
        <List>
          <SwitchRow
            title={t`Each row is a stool`}
            detail={t`For a list of times with no types`}
            on={answer.areRowsStools === true}
            onChange={(areRowsStools) => change({ areRowsStools })}
          />
        </List>
      )}
      {open && (
        <Sheet ref={sheet} title={columnName(open)} onClose={() => setOpen(null)}>
          <Text color="muted">{examplesOf(open)}</Text>
          <Choice
            label={t`This column holds`}
            options={[...(open.use === 'detail' ? [open.use] : []), ...COLUMN_USES].map((use) => ({
              value: use,
              label: names[use],
            }))}
            value={answer.uses[open.number] ?? open.use}
            onChange={(use) => {
              change({ uses: { ...answer.uses, [open.number]: use === 'detail' ? undefined : use } });
              sheet.current?.close();
            }}
          />
        </Sheet>
      )}
    </Screen>
  );
}
