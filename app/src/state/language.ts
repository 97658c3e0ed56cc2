import '@/platform/pluralRules';
import type { Diary } from '@gut-diary/core/diary/store/diary';
import { KEPT_PREFIX } from '@gut-diary/core/diary/store/writer';
import { loadVoice } from '@gut-diary/core/text/catalogues';
import { firstLanguageOf, isLanguage, speak, type Language } from '@gut-diary/core/text/i18n';
import { create } from 'zustand';
import { declareLanguage, locale, preferredTags } from '@/platform/locale';

/** Kept, or Delete all would leave the app in a language that its owner may not read. */
const CHOICE_KEY = `${KEPT_PREFIX}language`;

/** `chosen` is null while the language follows the device. What is drawn must be mounted anew when `spoken` changes. */
export const useLanguage = create<{ chosen: Language | null; spoken: Language }>(() => ({
  chosen: null,
  spoken: 'en',
}));

export const deviceLanguage = (): Language => firstLanguageOf(preferredTags());

let requests = 0;

async function speakIn(chosen: Language | null): Promise<void> {
  const request = ++requests;
  const voice = await loadVoice(chosen ?? deviceLanguage(), locale);
  if (request !== requests) return;
  speak(voice);
  declareLanguage(voice.language);
  useLanguage.setState({ chosen, spoken: voice.language });
}

/** Takes up the choice stored in the diary, or else the device's language. A catalogue that fails to load changes nothing. */
export async function followLanguage(own?: Diary): Promise<void> {
  const stored = await own?.read((reader) => reader.local<string>(CHOICE_KEY));
  await speakIn(isLanguage(stored) ? stored : null).catch(() => undefined);
}

/** Android changes its language under a running app. */
export function followDevice(): void {
  const { chosen, spoken } = useLanguage.getState();
  if (!chosen && spoken !== deviceLanguage()) void followLanguage();
}

export async function chooseLanguage(own: Diary, chosen: Language | null): Promise<void> {
  // Loaded first, so that a choice that cannot be honoured is not stored.
  await loadVoice(chosen ?? deviceLanguage());
  await own.write((writer) => writer.setLocal(CHOICE_KEY, chosen));
  await speakIn(chosen);
}
