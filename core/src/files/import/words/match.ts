// To add a language, translate en.ts and list it here.
import { plain } from '../table';
import { GERMAN } from './de';
import { ENGLISH, type Words } from './en';
import { SPANISH } from './es';

const LANGUAGES: Words[] = [ENGLISH, GERMAN, SPANISH];

export type Term = Exclude<keyof Words, 'months'>;

/** A longer text is no name or answer. */
const LONGEST = 200;

const MOST_REMEMBERED = 2000;

const withoutMarks = (text: string) =>
  /[^ -&(-^a-~]/.test(text)
    ? text
        .normalize('NFKD')
        .replace(/[\u0300-\u036f'’°]/g, '')
        .replaceAll('ß', 'ss')
        .replaceAll('_', ' ')
    : text;

/** In small letters, with no accents, apostrophes or closing punctuation. */
export const fold = (text: string): string => withoutMarks(plain(text.slice(0, LONGEST))).replace(/^¿|[.:!]$/g, '');

/** The terms in every language, the longest first, as part of a pattern for folded text. */
export const anyOf = (...terms: Term[]): string =>
  `(?:${LANGUAGES.flatMap((words) => terms.flatMap((term) => withoutMarks(words[term]).split(', ')))
    .filter(Boolean)
    .sort((a, b) => b.length - a.length)
    .join('|')
    .replaceAll('*', '[a-z]*')})`;

/** A column repeats a few answers thousands of times. */
export function remembering<T>(work: (text: string) => T): (text: string) => T {
  const answers = new Map<string, T>();
  return (text) => {
    if (answers.size > MOST_REMEMBERED) answers.clear();
    if (!answers.has(text)) answers.set(text, work(text));
    return answers.get(text) as T;
  };
}

const patterns = (around: (words: string) => string, flags = '') =>
  remembering((terms) => new RegExp(around(anyOf(...(terms.split(',') as Term[]))), flags));

const whole = patterns((words) => `^${words}$`);
// Not before a hyphen: "No-Spa" is a medicine.
const start = patterns((words) => `^${words}(?![a-z]|-[a-z])`);
const anywhere = patterns((words) => `(^|[^a-z])${words}(?![a-z])`, 'g');

export const is = (text: string, ...terms: Term[]): boolean => whole(terms.join()).test(fold(text));

export const startsWith = (text: string, ...terms: Term[]): boolean => start(terms.join()).test(fold(text));

export const mentions = (text: string, ...terms: Term[]): boolean => fold(text).search(anywhere(terms.join())) >= 0;

/** The text's other words, without numbers and signs. */
export const besides = (text: string, ...terms: Term[]): string =>
  fold(text)
    .replace(anywhere(terms.join()), ' ')
    .replace(/\d+(st|nd|rd|th)?|[^\p{L}]/gu, ' ')
    .replace(/ +/g, ' ')
    .trim();

const MONTHS = LANGUAGES.map(({ months }) => withoutMarks(months).split(', '));

/** From 1, or 0 for no month. */
export const monthNamed = remembering((name) =>
  Math.max(...MONTHS.map((months) => months.findIndex((starts) => starts.split(' ').includes(name.slice(0, 3))) + 1)),
);
