import { BACKUP_LIMIT_MB, type BackupFault } from '@gut-diary/core/files/backup/file';
import type { RestorePreview } from '@gut-diary/core/files/backup/restore';
import { counted } from './common';

export const backup = {
  title: 'Backup',
  fileName: (day: string) => `gut-diary-${day}.gutdiary`,
  intro: {
    title: 'Your whole diary in one file',
    text: 'The file is encrypted, and opens on any device with your recovery code. Keep it somewhere other than this device.',
  },
  never: 'No backup has been made on this device.',
  last: (day: string) => `Last backup made on ${day}.`,
  make: 'Make a backup',
  making: 'Making the backup',
  saved: {
    title: 'Did you save the file?',
    text: 'It is a backup only once it is somewhere other than this app.',
    confirm: 'I saved it',
  },
  restore: 'Restore from a backup',
  opening: 'Opening the backup',
  restoring: 'Restoring the backup',
  needsCode: 'This backup opens with the recovery code of the diary that it was made from.',
  faults: {
    notABackup: 'This file is not a Gut Diary backup. A CSV file goes in through Import.',
    tooNew: 'A newer version of Gut Diary made this backup. Update the app to open it.',
    damaged: 'This backup is damaged or incomplete, so nothing was taken from it. Try another copy.',
    otherKey: 'This backup belongs to another recovery code.',
    tooLarge: `This file is over ${BACKUP_LIMIT_MB} MB, which is far more than a backup.`,
    diaryTooLarge: `Your diary would make a backup of over ${BACKUP_LIMIT_MB} MB, which could not be restored, so none was made. Turn on sync to keep a copy.`,
    failed: 'That did not work, and your diary is unchanged. Check that there is free storage, then try again.',
  } satisfies Record<BackupFault | 'tooLarge' | 'diaryTooLarge' | 'failed', string>,
  preview: {
    title: 'In this backup',
    note: 'Settings are restored too. Whatever is newer on this device stays as it is.',
    rows: {
      added: 'New to this device',
      updated: 'Edited later in the backup',
      kept: 'Here already',
      removed: 'Here, but deleted later in the backup',
    } satisfies Omit<Record<keyof RestorePreview, string>, 'deleted'>,
    bringBack: (count: number) => `Bring back ${counted(count, '# deleted entry', '# deleted entries')}`,
    bringBackDetail: 'Deleted since this backup was made',
    confirm: 'Restore',
  },
  restored: (count: number) => ({
    title: 'Backup restored',
    text: count ? `${counted(count, '# entry was', '# entries were')} added or updated.` : 'No entry needed adding.',
  }),
};
