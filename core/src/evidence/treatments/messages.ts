import { t } from '@lingui/core/macro';
import { capitalised } from '../../text/capitalised';
import { formatDate, formatNumber, formatPercent } from '../../text/format';
import { listText } from '../../text/list';
import { addDays } from '../../time/day';
import { changeWords, countedWords } from '../signs/words';
import type { Effect, SignEffect } from './effect';
import type { Step } from './steps';

export function stepTitle({ kind, name, dose }: Step): string {
  const treatment = `${name} ${dose}`.trim();
  if (kind === 'change') return dose ? t`Changed to ${treatment}` : t`Changed ${name}`;
  return kind === 'start' ? t`Started ${treatment}` : t`Stopped ${name}`;
}

/** It describes, and never advises. */
export function effectSentence({ answer, signs, after }: Effect): string {
  function words(wanted: SignEffect['shift']): string {
    const changes = signs.filter(({ shift }) => shift === wanted).map(({ change }) => change);
    const named = changes.filter((change) => change !== 'symptoms');
    const isVague = named.length < changes.length && !named.some((change) => change.startsWith('felt:'));
    return listText([...new Set(named.map((change) => changeWords([change]))), ...(isVague ? [t`symptoms`] : [])]);
  }
  const [better, worse, date] = [words('better'), words('worse'), formatDate(addDays(after.to, 1))];
  return {
    better: t`These troubled you less, by more than your usual ups and downs: ${better}.`,
    worse: t`You had more trouble with ${worse}, by more than your usual ups and downs.`,
    mixed: t`You had less trouble with ${better} and more with ${worse}, by more than your usual ups and downs.`,
    usual: signs[0]?.hasEased
      ? t`Things eased, but no more than they can by themselves.`
      : t`Nothing changed by more than your usual ups and downs.`,
    shortHistory: t`The diary before this is too short to tell a change from your usual ups and downs.`,
    tooEarly: t`It is too early to say. Look again from ${date}.`,
    tooBrief: t`It changed again within two weeks, which is too soon to judge.`,
    fewDays: t`Too few days were logged before or after it to compare.`,
    noTrouble: t`Nothing that you logged was frequent enough to compare, before or after.`,
  }[answer];
}

/** The steps of other treatments whose effects cannot be told from this one's. */
export function overlapSentence(others: Step[]): string {
  const changes = listText(others.map((step) => `${stepTitle(step)} (${formatDate(step.day)})`));
  return t`This overlaps with another change, and the diary cannot tell them apart: ${changes}.`;
}

export function signLabel({ change, unit }: SignEffect): string {
  if (unit === 'type') return t`Average Bristol type`;
  if (change === 'symptoms') return t`All symptoms, times a day`;
  const [counted, sign] = [countedWords({ change, cut: 1 }), capitalised(changeWords([change]))];
  // Elsewhere a strength is out of 10.
  if (change === 'bloating' || change === 'nausea') return t`${sign}, from 0 to 3`;
  if (unit === 'strength') return change === 'strongerGas' ? t`Strength of gas` : t`${sign}, strength`;
  return unit === 'count' ? t`${counted}, times a day` : counted;
}

export const signFigure = ({ unit }: SignEffect, value: number): string =>
  unit === 'share' ? formatPercent(value) : formatNumber(value);
