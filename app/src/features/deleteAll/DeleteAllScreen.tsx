import { SYNC_KEY, type SyncState } from '@gut-diary/core/sync/state';
import { t } from '@lingui/core/macro';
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
      <Screen title={t`Delete all`}>
        <Notice
          title={t`You are in the sample diary`}
          text={t`Delete all removes your own diary, so leave the sample first.`}
        />
      </Screen>
    );

  if (outcome === 'deleted' || outcome === 'deletedWithCloud') {
    const cloudText = sync
      ? t`Nothing of it is left on this device. The copy in your cloud goes as soon as the cloud can be reached.`
      : t`Nothing of it is left on this device or in your cloud. Your other devices are emptied at their next sync.`;
    return (
      <Screen title={t`Delete all`} footer={<Button large label={t`Done`} onPress={goBack} />}>
        <EmptyState
          announced
          icon={CircleCheck}
          title={t`Your diary has been deleted`}
          text={outcome === 'deleted' ? t`Nothing of it is left on this device.` : cloudText}
        >
          {sync?.problem && (
            <Button kind="secondary" label={t`See sync`} onPress={() => router.replace('/settings/sync')} />
          )}
        </EmptyState>
        {isOnGroupServer ? (
          <Notice
            announced
            tone="caution"
            title={t`Your posts are still on the group server`}
            text={t`They are erased, with your nickname and counts, as soon as the app can reach it. Until then, members can read them, and the app must stay installed.`}
          />
        ) : (
          wasOnGroupServer && (
            <Notice
              announced
              tone="good"
              text={t`Your nickname, posts and counts have been erased from the group server.`}
            />
          )
        )}
      </Screen>
    );
  }

  const word = t({ message: 'DELETE', comment: 'Typed to confirm. It must be in capitals.' });
  const footer = (
    <>
      <Field
        label={t`Type ${word} to confirm`}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
        error={outcome && t`Not everything could be deleted. Check that there is free storage, then try again.`}
      />
      <Button
        large
        kind="danger"
        label={t`Delete everything`}
        disabled={typed.trim().toUpperCase() !== word}
        onPress={confirm}
      />
    </>
  );
  return (
    <Screen title={t`Delete all`} footer={footer}>
      <Notice
        tone="caution"
        title={t`This cannot be undone`}
        text={t`To keep a copy, make a backup first and keep its recovery code.`}
      />
      <Section
        title={t`What is deleted`}
        note={t`Backups, reports and CSV files that you saved elsewhere stay. A subscription goes on until you cancel it in the store.`}
      >
        <List>
          <Row
            icon={Smartphone}
            title={t`On this device`}
            detail={t`Every entry, food, medicine, test and setting, and the recovery code`}
          />
          {sync && sync.mode !== 'off' && (
            <Row
              icon={Cloud}
              title={t`In your cloud`}
              detail={t`The synced copy. Your other devices are emptied at their next sync`}
            />
          )}
          <Row
            icon={Users}
            title={t`In groups`}
            detail={t`You leave every group, and your posts and counts are erased`}
          />
        </List>
      </Section>
      {sync?.mode === 'off' && (
        <Notice
          title={t`Sync is off`}
          text={t`The copy in your cloud and your other devices will stay as they are. To delete those too, turn sync on first.`}
        />
      )}
      <Button kind="secondary" label={t`Make a backup`} onPress={() => router.navigate('/settings/backup')} />
    </Screen>
  );
}
