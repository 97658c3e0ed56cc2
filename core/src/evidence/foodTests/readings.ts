import { observedBristol, observedGasIntensity } from '../../diary/bristol';
import { countsForRates, dayLogs, type DayLog } from '../../diary/days';
import type { GutEvent } from '../../diary/records/event';
import type { DiarySlice } from '../../diary/slice';
import { dayNumber, type Day } from '../../time/day';
import { hourOfDay } from '../../time/moment';

export type Sign = 'form' | 'stools' | 'pain' | 'urgency' | 'gas' | 'gasStrength' | 'dayPain' | 'bloating';

/** One thing recorded, set against what is usual for this person. It owes nothing to the plan. */
export interface Reading {
  sign: Sign;
  /** The stretch that it covers, in hours from the first day's midnight. */
  from: number;
  to: number;
  /** In points for a scale, log odds for a yes or no, and log rate for a count. */
  excess: number;
  /** The variance of what chance adds to this reading alone. */
  noise: number;
  /** How far it moves in a bad spell of one standard deviation. */
  swing: number;
}

interface Value {
  from: number;
  to: number;
  value: number;
}

/** The share of a scale's variance that comes from good and bad spells. */
const SPELL_SHARE = 0.25;
const SLOT_HOURS = 3;
/** How many readings it takes for a time of day to be trusted as much as the whole day. */
const TRUST = 6;

const totalOf = (values: Value[]) => values.reduce((total, { value }) => total + value, 0);

const slotOf = ({ from }: Value) => Math.floor((from % 24) / SLOT_HOURS);

/** The usual value at each one's time of day: mornings differ, with or without the food. */
function usualFor(values: Value[]): (value: Value) => number {
  const overall = totalOf(values) / values.length;
  const usual = Array.from({ length: 24 / SLOT_HOURS }, (_, slot) => {
    const alike = values.filter((value) => slotOf(value) === slot);
    return (totalOf(alike) + TRUST * overall) / (alike.length + TRUST);
  });
  return (value) => usual[slotOf(value)] ?? overall;
}

function onScale(sign: Sign, values: Value[], typicalSpread: number): Reading[] {
  if (!values.length) return [];
  const usual = usualFor(values);
  const squares = values.reduce((total, value) => total + (value.value - usual(value)) ** 2, 0);
  const variance = (squares + TRUST * typicalSpread ** 2) / (values.length - 1 + TRUST);
  const [noise, swing] = [variance * (1 - SPELL_SHARE), Math.sqrt(variance * SPELL_SHARE)];
  return values.map((value) => ({
    sign,
    from: value.from,
    to: value.to,
    excess: value.value - usual(value),
    noise,
    swing,
  }));
}

function yesOrNo(sign: Sign, values: Value[]): Reading[] {
  const share = totalOf(values) / values.length;
  // Someone who never marks it tells us nothing by not marking it.
  if (!(share > 0 && share < 1)) return [];
  const noise = 1 / (share * (1 - share));
  return values.map(({ from, to, value }) => ({ sign, from, to, excess: (value - share) * noise, noise, swing: 0.45 }));
}

function counts(sign: Sign, values: Value[]): Reading[] {
  if (!totalOf(values)) return [];
  const usual = usualFor(values);
  return values.map((value) => {
    const { from, to } = value;
    return { sign, from, to, excess: value.value / usual(value) - 1, noise: 1 / usual(value), swing: 0.2 };
  });
}

/** Days that the user left out, for illness or travel, are dropped whichever side they fall on. */
export const usableLogs = (slice: DiarySlice): DayLog[] =>
  dayLogs(slice).filter(
    (log) =>
      !log.checkIn?.leftOut && (countsForRates(log) || (log.checkIn?.pain ?? log.checkIn?.bloating ?? null) !== null),
  );

/** The readings of these days, in time order. Values that a shortcut assumed are left out. */
export function readingsOf(logs: readonly DayLog[], firstDay: Day, dayStartHour: number): Reading[] {
  const days = logs.map((log) => ({ log, start: (dayNumber(log.day) - dayNumber(firstDay)) * 24 + dayStartHour }));
  const sinceStart = (event: GutEvent) => (hourOfDay(event) - dayStartHour + 24) % 24;

  const each = (kind: 'stools' | 'gas', read: (event: GutEvent) => number | null): Value[] =>
    days.flatMap(({ log, start }) =>
      log[kind].flatMap((event) => {
        const [at, value] = [start + sinceStart(event), read(event)];
        return value === null ? [] : { from: at, to: at, value };
      }),
    );
  const perSlot = (kind: 'stools' | 'gas'): Value[] =>
    days
      .filter(({ log }) => countsForRates(log))
      .flatMap(({ log, start }) =>
        Array.from({ length: 24 / SLOT_HOURS }, (_, slot) => ({
          from: start + slot * SLOT_HOURS,
          to: start + (slot + 1) * SLOT_HOURS,
          value: log[kind].filter((event) => Math.floor(sinceStart(event) / SLOT_HOURS) === slot).length,
        })),
      );
  const perDay = (field: 'pain' | 'bloating'): Value[] =>
    days.flatMap(({ log, start }) => {
      const value = log.checkIn?.[field] ?? null;
      return value === null ? [] : { from: start + 6, to: start + 24, value };
    });
  const marked = (field: 'pain' | 'urgency') => each('stools', (event) => (event.assumed ? null : +event[field]));

  return [
    ...onScale('form', each('stools', observedBristol), 1.1),
    ...onScale('gasStrength', each('gas', observedGasIntensity), 0.7),
    ...onScale('dayPain', perDay('pain'), 2),
    ...onScale('bloating', perDay('bloating'), 0.8),
    ...yesOrNo('pain', marked('pain')),
    ...yesOrNo('urgency', marked('urgency')),
    ...counts('stools', perSlot('stools')),
    ...counts('gas', perSlot('gas')),
  ].sort((a, b) => a.from + a.to - (b.from + b.to));
}
