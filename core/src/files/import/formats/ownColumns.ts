import { DETAIL_FLAGS, EVENT_KINDS } from '../../../diary/records/event';
import { RECORD_TYPES, rulesOf, type DiaryRecord, type RecordType } from '../../../diary/records/types';
import { parseDate } from '../cells/date';
import { isBlank, parseBristol, parseNumber, parseYesNo } from '../cells/values';
import { whenAt } from '../cells/when';
import { plain } from '../table';

/** How one field is spelled in a cell. An empty cell stands for the field's default. */
interface Spelling {
  write(value: unknown): string;
  /** Null where the cell cannot be read. */
  read(cell: string): unknown;
}

/** Text that a spreadsheet would run as a formula, or turn into a number, a date or a truth value. */
const NOT_KEPT_AS_TEXT = /^[\s\d=+\-@'.,(#%$£€]|^(true|false)$|^[a-z]{3,9}[\s./-]*\d[\d\s./:,apm-]*$/i;

export const guardText = (text: string): string => (NOT_KEPT_AS_TEXT.test(text) ? `'${text}` : text);

export const unguardText = (cell: string): string =>
  cell.startsWith("'") && NOT_KEPT_AS_TEXT.test(cell.slice(1)) ? cell.slice(1) : cell;

const asIs = (value: unknown) => String(value ?? '');
const unlessBlank = (read: (cell: string) => unknown) => (cell: string) => (isBlank(cell) ? undefined : read(cell));

const text: Spelling = { write: (value) => guardText(asIs(value)), read: unguardText };
const number: Spelling = { write: asIs, read: unlessBlank(parseNumber) };
const word: Spelling = { write: asIs, read: unlessBlank(plain) };
const yesOrEmpty: Spelling = { write: (value) => (value ? 'yes' : ''), read: unlessBlank(parseYesNo) };
const yesOrNo: Spelling = { ...yesOrEmpty, write: (value) => (value ? 'yes' : 'no') };
const blood: Spelling = {
  write: asIs,
  read: unlessBlank((cell) => ({ true: 'ungraded', false: undefined, null: plain(cell) })[`${parseYesNo(cell)}`]),
};
const instant: Spelling = {
  write: (value) => (typeof value === 'number' ? new Date(value).toISOString() : ''),
  read: unlessBlank((cell) => {
    const date = parseDate(cell, 'dmy');
    return date?.clock ? whenAt(date, date.clock).at : null;
  }),
};

export type Field = readonly [field: string, column: string, spelling: Spelling];

/** The fields that have a column of their own. Every other field travels as JSON in the column `more`. */
export const FIELDS: Partial<Record<RecordType, readonly Field[]>> = {
  event: [
    ['bristol', 'bristol', { write: asIs, read: unlessBlank((cell) => parseBristol(cell)) }],
    ['gasIntensity', 'gas_intensity', number],
    ['stress', 'stress', number],
    ['urgency', 'urgency', yesOrNo],
    ['pain', 'pain', yesOrNo],
    ['note', 'note', text],
    ['blood', 'blood', blood],
    ...[...DETAIL_FLAGS, 'assumed'].map((flag): Field => [flag, flag, yesOrEmpty]),
    ['untimed', 'untimed', yesOrEmpty],
  ],
  consumption: [
    ['words', 'words', text],
    ['hours', 'hours', number],
    ['stoppedAt', 'ended', instant],
    ['recalled', 'recalled', yesOrEmpty],
    ['approximate', 'approximate', yesOrEmpty],
  ],
  meal: [
    ['words', 'words', text],
    ['size', 'size', word],
    ['recalled', 'recalled', yesOrEmpty],
    ['approximate', 'approximate', yesOrEmpty],
  ],
  symptom: [
    ['name', 'name', text],
    ['severity', 'severity', number],
    ['minutes', 'minutes', number],
    ['site', 'site', word],
    ['note', 'note', text],
    ['untimed', 'untimed', yesOrEmpty],
  ],
  checkIn: [
    ['noStool', 'no_stool', yesOrEmpty],
    ['pain', 'worst_pain', number],
    ['bloating', 'bloating', number],
    ['nausea', 'nausea', number],
    ['sleep', 'sleep', word],
    ['period', 'period', yesOrEmpty],
    ['periodEdge', 'period_edge', word],
    ['leftOut', 'left_out', word],
    ['note', 'note', text],
  ],
  dose: [['amount', 'amount', text]],
  medicine: [
    ['name', 'name', text],
    ['dose', 'amount', text],
  ],
  chip: [
    ['label', 'name', text],
    ['digestionHours', 'hours', number],
  ],
  measurement: [
    ['name', 'name', text],
    ['bound', 'bound', word],
    // How it is read depends on the measure.
    ['value', 'value', { write: asIs, read: () => undefined }],
    ['unit', 'unit', text],
    ['note', 'note', text],
    ['untimed', 'untimed', yesOrEmpty],
  ],
};

/** The released columns keep their places, for those who read a file by position. New ones come after them. */
const RELEASED =
  'time kind bristol gas_intensity stress urgency pain foods note blood black mucus night straining incomplete accident assumed words hours ended recalled approximate no_stool worst_pain bloating nausea period left_out amount name id more';

export const COLUMNS = [
  ...new Set([
    ...RELEASED.split(' '),
    ...Object.values(FIELDS).flatMap((fields) => fields.map(([, column]) => column)),
  ]),
];

export const kindOf = (record: DiaryRecord): string =>
  record.type === 'event' ? record.kind : (rulesOf(record.type).csvKind ?? record.type);

/** The type of record that each `kind` stands for. */
export const KINDS: readonly (readonly [kind: string, type: RecordType])[] = RECORD_TYPES.flatMap((type) =>
  (type === 'event' ? EVENT_KINDS : [rulesOf(type).csvKind ?? type]).map((kind) => [kind, type] as const),
);

export const NO_FOODS = '-';
