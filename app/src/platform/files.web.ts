import { getDocumentAsync } from 'expo-document-picker';
import type { Delivery, OutgoingFile, PickedFile } from './fileTypes';

const DOWNLOAD_MS = 60_000;

export async function pickFiles({ multiple }: { multiple: boolean }): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple, base64: false });
  return (assets ?? []).flatMap(({ file }) =>
    file ? { name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) } : [],
  );
}

/** Downloads it. */
export async function shareFile({ name, mimeType, bytes }: OutgoingFile): Promise<Delivery> {
  const href = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
  return 'saved';
}

/** A browser makes no copies. */
export function clearTemporaryFiles(): void {}
