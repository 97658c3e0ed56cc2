import { isKindOf } from '../catalogue/foods';
import { pairsFor } from '../catalogue/rules';
import { languages } from '../catalogue/vocabulary';
import type { Term } from './terms';
import type { Word } from './words';

const SIGNS = new Set([',', '(', ')']);
/** The kind is among the first pieces: "Milk, unsweetened, almond". */
const PIECES_TRIED = 3;

const foodsIn = (terms: Term[]) => terms.filter((term) => term.is === 'food');

/** "Yoghurt, almond" is a name, but "Yoghurt, almonds" and "Tea, cake" are lists. */
const isUsualName = (head: Word[], kind: Word[]) =>
  languages().some(
    ({ leads, kinds }, index) =>
      leads.has(head.map(({ stems }) => stems[index]).join('')) && kinds.has(kind.map(({ text }) => text).join(' ')),
  );

const affects = (kind: string, lead: string) =>
  pairsFor(kind, lead).length > 0 || pairsFor(lead, kind).some(({ isNear }) => isNear);

/**
 * Food lists put the kind last: "Milk, oat", "peppers, sweet", "Bohne (grün)". This gives the terms of such a name as
 * it would be said, and those of any other text as it stands.
 */
function readingName(words: Word[], read: (words: Word[]) => Term[], isOneFood: boolean): Term[] {
  const asTyped = read(words);
  const signs = words.flatMap(({ text }, index) => (SIGNS.has(text) ? index : []));
  const head = words.slice(0, signs[0] ?? 0);
  const headEnd = head.at(-1)?.end;
  if (!headEnd) return asTyped;
  const foods = foodsIn(asTyped);
  const [lead, another] = foods.filter(({ start }) => start < headEnd);
  if (another) return asTyped;
  const sides = asTyped.find(({ is }) => is === 'with')?.start ?? Infinity;
  const isShort = foods.filter(({ start }) => start < sides).length <= 2;

  for (const [index, sign] of signs.slice(0, PIECES_TRIED).entries()) {
    const kind = words.slice(sign + 1, signs[index + 1]);
    const [first, last] = [kind[0], kind.at(-1)];
    if (!first || !last || asTyped.some(({ is, start }) => is === 'absent' && start < last.end)) continue;
    const food = foods.find(({ start }) => start >= first.start && start < last.end);
    const isNarrower = food && lead && food.id !== lead.id && isKindOf(food.id, lead.id);
    const isName = isOneFood || words[sign]?.text === '(' || (isShort && (isNarrower || isUsualName(head, kind)));
    if (!isName && (food || foods.some(({ start }) => start >= headEnd && start < first.start))) continue;

    const rest = [...words.slice(head.length, sign), ...words.slice(sign + 1 + kind.length)];
    const spansBoth = (terms: Term[]) => foodsIn(terms).some(({ start, end }) => start < headEnd && end > first.start);
    const turned = read([...kind, ...head, ...rest]);
    if (spansBoth(turned) || isNarrower || (food && lead && affects(food.id, lead.id))) return turned;
    const joined = read([...head, ...kind, ...rest]);
    if (spansBoth(joined)) return joined;
  }
  return asTyped;
}

/** A semicolon parts a list's names, each of which may have commas: "Tea; Milk, oat". */
export function readingCommas(words: Word[], read: (words: Word[]) => Term[], isOneFood: boolean): Term[] {
  const ends = isOneFood ? words.flatMap(({ text }, index) => (text === ';' ? index : [])) : [];
  return [...ends, words.length].flatMap((end, index) => [
    ...readingName(words.slice((ends[index - 1] ?? -1) + 1, end), read, isOneFood),
    ...read(words.slice(end, end + 1)),
  ]);
}
