import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Reads a file that ships with the app. "Download" only copies it out of the app's package. */
export async function assetBytes(module: number): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
