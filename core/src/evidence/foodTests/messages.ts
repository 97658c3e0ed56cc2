import type { FoodTest, Outcome } from '../../diary/records/foodTest';
import { capitalised } from '../../text/capitalised';
import { plural } from '../../text/plural';
import { plannedDays } from './plan';
import type { Doubt, Verdict } from './verdict';

export const OUTCOME_WORDS: Record<Outcome, string> = {
  any: 'any gut symptom',
  loose: 'looser stools',
  gassy: 'gas or bloating',
  hard: 'harder stools',
};

const LABELS = { affects: 'Affects you', noEffect: 'No effect that matters', unclear: 'Still unclear' };

const DOUBTS: Record<Doubt, string> = {
  close: 'The periods with and without it were too close to tell a reaction from ordinary ups and downs.',
  stopped: 'The test was stopped before it could give an answer.',
  fewEntries: 'Too few days had symptoms logged.',
  slips: 'Too few days were marked as done.',
  coeliac: 'With coeliac disease, gluten does harm even when it causes no symptoms. Keep avoiding it.',
  newerMethod: 'A newer version of Gut Diary made this test. Update the app to read it.',
};

function changeWords({ pattern, sign }: Extract<Verdict, { answer: 'affects' }>): string {
  const isHard = pattern === 'hard';
  return {
    form: isHard ? 'harder stools' : 'looser stools',
    stools: isHard ? 'fewer bowel movements' : 'more bowel movements',
    pain: 'more pain',
    dayPain: 'more pain',
    urgency: 'more urgency',
    gas: 'more gas',
    gasStrength: 'stronger gas',
    bloating: 'more bloating',
  }[sign];
}

const days = (count: number) => plural(count, { one: '# day', other: '# days' });

export const verdictLabel = ({ answer }: Verdict): string => LABELS[answer];

export function verdictSentence({ food }: FoodTest, { answer }: Verdict): string {
  if (answer === 'affects') return `${capitalised(food)} affected you in this test.`;
  if (answer === 'noEffect') return `${capitalised(food)} had no effect large enough to matter.`;
  return `It is still unclear whether you react to ${food}.`;
}

/** A sentence or two to follow the verdict. */
export function verdictReason(verdict: Verdict): string {
  if (verdict.answer === 'unclear') return DOUBTS[verdict.doubt];
  if (verdict.answer === 'noEffect')
    return 'At two portions a day, a clear reaction would very probably have shown. A slight one, or one to larger portions, is still possible.';
  const odds = verdict.fluke <= 0.01 ? 100 : 20;
  return `The clearest change after it was ${changeWords(verdict)}. Chance alone would do this in at most 1 test in ${odds}.`;
}

export function verdictForDoctor(test: FoodTest, verdict: Verdict): string {
  if (verdict.answer === 'unclear' && verdict.doubt === 'newerMethod') return DOUBTS.newerMethod;
  const { attendance, fluke } = verdict;
  const finding =
    verdict.answer === 'affects'
      ? `Reaction shown, chiefly ${changeWords(verdict)}`
      : { noEffect: 'No effect large enough to matter', unclear: 'Inconclusive' }[verdict.answer];
  const rest = test.restDays ? `, each followed by ${days(test.restDays)} of washout` : '';
  const why = test.stopReason === 'symptoms' ? ' for strong symptoms' : '';
  return [
    `${finding} (randomisation test, as assigned, ${fluke < 0.001 ? 'p < 0.001' : `p = ${fluke.toFixed(3)}`}).`,
    `Randomised, not blinded: ${test.order.length} periods of ${days(test.periodDays)}${rest}, half with two portions a day.`,
    `Outcome fixed beforehand: ${OUTCOME_WORDS[test.outcome]}.`,
    test.stoppedDay === null ? '' : `Stopped${why} after ${attendance.days} of ${days(plannedDays(test))}.`,
    `Plan marked as followed on ${attendance.followed} and symptoms logged on ${attendance.logged} of ${days(attendance.days)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
