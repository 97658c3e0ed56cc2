import type { Job } from '../../../job';
import { isBlank, meansNoStool, parseYesNo, readBristol } from '../cells/values';
import { readWhen } from '../cells/when';
import { settleDateOrder, type Context } from '../context';
import { derivedId } from '../ids';
import { notes, notices } from '../messages';
import { keyOf, plain, withColumns, type NamedTable, type Table } from '../table';
import { detailsOf } from './symptoms';

export const asPoopTracker = (table: Table): NamedTable | null => {
  const named = withColumns(table, '_id', 'date', 'type');
  // Without its underscore, "id" is a column that anyone's spreadsheet may have.
  return named?.header.cells.some((name) => plain(name) === '_id') && !named.has('time') ? named : null;
};

export function* readPoopTracker(table: NamedTable, context: Context): Job<void> {
  const { collect } = context;
  const { cell } = table;
  const order = yield* settleDateOrder(table, (row) => cell(row, 'date'), context);
  if (table.has('quantity')) collect.notices.add(notices.unusedColumns(['quantity']));

  yield* collect.eachRow(table, (row) => {
    const when = readWhen(cell(row, 'date'), order);
    if (meansNoStool(cell(row, 'type'))) return collect.checkIn(when, { noStool: true, note: cell(row, 'notes') });
    const bristol = readBristol(cell(row, 'type'));
    const tags = ['urgency', 'blood', 'pain'].flatMap((name) => {
      const answer = cell(row, name);
      if (isBlank(answer)) return [];
      return { true: [name], false: [], null: [notes.labelled(name, answer)] }[`${parseYesNo(answer)}`];
    });
    const colour = cell(row, 'color');
    if (colour && keyOf(colour) !== 'brown')
      tags.push(keyOf(colour) === 'black' ? 'black' : notes.labelled(notes.colour, colour));
    // Times follow the phone's zone on the day of export, so only the id says which entry this is.
    const id = cell(row, '_id') ? derivedId(`poopTracker|${plain(cell(row, '_id'))}`) : undefined;
    collect.event(when, { kind: 'bowel', bristol, ...detailsOf(tags, cell(row, 'notes')) }, id);
  });
}
