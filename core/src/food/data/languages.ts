// To add a language, copy the folder en/, translate its two files and list it here. English stays first.
import { NAMES as GERMAN_NAMES } from './de/names';
import { WORDS as GERMAN_WORDS } from './de/words';
import { NAMES as ENGLISH_NAMES } from './en/names';
import { WORDS as ENGLISH_WORDS } from './en/words';
import { NAMES as SPANISH_NAMES } from './es/names';
import { WORDS as SPANISH_WORDS } from './es/words';

export const LANGUAGES = [
  { code: 'en', names: ENGLISH_NAMES, words: ENGLISH_WORDS },
  { code: 'de', names: GERMAN_NAMES, words: GERMAN_WORDS },
  { code: 'es', names: SPANISH_NAMES, words: SPANISH_WORDS },
] as const;

export type LanguageCode = (typeof LANGUAGES)[number]['code'];
