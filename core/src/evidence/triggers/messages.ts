import { plural } from '../../text/plural';
import type { Link } from '../counts/link';
import { delaySentence, shareWithRange } from '../counts/messages';
import { changeWords } from '../signs/words';
import {
  ENTRIES_NEEDED,
  type Doubt,
  type Evidence,
  type RatedFood,
  type StressFactor,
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

/** "looser stools and pain" */
export const linkWords = (link: Link): string => changeWords(link.map(({ change }) => change));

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
  if (!link) return evidence === 'likely' ? 'Likely linked to symptoms.' : 'Possibly linked to symptoms.';
  const finding =
    evidence === 'likely' ? `Likely linked to ${linkWords(link)}.` : `Possibly linked to ${linkWords(link)}.`;
  return `${finding} ${delaySentence(link[0].delay)}`;
}

export function doubtSentence(doubt: Doubt): string {
  switch (doubt.kind) {
    case 'eatenTogether':
      return `Almost always eaten with ${doubt.other}, so the two are hard to tell apart.`;
    case 'eatenDaily':
      return 'Eaten nearly every day, so there is little to compare.';
    case 'onlyRecalled':
      return 'Mostly ticked after the event, and foods come to mind more easily after a bad one.';
    case 'fewTimes':
      return plural(doubt.times, { one: 'Logged on only # day.', other: 'Logged on only # days.' });
    case 'testConfirmed':
      return 'The rating and its figures come from the food test, which shows more than the rest of the diary.';
    case 'testCleared':
      return 'The food test found no effect at two portions a day. Larger portions, or something eaten with it, may explain the rest of the diary.';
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
    case 'testConfirmed':
    case 'testCleared':
      return null;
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
  switch (reason) {
    case 'coeliac':
      return 'Never rated with coeliac disease: gluten does harm even when no symptoms follow.';
    case 'fewWith':
      return plural(ENTRIES_NEEDED - eventsWith, {
        one: 'Needs # more entry after eating it.',
        other: 'Needs # more entries after eating it.',
      });
    case 'fewWithout':
      return plural(ENTRIES_NEEDED - eventsWithout, {
        one: 'Active at nearly every entry, so there is nothing to compare. Needs # more entry without it.',
        other: 'Active at nearly every entry, so there is nothing to compare. Needs # more entries without it.',
      });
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
