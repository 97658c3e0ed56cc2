import { symptomKey, symptomLabel } from '@gut-diary/core/diary/records/symptom';
import { DAYS_NEEDED } from '@gut-diary/core/evidence/triggers/result';
import { daysText, ofDaysText } from '@gut-diary/core/figures/messages';
import { hadBlood } from '@gut-diary/core/figures/signs';
import type { Review, Week } from '@gut-diary/core/figures/trends/review';
import { plural, t } from '@lingui/core/macro';

/** A figure, with the same for the week before where that was logged. */
export interface Line {
  text: string;
  before?: string;
}

const MOST_SYMPTOMS = 3;

const earlier = (figure: string) => t`The week before: ${figure}`;

export function headline({ summary: { stools, bristol } }: Review): string {
  const [count, type] = [stools.count, bristol.commonest];
  if (!count) return t`No stools were logged.`;
  return type && count > 1
    ? plural(count, { one: `# stool, most often type ${type}.`, other: `# stools, most often type ${type}.` })
    : plural(count, { one: '# stool was logged.', other: '# stools were logged.' });
}

const normalDays = ({ summary: { bristol } }: Week) =>
  bristol.normalDays.share === null ? null : ofDaysText(bristol.normalDays.count, bristol.normalDays.outOf);

function normalLine(review: Review): Line[] {
  const [days, before] = [normalDays(review), review.before && normalDays(review.before)];
  return days ? [{ text: t`In the normal range on ${days}`, before: before ? earlier(before) : undefined }] : [];
}

function symptomLine(name: string, review: Review): Line {
  const daysIn = ({ symptoms }: Week) =>
    symptoms.find((figure) => symptomKey(figure.name) === symptomKey(name))?.days ?? 0;
  const [symptom, days] = [symptomLabel(name), ofDaysText(daysIn(review), review.summary.days.logged)];
  const { before } = review;
  // A week with no word of it may be from before it was tracked.
  const was = before && daysIn(before) ? ofDaysText(daysIn(before), before.summary.days.logged) : null;
  return { text: t`${symptom} on ${days}`, before: was ? earlier(was) : undefined };
}

export function linesOf(review: Review): Line[] {
  const { logs, summary } = review;
  const count = (happened: (log: Week['logs'][number]) => boolean) => logs.filter(happened).length;
  const [bloodDays, poorNights] = [count(hadBlood), count(({ checkIn }) => checkIn?.sleep === 'poor')];
  const blood = daysText(bloodDays);
  return [
    ...(bloodDays ? [{ text: t`Blood or a black stool on ${blood}` }] : []),
    ...normalLine(review),
    ...review.symptoms.slice(0, MOST_SYMPTOMS).map(({ name }) => symptomLine(name, review)),
    ...[
      summary.gas.count > 0 && plural(summary.gas.count, { one: '# episode of gas', other: '# episodes of gas' }),
      poorNights > 0 && plural(poorNights, { one: '# night of poor sleep', other: '# nights of poor sleep' }),
    ].flatMap((text) => (text ? { text } : [])),
  ];
}

/** What would make the diary tell more. */
export function nextStep({ logs, isFirst }: Review): string | null {
  if (!logs.some(({ meals, consumptions }) => meals.length + consumptions.length))
    return t`To learn which foods matter, log what you eat as well.`;
  return isFirst ? t`Keep eating as usual. Insights can first compare foods after ${DAYS_NEEDED} logged days.` : null;
}
