// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- each workspace that imports this needs the type
/// <reference path="./po.d.ts" />
import type { Messages } from '@lingui/core';
import { LANGUAGES, localeFor, type Language, type Voice } from './i18n';

const CATALOGUES: Record<Language, () => Promise<{ default: Messages }>> = {
  en: async () => ({ default: {} }),
  de: () => import('../../locales/de.po'),
  es: () => import('../../locales/es.po'),
};

/** How a device writes dates and numbers. */
export interface Formats {
  tag: string;
  region: string | null;
  uses24hourClock: boolean | null;
}

/** In a browser it can fail, as any download can. */
export const loadVoice = async (language: Language, device?: Formats): Promise<Voice> => ({
  language,
  messages: (await CATALOGUES[language]()).default,
  locale: device ? localeFor(language, device.tag, device.region) : LANGUAGES[language].locale,
  uses24hourClock: device?.uses24hourClock ?? null,
});
