import { parseReading } from '../../../diary/edits/measurements';
import { CHIP_LABEL_LIMIT, DEFAULT_DIGESTION_HOURS } from '../../../diary/records/chip';
import type { CheckIn } from '../../../diary/records/checkIn';
import type { Consumption } from '../../../diary/records/consumption';
import type { GutEvent } from '../../../diary/records/event';
import { upgraded } from '../../../diary/records/upgrade';
import { rulesOf, validate, type DiaryRecord, type Draft, type RecordType } from '../../../diary/records/types';
import { FIELDS, KINDS, NO_FOODS, unguardText } from './ownColumns';
import { partsOf, stage, type Job } from '../../../job';
import { dayOf } from '../../../time/day';
import { splitList } from '../cells/values';
import { readWhen, type When } from '../cells/when';
import type { EventFields } from '../collector';
import { settleDateOrder, type Context } from '../context';
import { notes, reasons } from '../messages';
import { Unplaceable } from '../problems';
import type { Entry } from '../reading';
import { keyOf, plain, withColumns, type NamedTable, type Row, type Table } from '../table';
import { withSelectedFoods, type LoggedEvent } from './selectedFoods';

type Fields = Record<string, unknown>;

const STEP_ROWS = 2000;

const TYPES = new Map(KINDS.map(([kind, type]) => [keyOf(kind), type]));

export function asOwn(table: Table): NamedTable | null {
  const named = withColumns(table, 'time', 'kind');
  const hasOurKinds = named?.rows.slice(0, 100).some((row) => TYPES.has(keyOf(named.cell(row, 'kind'))));
  return named && !named.has('date') && (hasOurKinds || named.has('gas_intensity')) ? named : null;
}

function parseMore(cell: string): Fields {
  try {
    return cell ? { ...(JSON.parse(cell) as Fields) } : {};
  } catch {
    throw new Unplaceable(reasons.badValue('more', cell));
  }
}

