import { linkWords } from '@gut-diary/core/evidence/triggers/messages';
import type { InsightTextProvider } from '@gut-diary/core/figures/dailyInsight/dailyInsight';
import type { ComparisonFact, StartFact, StreakFact, TriggerFact } from '@gut-diary/core/figures/dailyInsight/facts';
import { common, counted } from './common';
import { entryText } from './entry';
import { formatNumber, formatPercent } from './format';

function streak(fact: StreakFact | StartFact): string {
  if (fact.of === 'start')
    return `${counted(fact.days, '# logged day', '# logged days')} in the last four weeks. Patterns show here as they add up.`;
  const days = `${fact.orMore ? 'at least ' : ''}${common.days(fact.days)} in a row`;
  return fact.of === 'normal'
    ? `Your main type has been 3 or 4, the normal range, for ${days}.`
    : `You have kept your diary for ${days}.`;
}

const MEASURES = {
  normalShare: { format: formatPercent, subject: (share: string) => `${share} of stools were type 3 or 4` },
  stoolsADay: {
    format: formatNumber,
    subject: (rate: string) => `you logged ${rate} ${rate === formatNumber(1) ? 'stool' : 'stools'} a day`,
  },
  gasADay: {
    format: formatNumber,
    subject: (rate: string) => `you logged gas ${rate === formatNumber(1) ? 'once' : `${rate} times`} a day`,
  },
};

function comparison({ of, recent, before }: ComparisonFact): string {
  const { format, subject } = MEASURES[of];
  const change =
    format(recent) === format(before) ? 'as in' : `${recent > before ? 'up' : 'down'} from ${format(before)}`;
  return `In the past week ${subject(format(recent))}, ${change} the week before.`;
}

function trigger({ trigger: { chipId, food, link } }: TriggerFact): string {
  const caution = chipId === 'gluten' ? 'Ask for a coeliac test before cutting it out.' : 'Not a diagnosis.';
  return `${entryText.chip(food)} is likely linked to ${link ? linkWords(link) : 'your symptoms'}. ${caution}`;
}

/** Bundled sentences, filled in with the user's own figures. */
export const templateInsights: InsightTextProvider = {
  textFor: (fact) =>
    fact.kind === 'streak' ? streak(fact) : fact.kind === 'trigger' ? trigger(fact) : comparison(fact),
};

export const dailyInsightText = { spoken: (insight: string) => `Daily insight: ${insight}` };
