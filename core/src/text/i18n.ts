// Lingui's macros speak through this instance: see lingui.config.js. English comes from the source itself.
import { setupI18n, type Messages } from '@lingui/core';
import { compileMessage, type CompiledMessage } from '@lingui/message-utils/compileMessage';

/** Each with the locale whose formats it has where no device gives one. */
export const LANGUAGES = { en: 'en-GB' } as const;

export type Language = keyof typeof LANGUAGES;

export interface Voice {
  language: Language;
  messages: Messages;
  /** For dates and numbers. It is of the same language, so that a sentence never has another's months or plurals. */
  locale: string;
  /** Null follows the locale. */
  uses24hourClock: boolean | null;
}

export const ENGLISH: Voice = { language: 'en', messages: {}, locale: LANGUAGES.en, uses24hourClock: null };

const compiled = new Map<string, CompiledMessage>();

export const i18n = setupI18n().setMessagesCompiler((message) => {
  const parts = compiled.get(message) ?? compileMessage(message);
  compiled.set(message, parts);
  return parts;
});

let current = ENGLISH;

export const currentVoice = (): Voice => current;

export function speak(voice: Voice): void {
  current = voice;
  i18n.loadAndActivate({ locale: voice.language, locales: [voice.locale], messages: voice.messages });
}

speak(ENGLISH);

/** Runs work that does not wait, such as one step of a report, in another voice than the screens have. */
export function inVoice<T>(voice: Voice, work: () => T): T {
  const before = current;
  speak(voice);
  try {
    return work();
  } finally {
    speak(before);
  }
}

/** The device's own locale if it is of that language, or else that language as the device's region writes it. */
export const localeFor = (language: Language, tag: string, region: string | null): string =>
  tag.split('-')[0] === language ? tag : region ? `${language}-${region}` : LANGUAGES[language];
