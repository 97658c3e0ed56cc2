import { isConfirmedEmpty, type DayLog } from '@gut-diary/core/diary/days';
import type { GutEvent } from '@gut-diary/core/diary/records/event';
import type { Trouble } from '@gut-diary/core/diary/records/settings';
import { isBuiltInSymptom, symptomName } from '@gut-diary/core/diary/records/symptom';
import { isFelt, worstOn, type Worst } from '@gut-diary/core/diary/worst';
import { capitalised } from '@gut-diary/core/text/capitalised';
import { formatDate, formatDuration } from '@gut-diary/core/text/format';
import { dayOf } from '@gut-diary/core/time/day';
import { DAY_MS, MINUTE_MS } from '@gut-diary/core/time/moment';
import { plural, t } from '@lingui/core/macro';

/** bloating 5 of 10 */
export function worstText({ name, strength }: Worst): string {
  const symptom = symptomName(name);
  return strength ? t`${symptom} ${strength} of 10` : symptom;
}

export function lastStoolText(stool: GutEvent, now: number, dayStartHour: number): string {
  if (stool.untimed) {
    const date = formatDate(dayOf(stool, dayStartHour));
    return t`Last logged stool on ${date}`;
  }
  const ms = now - stool.at;
  const time = formatDuration(ms);
  if (ms < MINUTE_MS) return t`Last stool just now`;
  return ms < DAY_MS ? t`Last stool ${time} ago` : t`Last logged stool ${time} ago`;
}

/** Today in a few phrases. The worst symptom leads on a day with no stool, and for whoever named one first. */
export function todayPhrases(log: DayLog, troubles: readonly Trouble[]): string[] {
  const [stools, episodes, worst] = [log.stools.length, log.gas.length, worstOn(log)];
  const count = isConfirmedEmpty(log)
    ? t`No bowel movement today`
    : plural(stools, { 0: 'No stool logged today', one: '# stool today', other: '# stools today' });
  const symptoms = isFelt(worst) ? [capitalised(worstText(worst))] : [];
  const leading = !stools || isBuiltInSymptom(troubles[0] ?? '') ? [...symptoms, count] : [count, ...symptoms];
  return episodes ? [...leading, plural(episodes, { one: '# episode of gas', other: '# episodes of gas' })] : leading;
}
