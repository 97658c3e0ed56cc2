import { SYNC_KEY, type SyncState } from '@gut-diary/core/sync/state';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useIsSample, useOwnDiary } from '@/state/diary';
import { IN_USE_KEY } from '@/state/groups/device';
import { useLocal } from '@/state/query';
import { deleteEverything } from '@/state/wipe';
import { common } from '@/text/common';
import { deleteAll as text } from '@/text/deleteAll';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { Field } from '@/ui/Field';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/States';

export function DeleteAllScreen() {
  const own = useOwnDiary();
  const isSample = useIsSample();
  const sync = useLocal<SyncState>(own, SYNC_KEY).data;
  const isOnGroupServer = Boolean(useLocal<boolean>(own, IN_USE_KEY).data);
  const [wasOnGroupServer, setWasOnGroupServer] = useState(false);
  if (isOnGroupServer && !wasOnGroupServer) setWasOnGroupServer(true);
  const [typed, setTyped] = useState('');
  const [outcome, setOutcome] = useState<'failed' | 'deleted' | 'deletedWithCloud'>();

  async function confirm() {
    const done = sync && sync.mode !== 'off' ? 'deletedWithCloud' : 'deleted';
    await deleteEverything(own).then(
      () => setOutcome(done),
      () => setOutcome('failed'),
    );
  }

  if (isSample)
    return (
      <Screen title={text.title}>
        <Notice {...text.inSample} />
      </Screen>
    );

  if (outcome === 'deleted' || outcome === 'deletedWithCloud') {
    const cloudText = sync ? text.done.cloudPending : text.done.cloudDone;
    return (
      <Screen title={text.title} footer={<Button large label={common.done} onPress={goBack} />}>
        <EmptyState
          announced
          icon={CircleCheck}
          title={text.done.title}
          text={outcome === 'deleted' ? text.done.text : cloudText}
        >
          {sync?.problem && (
            <Button kind="secondary" label={text.done.seeSync} onPress={() => router.replace('/settings/sync')} />
          )}
        </EmptyState>
        {isOnGroupServer ? (
          <Notice announced tone="caution" {...text.done.groupsPending} />
        ) : (
          wasOnGroupServer && <Notice announced tone="good" text={text.done.groupsDone} />
        )}
      </Screen>
    );
  }

  const footer = (
    <>
      <Field
        label={text.field}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
        error={outcome && text.failed}
      />
      <Button
        large
        kind="danger"
        label={text.confirm}
        disabled={typed.trim().toUpperCase() !== text.word}
        onPress={confirm}
      />
    </>
  );
  return (
    <Screen title={text.title} footer={footer}>
      <Notice tone="caution" {...text.warning} />
      <Section title={text.goes} note={text.stays}>
        <List>
          <Row icon={Smartphone} {...text.device} />
          {sync && sync.mode !== 'off' && <Row icon={Cloud} {...text.cloud} />}
          <Row icon={Users} {...text.groups} />
        </List>
      </Section>
      {sync?.mode === 'off' && <Notice {...text.syncOff} />}
      <Button kind="secondary" label={text.makeBackup} onPress={() => router.navigate('/settings/backup')} />
    </Screen>
  );
}
