import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';
import type { Delivery, OutgoingFile, PickedFile } from './fileTypes';
import { askWhere, saveToFolder } from './saveToFolder';

const outgoing = () => new Directory(Paths.cache, 'outgoing');

/** Where expo-document-picker puts its copies. */
const incoming = () => new Directory(Paths.cache, 'DocumentPicker');

/** Android's share call returns before the other app has read the file. */
const HANDOVER_MS = 5 * 60_000;

/** Empty when the user cancels. */
export async function pickFiles({ multiple }: { multiple: boolean }): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    return { name, size: file.size, read: () => file.bytes() };
  });
}

/** Opens the share sheet. Android's has no "Save to Files", so there a folder is offered first. */
export async function shareFile(file: OutgoingFile): Promise<Delivery> {
  const choice = process.env.EXPO_OS === 'android' ? await askWhere() : 'share';
  if (choice !== 'share') return choice === 'folder' ? saveToFolder(file) : 'cancelled';
  await openShareSheet(file);
  return 'shared';
}

async function openShareSheet({ name, mimeType, bytes }: OutgoingFile): Promise<void> {
  outgoing().create({ idempotent: true });
  const file = new File(outgoing(), name);
  removals.get(file.uri)?.();
  file.create({ overwrite: true });
  file.write(bytes);
  try {
    await shareAsync(file.uri, { mimeType });
  } finally {
    if (process.env.EXPO_OS === 'android') removeAfterHandover(file);
    else remove(file);
  }
}

const remove = (file: File) => file.exists && file.delete();

/** By file, how to call off its removal. */
const removals = new Map<string, () => void>();

/** Android runs no timer while another app is in front, and counts no sleep, so each return looks at the clock too. */
function removeAfterHandover(file: File): void {
  const dueAt = Date.now() + HANDOVER_MS;
  const timer = setTimeout(finish, HANDOVER_MS);
  const returns = AppState.addEventListener('change', () => Date.now() >= dueAt && finish());
  function callOff() {
    clearTimeout(timer);
    returns.remove();
    removals.delete(file.uri);
  }
  function finish() {
    callOff();
    remove(file);
  }
  removals.set(file.uri, callOff);
}

/** Removes the copies of picked and shared files. */
export function clearTemporaryFiles(): void {
  for (const folder of [outgoing(), incoming()]) if (folder.exists) folder.delete();
}
