import type { PastImport } from '@gut-diary/core/files/import/history';
import { MAX_MEGABYTES } from '@gut-diary/core/files/import/problems';
import { monthOf } from '@gut-diary/core/time/month';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileDown from 'lucide-react-native/icons/file-down';
import { useState } from 'react';
import { useToday } from '@/state/clock';
import { useIsSample } from '@/state/diary';
import { common } from '@/text/common';
import { importText as text, spanText } from '@/text/data';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { EmptyState, ProgressBar } from '@/ui/States';
import { Heading, Text } from '@/ui/Text';
import { History, UndoSheet } from './History';
import { PreviewStep } from './PreviewStep';
import { QuestionStep } from './QuestionStep';
import { SampleNotice } from './SampleNotice';
import { useImport, type Import } from './useImport';

export function ImportScreen() {
  const flow = useImport();
  const { step, work } = flow;
  if (useIsSample()) return <SampleNotice title={text.title} />;
  if (work)
    return (
      <Screen title={text.title} footer={<Button kind="secondary" label={common.cancel} onPress={flow.cancel} />}>
        <Heading announced>{work.label}</Heading>
        <ProgressBar label={work.label} value={work.progress} />
      </Screen>
    );
  if (step.name === 'question') return <QuestionStep flow={flow} step={step} />;
  if (step.name === 'preview') return <PreviewStep flow={flow} preview={step} />;
  return step.name === 'done' ? <Done result={step.result} onUndone={flow.restart} /> : <Start flow={flow} />;
}

function Start({ flow }: { flow: Import }) {
  // Not awaited: some browsers never say that the picker was closed, and the button would stay busy.
  const choose = <Button large icon={FileDown} label={text.start.choose} onPress={() => void flow.choose()} />;
  return (
    <Screen title={text.title} footer={choose}>
      {flow.problem ? <Notice tone="danger" title={text.refused} text={flow.problem} /> : null}
      <Stack gap="s">
        <Heading>{text.start.heading}</Heading>
        <Text color="muted">{text.start.body}</Text>
      </Stack>
      <List>
        <Row icon={Archive} {...text.start.restore} onPress={() => router.navigate('/settings/backup')} />
      </List>
      <History />
      <Section title={text.start.accepted} note={text.start.limit(MAX_MEGABYTES)}>
        <List>
          {text.start.sources.map(([title = '', detail]) => (
            <Row key={title} title={title} detail={detail} />
          ))}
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
      <Button large label={text.done.see} onPress={showCalendar} />
      <Button kind="quiet" label={text.done.undo} onPress={() => setIsUndoing(true)} />
    </>
  );
  return (
    <Screen title={text.title} footer={footer}>
      <EmptyState announced icon={CircleCheck} title={text.done.heading(count)} text={span ? spanText(span) : ''} />
      {isUndoing && <UndoSheet past={result} onUndone={onUndone} onClose={() => setIsUndoing(false)} />}
    </Screen>
  );
}
