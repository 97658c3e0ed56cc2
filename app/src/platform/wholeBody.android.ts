/**
 * When a download breaks, Expo's `arrayBuffer` gives the bytes so far. Its stream fails, unless the break came before
 * the first read, and that shows in the length. Expo removes the stated length of a reply that it unpacks.
 */
export async function wholeBody({ body, headers }: Response): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const reader = body?.getReader();
  for (let read = await reader?.read(); read?.value; read = await reader?.read()) chunks.push(read.value);
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  if (bytes.length < Number(headers.get('content-length'))) throw new Error('The download broke off');
  let filled = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, filled);
    filled += chunk.length;
  }
  return bytes;
}
