import * as z from 'zod';
import { i18n } from '../../text/i18n';
import { joinTexts } from '../../text/joinTexts';
import type { Day } from '../../time/day';
import { day, flag, level, record } from './fields';

export const SLEEPS = ['poor', 'fair', 'good'] as const;
export type Sleep = (typeof SLEEPS)[number];

/** What the user says of a whole day. Null is "not logged", which differs from 0, "none". */
export const checkInSchema = record('checkIn', {
  day,
  /** Confirms that there was no bowel movement. A stool logged that day overrules it. */
  noStool: flag,
  /** The day's worst. */
  pain: level(0, 10),
  /** Each a `Grade`. */
  bloating: level(0, 3),
  nausea: level(0, 3),
  /** In the night before this day. */
  sleep: z.enum(SLEEPS).nullable().default(null),
  /** Marks a day of a period. Those between a first and a last day have no mark: read `DayLog.isPeriod`. */
  period: flag,
  periodEdge: z.enum(['start', 'end']).nullable().default(null),
  /** Why the day is left out of the trigger analysis. */
  leftOut: z.enum(['illness', 'travel', 'other']).nullable().default(null),
  note: z.string().default(''),
});

export type CheckIn = z.output<typeof checkInSchema>;

/** One id a day, so that two devices never hold two check-ins for it. */
export const checkInId = (day: Day): string => `checkIn:${day}`;

export const blankCheckIn = (day: Day): CheckIn => checkInSchema.parse({ type: 'checkIn', id: checkInId(day), day });

/** Leaving a day out says nothing about the gut, so that alone does not make it a logged day. */
export const saysSomething = ({ noStool, pain, bloating, nausea, sleep, period, note }: CheckIn): boolean =>
  noStool || period || pain !== null || bloating !== null || nausea !== null || sleep !== null || note !== '';

export const isBlank = (checkIn: CheckIn): boolean => !saysSomething(checkIn) && !checkIn.leftOut;

const SLEEP_TEXTS = {
  poor: /* i18n */ { id: 'sleep.poor', message: 'Slept poorly' },
  fair: /* i18n */ { id: 'sleep.fair', message: 'Slept fairly well' },
  good: /* i18n */ { id: 'sleep.good', message: 'Slept well' },
};

export const sleepText = (sleep: Sleep): string => i18n._(SLEEP_TEXTS[sleep]);

type Level = number | null;

/** Two check-ins of one day as one. `pick` settles a level that both give. */
export function mergeCheckIns(first: CheckIn, second: CheckIn, pick = (kept: number, _other: number) => kept): CheckIn {
  const level = (a: Level, b: Level) => (a === null || b === null ? (a ?? b) : pick(a, b));
  return {
    ...first,
    noStool: first.noStool || second.noStool,
    period: first.period || second.period,
    periodEdge: first.periodEdge ?? second.periodEdge,
    sleep: first.sleep ?? second.sleep,
    pain: level(first.pain, second.pain),
    bloating: level(first.bloating, second.bloating),
    nausea: level(first.nausea, second.nausea),
    leftOut: first.leftOut ?? second.leftOut,
    note: joinTexts([first.note, second.note]),
  };
}

/** What an import adds to a day's check-in is a record beside it, which fills its gaps and can be taken back whole. */
export function onePerDay(checkIns: readonly CheckIn[]): CheckIn[] {
  const byDay = new Map<Day, CheckIn>();
  for (const checkIn of [...checkIns].sort((a, b) => (a.id < b.id ? -1 : 1))) {
    const first = byDay.get(checkIn.day);
    byDay.set(checkIn.day, first ? mergeCheckIns(first, checkIn) : checkIn);
  }
  return [...byDay.values()];
}
