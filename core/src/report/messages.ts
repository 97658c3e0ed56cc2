import type { Band } from '../diary/bristol';
import type { BloodGrade, DetailFlag } from '../diary/records/event';
import type { DayRange } from '../time/day';
import { counted, dates } from './format';

export const days = (count: number): string => counted(count, 'day');
export const stools = (count: number): string => counted(count, 'stool');

export const BAND_WORDS: Record<Band, string> = { hard: 'Hard', normal: 'Normal', loose: 'Loose' };

export const BLOOD_WORDS: Record<BloodGrade, string> = {
  streaks: 'streaks',
  obvious: 'obvious',
  alone: 'blood alone',
  ungraded: 'not graded',
};

/** The words that the report prints. They speak to the doctor, of the patient. */
export const words = {
  title: 'Bowel diary report',
  sample: 'Sample diary: invented data, not a patient',
  source: 'Kept by the patient in Gut Diary',
  made: (date: string) => `Printed ${date}`,
  diagnosis: 'Diagnosis',
  usual: 'Usual stools a day when well',
  patientReported: 'patient-reported',
  footer: 'Patient-reported diary. Not a diagnosis.',
  missing: (mark: string) => `${mark} marks a character that this report’s font cannot draw.`,
  page: (number: number, count: number) => `Page ${number} of ${count}`,
  empty: (range: DayRange) => `Nothing is logged for ${dates(range)}, so there is nothing to report.`,
  questions: 'The patient’s questions',
  before: 'Before',
  thisPeriod: 'This period',

  figures: {
    logged: 'Days logged',
    perDay: 'Stools a day',
    gap: 'Longest gap',
    blood: 'Blood',
    outOf: (count: string, total: string) => `${count} of ${total}`,
    emptyDays: (count: number) => `${days(count)} confirmed with no stool`,
    total: (count: number, over: number) => `${stools(count)} in ${days(over)}`,
    inDoubt: (count: number) => `may be too high: ${days(count)} not known`,
    spread: (median: number, fewest: number, most: number) => `median ${median}, range ${fewest} to ${most}`,
    hours: (hours: string, atLeast: boolean) => `${hours} h${atLeast ? ' or more' : ''}`,
    unknown: 'Not known',
    gapMeaning: 'without a stool, over days logged in a row',
    bloodShare: (share: string, last: string) => `${share} of stools, last on ${last}`,
    neverUsed: 'The patient has never used this item',
    before: (value: string) => `Before: ${value}`,
    comparison: (range: DayRange, count: number) => `“Before” is the ${days(count)} before: ${dates(range)}.`,
    neverRecorded: '“Not recorded”: the patient has never used that item.',
  },

  form: {
    title: 'Stool form',
    aside: (count: number) => `Bristol type, ${stools(count)}`,
    none: 'No stool with an observed type',
    clinical: 'Clinical split',
    clinicalTypes: { hard: '1–2', normal: '3–5', loose: '6–7' } satisfies Record<Band, string>,
    inApp: 'The app’s split',
    appTypes: { hard: '1–2', normal: '3–4', loose: '5–7' } satisfies Record<Band, string>,
    abnormalDays: 'On abnormal days',
  },

  signs: {
    title: 'Signs and symptoms',
    last: 'Last',
    stool: {
      blood: 'Blood',
      black: 'Black stool',
      night: 'Night stools',
      urgency: 'Urgency',
      accident: 'Accidents',
      mucus: 'Mucus',
      straining: 'Straining',
      incomplete: 'Not fully emptied',
    },
    painDays: 'Pain',
    painScore: 'Worst pain, 0–10',
    bloating: 'Bloating',
    nausea: 'Nausea',
    gas: 'Gas',
    stress: 'Stress, 0–4',
    period: 'Menstruation',
    meanAndWorst: (mean: string, worst: number) => `mean ${mean}, highest ${worst}`,
    mean: (mean: string) => `mean ${mean}`,
    aDay: (rate: string) => `${rate} a day`,
    share: (count: string, outOf: string, share: string) => `${count} of ${outOf} (${share})`,
  },

  timeline: {
    title: (binDays: number) =>
      binDays === 1 ? 'Stools by day' : binDays === 7 ? 'Stools a day, by week' : 'Stools a day, by four weeks',
    assumed: 'Type not seen',
    unlogged: 'Not logged',
    usual: 'Usual',
    blood: 'Blood or black',
    night: 'Night stool',
    pain: 'Pain',
    daily: (from: string, to: string | null) => (to ? `daily from ${from} to ${to}` : `daily since ${from}`),
    doses: (count: number, onDays: number) => `${counted(count, 'dose')} on ${days(onDays)}`,
    extraDoses: (count: number) => counted(count, 'logged dose'),
  },

  calendar: {
    title: 'Calendar',
    aside: 'The large digit is the day’s commonest Bristol type',
    count: (count: number | string) => `×${count}`,
    legend: {
      count: 'stools that day',
      blood: 'blood or black',
      gas: 'gas',
      none: 'no stool',
      unlogged: 'not logged',
      assumed: 'type not seen',
    },
  },

  triggers: {
    title: 'Possible food triggers',
    aside: (count: number) => `From ${counted(count, 'logged day')} in this period`,
    columns: ['Food', 'Evidence', 'Score', '95% interval', 'With', 'Without', 'What the diary shows'],
    interval: (low: string, high: string) => `${low} to ${high}`,
    tooFewDays: (have: number, needed: number) =>
      `Foods are rated from ${needed} logged days, and this period has ${have}.`,
    noFoods: 'No food was logged often enough to be rated.',
    noSign: 'No sign of a link.',
    noLink: 'No clear link.',
    smallShift: 'The model finds a link that no single count shows.',
    weakHint: (link: string) => `Only a weak hint of ${link}.`,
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

  entries: {
    title: 'Entries',
    aside: 'Times are those on the clock where each entry was made',
    withoutNotes: 'The patient chose to leave out their notes',
    columns: ['Day', 'Time', 'Entry', 'Details'],
    stool: (type: number) => `Stool, type ${type}`,
    untimed: 'No time',
    assumedStool: 'Stool',
    noStoolPassed: 'No stool',
    assumed: 'type not seen',
    gas: 'Gas',
    episodes: (count: number) => `Gas ×${count}`,
    gasIntensity: ['mild', 'moderate', 'strong'],
    food: 'Food',
    medicine: 'Medicine',
    checkIn: 'Check-in',
    blood: (grade: BloodGrade) => (grade === 'alone' ? BLOOD_WORDS.alone : `blood (${BLOOD_WORDS[grade]})`),
    flags: {
      black: 'black stool',
      mucus: 'mucus',
      night: 'woke at night',
      straining: 'straining',
      incomplete: 'not fully emptied',
      accident: 'accident',
    } satisfies Record<DetailFlag, string>,
    urgency: 'urgency',
    pain: 'pain',
    stress: (level: number) => `stress ${level}/4`,
    recalled: 'recalled afterwards',
    approximate: 'time approximate',
    noStool: 'no stool',
    worstPain: (level: number) => `worst pain ${level}/10`,
    severity: ['no', 'mild', 'moderate', 'severe'],
    bloating: 'bloating',
    nausea: 'nausea',
    period: 'menstruation',
    leftOut: (reason: string) => `left out of the food analysis (${reason})`,
    note: (note: string) => `“${note}”`,
  },

  /** Said by a screen reader in place of a chart. */
  alt: {
    form: 'Bar chart of Bristol types',
    type: (type: number) => `type ${type}`,
    earlier: (share: string) => `before ${share}`,
    timeline: (title: string, range: DayRange) => `Bar chart of ${title.toLowerCase()}, ${dates(range)}`,
    highest: (rate: string, when: DayRange) => `Highest: ${rate}, for ${dates(when)}`,
    bars: (values: string) => `The bars in order: ${values}`,
    lane: (label: string, count: number, span: DayRange) => `${label} on ${days(count)}, ${dates(span)}`,
  },

  method: {
    title: 'About the figures',
    rates:
      'Stools a day counts only days with a stool, gas or a confirmed “no stool”: a day without entries is unknown, not zero. Pain is out of the days with a stool, gas or a pain score. Bloating, nausea and worst pain are out of the days on which they were answered.',
    form: 'Types follow the Bristol Stool Form Scale (Lewis and Heaton, 1997), as judged by the patient. “On abnormal days” counts all stools on days with a type 1–2 or 6–7.',
    dayStart: (hour: number) => `The patient’s day starts at ${hour}:00, so earlier entries count for the day before.`,
    assumed: (count: number) => `With no type seen: ${stools(count)}, counted in frequency and left out of stool form.`,
  },
};
