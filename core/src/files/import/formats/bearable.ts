import type { Job } from '../../../job';
import { parseBristol, parseNumber, parseSeverity, splitList } from '../cells/values';
import { readWhen, type When } from '../cells/when';
import { settleDateOrder, type Context } from '../context';
import { notes, reasons } from '../messages';
import { keyOf, plain, withColumns, type NamedTable, type Table } from '../table';
import { detailsOf, rate } from './symptoms';

const WORST_RATING = 4;

/** Factors are whatever the user tracks, "Coffee shop" too, so outside the food diary only these count as food. */
const FOOD_FACTOR = /^(caffeine|coffee|alcohol|gluten|dairy|lactose|sugar|(spicy|fried) foods?)$/i;

export const asBearable = (table: Table): NamedTable | null =>
  withColumns(table, 'date', 'time of day', 'category', 'rating/amount', 'detail');

/** "Loperamide (mg)" and "Bloating (Moderate)" as their two parts. */
function splitBracket(detail: string): [name: string, bracket: string] {
  const [, name = detail, bracket = ''] = /^(.*\S)\s*\(([^()]*)\)$/.exec(detail) ?? [];
  return [name, bracket];
}

/** Factors look like "Caffeine" or "☕ Caffeine - Little". */
function readFactors({ collect, readFood }: Context, when: When, category: string, detail: string): void {
  const foods: string[] = [];
  let isPlaced = false;
  for (const factor of splitList(detail, '|')) {
    const [name = '', amount = ''] = splitList(factor.replace(/^\W+/, ''), ' - ');
    const isNone = plain(amount) === 'none';
    const stress = plain(name) === 'stress' ? (isNone ? 0 : parseSeverity(amount)) : null;
    const isPeriod = /^(on )?(period|menstruation)$/i.test(name) && !isNone;
    if (stress !== null) rate(collect, when, { name, share: stress });
    if (isPeriod) collect.checkIn(when, { period: true });
    isPlaced ||= isPeriod || stress !== null;
    const isFood = /food|nutrition/i.test(category) ? readFood(name).chips.length : FOOD_FACTOR.test(name);
    if (isFood && !isNone && !/^(no|low|less)\b/i.test(name)) foods.push(name);
  }
  if (foods.length) collect.foods(when, foods);
  else if (!isPlaced) collect.skip(reasons.noPlace(category));
}

export function* readBearable(table: NamedTable, context: Context): Job<void> {
  const { collect } = context;
  const { cell } = table;
  const order = yield* settleDateOrder(table, (row) => cell(row, 'date'), context);

  yield* collect.eachRow(table, (row) => {
    const [category = '', rating = '', detail = '', note = ''] = ['category', 'rating/amount', 'detail', 'notes'].map(
      (column) => cell(row, column),
    );
    const kind = keyOf(category);
    const when = () => readWhen(cell(row, 'date') || cell(row, 'date formatted'), order, cell(row, 'time of day'));
    const keepNote = () => note && collect.checkIn(when(), { note: notes.labelled(category, note) });

    if (kind.startsWith('bowelmovement')) {
      // Bearable also counts things in its rating column, so a bare number is not taken for a type.
      const parts = [rating, ...splitList(detail, '|')];
      const [bristol] = parts.flatMap((part) => parseBristol(part, true) ?? []);
      if (!bristol) return collect.skip(reasons.noType());
      const tags = parts.slice(1).filter((part) => !parseBristol(part, true));
      collect.event(when(), { kind: 'bowel', bristol, ...detailsOf(tags, note) });
    } else if (kind.startsWith('symptom')) {
      const number = parseNumber(rating);
      const isRated = number !== null && number >= 0 && number <= WORST_RATING;
      rate(collect, when(), { name: splitBracket(detail)[0], share: isRated ? number / WORST_RATING : null, note });
    } else if (kind === 'fooddiary' || kind === 'nutrition') {
      keepNote();
      const foods = splitList(detail, /\||(?:^|[.,;\s])(?:meals?|snacks?|drinks?|breakfast|lunch|dinner):/i);
      collect.foods(when(), foods);
    } else if (kind.startsWith('med') && !kind.startsWith('meditat')) {
      const [name, unit] = splitBracket(detail);
      collect.dose(when(), name, rating && `${rating} ${unit}`.trim());
      keepNote();
    } else if (!rating && detail && !kind.startsWith('gratitude')) readFactors(context, when(), category, detail);
    else collect.skip(category ? reasons.noPlace(category) : reasons.noKind());
  });
}
