import { passings, type DayLog } from '../diary/days';
import type { FirstUses } from '../diary/details';
import type { GutEvent } from '../diary/records/event';
import { findingOf, scaleFindingOf, type Finding } from './finding';

/** Those that are ticked on a stool, the gravest first. */
export const STOOL_SIGNS = [
  'blood',
  'black',
  'night',
  'urgency',
  'accident',
  'mucus',
  'straining',
  'incomplete',
] as const satisfies (keyof GutEvent)[];

export type StoolSign = (typeof STOOL_SIGNS)[number];

const eventsOn = (log: DayLog) => passings(log).concat(log.gas);

export const hadPain = (log: DayLog): boolean => Boolean(log.checkIn?.pain) || eventsOn(log).some(({ pain }) => pain);

export const hadBlood = (log: DayLog): boolean => passings(log).some(({ blood, black }) => blood !== null || black);

/** Takes the logged days. Statistics and the report each list all of these, in this order. */
export function signsOf(logs: readonly DayLog[], firstUses: FirstUses) {
  const passed = new Map(logs.map((log) => [log, passings(log)]));
  const onStools = (sign: StoolSign) =>
    findingOf(
      logs,
      firstUses[sign],
      (log) => passed.get(log)?.filter((event) => event[sign]).length ?? 0,
      (log) => log.stools.length + log.bloodAlone.length,
    );
  const wasAskedPain = (log: DayLog) => eventsOn(log).length > 0 || typeof log.checkIn?.pain === 'number';
  return {
    /** Out of the stools and the times that blood came alone. The others are out of days. */
    ...(Object.fromEntries(STOOL_SIGNS.map((sign) => [sign, onStools(sign)])) as Record<StoolSign, Finding>),
    pain: findingOf(logs, firstUses.pain, hadPain, wasAskedPain),
    painScore: scaleFindingOf(logs, firstUses.painScore, ({ checkIn }) => checkIn?.pain),
    bloating: scaleFindingOf(logs, firstUses.bloating, ({ checkIn }) => checkIn?.bloating),
    nausea: scaleFindingOf(logs, firstUses.nausea, ({ checkIn }) => checkIn?.nausea),
    period: findingOf(logs, firstUses.period, ({ checkIn }) => Boolean(checkIn?.period), Boolean),
  };
}

export type Signs = ReturnType<typeof signsOf>;
export type SignId = keyof Signs;

export const isStoolSign = (sign: SignId): sign is StoolSign => (STOOL_SIGNS as readonly SignId[]).includes(sign);
