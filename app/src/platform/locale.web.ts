type WeekInfo = { firstDay: number };

const current: Intl.Locale & { getWeekInfo?: () => WeekInfo } = new Intl.Locale(
  new Intl.DateTimeFormat().resolvedOptions().locale,
);

// expo-localization reads week data under a name that browsers have dropped.
export const locale = {
  tag: current.toString(),
  region: current.maximize().region ?? null,
  firstWeekday: (current.getWeekInfo?.().firstDay ?? 1) % 7,
  uses24hourClock: null,
};

export const preferredTags = (): readonly string[] => navigator.languages;

/** Screen readers pronounce by it, and browsers hyphenate. */
export function declareLanguage(code: string): void {
  document.documentElement.lang = code;
}
