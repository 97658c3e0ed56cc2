import { emptyDayLog, passings, type DayLog } from '../diary/days';
import type { FirstUses } from '../diary/details';
import type { GutEvent } from '../diary/records/event';
import { gradeOf } from '../diary/strength';
import { isFelt, worstOn, worstsOn } from '../diary/worst';
import type { Day } from '../time/day';
import { findingOf, withLevels, type Finding } from './finding';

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

export const hadPain = (log: DayLog): boolean => isFelt(worstOn(log, 'pain'));

export const hadBlood = (log: DayLog): boolean => passings(log).some(({ blood, black }) => blood !== null || black);

/** The days within a period count though nothing else was logged on them. */
function withPeriodDays(logs: readonly DayLog[], days: readonly Day[]): DayLog[] {
  const within = days.map((day) => ({ ...emptyDayLog(day), isPeriod: true }));
  return [...logs.filter(({ isPeriod }) => !isPeriod), ...within];
}

/** Takes the logged days. Statistics and the report each list all of these, in this order. */
export function signsOf(logs: readonly DayLog[], firstUses: FirstUses, periodDays: Day[]) {
  const passed = new Map(logs.map((log) => [log, passings(log)]));
  const onStools = (sign: StoolSign) =>
    findingOf(
      logs,
      firstUses[sign],
      (log) => passed.get(log)?.filter((event) => event[sign]).length ?? 0,
      (log) => log.stools.length + log.bloodAlone.length,
    );
  const worsts = new Map(logs.map((log) => [log, worstsOn(log)]));
  const worst = (log: DayLog, wanted: string) => worsts.get(log)?.find(({ name }) => name === wanted);
  const strengths = (name: string) => logs.flatMap((log) => worst(log, name)?.strength ?? []);
  // Nobody logs a symptom that they do not have, so once they log them as they come, any logged day could carry one.
  const couldSay = (log: DayLog, name: string) =>
    worst(log, name) !== undefined || (firstUses.symptom !== undefined && log.day >= firstUses.symptom);
  const felt = (name: 'pain' | 'bloating' | 'nausea', chancesOn = (log: DayLog) => couldSay(log, name)) =>
    findingOf(logs, firstUses[name], (log) => isFelt(worst(log, name)), chancesOn);
  const painScore = (log: DayLog) => worst(log, 'pain')?.strength ?? null;
  return {
    /** Out of the stools and the times that blood came alone. The others are out of days. */
    ...(Object.fromEntries(STOOL_SIGNS.map((sign) => [sign, onStools(sign)])) as Record<StoolSign, Finding>),
    pain: felt('pain', (log) => eventsOn(log).length > 0 || couldSay(log, 'pain')),
    painScore: withLevels(
      findingOf(
        logs,
        firstUses.painScore,
        (log) => Boolean(painScore(log)),
        (log) => painScore(log) !== null,
      ),
      strengths('pain'),
    ),
    bloating: withLevels(felt('bloating'), strengths('bloating').map(gradeOf)),
    nausea: withLevels(felt('nausea'), strengths('nausea').map(gradeOf)),
    period: findingOf(withPeriodDays(logs, periodDays), firstUses.period, ({ isPeriod }) => isPeriod, Boolean),
  };
}

export type Signs = ReturnType<typeof signsOf>;
export type SignId = keyof Signs;

export const isStoolSign = (sign: SignId): sign is StoolSign => (STOOL_SIGNS as readonly SignId[]).includes(sign);
