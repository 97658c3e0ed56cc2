export interface PickedFile {
  name: string;
  /** In bytes, known before reading, so that a file past a limit is refused at once. */
  size: number;
  read(): Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** A share sheet ends in the same way whether the file went anywhere or not. */
export type Delivery = 'saved' | 'shared' | 'cancelled';
