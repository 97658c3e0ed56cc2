import { shareOf, wilson, type Tally } from '../stats/proportions';
import { plural } from '../../text/plural';
import {
  ENTRIES_NEEDED,
  type Doubt,
  type Evidence,
  type Link,
  type Measure,
  type RatedFood,
  type StressFactor,
  type Symptom,
  type UnratedFood,
} from './result';

export const EVIDENCE_WORDS: Record<Evidence, string> = {
  likely: 'Likely',
  possible: 'Possible',
  unclear: 'Unclear',
  unlikely: 'Unlikely',
};

export const DISCLAIMER =
  'This list is not a diagnosis. It shows patterns in your diary, which can arise by chance. Talk to a doctor or dietitian before giving up a food.';

export const COELIAC_TEST_ADVICE =
  'Ask a doctor for a coeliac test before cutting out gluten. The test works only while you are still eating it.';

const SYMPTOMS: Record<Symptom, string> = {
  looser: 'looser stools',
  harder: 'harder stools',
  moreStools: 'more frequent stools',
  urgency: 'urgency',
  gas: 'more gas',
  bloating: 'bloating',
  pain: 'pain',
};

/** Each completes "12 of 20 …". */
export const MEASURE_WORDS: Record<Measure, string> = {
  looser: 'stools were loose',
  harder: 'stools were hard',
  gas: 'entries were moderate or strong gas',
  pain: 'stools were painful',
  veryLoose: 'stools were type 6 or 7',
  moreStools: 'two-hour spells had a stool',
  urgency: 'stools were urgent',
  bloating: 'check-ins had moderate or severe bloating',
  abnormal: 'entries were abnormal',
};

const listed = (words: string[]) => [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');

const percent = (share: number) => Math.round(share * 100);

/** "60%, plausibly 39 to 78%" */
function shareWithRange(counts: Tally): string {
  const { low, high } = wilson(counts);
  return `${percent(shareOf(counts))}%, plausibly ${percent(low)} to ${percent(high)}%`;
}

function delayWords({ delay }: Link): string {
  if (!delay) return 'while it is being digested';
  const { fromHours, toHours } = delay;
  return fromHours
    ? `about ${fromHours} to ${toHours} hours later`
    : `within about ${plural(toHours, { one: 'an hour', other: '# hours' })}`;
}

/** "looser stools and pain about 2 to 8 hours later" */
export const linkWords = (link: Link): string =>
  `${listed(link.symptoms.map((symptom) => SYMPTOMS[symptom]))} ${delayWords(link)}`;

/** "No clear link" would sound like an answer, where the diary has nothing to compare the food with. */
export const cannotBeJudged = ({ evidence, link, doubt }: RatedFood): boolean =>
  evidence === 'unclear' && !link && doubt?.kind === 'eatenDaily';

export const CANNOT_BE_JUDGED = 'Cannot be judged yet.';

/** What the food seems to do and when, to stand under its name. */
export function findingSentence(food: RatedFood): string {
  const { evidence, link } = food;
  if (cannotBeJudged(food)) return CANNOT_BE_JUDGED;
  if (evidence === 'unlikely') return 'No sign that it brings on symptoms, in the amounts that you usually have.';
  if (evidence === 'unclear')
    return link ? `No clear link. There is only a weak hint of ${linkWords(link)}.` : 'No clear link so far.';
  const words = link ? linkWords(link) : 'symptoms';
  return evidence === 'likely' ? `Likely linked to ${words}.` : `Possibly linked to ${words}.`;
}

/** How often with it against without it, with the uncertainty of both. */
export const comparisonSentence = ({ counted, withIt, without }: Link): string =>
  `In that time ${withIt.count} of ${withIt.of} ${MEASURE_WORDS[counted]} (${shareWithRange(withIt)}), ` +
  `against ${without.count} of ${without.of} at other times (${shareWithRange(without)}).`;

export function doubtSentence(doubt: Doubt): string {
  switch (doubt.kind) {
    case 'eatenTogether':
      return `Almost always eaten with ${doubt.other}, so the two are hard to tell apart.`;
    case 'eatenDaily':
      return 'Eaten nearly every day, so there is little to compare.';
    case 'onlyRecalled':
      return 'Mostly ticked after the event, and foods come to mind more easily after a bad one.';
    case 'fewTimes':
      return `Logged on only ${plural(doubt.times, { one: '# day', other: '# days' })}.`;
  }
}

/** The one thing that would teach most. It never proposes going without gluten, which spoils a coeliac test, nor a drink. */
export function nextStepSentence({ chipId, food, doubt, evidence }: RatedFood): string | null {
  switch (doubt?.kind) {
    case 'eatenTogether':
      if (chipId === 'alcohol') return 'Have the same meals without alcohol a few times.';
      return `Try ${food} without ${doubt.other} a few times.`;
    case 'eatenDaily':
      return chipId === 'gluten'
        ? 'Keep eating it, and log the time of each meal that has it.'
        : `A few days without ${food} would teach most.`;
    case 'onlyRecalled':
      return `Log ${food} with the Food button when you have it, on good days too.`;
    case 'fewTimes':
      return `Keep logging ${food} each time you have it.`;
    default:
      if (evidence === 'unlikely' || chipId === 'gluten') return null;
      return evidence === 'unclear'
        ? 'More logged days will help.'
        : chipId === 'alcohol'
          ? 'A few weeks without it would teach most.'
          : 'A food test would check this.';
  }
}

export function unratedSentence({ reason, eventsWith, eventsWithout }: UnratedFood): string {
  const more = (have: number) => plural(ENTRIES_NEEDED - have, { one: '# more entry', other: '# more entries' });
  switch (reason) {
    case 'coeliac':
      return 'Never rated with coeliac disease: gluten does harm even when no symptoms follow.';
    case 'fewWith':
      return `Needs ${more(eventsWith)} after eating it.`;
    case 'fewWithout':
      return `Active at nearly every entry, so there is nothing to compare. Needs ${more(eventsWithout)} without it.`;
  }
}

const STRESS_FINDINGS: Record<Evidence, string> = {
  likely: 'Your symptoms are likely linked to stress. It can run both ways.',
  possible: 'Your symptoms are possibly linked to stress. It can run both ways.',
  unclear: 'No clear link with stress so far.',
  unlikely: 'No sign that your symptoms follow your stress.',
};

export const stressSentence = ({ evidence }: StressFactor): string => STRESS_FINDINGS[evidence];

export const stressComparisonSentence = ({ higher, lower }: StressFactor): string =>
  `With higher stress ${higher.count} of ${higher.of} entries were abnormal (${shareWithRange(higher)}), ` +
  `against ${lower.count} of ${lower.of} with lower stress (${shareWithRange(lower)}).`;
