import type { Job } from '../../../job';
import { parseClock } from '../cells/clock';
import { dateOrderOf, parseEitherOrder } from '../cells/date';
import { parseDuration, parseNumber, readBristol } from '../cells/values';
import { readWhen } from '../cells/when';
import type { Context } from '../context';
import { notes, notices, reasons } from '../messages';
import { HEADER_SEARCH_ROWS, keyOf, type Row, type Table } from '../table';
import { detailsOf, rate } from './symptoms';

const MEALS = ['breakfast', 'lunch', 'dinner', 'snack', 'drink'];
const MEDICINES = ['medication', 'supplements'];
const OTHERS = ['bowelmovement', 'symptom', 'stress', 'exercise', 'energy', 'sleepquality', 'environment', 'other'];
const CATEGORIES = new Set([...MEALS, ...MEDICINES, ...OTHERS]);

const WORST_INTENSITY = 10;

const isEntry = ({ cells: [date = '', time = '', category = ''] }: Row) =>
  CATEGORIES.has(keyOf(category)) && parseClock(time) !== null && parseEitherOrder(date) !== null;

/** It has no column names, so under any that a table has, only its way of rating gives it away. */
export function asMySymptoms(table: Table): Table | null {
  const start = table.rows.slice(0, HEADER_SEARCH_ROWS).findIndex(isEntry);
  if (start < 0) return null;
  const above = table.rows.slice(0, start);
  const isDated = ({ cells }: Row) => parseEitherOrder(cells[0] ?? '') !== null;
  const hasHeader = above.some((row) => !isDated(row) && row.cells.filter(Boolean).length > 2);
  const rates = ({ cells }: Row) => cells.some((cell) => /^intensity:/i.test(cell));
  if (hasHeader && !table.rows.slice(0, 1000).some(rates)) return null;
  return { ...table, rows: [...above.filter(isDated), ...table.rows.slice(start)] };
}

interface Item {
  name: string;
  amount: string;
  intensity: string;
  minutes?: number | null;
}

/** An amount, an intensity or a duration belongs to the item before it. Notes come last. */
function itemsOf(cells: string[]): { items: Item[]; note: string } {
  // A spreadsheet program that saves the file again leaves the quotation marks in the cells.
  const texts = cells.map((cell) => cell.replace(/^"|"$/g, '').trim()).filter(Boolean);
  const noteAt = texts.findIndex((text) => /^notes:/i.test(text));
  const note = noteAt < 0 ? '' : texts.splice(noteAt).join(', ').slice('notes:'.length).trim();
  const items: Item[] = [];
  for (const text of texts) {
    const [, amount, intensity, duration] = /^(?:\[(.*)\]|intensity:(.*)|duration:(.*))$/i.exec(text) ?? [];
    const isName = amount === undefined && intensity === undefined && duration === undefined;
    if (isName || !items.length) items.push({ name: isName ? text : '', amount: '', intensity: '' });
    const item = items.at(-1);
    if (item && amount) item.amount = amount.trim();
    if (item && intensity) item.intensity = intensity.trim();
    if (item && duration) item.minutes = parseDuration(duration.trim());
  }
  return { items, note };
}

function shareOf({ intensity }: Item): number | null {
  const number = parseNumber(intensity);
  return number === null || number < 0 || number > WORST_INTENSITY ? null : number / WORST_INTENSITY;
}

export function* readMySymptoms(table: Table, { collect, answersFor }: Context): Job<void> {
  const proven = yield* dateOrderOf(table.rows, ({ cells }) => cells[0] ?? '');
  const order = typeof proven === 'string' ? proven : (answersFor('').dateOrder ?? 'mdy');

  yield* collect.eachRow(table, ({ cells: [date = '', time = '', category = '', ...rest] }) => {
    const when = readWhen(date, order, time);
    const kind = keyOf(category);
    const { items, note } = itemsOf(rest);
    const keepNote = () => note && collect.checkIn(when, { note: notes.labelled(category, note) });

    if (kind === 'bowelmovement') {
      const [stool, ...others] = items;
      const details = detailsOf(
        others.map(({ name }) => name),
        note,
      );
      collect.event(when, { kind: 'bowel', bristol: readBristol(stool?.intensity ?? ''), ...details });
      collect.notices.add(notices.intensityAsType());
    } else if (kind === 'symptom' && items.length) {
      for (const [index, item] of items.entries())
        rate(collect, when, { ...item, share: shareOf(item), note: index ? '' : note });
    } else if (kind === 'stress') {
      rate(collect, when, { name: category, share: items.map(shareOf).find((share) => share !== null) ?? null, note });
    } else if (MEALS.includes(kind)) {
      keepNote();
      collect.foods(when, items.map(({ name }) => name).filter(Boolean));
    } else if (MEDICINES.includes(kind) && items.length) {
      for (const { name, amount } of items) collect.dose(when, name, amount);
      keepNote();
    } else collect.skip(category ? reasons.noPlace(category) : reasons.noKind());
  });
}
