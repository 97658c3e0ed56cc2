import { Directory } from 'expo-file-system';
import { Alert } from 'react-native';
import { common } from '@/text/common';
import { filesText as text } from '@/text/files';
import type { Delivery, OutgoingFile } from './fileTypes';
import { showToast } from './toast';

export const askWhere = (): Promise<'folder' | 'share' | null> =>
  new Promise((choose) =>
    Alert.alert(
      text.where,
      text.folderHint,
      [
        { text: common.cancel, style: 'cancel', onPress: () => choose(null) },
        { text: text.share, onPress: () => choose('share') },
        { text: text.save, onPress: () => choose('folder') },
      ],
      { cancelable: true, onDismiss: () => choose(null) },
    ),
  );

/** The system numbers a file whose name is taken, so nothing is overwritten. */
export async function saveToFolder({ name, mimeType, bytes }: OutgoingFile): Promise<Delivery> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
  });
  if (!folder) return 'cancelled';
  const file = folder.createFile(name, mimeType);
  try {
    file.write(bytes);
  } catch (error) {
    // Half a backup must not be taken for one.
    file.delete();
    throw error;
  }
  showToast(text.saved);
  return 'saved';
}
