import { observedBristol, observedGasIntensity } from '../../diary/bristol';
import type { CheckIn } from '../../diary/records/checkIn';
import { chipName } from '../../diary/records/chip';
import type { Consumption } from '../../diary/records/consumption';
import { isConfirmedEmpty, type DayLog } from '../../diary/days';
import { DETAIL_FLAGS, type GutEvent } from '../../diary/records/event';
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

const when = (moment: Moment) => ({ time: clockText(moment).slice(11) });

function eventLine(event: GutEvent): EntryLine {
  const [bristol, isStool] = [observedBristol(event), event.kind === 'bowel'];
  return {
    ...when(event),
    ...(event.untimed && { time: text.untimed }),
    label: { bowel: bristol ? text.stool(bristol) : text.assumedStool, gas: text.gas, blood: text.noStoolPassed }[
      event.kind
    ],
    bristol,
    isStool,
    isAlarm: event.blood !== null || event.black,
    details: listed([
      isStool ? !bristol && text.assumed : text.gasIntensity[(observedGasIntensity(event) ?? 0) - 1],
      event.blood && text.blood(event.blood),
      ...DETAIL_FLAGS.map((flag) => event[flag] && text.flags[flag]),
      event.urgency && text.urgency,
      event.pain && text.pain,
      event.stress !== null && text.stress(event.stress),
    ]),
    note: event.note,
  };
}

/** Foods that share a time are one meal, on the row of the first. */
function mealLine(first: Consumption, consumptions: Consumption[], { chips }: Profile): EntryLine | [] {
  const foods = consumptions.filter(({ at }) => at === first.at);
  if (foods[0] !== first) return [];
  const nameOf = (food: Consumption) => food.words || chips.filter(({ id }) => id === food.chipId).map(chipName)[0];
  const doubt = foods.every((food) => food.recalled)
    ? text.recalled
    : foods.some((food) => food.approximate) && text.approximate;
  const names = listed([...new Set(foods.map(nameOf))]);
  return { ...when(first), label: text.food, details: doubt ? `${names} (${doubt})` : names };
}

function doseLine(dose: Dose, { medicines }: Profile): EntryLine {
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
  const timed = log.timed.flatMap((record): EntryLine | [] => {
    switch (record.type) {
      case 'event':
        return folded.has(record) ? [] : eventLine(record);
      case 'consumption':
        return mealLine(record, log.consumptions, profile);
      case 'dose':
        return doseLine(record, profile);
    }
  });
  if (folded.size) timed.push(gasLine(plainGas));
  if (log.checkIn) timed.push(checkInLine(log.checkIn, log));
  return timed;
}
