import { plural } from '@lingui/core/macro';
import { daysText as days } from '../figures/messages';

/** The words of the tables of triggers and food tests. They speak to the doctor, of the patient. */
export const words = {
  triggers: {
    title: 'Possible food triggers',
    aside: (count: number, lastDay: string) =>
      plural(count, {
        one: `From # logged day in the 12 months to ${lastDay}`,
        other: `From # logged days in the 12 months to ${lastDay}`,
      }),
    columns: ['Food', 'Evidence', 'Score', '95% interval', 'With', 'Without', 'What the diary shows'],
    interval: (low: string, high: string) => `${low} to ${high}`,
    tooFewDays: (have: number, needed: number) =>
      `Foods are rated from ${needed} logged days, and these months have ${have}.`,
    noFoods: 'No food was logged often enough to be rated.',
    noSign: 'No sign of a link.',
    noLink: 'No clear link.',
    smallShift: 'The model finds a link that no single count shows.',
    weakHint: (link: string) => `Only a weak hint of ${link}.`,
    linked: (link: string) => `Linked to ${link}.`,
    scoredOn: {
      delay: 'The score counts entries and check-ins in the delay that was found.',
      anyKind: 'The score counts check-ins and stools with no type too.',
    },
    unrated: {
      fewWith: 'Too few entries after the food to rate',
      fewWithout: 'Active at nearly every entry, so not rated',
      coeliac: 'Not rated, as the patient reports coeliac disease',
    },
    stress: (evidence: string) => `Link with stress: ${evidence.toLowerCase()}.`,
    leftOut: (count: number) => `The patient left ${days(count)} out of this analysis.`,
    coeliacTest: 'The app advises the patient to ask for a coeliac test before cutting out gluten.',
    method:
      'Score: the share of abnormal entries (Bristol 1–2 or 5–7, pain, or strong gas) while the food was being digested, minus the share at other times. With and Without: the number of entries on each side. Foods are ranked by the evidence from a model of the whole diary, not by the score. These are associations in self-reported data, and not a diagnosis.',
  },

  foodTests: {
    title: 'Food tests',
    columns: ['Food', 'Dates', 'Result and design'],
    dates: (from: string, to: string) => `${from} to\n${to}`,
  },
};
