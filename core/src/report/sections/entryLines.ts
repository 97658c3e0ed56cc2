import { t } from '@lingui/core/macro';
import { observedBristol, observedGasIntensity } from '../../diary/bristol';
import { amountText, measureLabel } from '../../diary/measures';
import type { CheckIn } from '../../diary/records/checkIn';
import { chipName } from '../../diary/records/chip';
import type { Consumption } from '../../diary/records/consumption';
import { isConfirmedEmpty, type DayLog } from '../../diary/days';
import type { GutEvent } from '../../diary/records/event';
import type { Meal } from '../../diary/records/meal';
import type { Measurement } from '../../diary/records/measurement';
import type { Dose } from '../../diary/records/medicine';
import { siteName, type Symptom } from '../../diary/records/symptom';
import type { TimedRecord } from '../../diary/records/types';
import type { Profile } from '../../diary/slice';
import { formatDuration, formatTime } from '../../text/format';
import { MINUTE_MS } from '../../time/moment';
import { bloodGradeWords } from './marks';
import { listed, symptomPhrase } from './phrases';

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

const gasWord = () => t({ message: 'Gas', comment: 'Flatulence' });

export const stoolLabel = (type: number | null): string => (type ? t`Stool, type ${type}` : t`Stool`);

function labelOf(event: GutEvent, type: number | null): string {
  switch (event.kind) {
    case 'bowel':
      return stoolLabel(type);
    case 'gas':
      return gasWord();
    case 'blood':
      return t`No stool`;
  }
}

function strengthOf(event: GutEvent): string | false {
  const intensity = observedGasIntensity(event);
  if (intensity === 1) return t({ message: 'mild', context: 'strength of gas' });
  if (intensity === 2) return t({ message: 'moderate', context: 'strength of gas' });
  return intensity === 3 && t({ message: 'strong', context: 'strength of gas' });
}

function bloodOf({ blood }: GutEvent): string | null {
  const grade = blood && bloodGradeWords()[blood];
  return grade && blood !== 'alone' ? t`blood (${grade})` : grade;
}

function eventLine(event: GutEvent): EntryLine {
  const [bristol, { stress, kind }] = [observedBristol(event), event];
  return {
    time: event.untimed ? t`No time` : formatTime(event),
    label: labelOf(event, bristol),
    bristol,
    isStool: kind !== 'gas',
    isAlarm: event.blood !== null || event.black,
    details: listed([
      kind === 'bowel' ? !bristol && t`type not seen` : strengthOf(event),
      bloodOf(event),
      event.black && t`black stool`,
      event.mucus && t`mucus`,
      event.night && t`woke at night`,
      event.straining && t`straining`,
      event.incomplete && t`not fully emptied`,
      event.accident && t({ message: 'accident', comment: 'Did not reach a toilet in time' }),
      event.urgency && t`urgency`,
      event.pain && t`pain`,
      stress !== null && t`stress ${stress}/4`,
    ]),
    note: event.note,
  };
}

/** Foods that share a time are one meal, on the row of the first. */
function chipsLine(first: Consumption, consumptions: Consumption[], { chips }: Profile): EntryLine[] {
  const foods = consumptions.filter(({ at }) => at === first.at);
  if (foods[0] !== first) return [];
  const nameOf = (food: Consumption) => food.words || chips.filter(({ id }) => id === food.chipId).map(chipName)[0];
  const doubt = foods.every((food) => food.recalled)
    ? t`recalled afterwards`
    : foods.some((food) => food.approximate) && t`time approximate`;
  const names = listed([...new Set(foods.map(nameOf))]);
  return [{ time: formatTime(first), label: t`Food`, details: doubt ? `${names} (${doubt})` : names }];
}

function mealLine(meal: Meal): EntryLine {
  const facts = listed([
    meal.size && { small: t`small portion`, large: t`large portion` }[meal.size],
    meal.recalled ? t`recalled afterwards` : meal.approximate && t`time approximate`,
  ]);
  return { time: formatTime(meal), label: t`Food`, details: facts ? `${meal.words} (${facts})` : meal.words };
}

function symptomLine(symptom: Symptom): EntryLine {
  const { name, severity, minutes, site, untimed, note } = symptom;
  const felt = symptomPhrase(name, severity);
  const length = minutes !== null && formatDuration(minutes * MINUTE_MS);
  const details = listed([site ? `${felt} (${siteName(site)})` : felt, length && t`for ${length}`]);
  return { time: untimed ? t`No time` : formatTime(symptom), label: t`Symptom`, details, note };
}

function doseLine(dose: Dose, { medicines }: Profile): EntryLine {
  const medicine = medicines.find(({ id }) => id === dose.medicineId);
  return { time: formatTime(dose), label: t`Medicine`, details: `${medicine?.name ?? ''} ${dose.amount}` };
}

function measurementLine(measurement: Measurement): EntryLine {
  const { name, untimed, note } = measurement;
  const details = `${measureLabel(name)} ${amountText(measurement)}`;
  return { time: untimed ? t`No time` : formatTime(measurement), label: t`Measured`, details, note };
}

export function checkInLine(
  { pain, bloating, nausea, sleep, period, periodEdge, leftOut, note }: CheckIn,
  log: DayLog,
): EntryLine {
  return {
    time: '',
    label: t`Check-in`,
    details: listed([
      isConfirmedEmpty(log) && t`no stool`,
      pain !== null && t`worst pain ${pain}/10`,
      bloating !== null && [t`no bloating`, t`mild bloating`, t`moderate bloating`, t`severe bloating`][bloating],
      nausea !== null && [t`no nausea`, t`mild nausea`, t`moderate nausea`, t`severe nausea`][nausea],
      sleep && { poor: t`poor sleep`, fair: t`fair sleep`, good: t`good sleep` }[sleep],
      period &&
        { start: t`first day of menstruation`, end: t`last day of menstruation`, day: t`menstruation` }[
          periodEdge ?? 'day'
        ],
      leftOut &&
        {
          illness: t`left out of the food analysis (illness)`,
          travel: t`left out of the food analysis (travel)`,
          other: t`left out of the food analysis`,
        }[leftOut],
    ]),
    note,
  };
}

/** Many episodes of gas a day would bury the stools, so those with nothing more to say share a row. */
function gasLine(episodes: GutEvent[]): EntryLine {
  const details = episodes
    .map(eventLine)
    .map(({ time, details }) => `${time}\u00A0${details}`.trim())
    .join('; ');
  return { time: '', label: `${gasWord()} ×${episodes.length}`, details };
}

/** None for a food that is on the row of another. */
export function lineOf(record: TimedRecord, log: DayLog, profile: Profile): EntryLine[] {
  switch (record.type) {
    case 'event':
      return [eventLine(record)];
    case 'consumption':
      return chipsLine(record, log.consumptions, profile);
    case 'meal':
      return [mealLine(record)];
    case 'symptom':
      return [symptomLine(record)];
    case 'dose':
      return [doseLine(record, profile)];
    case 'measurement':
      return [measurementLine(record)];
  }
}

/** In time order, with the rows about the whole day last. */
export function entryLines(log: DayLog, profile: Profile): EntryLine[] {
  const plainGas = log.gas.filter(({ note, pain, urgency }) => !note && !pain && !urgency);
  const folded = new Set<TimedRecord>(plainGas.length > 1 ? plainGas : []);
  const timed = log.timed.flatMap((record) => (folded.has(record) ? [] : lineOf(record, log, profile)));
  if (folded.size) timed.push(gasLine(plainGas));
  if (log.checkIn) timed.push(checkInLine(log.checkIn, log));
  return timed;
}
