import { ingredients, isKindOf, partsOf } from '../catalogue/foods';
import { changeLeavingOut, changes } from '../catalogue/rules';
import type { Term } from './terms';

const PASSED_OVER = new Set<Term['is']>(['filler', 'of', 'little', 'small', 'large', 'measure']);

/** People list these as left out, never as eaten: unlike the sugar of "tea with sugar and dairy-free cake". */
const SHUNNED = new Set(['gluten', 'wheat', 'lactose', 'dairy']);

function leftOut(food: Term & { id: string }, sign: Term): Term {
  const [start, end] = [Math.min(food.start, sign.start), Math.max(food.end, sign.end)];
  const change = changeLeavingOut(food.id);
  return change ? { is: 'change', id: change, start, end } : { is: 'absent', id: food.id, start, end };
}

const isFreeOf = (term: Term) =>
  term.is === 'absent' || (term.is === 'change' && changes().get(term.id)?.sameAsLeavingOut);

/** "Onion free", and "gluten and dairy free". */
function withFreeRead(terms: Term[]): Term[] {
  const read: Term[] = [];
  for (const term of terms) {
    const last = read.at(-1);
    if (term.is === 'free' && last?.is === 'food') read[read.length - 1] = leftOut(last, term);
    else read.push(term);
    const [food, and, free] = [read.at(-3), read.at(-2), read.at(-1)];
    if (
      food?.is === 'food' &&
      and?.is === 'and' &&
      free &&
      isFreeOf(free) &&
      (SHUNNED.has(food.id) || (free.is === 'absent' && ingredients().has(food.id) && read.length === 3))
    )
      read.splice(-3, 2, leftOut(food, food));
  }
  return read;
}

const isHeldBy = (terms: Term[], id: string) =>
  terms.some((term) => term.is === 'food' && partsOf(term.id).some((part) => part.via.length && isKindOf(part.id, id)));

/** Whether the terms after a food that was left out go on to name another. */
function goesOn([joint, food, ...rest]: Term[], before: Term[]): boolean {
  if (joint?.is === 'nor') return true;
  if (food?.is !== 'food' || !ingredients().has(food.id) || rest[0]?.is === 'food') return false;
  // "No onion and garlic" leaves out both, but "no sugar and a banana" does not.
  if (joint?.is === 'and') return SHUNNED.has(food.id) || isHeldBy(before, food.id);
  // "No onion, garlic or leek".
  return joint?.is === 'comma' && rest[0]?.is !== 'and' && goesOn(rest, before);
}

/** Turns each food that the words rule out into an absence, or into a change such as "gluten-free". */
export function withAbsencesRead(typed: Term[]): Term[] {
  if (!typed.some(({ is }) => is === 'without' || is === 'free' || is === 'change')) return typed;
  const terms = withFreeRead(typed);
  const read: Term[] = [];
  let sign: Term | undefined;
  let lastLeftOut = -2;
  terms.forEach((term, index) => {
    if (term.is === 'without' || (index === lastLeftOut + 1 && goesOn(terms.slice(index), read))) sign = term;
    else if (!sign) read.push(term);
    else if (term.is === 'food') {
      read.push(leftOut(term, sign));
      [sign, lastLeftOut] = [undefined, index];
    } else if (!PASSED_OVER.has(term.is)) {
      // "Not vegan" changes nothing, and an unknown food that was left out is no food of the meal.
      if (term.is !== 'change' && term.is !== 'absent' && term.is !== 'unknown') read.push(term);
      sign = undefined;
    }
  });
  return read;
}
