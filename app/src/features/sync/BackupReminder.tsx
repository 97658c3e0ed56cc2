import { dueReminder, REMINDED_KEY, type Reminder } from '@gut-diary/core/files/backup/reminder';
import { router, useFocusEffect } from 'expo-router';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import { useCallback, useState } from 'react';
import { showErrorToast } from '@/platform/toast';
import { useToday } from '@/state/clock';
import { useIsSample, useOwnDiary } from '@/state/diary';
import { backupReminder } from '@/text/backupReminder';
import { common } from '@/text/common';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Inline } from '@/ui/Stack';
import { space } from '@/ui/theme';

export function BackupReminder() {
  // A new day can make it due.
  return <ReminderForToday key={useToday()} />;
}

function ReminderForToday() {
  const own = useOwnDiary();
  const isSample = useIsSample();
  const [due, setDue] = useState<Reminder>(null);

  const putOff = () =>
    own.write((writer) => writer.setLocal(REMINDED_KEY, Date.now())).catch(() => showErrorToast(common.saveFailed));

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
  const { text, action } = backupReminder[due];
  return (
    <Notice icon={HardDriveDownload} text={text}>
      <Inline wrap style={{ marginLeft: -space.s, marginVertical: -space.s }}>
        <Button
          kind="quiet"
          label={action}
          onPress={() => router.navigate(due === 'backUp' ? '/settings/backup' : '/settings/sync')}
        />
        {due !== 'undecided' && <Button kind="quiet" label={backupReminder.later} onPress={putOff} />}
      </Inline>
    </Notice>
  );
}
