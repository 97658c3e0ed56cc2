import { BACKUP_LIMIT_MB } from '@gut-diary/core/files/backup/file';
import { BACKED_UP_KEY } from '@gut-diary/core/files/backup/reminder';
import { formatDate, formatNumber } from '@gut-diary/core/text/format';
import { dayOf } from '@gut-diary/core/time/day';
import { localMoment } from '@gut-diary/core/time/moment';
import { plural, t } from '@lingui/core/macro';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileLock from 'lucide-react-native/icons/file-lock';
import { useState } from 'react';
import { useOwnDiary } from '@/state/diary';
import { useLocal } from '@/state/query';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { List, Row, SwitchRow } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { ProgressBar } from '@/ui/States';
import { Text } from '@/ui/Text';
import { Intro } from './Intro';
import { EnterCodeScreen, KeepCodeScreen, ShowCodeRow } from './RecoveryCode';
import { useBackup, type Fault, type Opened } from './useBackup';

const faultText = (fault: Fault) =>
  ({
    notABackup: t`This file is not a Gut Diary backup. A CSV file goes in through Import.`,
    tooNew: t`A newer version of Gut Diary made this backup. Update the app to open it.`,
    damaged: t`This backup is damaged or incomplete, so nothing was taken from it. Try another copy.`,
    otherKey: t`This backup belongs to another recovery code.`,
    tooLarge: t`This file is over ${{ megabytes: BACKUP_LIMIT_MB }} MB, which is far more than a backup.`,
    diaryTooLarge: t`Your diary would make a backup of over ${{ megabytes: BACKUP_LIMIT_MB }} MB, which could not be restored, so none was made. Turn on sync to keep a copy.`,
    failed: t`That did not work, and your diary is unchanged. Check that there is free storage, then try again.`,
  })[fault];

export function BackupScreen() {
  const madeAt = useLocal<number>(useOwnDiary(), BACKED_UP_KEY).data;
  const { step, cancel, make, makeWith, confirmSaved, pick, openWith, restore } = useBackup();

  if (step.name === 'newCode') return <KeepCodeScreen title={t`Backup`} onDone={makeWith} onCancel={cancel} />;
  if (step.name === 'enterCode')
    return (
      <EnterCodeScreen
        title={t`Backup`}
        reason={t`This backup opens with the recovery code of the diary that it was made from.`}
        keyIds={[step.keyId]}
        onDone={(key) => openWith(step.bytes, key)}
        onCancel={cancel}
      />
    );
  if (step.name === 'preview')
    return <Preview {...step} onRestore={(bringBack) => restore(step, bringBack)} onCancel={cancel} />;

  const working = step.name === 'working';
  return (
    <Screen title={t`Backup`} footer={<Button large label={t`Make a backup`} disabled={working} onPress={make} />}>
      <Intro
        icon={FileLock}
        title={t`Your whole diary in one file`}
        text={t`The file is encrypted, and opens on any device with your recovery code. Keep it somewhere other than this device.`}
      >
        <Text variant="label">
          {madeAt
            ? t`Last backup made on ${{ date: formatDate(dayOf(localMoment(madeAt), 0)) }}.`
            : t`No backup has been made on this device.`}
        </Text>
      </Intro>
      {step.name === 'failed' && <Notice tone="danger" text={faultText(step.fault)} />}
      {step.name === 'handedOver' && (
        <Notice
          title={t`Did you save the file?`}
          text={t`It is a backup only once it is somewhere other than this app.`}
        >
          <Button label={t`I saved it`} onPress={confirmSaved} />
        </Notice>
      )}
      {step.name === 'restored' && (
        <Notice
          tone="good"
          title={t`Backup restored`}
          text={plural(
            { count: step.count },
            {
              0: 'No entry needed adding.',
              one: '# entry was added or updated.',
              other: '# entries were added or updated.',
            },
          )}
        />
      )}
      {working ? (
        <ProgressBar label={step.label} value={step.progress} />
      ) : (
        <List>
          <Row icon={ArchiveRestore} title={t`Restore from a backup`} onPress={pick} />
          {madeAt ? <ShowCodeRow /> : null}
        </List>
      )}
    </Screen>
  );
}

function Preview({
  preview,
  onRestore,
  onCancel,
}: Opened & { onRestore: (bringBack: boolean) => unknown; onCancel: () => void }) {
  const [bringBack, setBringBack] = useState(false);
  const effects = {
    added: t`New to this device`,
    updated: t`Edited later in the backup`,
    kept: t`Here already`,
    removed: t`Here, but deleted later in the backup`,
  };
  const footer = (
    <>
      <Button large label={t({ message: 'Restore', context: 'a backup' })} onPress={() => onRestore(bringBack)} />
      <Button kind="quiet" label={t`Cancel`} onPress={onCancel} />
    </>
  );
  return (
    <Screen title={t`Backup`} footer={footer}>
      <Section
        title={t`In this backup`}
        note={t`Settings are restored too. Whatever is newer on this device stays as it is.`}
      >
        <List>
          {(['added', 'updated', 'kept', 'removed'] as const)
            .filter((effect) => effect === 'added' || preview[effect])
            .map((effect) => (
              <Row key={effect} title={effects[effect]} value={formatNumber(preview[effect])} />
            ))}
          {preview.deleted > 0 && (
            <SwitchRow
              title={plural(
                { count: preview.deleted },
                { one: 'Bring back # deleted entry', other: 'Bring back # deleted entries' },
              )}
              detail={t`Deleted since this backup was made`}
              on={bringBack}
              onChange={setBringBack}
            />
          )}
        </List>
      </Section>
    </Screen>
  );
}
