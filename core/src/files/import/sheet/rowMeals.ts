import type { Meal } from '../../../diary/records/meal';
import { partOfDayIn } from '../cells/clock';
import { splitList } from '../cells/values';
import { whenAt } from '../cells/when';
import type { Collector } from '../collector';
import { partId } from '../ids';
import { columnName } from '../messages';
import type { Row } from '../table';
import { is } from '../words/match';
import { cellOf, type Column } from './columns';
import { mealsIn } from './foodCell';
import { bareName } from './roles';
import type { RowTime } from './rowTimes';
import { BETWEEN_ITEMS } from './sheetRow';

/** The only names that gave a meal its hour in version 0.3.1, and so the only ones whose hour is part of its id. */
const TIMED_IN_ID = /^(breakfast|lunch|dinner|supper)/i;

export function rowMeals(columns: Column[], collect: Collector) {
  const labels = columns.filter(({ role }) => role?.is === 'kind');
  // “Comida” is lunch beside “Cena”, and otherwise any food.
  const hasMealtimes = columns.some(({ name }) => partOfDayIn(name) && !is(name, 'food'));

  function idOfCell(row: Row, column: Column, { date, clock, when }: RowTime, isStool: boolean): string {
    const { name, role } = column;
    const mealtime = (isStool || !clock) && TIMED_IN_ID.test(name) && partOfDayIn(name);
    const foods = role?.is === 'tick' ? [name] : splitList(cellOf(row, column), BETWEEN_ITEMS);
    return collect.mealId(mealtime ? whenAt(date, mealtime) : when, foods);
  }

  /** Gives the number of meals in the cell. */
  function add(row: Row, column: Column, time: RowTime, isStool: boolean, size: Meal['size']): number {
    const { name, role } = column;
    const isOneFood = role?.is === 'food' && role.isOneFood;
    const meals =
      role?.is === 'tick'
        ? [{ words: bareName(name) || columnName(column), clock: null }]
        : mealsIn(cellOf(row, column), isOneFood);
    const id = idOfCell(row, column, time, isStool);
    const labelled = () =>
      labels.map((label) => partOfDayIn(cellOf(row, label))).find(Boolean) ?? (hasMealtimes && partOfDayIn(name));
    // The time of a stool's row is the stool's, and one time cannot be that of several meals.
    const isRowsTime = time.clock && !isStool && meals.length === 1;
    for (const [index, { words, clock }] of meals.entries()) {
      const own = time.ownClock(column) ?? (!isRowsTime && (clock ?? labelled()));
      const recalled = isStool && time.clock !== null && !own;
      collect.meal(own ? whenAt(time.date, own) : time.when, partId(id, index), { words, recalled, isOneFood, size });
    }
    return meals.length;
  }

  return { add, idOfCell };
}
