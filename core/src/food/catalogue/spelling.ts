import { addTo } from './table';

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

type Rule = [from: string, to: string];

/** Shorter stems would make too many words alike. An "s" may leave one letter fewer, as in "eggs". */
const SHORTEST_STEM = 4;

/** Makes a function that gives the forms of a folded word one spelling, which need not be a word. */
export function stemmer(endings: Rule[], letters: Rule[], shorthands: Rule[]): (word: string) => string {
  const shorthand = new Map(shorthands);
  const otherLetters = new Map(letters);
  const anyOtherLetters = letters.length ? new RegExp([...otherLetters.keys()].join('|'), 'g') : undefined;
  const byLastLetter = new Map<string, { from: string; to: string; shortest: number }[]>();
  for (const [from, to] of endings) {
    const shortest = SHORTEST_STEM + from.length - to.length - Number(from === 's');
    addTo(byLastLetter, from.slice(-1), { from, to, shortest });
  }
  return (word) => {
    let stem = shorthand.get(word) ?? word;
    if (anyOtherLetters) stem = stem.replace(anyOtherLetters, (found) => otherLetters.get(found) ?? found);
    const rule = byLastLetter
      .get(stem.slice(-1))
      ?.find(({ from, shortest }) => stem.length >= shortest && stem.endsWith(from));
    return rule ? stem.slice(0, -rule.from.length) + rule.to : stem;
  };
}
