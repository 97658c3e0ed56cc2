// The words that Statistics and the report share.
import { plural, t } from '@lingui/core/macro';
import type { Diagnosis, Trouble } from '../diary/records/settings';
import { isBuiltInSymptom, symptomLabel } from '../diary/records/symptom';
import { formatDuration, formatNumber, formatTenths } from '../text/format';
import { HOUR_MS } from '../time/moment';
import type { Status } from './finding';
import type { Gap } from './gap';
import type { SignId } from './signs';

export const statusWord = (status: Exclude<Status, 'seen'>): string =>
  ({
    notRecorded: t({ message: 'Not recorded', comment: 'The user had not yet used this item' }),
    notLogged: t({ message: 'Not logged', comment: 'The diary has no entries for that time' }),
    none: t({ message: 'None', context: 'did not occur' }),
  })[status];

export const diagnosisName = (diagnosis: Diagnosis): string =>
  ({
    ibs: t`IBS`,
    crohns: t`Crohn’s disease`,
    colitis: t`Ulcerative colitis`,
    coeliac: t`Coeliac disease`,
    sibo: t`SIBO`,
    intolerance: t`Food intolerance`,
    other: t`Another condition`,
  })[diagnosis];

export const troubleName = (trouble: Trouble): string =>
  isBuiltInSymptom(trouble)
    ? symptomLabel(trouble)
    : {
        loose: t`Loose stools`,
        constipation: t`Constipation`,
        gas: t({ message: 'Gas', comment: 'Flatulence' }),
        urgency: t`Urgency`,
        blood: t`Blood`,
      }[trouble];

export const signName = (sign: SignId): string =>
  ({
    blood: t`Blood`,
    black: t`Black stool`,
    night: t`Night stools`,
    urgency: t`Urgency`,
    accident: t`Accidents`,
    mucus: t`Mucus`,
    straining: t`Straining`,
    incomplete: t`Not fully emptied`,
    pain: t`Pain`,
    painScore: t`Worst daily pain`,
    bloating: t`Bloating`,
    nausea: t`Nausea`,
    period: t`Menstruation`,
  })[sign];

export const daysText = (count: number): string => plural(count, { one: '# day', other: '# days' });

export const stoolsText = (count: number): string => plural(count, { one: '# stool', other: '# stools' });

export function outOfText(part: number, whole: number): string {
  const [count, total] = [formatNumber(part), formatNumber(whole)];
  return t`${count} of ${total}`;
}

export function ofDaysText(part: number, days: number): string {
  const count = formatNumber(part);
  return plural(days, { one: `${count} of # day`, other: `${count} of # days` });
}

export function gapText({ hours, atLeast }: Gap): string {
  const duration = formatDuration(hours * HOUR_MS);
  return atLeast ? t`${duration} or more` : duration;
}

/** A rate a day. Something rare must not read as 0. */
export const rateText = (rate: number, format = formatTenths): string =>
  rate && rate < 0.05 ? `<${format(0.1)}` : format(rate);

/** The usual that the user gave in About me. */
export function usualText(perDay: number): string {
  const days = Math.round(1 / perDay);
  return days > 1
    ? plural(days, { one: '1 stool every day', other: '1 stool every # days' })
    : plural(perDay, { one: '# stool a day', other: '# stools a day' });
}

/** How often a scheduled dose is due, as it reads inside a sentence. */
export function intervalText(everyDays: number): string {
  const weeks = everyDays / 7;
  return Number.isInteger(weeks)
    ? plural(weeks, { one: 'every week', other: 'every # weeks' })
    : plural(everyDays, { one: 'daily', other: 'every # days' });
}
