import type { Outcome } from '@gut-diary/core/diary/records/foodTest';
import type { Shape } from '@gut-diary/core/evidence/foodTests/plan';
import { plural, t } from '@lingui/core/macro';
import { gasName } from '@/text/entry';

export function stepsText(food: string, { periodDays, restDays }: Shape, portion?: string): string[] {
  const draw = plural(periodDays, {
    one: `Each day is drawn at random to be with or without ${food}, half and half.`,
    other: `Each stretch of # days is drawn at random to be with or without ${food}, half and half.`,
  });
  const rest = plural(restDays, {
    one: 'It is slow to wear off, so each is followed by # day of rest without it.',
    other: 'It is slow to wear off, so each is followed by # days of rest without it.',
  });
  return [
    restDays ? `${draw} ${rest}` : draw,
    portion
      ? t`On days with it, have ${portion} at breakfast and again at lunch. On the others, have no ${food}.`
      : t`On days with it, have one ordinary portion at breakfast and one at lunch. On the others, have none.`,
    t`Otherwise eat as usual, and tap Done or Not done each day. Done counts both portions for your trigger list, unless you log them yourself.`,
  ];
}

export const outcomeLabel = (outcome: Outcome): string =>
  ({
    any: t({ message: 'Any', comment: 'Any symptom' }),
    loose: t`Loose stools`,
    gassy: gasName(),
    hard: t`Hard stools`,
  })[outcome];

/** Chances are too rough for percentages. */
export function chanceText(kind: 'confirm' | 'clear', share: number): string {
  const tenths = Math.min(9, Math.round(share * 10));
  const chance = tenths < 1 ? t`under 1 in 10` : t`about ${tenths} in 10`;
  return kind === 'confirm'
    ? t`If it does affect you, the chance of showing it is ${chance}.`
    : t`If it does not, the chance of clearing it is ${chance}.`;
}

export const noChancesText = (days: number): string =>
  t`This needs ${days} days of recent entries, to see how much your days vary. You can start without it, but many tests end unclear.`;
