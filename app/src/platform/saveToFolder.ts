import { t } from '@lingui/core/macro';
import { Directory } from 'expo-file-system';
import { Alert } from 'react-native';
import type { Delivery, OutgoingFile } from './fileTypes';
import { showToast } from './toast';

export const askWhere = (): Promise<'folder' | 'share' | null> =>
  new Promise((choose) =>
    Alert.alert(
      t`Where should the file go?`,
      t`To save it, choose a folder such as Documents. Android does not offer Download itself.`,
      [
        { text: t`Cancel`, style: 'cancel', onPress: () => choose(null) },
        { text: t({ message: 'Share', context: 'verb' }), onPress: () => choose('share') },
        { text: t`Save to a folder`, onPress: () => choose('folder') },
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
  showToast(t`Saved to the folder`);
  return 'saved';
}
