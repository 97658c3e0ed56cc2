import { dueReminder, REMINDED_KEY, type Reminder } from '@gut-diary/core/files/backup/reminder';
import type { Writer } from '@gut-diary/core/diary/store/writer';
import { changeSyncState } from '@gut-diary/core/sync/state';
import { t } from '@lingui/core/macro';
import { router, useFocusEffect } from 'expo-router';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import { useCallback, useState } from 'react';
import { showErrorToast } from '@/platform/toast';
import { useToday } from '@/state/clock';
import { useIsSample, useOwnDiary } from '@/state/diary';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Inline } from '@/ui/Stack';
import { space } from '@/ui/theme';

const wordsFor = (due: NonNullable<Reminder>) =>
  ({
    backUp: { text: t`Your recent entries are only on this device.`, action: t`Back up` },
    syncStalled: { text: t`Your diary has not synced for a while.`, action: t`See why` },
    undecided: {
      text: t`The diary was deleted on another device. Some entries here need your decision.`,
      action: t`Decide`,
    },
    emptied: {
      text: t`Delete all was used on another device, so this one has been emptied too.`,
      action: t`I understand`,
    },
  })[due];

export function BackupReminder() {
  // A new day can make it due.
  return <ReminderForToday key={useToday()} />;
}

function ReminderForToday() {
  const own = useOwnDiary();
  const isSample = useIsSample();
  const [due, setDue] = useState<Reminder>(null);

  const store = (work: (writer: Writer) => Promise<void>) =>
    own.write(work).catch(() => showErrorToast(t`Not saved. Check that there is free storage, then try again.`));
  const putOff = () => store((writer) => writer.setLocal(REMINDED_KEY, Date.now()));
  const act = () =>
    due === 'emptied'
      ? store((writer) => changeSyncState(writer, { wasEmptied: false }))
      : router.navigate(due === 'backUp' ? '/settings/backup' : '/settings/sync');

  useFocusEffect(
    useCallback(() => {
      const check = () =>
        void own
          .read((reader) => dueReminder(reader, Date.now()))
          .then(setDue)
          .catch(() => undefined);
      check();
      return own.subscribe(check);
    }, [own]),
  );

  if (isSample || !due) return null;
  const { text, action } = wordsFor(due);
  return (
    <Notice icon={HardDriveDownload} text={text}>
      <Inline wrap style={{ marginLeft: -space.s, marginVertical: -space.s }}>
        <Button kind="quiet" label={action} onPress={act} />
        {(due === 'backUp' || due === 'syncStalled') && <Button kind="quiet" label={t`Not now`} onPress={putOff} />}
      </Inline>
    </Notice>
  );
}
