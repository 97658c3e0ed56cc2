import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { OutgoingFile, PickedFile } from './fileTypes';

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

/** Opens the share sheet. */
export async function shareFile({ name, mimeType, bytes }: OutgoingFile): Promise<void> {
  outgoing().create({ idempotent: true });
  const file = new File(outgoing(), name);
  file.create({ overwrite: true });
  file.write(bytes);
  try {
    await shareAsync(file.uri, { mimeType });
  } finally {
    const remove = () => file.exists && file.delete();
    if (process.env.EXPO_OS === 'android') setTimeout(remove, HANDOVER_MS);
    else remove();
  }
}

/** Removes the copies of picked and shared files. */
export function clearTemporaryFiles(): void {
  for (const folder of [outgoing(), incoming()]) if (folder.exists) folder.delete();
}
