import { plural, t } from '@lingui/core/macro';
import { listText } from '../../text/list';
import type { FactorId } from '../circumstances';
import { plainness } from '../counts/compare';
import type { Link } from '../counts/link';
import { delaySentence, tallyText } from '../counts/messages';
import type { NameOf } from '../foods/names';
import { changeWords } from '../signs/words';
import { ENTRIES_NEEDED, type Doubt, type Evidence, type Factor, type RatedFood, type UnratedFood } from './result';

export const evidenceWord = (evidence: Evidence): string =>
  ({
    likely: t({ message: 'Likely', context: 'rating' }),
    possible: t({ message: 'Possible', context: 'rating' }),
    unclear: t({ message: 'Unclear', context: 'rating' }),
    unlikely: t({ message: 'Unlikely', context: 'rating' }),
  })[evidence];

export const disclaimer = (): string =>
  t`This list is not a diagnosis. It shows patterns in your diary, which can arise by chance. Talk to a doctor or dietitian before giving up a food.`;

export const coeliacTestAdvice = (): string =>
  t`Ask a doctor for a coeliac test before cutting out gluten. The test works only while you are still eating it.`;

/** "looser stools and pain" */
export const linkWords = (link: Link): string => changeWords(link.map(({ change }) => change));

/** "No clear link" would sound like an answer, where the diary has nothing to compare the food with. */
export const cannotBeJudged = ({ evidence, link, doubt }: RatedFood): boolean =>
  evidence === 'unclear' && !link && (doubt?.kind === 'eatenDaily' || doubt?.kind === 'inFamily');

export function sourcesSentence({ sources }: RatedFood, nameOf: NameOf): string | null {
  const foods = listText(sources.map(nameOf));
  return foods ? t`Mostly from ${foods}.` : null;
}

/** What the food seems to do and when, to stand under its name. */
export function findingSentence(food: RatedFood): string {
  const { evidence, link, needsLargePortion } = food;
  const symptoms = link ? linkWords(link) : '';
  if (cannotBeJudged(food)) return t`Cannot be judged yet.`;
  if (evidence === 'unlikely') return t`No sign that it brings on symptoms, in the amounts that you usually have.`;
  if (evidence === 'unclear')
    return link ? t`No clear link. There is only a weak hint of ${symptoms}.` : t`No clear link so far.`;
  if (!link) return evidence === 'likely' ? t`Likely linked to symptoms.` : t`Possibly linked to symptoms.`;
  const findings = needsLargePortion
    ? [
        t`Likely linked to ${symptoms}, mainly after large portions.`,
        t`Possibly linked to ${symptoms}, mainly after large portions.`,
      ]
    : [t`Likely linked to ${symptoms}.`, t`Possibly linked to ${symptoms}.`];
  return [findings[evidence === 'likely' ? 0 : 1], delaySentence(link[0].delay)].join(' ');
}

/** Counts that are shown beside a rating, and do not bear it out, need a word. */
export const contraryCountsSentence = ({ link }: RatedFood): string | null =>
  link && plainness(link[0]) <= 0
    ? t`This count alone does not show it. The rating also weighs other signs, and allows for flares and other foods.`
    : null;

export function doubtSentence(doubt: Doubt, nameOf: NameOf): string {
  const other = 'other' in doubt ? nameOf(doubt.other) : '';
  switch (doubt.kind) {
    case 'eatenTogether':
      return t`Almost always eaten with ${other}, so the two are hard to tell apart.`;
    case 'whichPart': {
      const [food = '', part = '', otherPart] = [doubt.food, ...doubt.parts].map(nameOf);
      return otherPart
        ? t`The diary cannot tell whether it is the ${part} or the ${otherPart} in ${food}.`
        : t`The diary cannot tell whether it is ${food} alone, or any food with ${part}.`;
    }
    case 'inFamily':
      return t`It goes with ${other}, and the two are rated as one.`;
    case 'eatenDaily':
      return t`Eaten nearly every day, so there is little to compare.`;
    case 'onlyRecalled':
      return t`Mostly noted after the event, and foods come to mind more easily after a bad one.`;
    case 'fewTimes': {
      const { times } = doubt;
      return plural(times, { one: 'Logged on only # day.', other: 'Logged on only # days.' });
    }
    case 'challengeFailed':
      return t`The rating comes from the challenges of the low-FODMAP programme.`;
    case 'challengePassed':
      return t`It was fine in the low-FODMAP programme. Larger portions, or something eaten with it, may explain the rest of the diary.`;
    case 'testConfirmed':
      return t`The rating and its figures come from the food test, which shows more than the rest of the diary.`;
    case 'testCleared':
      return t`The food test found no effect at two portions a day. Larger portions, or something eaten with it, may explain the rest of the diary.`;
  }
}

