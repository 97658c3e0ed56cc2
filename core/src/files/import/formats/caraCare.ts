import { stage, type Job } from '../../../job';
import { parseNumber, splitList } from '../cells/values';
import { inDeviceZone, readDate, whenAt, type When } from '../cells/when';
import { settleDateOrder, type Context } from '../context';
import { derivedId } from '../ids';
import { gradeOf } from '../levels';
import { notices, reasons, refusals } from '../messages';
import { Refusal, Unplaceable } from '../problems';
import type { DateOrder } from '../questions';
import { keyOf, withColumns, type NamedTable, type Table } from '../table';
import { detailsOf, rate, symptomNamed } from './symptoms';

const ID = 'realmIdString';
const TIME = 'timestampTracking';

/** A stool's value, by Bristol type. 0 means that there was none. */
const STOOL_VALUES = [0, 14, 28, 42, 57, 71, 85, 100];

export const asCaraCare = (table: Table): NamedTable | null =>
  withColumns(table, ID, 'trackingType', TIME) ??
  withColumns(table, ID, 'trackingDataPoint') ??
  withColumns(table, ID, 'name');

/** An instant in UTC, given the offset that this device's zone had then. */
function instantOf(text: string, order: DateOrder): When {
  const date = readDate(text, order);
  if (!date.clock) throw new Unplaceable(reasons.noTime());
  const when = whenAt(date, { offset: 0, ...date.clock });
  return when.offset ? when : inDeviceZone(when);
}

/** The foods of each meal, by the id of its data point. */
function* readMeals(tables: NamedTable[], points: NamedTable[], { collect }: Context): Job<Map<string, Set<string>>> {
  const meals = new Map<string, Set<string>>();
  for (const { rows, cell } of points) for (const row of rows) meals.set(cell(row, ID), new Set());

  const customFoods = new Map<string, string>();
  for (const { rows, cell, has } of tables)
    if (!has('trackingDataPoint')) for (const row of rows) customFoods.set(cell(row, ID), cell(row, 'name'));

  for (const table of tables.filter(({ has }) => has('trackingDataPoint')))
    yield* collect.eachRow(table, (row) => {
      const meal = meals.get(table.cell(row, 'trackingDataPoint'));
      if (!meal) return collect.skip(reasons.orphanMeal());
      const custom = splitList(table.cell(row, 'customFoodItems'), '★').map((id) => customFoods.get(id) ?? '');
      if (custom.includes('')) collect.skip(reasons.unknownCustomFood());
      const foods = [...splitList(table.cell(row, 'foodItems'), '★'), ...custom].filter(Boolean);
      for (const food of foods.length ? foods : [table.cell(row, 'name')]) if (food) meal.add(food);
    });
  return meals;
}

/** Its files refer to each other, so they are read together. */
export function* readCaraCare(tables: NamedTable[], context: Context): Job<void> {
  const { collect } = context;
  const points = tables.filter(({ has }) => has(TIME));
  if (!points.length) throw new Refusal(refusals.caraCarePoints());
  const hasMeals = tables.some(({ has }) => has('trackingDataPoint'));
  const meals = yield* stage(
    0,
    0.3,
    readMeals(
      tables.filter(({ has }) => !has(TIME)),
      points,
      context,
    ),
  );
  collect.notices.add(notices.deviceZone());

  for (const table of points) {
    const { cell } = table;
    const order = yield* settleDateOrder(table, (row) => cell(row, TIME), context);
    const rows = collect.eachRow(table, (row) => {
      const when = instantOf(cell(row, TIME), order);
      const id = cell(row, ID) ? derivedId(`caraCare|${cell(row, ID)}`) : undefined;
      const [type, note, value] = [cell(row, 'trackingType'), cell(row, 'text'), parseNumber(cell(row, 'value'))];
      const share = value !== null && value >= 0 && value <= 100 ? value / 100 : null;
      const tags = splitList(cell(row, 'tags'), '|');

      switch (keyOf(type)) {
        case 'stool': {
          const bristol = STOOL_VALUES.findIndex((known) => value !== null && Math.abs(known - value) <= 1);
          if (bristol < 0) return collect.skip(value === null ? reasons.noType() : reasons.badType(String(value)));
          if (bristol === 0) return collect.checkIn(when, { noStool: true, note });
          return collect.event(when, { kind: 'bowel', bristol, ...detailsOf(tags, note) }, id);
        }
        case 'food': {
          const foods = [...(meals.get(cell(row, ID)) ?? []), ...splitList(note, '\n')];
          return foods.length || hasMeals ? collect.foods(when, foods, id) : collect.skip(reasons.mealsMissing());
        }
        case 'bloating': {
          const hasGas = tags.some((tag) => symptomNamed(tag) === 'gas');
          if (hasGas) collect.event(when, { kind: 'gas', gasIntensity: share ? gradeOf(share) : null }, id);
          return hasGas && share === null ? undefined : rate(collect, when, { name: type, share, note });
        }
        case 'medication':
        case 'medication2': {
          const name = cell(row, 'medication') || note;
          return collect.dose(when, name, value ? `${value} ${cell(row, 'medicationUnit')}`.trim() : '', id);
        }
        case 'notes':
          return collect.checkIn(when, { note: [note, ...tags].filter(Boolean).join(', ') });
        case 'period':
          return collect.checkIn(when, { period: value !== 0, note });
        default:
          // Its other types, such as mood, sleep and skin, rate something that may be good or bad.
          if (symptomNamed(type)) return rate(collect, when, { name: type, share, note });
          return collect.skip(type ? reasons.noPlace(type) : reasons.noKind());
      }
    });
    yield* stage(0.3, 1, rows);
  }
}
