import { isTooLarge, makeBackup, openBackup, readHeader, type BackupFault } from '@gut-diary/core/files/backup/file';
import { BACKED_UP_KEY } from '@gut-diary/core/files/backup/reminder';
import { previewRestore, restore, type RestorePreview } from '@gut-diary/core/files/backup/restore';
import { between, runJob } from '@gut-diary/core/job';
import type { Version } from '@gut-diary/core/diary/store/version';
import type { Key } from '@gut-diary/core/sync/key';
import { dayOf } from '@gut-diary/core/time/day';
import { localMoment } from '@gut-diary/core/time/moment';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { pickFiles, shareFile } from '@/platform/files';
import { randomBytes } from '@/platform/random';
import { useOwnDiary } from '@/state/diary';
import { pauseForScreen } from '@/state/pause';
import { storeKey } from '@/state/syncSecrets';
import { currentKey, findKey } from './keys';

export interface Opened {
  name: 'preview';
  versions: Version[];
  preview: RestorePreview;
}

export type Fault = BackupFault | 'tooLarge' | 'diaryTooLarge' | 'failed';

type Step =
  | { name: 'idle' | 'newCode' | 'handedOver' }
  | { name: 'working'; label: string; progress: number }
  | { name: 'enterCode'; bytes: Uint8Array; keyId: string }
  | Opened
  | { name: 'restored'; count: number }
  | { name: 'failed'; fault: Fault };

export function useBackup() {
  const own = useOwnDiary();
  const [step, setStep] = useState<Step>({ name: 'idle' });

  const attempt = (work: () => Promise<Step>) =>
    work().then(setStep, () => setStep({ name: 'failed', fault: 'failed' }));
  const showing = (label: string) => pauseForScreen((progress) => setStep({ name: 'working', label, progress }));

  async function make(key: Key): Promise<Step> {
    const bytes = await makeBackup(own, key, randomBytes, showing(t`Making the backup`));
    if (!bytes) return { name: 'failed', fault: 'diaryTooLarge' };
    const name = `gut-diary-${dayOf(localMoment(Date.now()), 0)}.gutdiary`;
    const delivery = await shareFile({ name, mimeType: 'application/octet-stream', bytes });
    if (delivery === 'saved') return noteSaved();
    return { name: delivery === 'cancelled' ? 'idle' : 'handedOver' };
  }

  async function noteSaved(): Promise<Step> {
    await own.write((writer) => writer.setLocal(BACKED_UP_KEY, Date.now()));
    return { name: 'idle' };
  }

  async function open(bytes: Uint8Array, key: Key): Promise<Step> {
    const pause = showing(t`Opening the backup`);
    const versions = await runJob(openBackup(bytes, key), between(0, 0.8, pause));
    if (typeof versions === 'string') return { name: 'failed', fault: versions };
    return { name: 'preview', versions, preview: await previewRestore(own, versions, between(0.8, 1, pause)) };
  }

  return {
    step,
    cancel: () => setStep({ name: 'idle' }),

    make: () =>
      attempt(async () => {
        const key = await currentKey();
        return key ? make(key) : { name: 'newCode' };
      }),

    confirmSaved: () => attempt(noteSaved),

    makeWith: (key: Key) =>
      attempt(async () => {
        await storeKey(key, 'first');
        return make(key);
      }),

    pick: () =>
      attempt(async () => {
        const [file] = await pickFiles({ multiple: false });
        if (!file) return { name: 'idle' };
        if (isTooLarge(file.size)) return { name: 'failed', fault: 'tooLarge' };
        const bytes = await file.read();
        const header = readHeader(bytes);
        if (typeof header === 'string') return { name: 'failed', fault: header };
        const key = await findKey([header.keyId]);
        return key ? open(bytes, key) : { name: 'enterCode', bytes, keyId: header.keyId };
      }),

    /** On a new phone the typed code becomes its own, so that the user still has only one to keep. */
    openWith: (bytes: Uint8Array, key: Key) =>
      attempt(async () => {
        await storeKey(key, 'last');
        return open(bytes, key);
      }),

    restore: ({ versions, preview }: Opened, bringBackDeleted: boolean) =>
      attempt(async () => {
        setStep({ name: 'working', label: t`Restoring the backup`, progress: 0 });
        await restore(
          own,
          versions,
          { bringBackDeleted, now: Date.now() },
          between(0, 0.8, showing(t`Restoring the backup`)),
        );
        return { name: 'restored', count: preview.added + preview.updated + (bringBackDeleted ? preview.deleted : 0) };
      }),
  };
}
