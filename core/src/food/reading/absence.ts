import { ingredients, isKindOf, partsOf } from '../catalogue/foods';
import { changeLeavingOut } from '../catalogue/rules';
import type { Term } from './terms';

const PASSED_OVER = new Set<Term['is']>(['filler', 'of', 'little', 'small', 'large', 'measure', 'change']);

function leftOut(food: Term & { id: string }, sign: Term): Term {
  const [start, end] = [Math.min(food.start, sign.start), Math.max(food.end, sign.end)];
  const change = changeLeavingOut(food.id);
  return { is: change ? 'change' : 'absent', id: change ?? food.id, start, end };
}

/** "Onion free", and "gluten and dairy free". */
function withFreeRead(terms: Term[]): Term[] {
  const read: Term[] = [];
  for (const term of terms) {
    const last = read.at(-1);
    const isChange = last?.is === 'change' && (term.is === 'change' || term.is === 'free');
    if (term.is === 'free' && last?.is === 'food') read[read.length - 1] = leftOut(last, term);
    else read.push(term);
    const [food, and, change] = read.slice(-3);
    if (
      !isChange &&
      food?.is === 'food' &&
      and?.is === 'and' &&
      change?.is === 'change' &&
      change.id.endsWith('-free') &&
      isPart(food.id)
    )
      read.splice(-3, 2, leftOut(food, food));
  }
  return read;
}

/** Something that people leave out and never eat by itself, unlike the sugar of "tea with sugar and gf toast". */
const isPart = (id: string) => id === 'gluten' || id === 'lactose' || id === 'dairy' || id === 'wheat';

const isHeldBy = (terms: Term[], id: string) =>
  ingredients().has(id) &&
  terms.some((term) => term.is === 'food' && partsOf(term.id).some((part) => part.via.length && isKindOf(part.id, id)));

/** Turns each food that the words rule out into an absence, or into a change such as "gluten-free". */
export function withAbsencesRead(typed: Term[]): Term[] {
  const terms = withFreeRead(typed);
  const read: Term[] = [];
  let sign: Term | undefined;
  let wasAbsent = false;
  terms.forEach((term, index) => {
    const next = terms[index + 1];
    // "No onion and garlic" leaves out both, but "no sugar and a banana" does not.
    const goesOn =
      wasAbsent &&
      (term.is === 'nor' ||
        (term.is === 'and' &&
          next?.is === 'food' &&
          terms[index + 2]?.is !== 'food' &&
          (isPart(next.id) || isHeldBy(read, next.id))));
    wasAbsent = false;
    if (term.is === 'without' || goesOn) sign = term;
    else if (!sign) read.push(term);
    else if (term.is === 'food') {
      read.push(leftOut(term, sign));
      [sign, wasAbsent] = [undefined, true];
    } else if (term.is === 'change' && term.id !== 'not-fried') sign = undefined;
    else if (!PASSED_OVER.has(term.is)) {
      // An unknown food that was left out is no food of the meal.
      if (term.is !== 'unknown') read.push(term);
      sign = undefined;
    }
  });
  return read;
}