export function* readOwn(table: NamedTable, context: Context): Job<void> {
  const { collect } = context;
  const { definitions } = collect;
  const { cell } = table;
  const order = yield* settleDateOrder(table, (row) => cell(row, 'time'), context);
  const present = new Map(
    Object.entries(FIELDS).map(([type, fields]) => [type, fields.filter(([, column]) => table.has(column))]),
  );
  const events: LoggedEvent[] = [];
  const consumptions: Consumption[] = [];
  const firstTimes = new Map<string, string>();

  function fieldsOf(row: Row, type: RecordType): Fields {
    const fields: Fields = {};
    for (const [field, column, spelling] of present.get(type) ?? []) {
      const text = cell(row, column);
      const value = text ? spelling.read(text) : undefined;
      if (value === null)
        throw new Unplaceable(field === 'bristol' ? reasons.badType(text) : reasons.badValue(column, text));
      if (value !== undefined) fields[field] = value;
    }
    const more = parseMore(cell(row, 'more'));
    // A type that was typed in takes the place of the stand-in that version 0.3.1 gave a counted stool.
    if (fields.bristol && more.bristol) Object.assign(more, { bristol: fields.bristol, assumed: false });
    return Object.assign(fields, more);
  }

  /** A row that was copied in a spreadsheet and given another time is a new entry, whatever its id says. */
  function ownIdOf(row: Row): string {
    const id = unguardText(cell(row, 'id'));
    // A plain number counts the rows of one file, and the next file starts again.
    if (/^\d*$/.test(id)) return '';
    if (!firstTimes.has(id)) firstTimes.set(id, cell(row, 'time'));
    return firstTimes.get(id) === cell(row, 'time') ? id : '';
  }

  const foodsOf = (row: Row) => splitList(unguardText(cell(row, 'foods')), '|');
  const isOnlyWords = (row: Row) => cell(row, 'words') && !cell(row, 'foods') && !cell(row, 'more');
  const chipNamed = (name: string) => definitions.chip(name.slice(0, CHIP_LABEL_LIMIT).trim());
  const build = (type: RecordType, id: string, fields: Fields) => validate(upgraded({ ...fields, type, id } as Draft));

  function readEvent(row: Row, when: When, ownId: string, fields: Fields & EventFields): void {
    fields.source ??= ownId ? 'app' : 'import';
    const { at, offset } = when;
    if (when.approximate) fields.untimed = true;
    else if (table.has('untimed')) fields.untimed ??= false;
    const event = build('event', ownId || collect.eventId(when, fields), { ...fields, at, offset }) as GutEvent;
    if (fields.ticked) return collect.add([event]);
    const names = foodsOf(row);
    events.push({ event, selected: names.length ? names.filter((name) => name !== NO_FOODS).map(chipNamed) : null });
  }

  function readFood(row: Row, { at, offset, minute, approximate }: When, ownId: string, fields: Fields): void {
    const names = 'chipId' in fields ? [''] : foodsOf(row).filter((name) => name !== NO_FOODS);
    const [first, ...others] = names.map((name, index) => {
      const chip = name ? chipNamed(name) : null;
      const id = (index === 0 && ownId) || collect.idFor(`food|${minute}|${chip?.id}`);
      const hours = chip?.digestionHours ?? DEFAULT_DIGESTION_HOURS;
      const words = name.length > CHIP_LABEL_LIMIT ? name : '';
      const draft = { chipId: chip?.id ?? null, hours, words, approximate, ...fields, at, offset };
      return validate({ ...draft, type: 'consumption', id });
    });
    if (!first) throw new Unplaceable(reasons.noFood());
    for (const consumption of [first, ...others]) collect.add([consumption]);
    consumptions.push(first, ...others);
  }

  function readRow(row: Row): void {
    const kind = keyOf(cell(row, 'kind'));
    const type = TYPES.get(kind === 'food' && isOnlyWords(row) ? 'meal' : kind);
    if (!type) return collect.skip(cell(row, 'kind') ? reasons.noPlace(cell(row, 'kind')) : reasons.noKind());
    const fields = fieldsOf(row, type);
    const ownId = ownIdOf(row);
    const when = () => collect.dated(readWhen(cell(row, 'time'), order));
    const add = (record: DiaryRecord): void => collect.add([record] satisfies Entry);
    const name = unguardText(cell(row, 'name'));

    if (type === 'meal' && !(fields.words ||= foodsOf(row).join(', '))) throw new Unplaceable(reasons.noFood());
    if ((type === 'meal' || type === 'consumption') && cell(row, 'note')) {
      const about = cell(row, 'foods') || unguardText(cell(row, 'words'));
      collect.checkIn(when(), { note: notes.labelled(about, unguardText(cell(row, 'note'))) });
    }
    if (type === 'measurement') {
      const reading = parseReading(name, cell(row, 'value'));
      if (!reading) throw new Unplaceable(reasons.badValue('value', cell(row, 'value')));
      Object.assign(fields, { value: reading.value, bound: reading.bound ?? fields.bound });
    }

    switch (type) {
      case 'event':
        return readEvent(row, when(), ownId, { ...fields, kind: kind as EventFields['kind'] });
      case 'consumption':
        return readFood(row, when(), ownId, fields);
      case 'checkIn':
        return collect.checkIn({ ...when(), approximate: true }, fields as Partial<CheckIn>);
      case 'dose': {
        const { at, offset } = when();
        if (ownId && fields.medicineId) return add(build(type, ownId, { ...fields, at, offset }));
        return collect.dose(when(), name, String(fields.amount ?? ''));
      }
      default: {
        const { place } = rulesOf(type);
        if (place === 'moment') {
          const { at, offset, minute, approximate } = when();
          const id = ownId || collect.idFor(`${type}|${minute}|${plain(String(fields.words ?? name))}`);
          return add(build(type, id, { approximate, untimed: approximate, ...fields, at, offset }));
        }
        const day = place === 'day' ? dayOf(when(), 0) : '';
        const record = build(type, ownId || collect.idFor(`${type}|${day}${name}`), { ...fields, ...(day && { day }) });
        return add(record.type === 'chip' ? definitions.adopt(record) : record);
      }
    }
  }

  // The file's chips first, since other rows name them.
  const [chipRows, otherRows] = [[] as Row[], [] as Row[]];
  for (const [part] of partsOf(table.rows, STEP_ROWS)) {
    for (const row of part) (cell(row, 'kind').toLowerCase() === 'chip' ? chipRows : otherRows).push(row);
    yield 0;
  }
  const rows = chipRows.concat(otherRows);
  yield* stage(0, 0.8, collect.eachRow({ ...table, rows }, readRow));
  yield* stage(
    0.8,
    1,
    withSelectedFoods(events, consumptions, (entry) => collect.add(entry)),
  );
}
