import { setStringAsync } from 'expo-clipboard';

/** Many desktop browsers have no share sheet. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) return setStringAsync(text).then(() => 'copied');
  // It rejects when the sheet is dismissed.
  await navigator.share({ text }).catch(() => undefined);
  return 'shared';
}
