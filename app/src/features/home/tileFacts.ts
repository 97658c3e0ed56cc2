import { dominantType } from '@gut-diary/core/diary/bristol';
import { isConfirmedEmpty, isLogged, passings, type DayLog } from '@gut-diary/core/diary/days';
import { isFelt, worstOn } from '@gut-diary/core/diary/worst';
import { formatSpokenDay } from '@gut-diary/core/text/format';
import type { Day } from '@gut-diary/core/time/day';
import { plural, t } from '@lingui/core/macro';
import { worstText } from './words';

export const tileFacts = (log: DayLog) => ({
  day: log.day,
  type: dominantType(log.stools),
  stools: log.stools.length,
  gas: log.gas.length > 0,
  blood: passings(log).some(({ blood }) => blood !== null),
  none: isConfirmedEmpty(log),
  logged: isLogged(log) || log.doses.length > 0,
  worst: worstOn(log),
  isPeriod: log.isPeriod,
});

export type TileFacts = ReturnType<typeof tileFacts>;

const typeInWords = (bristol: number) => t`type ${bristol}`;

/** It says all that either view of the month shows. */
export function spokenLabel(facts: TileFacts, today: Day): string {
  const { day, type, stools, gas, blood, none, logged, worst, isPeriod } = facts;
  const state = stools
    ? [type && typeInWords(type), plural(stools, { one: '# stool', other: '# stools' })]
    : none
      ? [t`no bowel movement`]
      : logged
        ? [t`no stool logged`]
        : day <= today
          ? [t`nothing logged`]
          : [];
  return [
    formatSpokenDay(day),
    ...state,
    gas && t({ message: 'gas', comment: 'Flatulence' }),
    blood && t`blood`,
    worst && (isFelt(worst) ? worstText(worst) : t`no symptoms`),
    isPeriod && day <= today && t({ message: 'period', context: 'menstruation' }),
    day === today && t`today`,
  ]
    .filter(Boolean)
    .join(', ');
}
