import type { Job } from '../../../job';
import { layoutOf, type Context } from '../context';
import { reasons, refusals } from '../messages';
import { Refusal, Unplaceable } from '../problems';
import { EVERYONE, Unanswered, type Question } from '../questions';
import { plain, type Row } from '../table';
import { cellOf, withRole } from './columns';
import type { Layout } from './layout';

const STEP_ROWS = 2000;

/** Asks where a sheet has the rows of several people. Gives a test of whether a row is the user's. */
export function* settlePerson(sheet: Layout, { collect, answersFor }: Context): Job<(row: Row) => boolean> {
  const column = withRole(sheet.others, 'person');
  const people = new Map<string, { name: string; rows: number }>();
  for (const [index, row] of column ? sheet.rows.entries() : []) {
    if (index % STEP_ROWS === 0) yield 0;
    const name = cellOf(row, column);
    const person = people.get(plain(name)) ?? { name, rows: 0 };
    if (name && !person.rows++) people.set(plain(name), person);
  }
  if (people.size < 2) return () => true;

  const layout = layoutOf(sheet);
  const answer = answersFor(layout).person;
  const question: Question = { topic: 'person', file: sheet.name, layout, people: [...people.values()], answer };
  if (answer === undefined) throw new Unanswered(question);
  collect.answered.push(question);
  if (answer === EVERYONE) return () => true;
  if (!people.has(plain(answer))) throw new Refusal(refusals.noSuchPerson(sheet.name, answer));
  return (row) => {
    if (!cellOf(row, column)) throw new Unplaceable(reasons.noPerson());
    return plain(cellOf(row, column)) === plain(answer);
  };
}
