import * as z from 'zod';
import { blankCheckIn, checkInSchema, isBlank } from './checkIn';
import { builtInChip, chipSchema } from './chip';
import { consumptionSchema } from './consumption';
import { eventSchema } from './event';
import { foodTestDaySchema, foodTestSchema } from './foodTest';
import { correctionSchema, favouriteSchema, mealSchema } from './meal';
import { measurementSchema } from './measurement';
import { doseSchema, medicineSchema, missedDoseSchema } from './medicine';
import { challengeSchema, programmeSchema } from './programme';
import { settingSchema } from './settings';
import { symptomSchema } from './symptom';

/** Where a record lies: at a moment (`at` and `offset`), on a `day`, or in the profile, which belongs to no day. */
export type Place = 'moment' | 'day' | 'profile';

export interface Rules<Shape, Field = keyof Shape & string> {
  /** The name of its list in a slice or the profile. */
  list: string;
  place: Place;
  /** Its `kind` in the CSV, where that is not the name of the type. */
  csvKind?: string;
  /** It goes on acting for days, so a slice holds those from before its range too. */
  lingers?: boolean;
  /** What the user writes freely. Where two devices change it apart, both texts are kept. */
  text?: Field;
  /** Fields that are right only as a set. Any other field merges by itself. */
  together?: readonly (readonly Field[])[];
  /** The fields that hold ids of profile records. */
  refersTo?: readonly Field[];
  /** Where two devices can each make the record with this id: what it is before either has said anything. */
  blank?(record: Shape): Shape | undefined;
  /** Such a record is stored with no content, and still merges by field. */
  isBlank?(record: Shape): boolean;
}

const type = <Schema extends z.ZodObject, const Own extends Rules<z.output<Schema>>>(schema: Schema, rules: Own) => ({
  schema,
  ...rules,
});

/** Every type of record. Storage, merging, slices, fingerprints and the CSV all follow from this table. */
const TABLE = {
  event: type(eventSchema, {
    list: 'events',
    place: 'moment',
    text: 'note',
    together: [
      ['at', 'offset', 'untimed'],
      ['kind', 'bristol', 'gasIntensity', 'assumed'],
      ['ticked', 'unticked'],
    ],
    refersTo: ['ticked', 'unticked'],
  }),
  consumption: type(consumptionSchema, {
    list: 'consumptions',
    place: 'moment',
    csvKind: 'food',
    lingers: true,
    together: [
      ['at', 'offset', 'approximate'],
      ['chipId', 'hours'],
    ],
    refersTo: ['chipId'],
  }),
  meal: type(mealSchema, {
    list: 'meals',
    place: 'moment',
    lingers: true,
    text: 'words',
    together: [['at', 'offset', 'approximate']],
  }),
  symptom: type(symptomSchema, {
    list: 'symptoms',
    place: 'moment',
    text: 'note',
    together: [['at', 'offset', 'untimed']],
  }),
  dose: type(doseSchema, {
    list: 'doses',
    place: 'moment',
    together: [['at', 'offset']],
    refersTo: ['medicineId'],
  }),
  measurement: type(measurementSchema, {
    list: 'measurements',
    place: 'moment',
    text: 'note',
    together: [
      ['at', 'offset', 'untimed'],
      ['name', 'value', 'bound', 'unit'],
    ],
  }),
  checkIn: type(checkInSchema, {
    list: 'checkIns',
    place: 'day',
    csvKind: 'day',
    text: 'note',
    together: [['period', 'periodEdge']],
    blank: ({ id, day }) => ({ ...blankCheckIn(day), id }),
    isBlank,
  }),
  foodTestDay: type(foodTestDaySchema, {
    list: 'foodTestDays',
    place: 'day',
    csvKind: 'food_test_day',
    refersTo: ['testId'],
  }),
  missedDose: type(missedDoseSchema, {
    list: 'missedDoses',
    place: 'day',
    csvKind: 'missed_dose',
    refersTo: ['medicineId'],
  }),
  chip: type(chipSchema, {
    list: 'chips',
    place: 'profile',
    together: [['digestionHours', 'formerHours']],
    refersTo: ['mergedInto'],
    blank: ({ id }) => builtInChip(id),
  }),
  correction: type(correctionSchema, { list: 'corrections', place: 'profile', refersTo: ['foodId'] }),
  favourite: type(favouriteSchema, { list: 'favourites', place: 'profile' }),
  medicine: type(medicineSchema, { list: 'medicines', place: 'profile', together: [['everyDays', 'dueFrom']] }),
  foodTest: type(foodTestSchema, {
    list: 'foodTests',
    place: 'profile',
    csvKind: 'food_test',
    together: [['stoppedDay', 'stopReason']],
    refersTo: ['chipId'],
  }),
  programme: type(programmeSchema, {
    list: 'programmes',
    place: 'profile',
    together: [['startDay', 'weeks', 'groups', 'isVegan']],
  }),
  challenge: type(challengeSchema, {
    list: 'challenges',
    place: 'profile',
    together: [
      ['group', 'food', 'portions'],
      ['stoppedDay', 'stopReason'],
    ],
    refersTo: ['programmeId'],
  }),
  setting: type(settingSchema, { list: 'settings', place: 'profile' }),
};

