import type { MealContents } from '../../food/meal';
import type { Job } from '../../job';
import { dayFromNumber } from '../../time/day';
import { DAY_MS } from '../../time/moment';
import { dateOrderOf, parseDate } from './cells/date';
import type { Collector } from './collector';
import { Unanswered, type Answers, type DateOrder, type Question } from './questions';
import { keyOf, type Row, type Table } from './table';

/** What the reader of a format works with. */
export interface Context {
  collect: Collector;
  /** What the catalogue and the user's own foods make of some words. */
  readFood(words: string): MealContents;
  answersFor(layout: string): Answers;
}

export const layoutOf = ({ header }: { header?: Row | null }): string => header?.cells.map(keyOf).join() ?? '';

/** Asks only when the dates themselves cannot tell. */
export function* settleDateOrder(
  table: Table & { header?: Row | null },
  dateOf: (row: Row) => string,
  { collect, answersFor }: Context,
): Job<DateOrder> {
  const order = yield* dateOrderOf(table.rows, dateOf);
  if (typeof order === 'string') return order;
  const layout = layoutOf(table);
  const dayIf = (tried: DateOrder) => dayFromNumber((parseDate(order.unclear, tried)?.midnight ?? 0) / DAY_MS);
  const answer = answersFor(layout).dateOrder;
  const readings = { dmy: dayIf('dmy'), mdy: dayIf('mdy') };
  const question: Question = { topic: 'dateOrder', file: table.name, layout, example: order.unclear, readings, answer };
  if (!answer) throw new Unanswered(question);
  collect.answered.push(question);
  return answer;
}
