/** Rejects when the download breaks. */
export const wholeBody = async (response: Response): Promise<Uint8Array> =>
  new Uint8Array(await response.arrayBuffer());
