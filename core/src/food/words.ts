/** Gives a word and its plural, in English or German, one spelling. It need not be a real word. */
function stem(word: string): string {
  // These German words end in an s of their own.
  if (word.length <= 3 || /(reis|mais|keks|pils|glas)$/.test(word)) return word;
  const singular = word.replace(/ies$/, 'i').replace(/([^s])s$/, '$1');
  return singular.length <= 3
    ? singular
    : singular
        .replace(/(y|ie)$/, 'i')
        .replace(/(.{4})en?$/, '$1')
        .replace(/eln$/, 'el');
}

/** The words of a text, without case, accents or plural endings. */
export const wordsOf = (text: string): string[] =>
  (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f'’]/g, '')
      .replace(/ß/g, 'ss')
      .match(/[a-z]+/g) ?? []
  ).map(stem);

/** Each entry of a comma-separated list, as its words joined by spaces. */
export const phrasesOf = (list: string): string[] => list.split(',').map((phrase) => wordsOf(phrase).join(' '));
