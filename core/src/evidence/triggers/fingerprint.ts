import type { Reader } from '../../diary/store/reader';
import { usersLanguage } from '../../text/i18n';
import type { DayRange } from '../../time/day';

/** Changes whenever the analysis of this range might, and is far cheaper to get than the records. */
export async function fingerprintOf(reader: Reader, range: DayRange): Promise<string> {
  const { settings, ...definitions } = await reader.profile();
  return JSON.stringify([
    range,
    await reader.fingerprint(range),
    settings.diagnoses,
    settings.dayStartHour,
    definitions,
    usersLanguage(),
  ]);
}
