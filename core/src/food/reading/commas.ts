import { isKindOf } from '../catalogue/foods';
import { pairsFor } from '../catalogue/rules';
import { languages } from '../catalogue/vocabulary';
import type { Term } from './terms';
import type { Word } from './words';

const SIGNS = new Set([',', '(', ')']);
const MOST_PIECES = 8;

const foodsIn = (terms: Term[]) => terms.flatMap((term) => (term.is === 'food' ? term : []));

const isLead = (words: Word[]) =>
  languages().some(({ leads }, index) => leads.has(words.map(({ stems }) => stems[index]).join('')));

/** "Yoghurt, almonds" is a list, and "Yoghurt, almond" a name. */
const isPlural = (words: Word[]) => words.some(({ text }) => /[^s]s$|[el]n$/.test(text));

/**
 * Food lists put the kind last: "Milk, oat", "peppers, sweet", "Bohne (grün)". This gives the terms of such a name as
 * it would be said, and those of any other text as it stands.
 */
export function readingCommas(words: Word[], read: (words: Word[]) => Term[], isOneFood: boolean): Term[] {
  const signs = words.flatMap(({ text }, index) => (SIGNS.has(text) ? index : []));
  const asTyped = read(words);
  if (!signs[0] || signs.length > MOST_PIECES) return asTyped;
  const head = words.slice(0, signs[0]);
  const foods = foodsIn(asTyped);
  const headEnd = head.at(-1)?.end ?? 0;
  const [lead, ...others] = foods.filter(({ start }) => start < headEnd);
  if (others.length) return asTyped;

  for (const [index, sign] of signs.slice(0, 3).entries()) {
    const kind = words.slice(sign + 1, signs[index + 1]);
    const [first, last] = [kind[0], kind.at(-1)];
    if (!first || !last) continue;
    const [food] = foods.filter(({ start }) => start >= first.start && start < last.end);
    const isList = food && lead && !isOneFood && (foods.length > 2 || isPlural(kind) || !isLead(head));
    if (isList) continue;
    const rest = [...words.slice(head.length, sign), ...words.slice(sign + 1 + kind.length)];
    const turned = read([...kind, ...head, ...rest]);
    const isOneName = (terms: Term[]) => foodsIn(terms).some(({ start, end }) => start < headEnd && end > first.start);
    if (isOneName(turned)) return turned;
    if (food && lead && (isKindOf(food.id, lead.id) || pairsFor(food.id, lead.id).length)) return turned;
    const joined = read([...head, ...kind, ...rest]);
    if (isOneName(joined)) return joined;
  }
  return asTyped;
}