/** The one thing that would teach most. It never proposes going without gluten, which spoils a coeliac test, nor a drink. */
export function nextStepSentence(rated: RatedFood, nameOf: NameOf): string | null {
  const { foodId, parts, sources, doubt, evidence } = rated;
  const [name, isGluten, isDrink] = [nameOf(foodId), parts.includes('gluten'), parts.includes('alcohol')];
  const apart = (food: string, other: string) => t`Have ${food} without ${other} this week.`;
  switch (doubt?.kind) {
    case 'eatenTogether':
      return isDrink
        ? t`Have the same meals without alcohol a few times.`
        : apart(nameOf(sources[0] ?? foodId), nameOf(doubt.other));
    case 'whichPart':
      if (doubt.instead) return apart(nameOf(doubt.instead), nameOf(doubt.food));
      break;
    case 'eatenDaily':
      return isGluten
        ? t`Keep eating it, and log the time of each meal that has it.`
        : t`A few days without ${name} would teach most.`;
    case 'onlyRecalled':
      return t`Log ${name} with the Food button when you have it, on good days too.`;
    case 'fewTimes':
      return t`Keep logging ${name} each time you have it.`;
    case 'inFamily':
    case 'challengeFailed':
    case 'challengePassed':
    case 'testConfirmed':
    case 'testCleared':
      return null;
    case undefined:
  }
  if (evidence === 'unlikely' || isGluten) return null;
  if (evidence === 'unclear') return t`More logged days will help.`;
  return isDrink ? t`A few weeks without it would teach most.` : t`A food test would check this.`;
}

export function unratedSentence({ reason, eventsWith, eventsWithout }: UnratedFood): string {
  const needed = ENTRIES_NEEDED - (reason === 'fewWith' ? eventsWith : eventsWithout);
  switch (reason) {
    case 'coeliac':
      return t`Never rated with coeliac disease: gluten does harm even when no symptoms follow.`;
    case 'fewWith':
      if (needed <= 0) return t`Needs to be logged a few more times.`;
      return plural(needed, {
        one: 'Needs # more entry after eating it.',
        other: 'Needs # more entries after eating it.',
      });
    case 'fewWithout':
      return plural(needed, {
        one: 'Active at nearly every entry, so there is nothing to compare. Needs # more entry without it.',
        other: 'Active at nearly every entry, so there is nothing to compare. Needs # more entries without it.',
      });
  }
}

export const factorName = (id: FactorId): string =>
  ({ stress: t`Stress`, sleep: t`Sleep`, cycle: t({ message: 'Cycle', context: 'menstruation' }) })[id];

export const factorSentence = ({ id, evidence }: Factor): string =>
  ({
    stress: {
      likely: t`Your symptoms are likely linked to stress. It can run both ways.`,
      possible: t`Your symptoms are possibly linked to stress. It can run both ways.`,
      unclear: t`No clear link with stress so far.`,
      unlikely: t`No sign that your symptoms follow your stress.`,
    },
    sleep: {
      likely: t`Your symptoms are likely worse after a poor night. It can run both ways.`,
      possible: t`Your symptoms are possibly worse after a poor night. It can run both ways.`,
      unclear: t`No clear link with sleep so far.`,
      unlikely: t`No sign that your symptoms follow your sleep.`,
    },
    cycle: {
      likely: t`Your symptoms are likely worse around your period.`,
      possible: t`Your symptoms are possibly worse around your period.`,
      unclear: t`No clear link with your cycle so far.`,
      unlikely: t`No sign that your symptoms follow your cycle.`,
    },
  })[id][evidence];

export function factorComparisonSentence({ id, withIt, without }: Factor): string {
  const [worse, other] = [tallyText(withIt), tallyText(without)];
  return {
    stress: t`Abnormal entries: ${worse} with higher stress, against ${other} with lower stress.`,
    sleep: t`Abnormal entries: ${worse} after a poor night, against ${other} after other nights.`,
    cycle: t`Abnormal entries: ${worse} in a period or the two days before, against ${other} on other days.`,
  }[id];
}
