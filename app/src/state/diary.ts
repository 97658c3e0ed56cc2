import type { Profile } from '@gut-diary/core/diary/slice';
import { openDiary, type Diary } from '@gut-diary/core/diary/store/diary';
import { NewerDatabaseError } from '@gut-diary/core/diary/store/migrations';
import { createStore, useStore } from 'zustand';
import { openMemoryDatabase, openStoredDatabase } from '@/platform/database';
import { clearTemporaryFiles } from '@/platform/files';
import { claimStorage, keepStorage, resetStorage } from '@/platform/storage';
import { followLanguage } from './language';

export type Startup = 'opening' | 'inAnotherTab' | 'unreadable' | 'tooNew' | 'open';

interface Open {
  own: Diary;
  shown: Diary;
  profile: Profile;
}

const store = createStore<{ startup: Startup; open: Open | null }>(() => ({ startup: 'opening', open: null }));

let stopFollowing: (() => void) | undefined;

const readProfile = (diary: Diary) => diary.read((reader) => reader.profile());

async function show(own: Diary, shown: Diary): Promise<void> {
  const profile = await readProfile(shown);
  stopFollowing?.();
  stopFollowing = shown.subscribe(({ records }) => records && void refreshProfile(shown).catch(() => undefined));
  store.setState({ startup: 'open', open: { own, shown, profile } });
}

async function refreshProfile(diary: Diary): Promise<void> {
  const profile = await readProfile(diary);
  const { open } = store.getState();
  // Most changes leave it as it was, and every screen would draw again.
  if (open?.shown === diary && JSON.stringify(profile) !== JSON.stringify(open.profile))
    store.setState({ open: { ...open, profile } });
}

export const forgetDiary = (): void => store.setState({ startup: 'opening', open: null });

/** The choice of language is in the diary, so the reason is given in the device's. */
function notOpen(startup: Startup): void {
  store.setState({ startup });
  void followLanguage();
}

export async function startDiary(): Promise<void> {
  if (store.getState().startup === 'unreadable') resetStorage();
  forgetDiary();
  try {
    await claimStorage(() => notOpen('inAnotherTab'));
    const own = await openDiary(await openStoredDatabase(), () => Date.now());
    await followLanguage(own);
    await show(own, own);
  } catch (error) {
    return notOpen(error instanceof NewerDatabaseError ? 'tooNew' : 'unreadable');
  }
  keepStorage();
  clearTemporaryFiles();
}

function opened(open = store.getState().open): Open {
  if (!open) throw new Error('Screens are drawn only once the diary is open');
  return open;
}

/** The sample lives in memory, so the next launch is back in the user's own diary. */
export async function openSample(): Promise<void> {
  const [{ sampleDiary }, database] = await Promise.all([
    import('@gut-diary/core/sample/sampleDiary'),
    openMemoryDatabase(),
  ]);
  const sample = await openDiary(database, () => Date.now());
  await sample.write((writer) => writer.put(sampleDiary(Date.now())));
  await show(opened().own, sample);
}

export const leaveSample = (): Promise<void> => show(opened().own, opened().own);

export const useStartup = (): Startup => useStore(store, ({ startup }) => startup);

/** The diary on screen: the user's own, or the sample. */
export const useDiary = (): Diary => useStore(store, ({ open }) => opened(open).shown);

/** The user's own diary even while the sample is shown: for sync, shortcuts, the trial and device settings. */
export const useOwnDiary = (): Diary => useStore(store, ({ open }) => opened(open).own);

export const useIsSample = (): boolean => useStore(store, ({ open }) => open?.shown !== open?.own);

/** Settings, chips, medicines and food tests of the diary on screen. */
export const useProfile = (): Profile => useStore(store, ({ open }) => opened(open).profile);
