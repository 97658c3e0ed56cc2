import type { LeftOutReason } from '@gut-diary/core/evidence/triggers/leftOut';
import { DAYS_NEEDED, ENTRIES_NEEDED, type RatedFood } from '@gut-diary/core/evidence/triggers/result';
import type { Window } from '@gut-diary/core/evidence/counts/observations';
import type { GutEvent } from '@gut-diary/core/diary/records/event';
import { shareOf, type Interval, type Tally } from '@gut-diary/core/evidence/stats/proportions';
import type { Day, DayRange } from '@gut-diary/core/time/day';
import { localMoment, wallClock } from '@gut-diary/core/time/moment';
import { common, counted } from './common';
import { delayLabel } from './delay';
import { entryText } from './entry';
import { formatDate, formatDay, formatDecimal, formatNumber, formatPercent, formatTime } from './format';

function signed(value: number): string {
  const hundredths = Math.round(value * 100);
  return `${hundredths > 0 ? '+' : hundredths < 0 ? '−' : ''}${formatDecimal(Math.abs(hundredths) / 100)}`;
}

const names = (foods: string[]) =>
  entryText.chip([foods.slice(0, -1).join(', '), foods.at(-1)].filter(Boolean).join(' and '));

function when(at: number): string {
  const moment = localMoment(at);
  return `${formatDay(wallClock(moment).toISOString().slice(0, 10))}, ${formatTime(moment)}`;
}

const sampleSizes = ({ eventsWith, eventsWithout }: Pick<RatedFood, 'eventsWith' | 'eventsWithout'>) =>
  `${common.entries(eventsWith)} with, ${formatNumber(eventsWithout)} without`;

function eventName({ kind, bristol, gasIntensity }: GutEvent): string {
  if (kind === 'bowel') return bristol ? entryText.type(bristol) : 'Stool, type not known';
  if (kind === 'blood') return entryText.bloodGrade.alone;
  return gasIntensity ? `${entryText.gasIntensity(gasIntensity)} gas` : entryText.gas;
}

