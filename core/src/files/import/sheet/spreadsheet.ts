import type { Job } from '../../../job';
import { partOfDayIn } from '../cells/clock';
import { parseYesNo } from '../cells/values';
import { whenAt } from '../cells/when';
import type { Collector } from '../collector';
import type { Context } from '../context';
import { rate, symptomNamed, type Rating } from '../formats/symptoms';
import { columnName, notes, notices, reasons, type WordReading } from '../messages';
import type { Row } from '../table';
import { cellOf, withRole } from './columns';
import type { Layout } from './layout';
import { settlePerson } from './people';
import { rowMeals } from './rowMeals';
import { stoolsOf } from './rowStools';
import { rowTimes } from './rowTimes';
import { scaleOf } from './scales';
import { contentOf, kindOf, type UsedColumn } from './sheetRow';
import { stoolCounts } from './stoolCounts';

/** The columns that have a role, with their scales. The preview is told of the others. */
function* usedColumns({ others, rows, types }: Layout, collect: Collector): Job<UsedColumn[]> {
  const unused = others.filter(({ role }) => !role || role.is === 'unused');
  if (unused.length) collect.notices.add(notices.unusedColumns(unused.map(columnName)));
  if (withRole(others, 'amount')) collect.notices.add(notices.amounts());
  if (types.length > 1) collect.notices.add(notices.stoolPerColumn(types.map(columnName)));
  const columns: UsedColumn[] = [];
  for (const column of others) {
    const { role, name, index } = column;
    if (!role || role.is === 'amount' || role.is === 'unused') continue;
    const rated = role.is === 'rating' ? (role.symptom ?? '') : role.is === 'severity' ? role.is : null;
    const scale =
      rated === null ? null : scaleOf(name, [...new Set(rows.map(({ cells }) => cells[index] ?? ''))], rated);
    if (scale && !scale.stated) collect.notices.add(notices.scale(columnName(column), scale.low, scale.high));
    columns.push(Object.assign(column, { role, scale, words: new Map<string, WordReading>() }));
    yield 0;
  }
  return columns;
}

function noteWords(column: UsedColumn, collect: Collector): void {
  const read = [...column.words];
  // A column of nothing but medicines holds no surprise.
  if (read.every(([, reading]) => reading === 'medicine')) return;
  for (const reading of new Set(column.words.values())) {
    const cells = read.flatMap(([cell, as]) => (as === reading ? cell : []));
    collect.notices.add(notices.wordsRead(columnName(column), reading, cells));
  }
}

const isGas = ({ name, share }: Rating) => share !== 0 && symptomNamed(name) === 'gas';
const isFelt = ({ name, share }: Rating) => share !== 0 && symptomNamed(name) !== 'stress';

export function* readSpreadsheet(sheet: Layout, context: Context): Job<void> {
  const { collect } = context;
  const isMine = yield* settlePerson(sheet, context);
  const timeOf = yield* rowTimes(sheet, context);
  const columns = yield* usedColumns(sheet, collect);
  const counts = sheet.count && stoolCounts(sheet.count, collect);
  const meals = rowMeals(columns, collect);
  const [[types], food, deleted] = [sheet.types, withRole(columns, 'food'), withRole(columns, 'deleted')];

  function skipEmpty(row: Row): void {
    if (types) collect.skip(reasons.noType());
    else if (!sheet.count) collect.skip(food ? reasons.noFood() : reasons.nothing());
    // A count that cannot be read is listed already.
    else if (!cellOf(row, sheet.count)) collect.skip(reasons.noCount());
  }

  yield* collect.eachRow(sheet, (row) => {
    const time = timeOf(row);
    const { date, clock, when } = time;
    if (!isMine(row)) return;
    if (deleted && parseYesNo(cellOf(row, deleted))) return collect.skip(reasons.deleted());
    const [kind, typeCell] = [kindOf(row, columns), cellOf(row, types)];
    if (kind === 'other' && !typeCell) return collect.skip(reasons.noPlace(cellOf(row, withRole(columns, 'kind'))));

    // What can fail comes first, so that a row that is listed leaves nothing behind.
    const { stools, saysGas, ...said } = stoolsOf(row, sheet, time, kind);
    const isStool = stools.length > 0;
    const { details, foods, size, medicines, dose, day, ratings, remarks } = contentOf(row, columns, kind, isStool);
    if (saysGas && !ratings.some(isGas)) ratings.push({ name: 'gas', share: null });
    const ownClocks = ratings.map(
      ({ column }) => column && (time.ownClock(column) ?? (clock ? null : partOfDayIn(column.name))),
    );
    const isOfDay = day.period || day.sleep;
    if (kind === 'gas' && types && typeCell) remarks.push(notes.labelled(types.name, typeCell));
    const note = remarks.join('\n');

    const count = counts?.read(cellOf(row, sheet.count)) ?? null;
    const isCounted = count !== null && !typeCell && !isStool && (kind ?? 'stool') === 'stool';
    const noStool = said.noStool || (isCounted && count === 0);
    if (isCounted) counts?.noteUntyped(date.midnight, { when: collect.dated(when), count, details });
    for (const [index, stool] of stools.entries()) {
      const { bristol } = stool;
      collect.event(stool.when, { ...(index === 0 && { ...details, note }), kind: 'bowel', bristol });
      if (bristol) counts?.note(date.midnight, { when, bristol, count });
      else collect.notices.add(notices.noTypes());
    }
    const isStoolsTime = isStool && !(types && sheet.ownClocks.has(types));
    const mealsAdded = foods.reduce((sum, column) => sum + meals.add(row, column, time, isStoolsTime, size), 0);

    if (!isStool && !noStool && !isCounted && !saysGas) {
      if (!mealsAdded && !medicines.length && !isOfDay && !ratings.length) return skipEmpty(row);
      // It may be a stool whose type was forgotten.
      const isLikeStool = count || kind === 'stool' || Object.keys(details).some((detail) => detail !== 'pain');
      if (types && isLikeStool) collect.skip(ratings.length ? reasons.onlyRatings() : reasons.noType());
    }

    // The note goes to the row's stool, else to its gas or timed symptom, else to its day.
    const noted = isStool || noStool ? null : (ratings.find(isGas) ?? (clock && ratings.find(isFelt)));
    if (noStool || (note && !isStool && !noted)) collect.checkIn(when, { noStool, note });
    if (isOfDay) collect.checkIn(when, day);
    for (const [at, rating] of ratings.entries())
      rate(
        collect,
        ownClocks[at] ? whenAt(date, ownClocks[at]) : when,
        rating === noted ? { ...rating, note } : rating,
      );
    // Version 0.3.1 took a supplement under "Food" for a meal, and it is known again by that meal's id.
    const mayBeMeal =
      medicines.length === 1 && !foods.length && food && parseYesNo(cellOf(row, food)) === null && cellOf(row, food);
    for (const name of medicines)
      collect.dose(when, name, dose, mayBeMeal ? meals.idOfCell(row, food, time, isStool) : undefined);
  });
  if (counts) yield* counts.addMissing();
  for (const column of columns) noteWords(column, collect);
}
