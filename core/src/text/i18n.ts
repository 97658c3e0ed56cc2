// Lingui's macros speak through this instance: see lingui.config.js. English comes from the source itself.
import { setupI18n, type Messages } from '@lingui/core';
import { compileMessage, type CompiledMessage } from '@lingui/message-utils/compileMessage';

/** Each with its own name for itself, and the locale whose formats it has where no device gives one. */
export const LANGUAGES = {
  en: { name: 'English', locale: 'en-GB' },
  de: { name: 'Deutsch', locale: 'de-DE' },
  es: { name: 'Español', locale: 'es-ES' },
} as const;

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

export const isLanguage = (code: unknown): code is Language => LANGUAGE_CODES.some((known) => known === code);

/** The first of a device's languages that the app speaks, or else English. */
export const firstLanguageOf = (tags: readonly string[]): Language =>
  tags.map((tag) => tag.split('-')[0]).find(isLanguage) ?? 'en';

export interface Voice {
  language: Language;
  messages: Messages;
  /** For dates and numbers. It is of the same language, so that a sentence never has another's months or plurals. */
  locale: string;
  /** Null follows the locale. */
  uses24hourClock: boolean | null;
}

export const ENGLISH: Voice = { language: 'en', messages: {}, locale: LANGUAGES.en.locale, uses24hourClock: null };

const compiled = new Map<string, CompiledMessage>();

export const i18n = setupI18n().setMessagesCompiler((message) => {
  const parts = compiled.get(message) ?? compileMessage(message);
  compiled.set(message, parts);
  return parts;
});

let users = ENGLISH;
let current = ENGLISH;

export const currentVoice = (): Voice => current;

/** It settles what a meal's words mean where languages differ, so a report in another voice must not change it. */
export const usersLanguage = (): Language => users.language;

function activate(voice: Voice): void {
  current = voice;
  i18n.loadAndActivate({ locale: voice.language, locales: [voice.locale], messages: voice.messages });
}

export const speak = (voice: Voice): void => activate((users = voice));

speak(ENGLISH);

/** Runs work that does not wait, such as one step of a report, in another voice than the screens have. */
export function inVoice<T>(voice: Voice, work: () => T): T {
  const before = current;
  activate(voice);
  try {
    return work();
  } finally {
    activate(before);
  }
}

/** The device's own locale if it is of that language, or else that language as the device's region writes it. */
export const localeFor = (language: Language, tag: string, region: string | null): string =>
  tag.split('-')[0] === language ? tag : region ? `${language}-${region}` : LANGUAGES[language].locale;