export const insights = {
  title: 'Insights',
  recompute: 'Recompute',
  working: 'Looking for patterns',
  failed: 'The list could not be brought up to date. Nothing in your diary has changed.',
  tooEarly: {
    title: `Keep logging — ${DAYS_NEEDED} days needed.`,
    body: 'Log foods when you have them, on good days too. The foods that go with your symptoms will be listed here, from your last 12 months.',
    progress: (days: number) => `${formatNumber(days)} of ${DAYS_NEEDED} days logged`,
    sample: 'See a sample diary',
    leftOut: (days: number) =>
      counted(
        days,
        '# more logged day is left out, and does not count.',
        '# more logged days are left out, and do not count.',
      ),
    leftOutTitle: 'Too many days are left out',
    leftOutBody: `Insights needs ${DAYS_NEEDED} logged days that are not left out. Put some back, or keep logging.`,
    putBack: 'Put days back',
  },
  locked: {
    ready: 'Your first results are ready',
    offer: (days: number) =>
      `You have logged ${common.days(days)}. See which foods go with your symptoms, free for 7 days. Nothing is charged when the trial ends.`,
    start: 'Start 7-day trial',
    canWait: 'Your free trial can wait until then.',
    over: 'Insights are part of Premium',
    kept: 'Your trial has ended. Your diary is all still here, and logging stays free.',
    premium: 'See Premium',
  },
  trialLeft: (days: number) => `Free trial: ${common.days(days)} left`,
  headline: {
    likely: (foods: string[]) => `${names(foods)} ${foods.length > 1 ? 'stand' : 'stands'} out.`,
    possible: (foods: string[]) => `${names(foods)} may be worth watching.`,
    none: 'No food stands out.',
    dailyNote: (foods: string[]) =>
      `${names(foods)} cannot be judged yet: there are too few days without ${foods.length > 1 ? 'them' : 'it'}.`,
    noneNote: 'That is a normal answer: symptoms often have causes other than food.',
    nothingRated: 'No food can be rated yet.',
    nothingRatedNote: `A food needs ${ENTRIES_NEEDED} entries with it and ${ENTRIES_NEEDED} without. Log foods with the Food button when you have them.`,
  },
  basis: (days: number, at: number) => `From ${counted(days, '# logged day', '# logged days')}. Updated ${when(at)}.`,
  sampleSizes,
  score: (food: RatedFood) => `Score ${signed(food.score)} · ${sampleSizes(food)}`,
  sides: {
    after: 'After it',
    other: (isCount: boolean) => (isCount ? 'Without it' : 'Other times'),
    higher: 'Higher stress',
    lower: 'Lower stress',
  },
  share: (tally: Tally) => (tally.of ? formatPercent(shareOf(tally)) : '–'),
  count: ({ count }: Tally) => formatNumber(count),
  rate: (tally: Tally) => (tally.of ? formatDecimal(shareOf(tally)) : '–'),
  showAll: (count: number) => `Show all ${formatNumber(count)}`,
  stress: 'Stress',
  unrated: 'Not rated',

  food: {
    missing: { title: 'Nothing on this food yet', body: 'It has not been logged in the last 12 months.' },
    toList: 'Go to Insights',
    seldomActive: (hours: number) =>
      `Most of your entries come more than ${common.hours(hours)} after this food, and no later reaction has shown. To have it rated all the same, give it more hours in Settings, Your foods.`,
    next: 'What to try next',
    coeliacTest: 'Before cutting out gluten',
    course: { hours: 'Hours after eating', days: 'Days after eating' },
    abnormal: 'Abnormal entries',
    courseNote: (counted: string, isCount: boolean) =>
      isCount
        ? `${counted}, as a number an hour. The thin lines show how far chance could move each bar.`
        : `${counted}, as a share of all. The thin lines show how far chance could move each bar.`,
    usual: (level: string) => `Your usual level: ${level}`,
    step: (step: Window) =>
      step.unit === 'hours' ? `${formatNumber(step.from)}–${formatNumber(step.to)}` : delayLabel(step),
    stepSpoken: (step: Window & Tally, isCount: boolean) =>
      isCount
        ? `${delayLabel(step)}: ${formatNumber(step.count)} in ${common.hours(step.of)}`
        : `${delayLabel(step)}: ${formatNumber(step.count)} of ${formatNumber(step.of)}`,
    scoreTitle: 'Score',
    scoreRange: (score: number, { low, high }: Interval) =>
      `${signed(score)}, plausibly ${signed(low)} to ${signed(high)}`,
    scoreNotes: {
      events:
        'The share of abnormal entries while the food was active, minus the share when it was not. It takes no account of delay, time of day or other foods, so it can differ from the rating.',
      delay:
        'The share of abnormal entries and check-ins in the delay that was found, minus the share at other times. Too few entries fall in the food’s own hours to go by those.',
      anyKind:
        'The share of abnormal entries and check-ins while the food was active, minus the share when it was not. It takes no account of delay, time of day or other foods, so it can differ from the rating.',
    } satisfies Record<RatedFood['scoredOn'], string>,
    occasions: 'Each time, and what followed',
    occasionsNote: (hours: number) => `Entries in the ${common.hours(hours)} after each time. Tap one to open its day.`,
    recalled: 'ticked with an entry',
    about: (time: string) => `about ${time}`,
    checkIn: (day: Day, summary: string) => `Check-in of ${formatDay(day)}: ${summary}`,
    nothingFollowed: 'Nothing logged',
    more: 'Show earlier times',
    followed: (event: GutEvent, afterMs: number) =>
      [eventName(event), event.pain && 'pain', event.urgency && 'urgent'].filter(Boolean).join(', ') +
      (afterMs ? `, ${common.duration(afterMs)} later` : ''),
  },

  leftOut: {
    title: 'Days left out',
    count: (days: number) => (days ? common.days(days) : 'None'),
    intro:
      'A stomach bug or a trip can make an innocent food look guilty. Days left out stay in your diary and statistics; only Insights and food tests skip them. A test whose result you have seen stays as it was.',
    from: 'First day',
    to: 'Last day',
    why: 'Reason',
    reasons: { illness: 'Illness', travel: 'Travel', other: 'Other' } satisfies Record<LeftOutReason, string>,
    save: 'Leave out these days',
    saved: 'Left out of Insights',
    problems: {
      backwards: 'The last day is before the first.',
      outside: 'Choose days within the last 12 months, up to today.',
    },
    list: 'Left out',
    run: ({ from, to }: DayRange) => (from === to ? formatDate(from) : `${formatDay(from)} to ${formatDate(to)}`),
    putBack: 'Put back',
    putBackDone: 'Back in Insights',
  },

  how: {
    title: 'How this works',
    parts: [
      {
        title: 'It compares you with yourself',
        text: 'For each food, it looks at your stools, gas and check-ins in the two days after you had it, and compares them with other times. Any one sign is enough. It uses your last 12 months, and runs on this device.',
      },
      {
        title: 'It allows for what misleads',
        text: 'Mornings, stressful days, flares, periods and medicines all move symptoms, so they are allowed for first. Foods that you eat together compete for the blame. A food ticked after a bad event counts for less than one logged when you had it.',
      },
      {
        title: 'It can be wrong',
        text: 'In simulated diaries with no trigger, fewer than 1 in 20 had a food called likely. Real triggers are often missed at first: about half were found after two months. A diary shows what goes together; a food test is the way to check a cause.',
      },
      {
        title: 'What helps',
        text: 'Log foods when you have them, on good days too. Have a suspect food on some days and not on others. Leave out days of illness or travel.',
      },
    ],
    words: 'The four ratings',
    meanings: {
      likely: 'The pattern would be hard to get by chance.',
      possible: 'There is a pattern, and it could still be chance.',
      unclear: 'Your diary cannot tell yet. This is the usual answer at first.',
      unlikely:
        'Your diary speaks against a clear effect at your usual amounts. It says nothing of allergy or coeliac disease.',
    },
  },
};
