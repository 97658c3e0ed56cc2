export const NOTE_LIMIT = 500;

/** Binds the sheets only. A longer note from a file, or from two devices, can be edited while it does not grow. */
export const isNoteTooLong = (note: string, original = ''): boolean =>
  note.length > Math.max(NOTE_LIMIT, original.length);
