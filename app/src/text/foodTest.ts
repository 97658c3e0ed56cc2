import type { Outcome } from '@gut-diary/core/diary/records/foodTest';
import type { Attendance } from '@gut-diary/core/evidence/foodTests/attendance';
import type { Shape } from '@gut-diary/core/evidence/foodTests/plan';
import type { Barrier, Question } from '@gut-diary/core/evidence/foodTests/safety';
import type { Tally } from '@gut-diary/core/evidence/stats/proportions';
import { common, counted } from './common';
import { formatNumber } from './format';

/** Chances are too rough for percentages. */
function inTen(share: number): string {
  const tenths = Math.round(share * 10);
  return tenths < 1 ? 'under 1 in 10' : `about ${Math.min(9, tenths)} in 10`;
}

export const foodTest = {
  /** Two built-in chips are adjectives. */
  foodName: (label: string) => (label === 'spicy' || label === 'fried' ? `${label} food` : label),
  newTitle: (food: string) => `Test ${food}`,
  title: (food: string) => `Food test: ${food}`,

  pick: { title: 'New food test', question: 'Which food do you suspect?' },
  locked: {
    title: 'Food tests come with Premium',
    text: 'A diary can only suggest. A test plans days with and without one food, drawn at random, to settle it.',
    action: 'See Premium',
    trialTitle: 'Try a food test free',
    trial:
      'Start it within the 7-day trial, and you can finish it afterwards. The trial comes once, and covers Insights too. Nothing is charged when it ends.',
    startTrial: 'Start 7-day trial',
  },
  busy: {
    title: 'One test at a time',
    text: (food: string) => `Your test of ${food} is still open. Finish or stop it first.`,
    action: 'Open that test',
  },
  missing: {
    title: 'This test is not here',
    text: 'It may have been deleted on another device.',
    action: 'All food tests',
  },

  safety: {
    title: 'Is a test safe for you?',
    intro: 'A test asks you to eat this food on some days and to go without it on others. That does not suit everyone.',
    yes: 'Yes',
    no: 'No',
    next: 'Continue',
    left: (count: number) => counted(count, '# question left', '# questions left'),
    questions: {
      alcohol: 'Does it contain alcohol?',
      gluten: 'Does it contain wheat, barley or rye?',
      coeliacRuledOut: 'Has a test for coeliac disease, done while you were eating gluten, come back negative?',
      allergy: 'Has this food ever given you hives, swelling, wheezing or faintness, or are you allergic to it?',
      flare: 'Are you in a flare of Crohn’s disease or colitis?',
      pregnant: 'Are you pregnant, or could you be?',
      child: 'Is this test for someone under 18?',
      eating: 'Have you ever had an eating disorder, or are you underweight?',
      bleeding: 'Do you have blood in your stool, or weight loss, that a doctor has not looked into?',
    } satisfies Record<Question, string>,
    strongSymptoms: {
      title: 'This food gave you strong symptoms',
      text: (date: string) =>
        `You stopped a test of it on ${date}. The next reaction could be worse, so see your doctor before you test it again.`,
    },
    barred: 'This test is not for you',
    change: 'Change my answers',
    leave: 'Close',
    barriers: {
      alcohol:
        'Gut Diary never asks anyone to drink alcohol. If you suspect it, you can simply go without and keep logging. A doctor can help if cutting down is hard.',
      coeliac:
        'With coeliac disease, gluten damages the gut even when it causes no symptoms, so it is never tested. If symptoms go on, see your doctor or dietitian.',
      coeliacUntested:
        'Ask your doctor for a coeliac test first. It only works while you are eating gluten, so do not cut gluten out before it. If you already have coeliac disease, keep avoiding gluten.',
      allergy:
        'Those can be signs of an allergy, and the next reaction could be dangerous. Do not eat it to find out. Ask your doctor about allergy testing.',
      flare: 'A flare needs treatment, which a change of diet does not replace. Contact your IBD team or doctor.',
      pregnant: 'In pregnancy, change your diet only with your midwife, doctor or a dietitian.',
      child: 'Children and teenagers should cut out foods only with a doctor or a children’s dietitian.',
      eating: 'Rules about food can do harm here. Your doctor or a dietitian can look into your symptoms safely.',
      bleeding: 'Food does not explain bleeding or weight loss. See a doctor before you test anything.',
    } satisfies Record<Barrier, string>,
  },

  plan: {
    how: 'How it works',
    steps: (food: string, { periodDays, restDays }: Shape) => [
      `${periodDays === 1 ? 'Each day' : `Each stretch of ${common.days(periodDays)}`} is drawn at random to be with or without ${food}, half and half.` +
        (restDays
          ? ` It is slow to wear off, so each is followed by ${common.days(restDays)} of rest without it.`
          : ''),
      'On days with it, have one ordinary portion at breakfast and one at lunch. On the others, have none.',
      'Otherwise eat as usual, and tap Done or Not done each day. Done counts both portions for your trigger list, unless you log them yourself.',
    ],
    outcome: 'Which symptom should it watch?',
    outcomeNote:
      'This is fixed once you start. Pain always counts, and bloating counts with gas. Naming the right one helps a little.',
    outcomes: {
      any: 'Any',
      loose: 'Loose stools',
      gassy: 'Gas',
      hard: 'Hard stools',
    } satisfies Record<Outcome, string>,
    length: 'How long?',
    lengthNote: (from: string, to: string) => `From tomorrow, ${from}, to ${to}.`,
    chances: 'Your chance of a clear answer',
    confirm: (share: number) => `If it does affect you, the chance of showing it is ${inTen(share)}.`,
    clear: (share: number) => `If it does not, the chance of clearing it is ${inTen(share)}.`,
    chancesNote:
      'Otherwise the answer will usually be “still unclear”. Worked out from how much your own days vary and how much you log, allowing for a slip a week.',
    noChances: (days: number) =>
      `This needs ${common.days(days)} of recent entries, to see how much your days vary. You can start without it, but many tests end unclear.`,
    notBlinded: {
      title: 'The test is not blinded',
      text: 'You will know which days have the food, and expecting symptoms can bring them on. The result is a guide, not a diagnosis.',
    },
    start: 'Start tomorrow',
  },

  running: {
    stopAdvice: {
      title: 'Stop if symptoms are strong',
      text: 'With swelling, wheezing or faintness after eating, call the emergency number.',
    },
    result: (date: string) =>
      `The result comes after ${date}. It is not shown sooner, since looking early makes a test unfair. Days of illness can be left out until then.`,
    stop: 'Stop the test',
    cancel: 'Cancel the test',
    cancelled: 'Test cancelled',
    keep: 'Keep this one, stop the rest',
  },
  stop: {
    text: 'You can stop at any time, and your entries stay. A stopped test cannot be resumed, and gives an answer only if the effect is already very plain. If symptoms were strong, see your doctor before you have this food again.',
    symptoms: 'Stop: symptoms were strong',
    other: 'Stop for another reason',
    carryOn: 'Carry on',
    stopped: 'Test stopped',
  },

  days: {
    title: 'The days',
    note: 'A slip does not spoil the test. Mark it, and carry on with the plan.',
    withFood: (food: string) => `With ${food}`,
    without: 'Without',
    planned: (withFood: boolean, food: string) => `Planned: ${withFood ? 'two portions of' : 'no'} ${food}`,
    marks: { done: 'done', notDone: 'not done', leftOut: 'left out', unanswered: 'not marked' },
    ill: 'I was ill: leave this day out',
    illDetail: 'For a bug or fever, not for a reaction to food',
    sealed: 'The result has been shown, so days can no longer be left out of this test or put back.',
    sealedLeftOut: 'This day is left out.',
  },

  result: {
    picture: 'Each dot is one period of the test, and each line is their average.',
    pictureSpoken: (worse: number, of: number) =>
      `${worse} of the ${of} periods with the food had more symptoms than the average period without it.`,
    better: 'Fewer symptoms',
    worse: 'More symptoms',
    figures: 'Side by side',
    with: 'With',
    atDelay:
      'Each row counts from the portions, against the same hours on the days without, or all other times if those hold few entries.',
    overPeriods: 'Each row counts whole days, on the side that they were drawn for.',
    countsNote: 'Single numbers cover as many hours on both sides.',
    figure: ({ count, of }: Tally, isCount: boolean) =>
      !of ? '–' : isCount ? formatNumber(count) : `${formatNumber(count)} of ${formatNumber(of)}`,
    rowSpoken: (name: string, withFood: string, without: string) => `${name}: ${withFood} with, ${without} without`,
    attendance: ({ days, followed, slipped, leftOut }: Attendance) =>
      `Of ${common.days(days)}: ${followed} done, ${slipped} not done and ${days - followed - slipped} not marked.` +
      (leftOut ? ` ${common.days(leftOut)} left out.` : '') +
      ' A day counts for the side that it was drawn for, even after a slip.',
    watched: (outcome: string) => `Fixed beforehand: the test watched for ${outcome}.`,
    advice: {
      affects:
        'Smaller portions may still suit you. Talk to your doctor or a dietitian before cutting it out for good.',
      noEffect: 'If your symptoms go on, talk to your doctor.',
      void: 'A new test could still settle it.',
      unclear: 'Unclear does not mean guilty. A longer test, or a dietitian, may settle it.',
      wheat:
        'Wheat also holds fructans, a FODMAP, which are more often the cause than gluten. This test cannot tell the two apart.',
      blood: 'You logged blood or a black stool during the test. Food does not explain bleeding: tell your doctor.',
      strongSymptoms: 'You stopped for strong symptoms. See your doctor before you have this food again.',
    },
    notBlinded: 'The test was not blinded, and is not a diagnosis.',
    again: 'Test it again',
    delete: 'Delete this test',
    deleted: 'Test deleted',
  },
};
