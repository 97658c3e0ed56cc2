import { plural, t } from '@lingui/core/macro';
import { builtInChip, chipName, type Chip } from '../../diary/records/chip';
import type { FoodTest, Outcome } from '../../diary/records/foodTest';
import { daysText, ofDaysText } from '../../figures/messages';
import { isFodmapGroup } from '../../food/components';
import { capitalised } from '../../text/capitalised';
import { formatDecimal, formatThousandths } from '../../text/format';
import { comparisonSentence, delaySentence } from '../counts/messages';
import { namesIn } from '../foods/names';
import { changeWords } from '../signs/words';
import { plannedDays } from './plan';
import { isVoid, type Doubt, type Verdict } from './verdict';

/** As it reads inside a sentence. Two built-in names are adjectives. */
export function foodToTest(chip: Chip): string {
  if (chip.label) return chip.label;
  return chip.id === 'spicy' ? t`spicy food` : chip.id === 'fried' ? t`fried food` : chipName(chip);
}

/** A test keeps the name that its food had, unless that was a built-in one or a FODMAP group, which follows the language. */
export function testedFood({ chipId, food }: FoodTest): string {
  if (isFodmapGroup(chipId)) return namesIn([])(chipId);
  const builtIn = builtInChip(chipId);
  return builtIn && food.toLowerCase().replace(/ food$/, '') === chipId ? foodToTest(builtIn) : food;
}

export const outcomeWords = (outcome: Outcome): string =>
  ({ any: t`any gut symptom`, loose: t`looser stools`, gassy: t`gas or bloating`, hard: t`harder stools` })[outcome];

const doubtText = (doubt: Doubt): string =>
  ({
    close: t`The periods with and without it were too close to tell a reaction from ordinary ups and downs.`,
    oneSign: t`One sign differed between the periods with and without it. That may be chance, but it is too much to clear the food.`,
    blood: t`A test in which there was blood or a black stool cannot clear a food.`,
    notFollowed: t`Too many days were marked as not done, so the plan says nothing about the food.`,
    stopped: t`The test was stopped before it could give an answer.`,
    fewEntries: t`Too few days had symptoms logged.`,
    slips: t`Too few days were marked as done.`,
    coeliac: t`With coeliac disease, gluten does harm even when it causes no symptoms. Keep avoiding it.`,
    newerMethod: t`A newer version of Gut Diary made this test. Update the app to read it.`,
  })[doubt];

/** As it reads after a colon. */
export const verdictWords = (verdict: Verdict): string =>
  isVoid(verdict)
    ? t`no verdict`
    : { affects: t`affects you`, noEffect: t`no effect that matters`, unclear: t`still unclear` }[verdict.answer];

export const verdictLabel = (verdict: Verdict): string => capitalised(verdictWords(verdict));

export function verdictSentence(test: FoodTest, verdict: Verdict): string {
  const food = testedFood(test);
  if (isVoid(verdict)) return t`This test has no verdict on ${food}.`;
  return capitalised(
    {
      affects: t`${food} affected you in this test.`,
      noEffect: t`${food} had no effect large enough to matter.`,
      unclear: t`It is still unclear whether you react to ${food}.`,
    }[verdict.answer],
  );
}

/** A sentence or two to follow the verdict. */
export function verdictReason(verdict: Verdict): string {
  if (verdict.answer === 'unclear') return doubtText(verdict.doubt);
  if (verdict.answer === 'noEffect')
    return t`At two portions a day, a clear reaction would very probably have shown. A slight one, or one to larger portions, is still possible.`;
  const [first] = verdict.link;
  const [odds, change] = [verdict.fluke <= 0.01 ? 100 : 20, changeWords([first.change])];
  return [
    t`The clearest change after it was ${change}.`,
    delaySentence(first.delay),
    t`Chance alone would do this in at most 1 test in ${odds}.`,
  ].join(' ');
}

function findingForDoctor(verdict: Verdict): string[] {
  if (isVoid(verdict)) return [t`No verdict, as the plan was not followed.`];
  const { fluke } = verdict;
  const value = fluke < 0.05 ? formatThousandths(Math.max(0.001, fluke)) : formatDecimal(fluke);
  const p = fluke <= 0.001 ? t`p = ${value} or less` : t`p = ${value}`;
  if (verdict.answer === 'noEffect')
    return [t`No effect large enough to matter (randomisation test, as assigned, ${p}).`];
  const blood = verdict.figures.some(({ change }) => change === 'blood')
    ? [t`Blood or a black stool was logged during the test.`]
    : [];
  if (verdict.answer === 'unclear') return [t`Inconclusive (randomisation test, as assigned, ${p}).`, ...blood];
  const [first] = verdict.link;
  const change = changeWords([first.change]);
  return [
    t`Reaction shown, chiefly ${change} (randomisation test, as assigned, ${p}).`,
    delaySentence(first.delay),
    comparisonSentence(first),
    ...blood,
  ];
}

export function verdictForDoctor(test: FoodTest, verdict: Verdict): string {
  if (verdict.answer === 'unclear' && verdict.doubt === 'newerMethod') return doubtText('newerMethod');
  const { followed, logged, days } = verdict.attendance;
  const [periods, length, washout] = [test.order.length, daysText(test.periodDays), daysText(test.restDays)];
  const [outcome, part] = [outcomeWords(test.outcome), ofDaysText(days, plannedDays(test))];
  const stopped =
    test.stopReason === 'symptoms' ? t`Stopped for strong symptoms after ${part}.` : t`Stopped after ${part}.`;
  return [
    ...findingForDoctor(verdict),
    test.restDays
      ? t`Randomised, not blinded: ${periods} periods of ${length}, each followed by ${washout} of washout, half with two portions a day.`
      : t`Randomised, not blinded: ${periods} periods of ${length}, half with two portions a day.`,
    t`Outcome fixed beforehand: ${outcome}.`,
    ...(test.stoppedDay === null ? [] : [stopped]),
    plural(days, {
      one: `Plan marked as followed on ${followed} and symptoms logged on ${logged} of # day.`,
      other: `Plan marked as followed on ${followed} and symptoms logged on ${logged} of # days.`,
    }),
  ].join(' ');
}
