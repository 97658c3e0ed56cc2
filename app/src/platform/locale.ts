import { getCalendars, getLocales } from 'expo-localization';

const [{ languageTag, regionCode }] = getLocales();
const [{ firstWeekday, uses24hourClock }] = getCalendars();

export const locale = {
  tag: languageTag,
  region: regionCode,
  /** 0 is Sunday. Expo counts from 1. */
  firstWeekday: (firstWeekday ?? 2) - 1,
  uses24hourClock,
};

/** The user's languages, the favourite first. */
export const preferredTags = (): readonly string[] => getLocales().map(({ languageTag }) => languageTag);

/** Only a web page has a language to declare. */
export function declareLanguage(_code: string): void {}
