import type { PastImport } from '@gut-diary/core/files/import/history';
import { sourceName } from '@gut-diary/core/files/import/messages';
import { MAX_MEGABYTES } from '@gut-diary/core/files/import/problems';
import { formatDates } from '@gut-diary/core/text/format';
import { monthOf } from '@gut-diary/core/time/month';
import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileDown from 'lucide-react-native/icons/file-down';
import { useState } from 'react';
import { useToday } from '@/state/clock';
import { useIsSample } from '@/state/diary';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { EmptyState, ProgressBar } from '@/ui/States';
import { Heading, Text } from '@/ui/Text';
import { ColumnsStep } from './ColumnsStep';
import { History, UndoSheet } from './History';
import { PreviewStep } from './PreviewStep';
import { QuestionStep } from './QuestionStep';
import { SampleNotice } from './SampleNotice';
import { useImport, type Import } from './useImport';

const CSV_APPS = ['mySymptoms', 'bearable', 'poopTracker'] as const;

export function ImportScreen() {
  const flow = useImport();
  const { step, work } = flow;
  if (useIsSample()) return <SampleNotice title={t`Import`} />;
  if (work)
    return (
      <Screen title={t`Import`} footer={<Button kind="secondary" label={t`Cancel`} onPress={flow.cancel} />}>
        <Heading announced>{work.label}</Heading>
        <ProgressBar label={work.label} value={work.progress} />
      </Screen>
    );
  if (step.name === 'question' && step.question.topic === 'columns')
    return <ColumnsStep flow={flow} step={step} question={step.question} />;
  if (step.name === 'question') return <QuestionStep flow={flow} step={step} />;
  if (step.name === 'preview') return <PreviewStep flow={flow} preview={step} />;
  return step.name === 'done' ? <Done result={step.result} onUndone={flow.restart} /> : <Start flow={flow} />;
}

function Start({ flow }: { flow: Import }) {
  // Not awaited: some browsers never say that the picker was closed, and the button would stay busy.
  const choose = <Button large icon={FileDown} label={t`Choose files`} onPress={() => void flow.choose()} />;
  return (
    <Screen title={t`Import`} footer={choose}>
      {flow.problem ? <Notice tone="danger" title={t`Nothing was imported`} text={flow.problem} /> : null}
      <Stack gap="s">
        <Heading>{t`Bring your history`}</Heading>
        <Text color="muted">{t`Choose an export from another app, or a spreadsheet of your own. You see what it holds before anything is added, and the file never leaves this device.`}</Text>
      </Stack>
      <List>
        <Row
          icon={Archive}
          title={t`Moving from another device?`}
          detail={t`Restore a Gut Diary backup`}
          onPress={() => router.navigate('/settings/backup')}
        />
      </List>
      <History />
      <Section
        title={t`What can be read`}
        note={t`Up to ${{ megabytes: MAX_MEGABYTES }} MB at a time. Entries that you already have are never added twice.`}
      >
        <List>
          <Row title={t`Your own spreadsheet`} detail={t`CSV, TSV or xlsx, with dates and stools, foods or symptoms`} />
          <Row title={t`Cronometer and other food loggers`} detail={t`The export that lists each food`} />
          <Row title={CSV_APPS.map(sourceName).join(', ')} detail={t`The app’s CSV export`} />
          <Row title={sourceName('caraCare')} detail={t`Its three files, chosen together`} />
          <Row title={sourceName('own')} detail={t`A file from Export CSV`} />
        </List>
      </Section>
    </Screen>
  );
}

function Done({ result, onUndone }: { result: PastImport; onUndone: () => void }) {
  const [isUndoing, setIsUndoing] = useState(false);
  const { span, count } = result;
  const today = useToday();
  const params = span ? { month: monthOf(span.to < today ? span.to : today) } : {};
  const showCalendar = () => router.dismissTo({ pathname: '/', params });
  const footer = (
    <>
      <Button large label={t`See the calendar`} onPress={showCalendar} />
      <Button kind="quiet" label={t`Undo this import`} onPress={() => setIsUndoing(true)} />
    </>
  );
  return (
    <Screen title={t`Import`} footer={footer}>
      <EmptyState
        announced
        icon={CircleCheck}
        title={plural(count, { 0: 'Imported', one: '# entry added', other: '# entries added' })}
        text={span ? formatDates(span) : ''}
      />
      {isUndoing && <UndoSheet past={result} onUndone={onUndone} onClose={() => setIsUndoing(false)} />}
    </Screen>
  );
}