type Table = typeof TABLE;

export type RecordType = keyof Table;
export type DiaryRecord = z.output<Table[RecordType]['schema']>;
export type RecordOf<Type extends RecordType> = Extract<DiaryRecord, { type: Type }>;
export type TypeIn<P extends Place> = {
  [Type in RecordType]: Table[Type]['place'] extends P ? Type : never;
}[RecordType];

/** What happened at a time. The day's list, the figures and the report each switch over all of these. */
export type TimedRecord = RecordOf<TypeIn<'moment'>>;

/** A list for each type that has this place. */
export type Lists<P extends Place> = { [Type in TypeIn<P> as Table[Type]['list']]: RecordOf<Type>[] };

/** A record in which fields with a default may be left out. */
export type Draft = z.input<Table[RecordType]['schema']>;

export const RECORD_TYPES = Object.keys(TABLE) as RecordType[];

/** False for a type that a later version added. */
export const isRecordType = (name: string): name is RecordType => Object.hasOwn(TABLE, name);

export const rulesOf = (name: RecordType): Rules<DiaryRecord, string> => TABLE[name];

export const typesIn = (...places: Place[]): RecordType[] =>
  RECORD_TYPES.filter((name) => places.includes(TABLE[name].place));

export const idsNamedBy = (record: DiaryRecord): string[] =>
  (rulesOf(record.type).refersTo ?? []).flatMap((field) => record[field as keyof DiaryRecord] ?? []);

/** Names the fields at fault and never their values, which are health data. */
export class InvalidRecordError extends Error {
  override name = 'InvalidRecordError';
}

/** Checks a draft and fills in its defaults. */
export function validate<D extends Draft>(draft: D): RecordOf<D['type']> {
  if (!isRecordType(draft.type)) throw new InvalidRecordError('type: Unknown');
  const { data, error } = TABLE[draft.type as RecordType].schema.safeParse(draft);
  if (error)
    throw new InvalidRecordError(error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; '));
  return data as RecordOf<D['type']>;
}

const defaultsOf = ({ shape }: z.ZodObject) =>
  Object.fromEntries(
    Object.entries(shape).flatMap(([field, rule]) =>
      rule instanceof z.ZodDefault ? [[field, rule.parse(undefined)]] : [],
    ),
  );

const DEFAULTS = Object.fromEntries(RECORD_TYPES.map((name) => [name, defaultsOf(TABLE[name].schema)]));

/** A stored record with the fields that were added since it was written, so that a new field needs no migration. */
export const withDefaults = <R extends DiaryRecord>(stored: R): R => ({ ...DEFAULTS[stored.type], ...stored });
