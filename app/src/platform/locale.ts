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
