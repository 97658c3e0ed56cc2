import { validate } from '../../src/diary/records/types';
import { openDiary } from '../../src/diary/store/diary';
import { openDatabase } from './database';

/** "2026-03-02T08:10+01:00" as a moment. Without an offset it is UTC. */
export function moment(text) {
  const [, clock, sign = '+', hours = 0, minutes = 0] = /^(.*?)(?:([+-])(\d\d):(\d\d))?$/.exec(text);
  const offset = 0 + (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes));
  return { at: Date.parse(`${clock}Z`) - offset * 60_000, offset };
}

let lastId = 0;
export const newId = () => `id-${++lastId}`;

export const stool = (time, bristol, fields) =>
  validate({ type: 'event', id: newId(), kind: 'bowel', ...moment(time), bristol, ...fields });

export const gas = (time, gasIntensity, fields) =>
  validate({ type: 'event', id: newId(), kind: 'gas', ...moment(time), gasIntensity, ...fields });

export const bloodAlone = (time, fields) =>
  validate({ type: 'event', id: newId(), kind: 'blood', blood: 'alone', ...moment(time), ...fields });

export const food = (time, chipId, hours = 8, fields) =>
  validate({ type: 'consumption', id: newId(), chipId, ...moment(time), hours, ...fields });

export const symptom = (time, name, severity, fields) =>
  validate({ type: 'symptom', id: newId(), ...moment(time), name, severity, ...fields });

export const measured = (time, name, value, unit, fields) =>
  validate({ type: 'measurement', id: newId(), ...moment(time), name, value, unit, ...fields });

export const checkIn = (day, fields) => validate({ type: 'checkIn', id: `checkIn:${day}`, day, ...fields });

/** A diary on real SQLite. Set `clock.now` to move its time. */
export async function testDiary(records = [], database = openDatabase()) {
  const clock = { now: Date.UTC(2026, 5, 1) };
  const diary = await openDiary(database, () => clock.now);
  await diary.write((writer) => writer.put(records));
  return { diary, database, clock };
}
