import { disconnect, ignoreOtherDiaries } from '@gut-diary/core/sync/connect';
import { decide } from '@gut-diary/core/sync/generation';
import { isStuck, type SyncState } from '@gut-diary/core/sync/state';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { showErrorToast } from '@/platform/toast';
import { useNow } from '@/state/clock';
import { useOwnDiary } from '@/state/diary';
import { common } from '@/text/common';
import { sync as text } from '@/text/sync';
import { syncStatus } from '@/text/syncStatus';
import { Button } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { ProgressBar } from '@/ui/States';
import { Text } from '@/ui/Text';
import { Intro } from './Intro';
import { ShowCodeRow } from './RecoveryCode';
import { syncSoon, useSyncing } from './runner';
import type { Setup } from './useSetup';

interface Props {
  state: SyncState;
  setup: Setup;
}

const thenSync = (change: Promise<void>) => change.then(syncSoon, () => showErrorToast(common.saveFailed));

export function SyncStatus({ state, setup, children }: Props & { children: ReactNode }) {
  const own = useOwnDiary();
  const now = useNow();
  const syncing = useSyncing((run) => run.syncing);
  const [asking, setAsking] = useState(false);
  const deleting = state.mode === 'deleting';
  const { action, ...question } = deleting ? text.deleting.giveUp : text.turnOff;

  return (
    <Screen
      title={text.title}
      footer={<Button large label={deleting ? common.tryAgain : text.status.syncNow} onPress={syncSoon} />}
    >
      {deleting ? (
        <Intro icon={CloudOff} title={text.deleting.title} text={text.deleting.text} />
      ) : (
        <Intro
          icon={state.problem || isStuck(state, now) ? CloudAlert : CloudCheck}
          title={text.status.on(state.provider)}
          text={syncing ? text.status.running : syncStatus.lastSynced(state.syncedAt, now)}
        >
          <Progress />
        </Intro>
      )}
      {children ?? <Problem state={state} setup={setup} />}
      {!deleting && <Findings state={state} setup={setup} />}
      <List>
        {!deleting && <ShowCodeRow />}
        <Row icon={CloudOff} title={action} onPress={() => setAsking(true)} />
      </List>
      {!deleting && (
        <Text variant="small" color="muted">
          {text.status.note}
        </Text>
      )}
      {asking && (
        <ConfirmSheet {...question} onConfirm={() => thenSync(disconnect(own))} onClose={() => setAsking(false)} />
      )}
    </Screen>
  );
}

function Progress() {
  const { progress } = useSyncing();
  return progress === null ? null : <ProgressBar label={text.status.running} value={progress} />;
}

function Problem({ state, setup }: Props) {
  const { problem, provider, mode, waitUntil } = state;
  const now = useNow();
  const isMoving = useSyncing(({ progress }) => progress !== null);
  if (!problem) return isStuck(state, now) && !isMoving ? <Notice tone="caution" {...text.stuck} /> : null;
  const words = text.problem(problem, provider);
  if (waitUntil && waitUntil > now) words.text = text.waiting(waitUntil);
  const remedy = mode === 'on' || problem === 'signedOut' ? text.remedies[problem] : undefined;
  const askLogin = problem === 'signedOut' || problem === 'moved';
  return (
    <Notice tone="caution" title={words.title} text={mode === 'on' ? `${words.text} ${text.safe}` : words.text}>
      {remedy && <Button label={remedy} onPress={() => setup.begin(provider, { askLogin })} />}
    </Notice>
  );
}

function Findings({ state, setup }: Props) {
  const { undecided, findings, provider } = state;
  const own = useOwnDiary();
  const keyIds = findings.otherKeyIds;
  return (
    <>
      {undecided.length > 0 && (
        <Notice tone="caution" title={text.undecided.title} text={text.undecided.text(state)}>
          <Button label={text.undecided.keep} onPress={() => thenSync(decide(own, 'keep'))} />
          <Button kind="danger" label={text.undecided.delete} onPress={() => thenSync(decide(own, 'delete'))} />
        </Notice>
      )}
      {findings.damaged > 0 && <Notice tone="danger" {...text.damaged(findings.damaged)} />}
      {findings.tooNew > 0 && <Notice tone="caution" {...text.tooNew} />}
      {keyIds.length > 0 && (
        <Notice title={text.otherDiary.title} text={text.otherDiary.text}>
          <Button label={text.otherDiary.join} onPress={() => setup.begin(provider, { keyIds })} />
          <Button kind="quiet" label={text.otherDiary.ignore} onPress={() => thenSync(ignoreOtherDiaries(own))} />
        </Notice>
      )}
    </>
  );
}
