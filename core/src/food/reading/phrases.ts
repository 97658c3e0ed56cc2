import type { Term } from './terms';

/** The terms between two commas, "and"s or "with"s. */
export interface Phrase {
  /** "With" ties it to the phrase before. */
  isWith: boolean;
  /** In the order of English, the kind first: "leche de avena" is oats, milk. */
  foods: string[];
  changes: string[];
  absent: string[];
  amount: Term[];
  unknown: Term[];
  start: number;
  end: number;
}

const AMOUNTS = new Set<Term['is']>(['number', 'little', 'small', 'large', 'weight', 'measure']);
const BREAKS = new Set<Term['is']>(['comma', 'and', 'nor', 'with']);

function comesBeforeFood(terms: Term[], from: number): boolean {
  const next = terms.slice(from).find(({ is }) => is === 'food' || BREAKS.has(is));
  return next?.is === 'food';
}

export function phrasesOf(terms: Term[]): Phrase[] {
  // "Jam" is a food, and "traffic jam" is none.
  const isAllKnown = !terms.some(({ is }) => is === 'unknown');
  const hasSureFood = terms.some(
    (term) => term.is === 'food' && (!term.doubt || (isAllKnown && term.doubt === 'slight')),
  );
  const phrases: Phrase[] = [];
  const open = (isWith: boolean): Phrase => {
    const phrase = { isWith, foods: [], changes: [], absent: [], amount: [], unknown: [], start: Infinity, end: 0 };
    phrases.push(phrase);
    return phrase;
  };
  let phrase = open(false);
  let isAfterOf = false;
  terms.forEach((term, index) => {
    if (BREAKS.has(term.is)) [phrase, isAfterOf] = [open(term.is === 'with'), false];
    else if (term.is === 'of') isAfterOf = true;
    else if (term.is === 'unknown' || (term.is === 'food' && !hasSureFood)) phrase.unknown.push(term);
    else if (term.is !== 'filler' && term.is !== 'free') {
      // "Toast 2 eggs" is two dishes, and "eggs x 2" is one.
      const startsDish = term.is === 'number' || term.is === 'little' || term.is === 'small' || term.is === 'large';
      if (startsDish && phrase.foods.length && comesBeforeFood(terms, index)) phrase = open(true);
      if (AMOUNTS.has(term.is)) phrase.amount.push(term);
      else if (term.is === 'change') phrase.changes.push(term.id);
      else if (term.is === 'absent') phrase.absent.push(term.id);
      else if (term.is === 'food') {
        phrase.foods.splice(isAfterOf ? -1 : Infinity, 0, term.id);
        isAfterOf = false;
      }
      [phrase.start, phrase.end] = [Math.min(phrase.start, term.start), Math.max(phrase.end, term.end)];
    }
  });
  return phrases;
}
