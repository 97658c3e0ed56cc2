import type { FoodTest, Outcome } from '../../diary/records/foodTest';
import { capitalised } from '../../text/capitalised';
import { plural } from '../../text/plural';
import { comparisonSentence, delaySentence } from '../counts/messages';
import { changeWords } from '../signs/words';
import { plannedDays } from './plan';
import { isVoid, type Doubt, type Verdict } from './verdict';

export const OUTCOME_WORDS: Record<Outcome, string> = {
  any: 'any gut symptom',
  loose: 'looser stools',
  gassy: 'gas or bloating',
  hard: 'harder stools',
};

const LABELS = { affects: 'Affects you', noEffect: 'No effect that matters', unclear: 'Still unclear' };

const DOUBTS: Record<Doubt, string> = {
  close: 'The periods with and without it were too close to tell a reaction from ordinary ups and downs.',
  oneSign:
    'One sign differed between the periods with and without it. That may be chance, but it is too much to clear the food.',
  blood: 'A test in which there was blood or a black stool cannot clear a food.',
  notFollowed: 'Too many days were marked as not done, so the plan says nothing about the food.',
  stopped: 'The test was stopped before it could give an answer.',
  fewEntries: 'Too few days had symptoms logged.',
  slips: 'Too few days were marked as done.',
  coeliac: 'With coeliac disease, gluten does harm even when it causes no symptoms. Keep avoiding it.',
  newerMethod: 'A newer version of Gut Diary made this test. Update the app to read it.',
};

const days = (count: number) => plural(count, { one: '# day', other: '# days' });

export const verdictLabel = (verdict: Verdict): string => (isVoid(verdict) ? 'No verdict' : LABELS[verdict.answer]);

export function verdictSentence({ food }: FoodTest, verdict: Verdict): string {
  const { answer } = verdict;
  if (isVoid(verdict)) return `This test has no verdict on ${food}.`;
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
  const [{ change, delay }] = verdict.link;
  return [
    `The clearest change after it was ${changeWords([change])}.`,
    delaySentence(delay),
    `Chance alone would do this in at most 1 test in ${odds}.`,
  ].join(' ');
}

function findingForDoctor(verdict: Verdict): string[] {
  if (isVoid(verdict)) return ['No verdict, as the plan was not followed.'];
  const p = verdict.fluke <= 0.001 ? 'p = 0.001 or less' : `p = ${verdict.fluke.toFixed(verdict.fluke < 0.05 ? 3 : 2)}`;
  if (verdict.answer === 'noEffect')
    return [`No effect large enough to matter (randomisation test, as assigned, ${p}).`];
  const blood = verdict.figures.some(({ change }) => change === 'blood')
    ? ['Blood or a black stool was logged during the test.']
    : [];
  if (verdict.answer === 'unclear') return [`Inconclusive (randomisation test, as assigned, ${p}).`, ...blood];
  const [first] = verdict.link;
  return [
    `Reaction shown, chiefly ${changeWords([first.change])} (randomisation test, as assigned, ${p}).`,
    delaySentence(first.delay),
    comparisonSentence(first),
    ...blood,
  ];
}

export function verdictForDoctor(test: FoodTest, verdict: Verdict): string {
  if (verdict.answer === 'unclear' && verdict.doubt === 'newerMethod') return DOUBTS.newerMethod;
  const { attendance } = verdict;
  const [periods, length, planned] = [test.order.length, days(test.periodDays), days(plannedDays(test))];
  const stopped =
    test.stopReason === 'symptoms'
      ? `Stopped for strong symptoms after ${attendance.days} of ${planned}.`
      : `Stopped after ${attendance.days} of ${planned}.`;
  return [
    ...findingForDoctor(verdict),
    test.restDays
      ? `Randomised, not blinded: ${periods} periods of ${length}, each followed by ${days(test.restDays)} of washout, half with two portions a day.`
      : `Randomised, not blinded: ${periods} periods of ${length}, half with two portions a day.`,
    `Outcome fixed beforehand: ${OUTCOME_WORDS[test.outcome]}.`,
    ...(test.stoppedDay === null ? [] : [stopped]),
    `Plan marked as followed on ${attendance.followed} and symptoms logged on ${attendance.logged} of ${days(attendance.days)}.`,
  ].join(' ');
}
