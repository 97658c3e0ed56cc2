import { Asset } from 'expo-asset';

/** Offline, the service worker answers. */
export async function assetBytes(module: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(module).uri);
  if (!response.ok) throw new Error(`An asset could not be read: ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
