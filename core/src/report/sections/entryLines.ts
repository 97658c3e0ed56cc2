import { observedBristol } from '../../diary/bristol';
import type { CheckIn } from '../../diary/records/checkIn';
import type { Consumption } from '../../diary/records/consumption';
import { isConfirmedEmpty, type DayLog } from '../../diary/days';
import { DETAIL_FLAGS, isUntimed, type GutEvent } from '../../diary/records/event';
import type { Dose } from '../../diary/records/medicine';
import type { Profile } from '../../diary/slice';
import { clockText, type Moment } from '../../time/moment';
import { listed } from '../format';
import { words } from '../messages';

const text = words.entries;

/** One row of the list of entries. */
export interface EntryLine {
  /** Empty for a row about the whole day. */
  time: string;
  label: string;
  bristol?: number | null;
  isStool?: boolean;
  isAlarm?: boolean;
  details: string;
  note?: string;
}

type TimedLine = EntryLine & { at: number };

const when = (moment: Moment) => ({ at: moment.at, time: clockText(moment).slice(11) });

function eventLine(event: GutEvent): TimedLine {
  const [bristol, isStool] = [observedBristol(event), event.kind === 'bowel'];
  return {
    ...when(event),
    ...(isUntimed(event) && { time: text.untimed }),
    label: !isStool ? text.gas : bristol ? text.stool(bristol) : text.assumedStool,
    bristol,
    isStool,
    isAlarm: event.blood !== null || event.black,
    details: listed([
      event.assumed ? isStool && text.assumed : text.gasIntensity[(event.gasIntensity ?? 0) - 1],
      event.blood && text.blood(event.blood),
      ...DETAIL_FLAGS.map((flag) => event[flag] && text.flags[flag]),
      event.urgency && text.urgency,
      event.pain && text.pain,
      event.stress !== null && text.stress(event.stress),
    ]),
    note: event.note,
  };
}

function mealLines(consumptions: Consumption[], { chips }: Profile): TimedLine[] {
  const meals = new Map<number, Consumption[]>();
  for (const food of consumptions) meals.set(food.at, [...(meals.get(food.at) ?? []), food]);
  const nameOf = (food: Consumption) => food.words || chips.find(({ id }) => id === food.chipId)?.label;
  return [...meals.values()].map((foods) => {
    const doubt = foods.every((food) => food.recalled)
      ? text.recalled
      : foods.some((food) => food.approximate) && text.approximate;
    const names = listed([...new Set(foods.map(nameOf))]);
    return { ...when(foods[0] as Consumption), label: text.food, details: doubt ? `${names} (${doubt})` : names };
  });
}

function doseLine(dose: Dose, { medicines }: Profile): TimedLine {
  const medicine = medicines.find(({ id }) => id === dose.medicineId);
  return { ...when(dose), label: text.medicine, details: `${medicine?.name ?? ''} ${dose.amount}` };
}

function checkInLine(checkIn: CheckIn, log: DayLog): EntryLine {
  const graded = (scale: 'bloating' | 'nausea', level = checkIn[scale]) =>
    level !== null && `${text.severity[level]} ${text[scale]}`;
  return {
    time: '',
    label: text.checkIn,
    details: listed([
      isConfirmedEmpty(log) && text.noStool,
      checkIn.pain !== null && text.worstPain(checkIn.pain),
      graded('bloating'),
      graded('nausea'),
      checkIn.period && text.period,
      checkIn.leftOut && text.leftOut(checkIn.leftOut),
    ]),
    note: checkIn.note,
  };
}

/** Many episodes of gas a day would bury the stools, so those with nothing more to say share a row. */
function gasLine(episodes: GutEvent[]): EntryLine {
  const details = episodes
    .map(eventLine)
    .map(({ time, details }) => `${time}\u00A0${details}`.trim())
    .join('; ');
  return { time: '', label: text.episodes(episodes.length), details };
}

/** In time order, with the rows about the whole day last. */
export function entryLines(log: DayLog, profile: Profile): EntryLine[] {
  const plainGas = log.gas.filter(({ note, pain, urgency }) => !note && !pain && !urgency);
  const folded = new Set(plainGas.length > 1 ? plainGas : []);
  const timed: EntryLine[] = [
    ...mealLines(log.consumptions, profile),
    ...log.doses.map((dose) => doseLine(dose, profile)),
    ...[...log.stools, ...log.gas.filter((event) => !folded.has(event))].map(eventLine),
  ].sort((a, b) => a.at - b.at);
  if (folded.size) timed.push(gasLine(plainGas));
  if (log.checkIn) timed.push(checkInLine(log.checkIn, log));
  return timed;
}
