import { delaySentence } from '@gut-diary/core/evidence/counts/messages';
import { linkWords } from '@gut-diary/core/evidence/triggers/messages';
import type { InsightTextProvider } from '@gut-diary/core/figures/dailyInsight/dailyInsight';
import type { ComparisonFact, StartFact, StreakFact, TriggerFact } from '@gut-diary/core/figures/dailyInsight/facts';
import { daysText } from '@gut-diary/core/figures/messages';
import { capitalised } from '@gut-diary/core/text/capitalised';
import { formatNumber, formatPercent } from '@gut-diary/core/text/format';
import { plural, t } from '@lingui/core/macro';

function streak(fact: StreakFact | StartFact): string {
  if (fact.of === 'start') {
    const count = fact.days;
    return plural(count, {
      one: '# logged day in the last four weeks. Patterns show here as they add up.',
      other: '# logged days in the last four weeks. Patterns show here as they add up.',
    });
  }
  const days = daysText(fact.days);
  if (fact.of === 'logged')
    return fact.orMore
      ? t`You have kept your diary for at least ${days} in a row.`
      : t`You have kept your diary for ${days} in a row.`;
  return fact.orMore
    ? t`Most of your stools have been type 3 or 4, the normal range, for at least ${days} in a row.`
    : t`Most of your stools have been type 3 or 4, the normal range, for ${days} in a row.`;
}

function pastWeek({ of, recent }: ComparisonFact): string {
  const [share, rate] = [formatPercent(recent), Math.round(recent * 10) / 10];
  switch (of) {
    case 'normalShare':
      return t`In the past week ${share} of stools were type 3 or 4.`;
    case 'stoolsADay':
      return plural(rate, {
        one: 'In the past week you logged # stool a day.',
        other: 'In the past week you logged # stools a day.',
      });
    case 'gasADay':
      return plural(rate, {
        one: 'In the past week you logged gas once a day.',
        other: 'In the past week you logged gas # times a day.',
      });
  }
}

function weekBefore({ of, recent, before }: ComparisonFact): string {
  const format = of === 'normalShare' ? formatPercent : formatNumber;
  const other = format(before);
  if (format(recent) === other) return t`That is the same as the week before.`;
  return recent > before
    ? t`That is up from ${other} the week before.`
    : t`That is down from ${other} the week before.`;
}

function trigger({ trigger: { parts, food: name, link } }: TriggerFact): string {
  const [food, symptoms] = [capitalised(name), link ? linkWords(link) : ''];
  const finding = link
    ? [t`${food}: likely linked to ${symptoms}.`, delaySentence(link[0].delay)].join(' ')
    : t`${food}: likely linked to your symptoms.`;
  return `${finding} ${parts.includes('gluten') ? t`Ask for a coeliac test before cutting it out.` : t`Not a diagnosis.`}`;
}

/** Bundled sentences, filled in with the user's own figures. */
export const templateInsights: InsightTextProvider = {
  textFor: (fact) =>
    fact.kind === 'streak'
      ? streak(fact)
      : fact.kind === 'trigger'
        ? trigger(fact)
        : `${pastWeek(fact)} ${weekBefore(fact)}`,
};
