/** A word, a number, or a sign that means something. A full stop counts only at the end of a sentence. */
export const TOKEN =
  /[\p{L}][\p{L}\p{M}]*(?:['’´`]\p{L}+)*|\d+(?:[.,/:]\d+)?|[½¼¾%&+,;:|()[\]/\n!?•★]|\.(?!\S)|\s[-–—]\s/gu;

/** Without capitals, accents or apostrophes. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’´`]/g, '')
    .replaceAll('ß', 'ss');

export interface Spelling {
  endings: [string, string][];
  letters: [string, string][];
  shorthand: Map<string, string>;
}

/** Shorter stems would make too many words alike. An "s" may leave one letter fewer, as in "eggs". */
const SHORTEST_STEM = 4;

/** Gives the forms of a folded word one spelling, which need not be a word. */
export function stemOf(word: string, { endings, letters, shorthand }: Spelling): string {
  let stem = shorthand.get(word) ?? word;
  for (const [from, to] of letters) if (stem.includes(from)) stem = stem.replaceAll(from, to);
  for (const [from, to] of endings)
    if (stem.endsWith(from) && stem.length - from.length + to.length >= SHORTEST_STEM - Number(from === 's'))
      return stem.slice(0, -from.length) + to;
  return stem;
}
