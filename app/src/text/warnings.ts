import type { Change, Seen, Sign } from '@gut-diary/core/figures/warnings/signs';
import { common } from './common';
import { formatDay, formatNumber } from './format';

interface Advice {
  /** The sign in general, for the list of them all. */
  name: string;
  /** How soon to seek care. */
  title: string;
  advice: string;
  emergency: string | null;
  source: string;
}

const NHS_BLEEDING = 'NHS, “Bleeding from the bottom”';
const HEAVY_BLEEDING = 'the bleeding does not stop, there is a lot of blood or large clots, or you feel faint';
const CALL_TODAY = 'Call your doctor, your IBD team or an urgent advice line';

const SIGNS: Record<Sign, Advice> = {
  manyBloody: {
    name: 'Six or more bloody stools in 24 hours',
    title: 'Get hospital care today',
    advice: 'This many needs checking in hospital. Call your IBD team now, or go to an emergency department.',
    emergency: HEAVY_BLEEDING,
    source: 'Truelove and Witts’s criteria for severe colitis',
  },
  black: {
    name: 'A black stool',
    title: 'Get medical advice today',
    advice: `It can mean bleeding higher in the gut. ${CALL_TODAY}, even if you take iron or bismuth, which also darken stool.`,
    emergency: 'it is sticky like tar, you vomit blood, or you feel faint',
    source: `${NHS_BLEEDING}, and University College London Hospitals`,
  },
  bloodyDiarrhoea: {
    name: 'Bloody diarrhoea, or blood alone',
    title: 'Get medical advice today',
    advice: `${CALL_TODAY}.`,
    emergency: HEAVY_BLEEDING,
    source: NHS_BLEEDING,
  },
  gapWithPain: {
    name: 'Three days without a bowel movement, with pain',
    title: 'Get medical advice today',
    advice: `${CALL_TODAY}.`,
    emergency: 'the pain is sudden or severe, you are vomiting, or you cannot pass wind',
    source: 'the Royal Free London’s IBD guide, and Health and Care Portsmouth',
  },
  blood: {
    name: 'Blood with a stool',
    title: 'Book a doctor’s appointment this week',
    advice:
      'A little blood often has a simple cause, and a doctor or your IBD team can check. Ask today if it is dark red.',
    emergency: HEAVY_BLEEDING,
    source: NHS_BLEEDING,
  },
  lastingChange: {
    name: 'A change from your usual that lasts three weeks',
    title: 'Book a doctor’s appointment in the next two weeks',
    advice: 'A change that lasts is worth checking, unless your doctor expects it.',
    emergency: null,
    source: NHS_BLEEDING,
  },
};

const CHANGES: Record<Change, string> = {
  looser: 'your stools have been looser',
  harder: 'your stools have been harder',
  moreOften: 'you have gone more often',
  lessOften: 'you have gone less often',
};

export const warningText = {
  signs: SIGNS,

  seen(seen: Seen): string {
    switch (seen.sign) {
      case 'manyBloody':
        return `You logged ${formatNumber(seen.count)} bloody stools within 24 hours, the last on ${formatDay(seen.day)}.`;
      case 'black':
        return `You logged a black stool on ${formatDay(seen.day)}.`;
      case 'bloodyDiarrhoea':
        return `You logged ${seen.bloodAlone ? 'blood with no stool' : 'bloody diarrhoea'} on ${formatDay(seen.day)}.`;
      case 'gapWithPain':
        return `You have logged pain, and no bowel movement for ${common.days(seen.days)}.`;
      case 'blood':
        return `You logged blood on ${formatDay(seen.day)}.`;
      case 'lastingChange':
        return `For three weeks ${CHANGES[seen.change]} than is usual for you.`;
    }
  },

  emergency: (signs: string) => `Call your emergency number if ${signs}.`,
  source: (source: string) => `Source: ${source}. Not a diagnosis.`,
  dismiss: 'I have read this',
  dismissNamed: (name: string) => `I have read this: ${name}`,
  dismissed: 'Warning put away',
  list: {
    title: 'When to get help',
    note: 'The diary shows a card when it sees one of these. It sees only what you log, and it can miss things: if you are worried, feverish or losing weight, ask a doctor, card or no card.',
  },
};
