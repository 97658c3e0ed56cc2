import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
  type EnglishProfaneWord,
} from 'obscenity';

// Only slurs and pornography are taken from the library's list. The rest of it is how people here describe their
// bodies, their medicines and their day: "anal fissure", "spastic colon", "Pentasa retard", "a shit week".
// prettier-ignore
const FROM_LIBRARY: readonly EnglishProfaneWord[] = [
  'abeed', 'africoon', 'arabush', 'boonga', 'chingchong', 'kike', 'nigger', 'tranny', 'cunt', 'slut', 'whore',
  'bestiality', 'blowjob', 'deepthroat', 'gangbang', 'handjob', 'hentai', 'porn',
];

/** Attacks on a person. A bar marks the edge of a word. */
// prettier-ignore
const ATTACKS = [
  '|kill yourself|', '|kill urself|', '|kys|', '|hope you die|', '|go and die|', '|fuck you|', '|fuck u|',
  '|you retard', '|you bitch|', '|you bastard|', '|you twat|', '|you wanker|', '|faggot|', '|paki|',
];

const HARMLESS = ["don't kill yourself", 'don’t kill yourself', 'dont kill yourself', 'not kill yourself', 'food porn'];

const words = new DataSet<{ originalWord: EnglishProfaneWord }>()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => !metadata || !FROM_LIBRARY.includes(metadata.originalWord))
  .addPhrase((phrase) => {
    for (const attack of ATTACKS) phrase.addPattern(parseRawPattern(attack));
    for (const term of HARMLESS) phrase.addWhitelistedTerm(term);
    return phrase;
  });

const matcher = new RegExpMatcher({ ...words.build(), ...englishRecommendedTransformers });

export const isAbusive = (text: string): boolean => matcher.hasMatch(text);
