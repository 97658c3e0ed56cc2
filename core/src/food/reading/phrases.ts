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

const SIZES = new Set<Term['is']>(['number', 'little', 'small', 'large']);
const BREAKS = new Set<Term['is']>(['comma', 'and', 'nor', 'with']);

/** "Jam" is a food, and "traffic jam" is none. Unknown words beyond a comma say nothing against it. */
function hasSureFood(terms: Term[]): boolean {
  let [hasDoubtful, hasUnknown] = [false, false];
  for (const term of terms) {
    if (term.is === 'food' && !term.doubt) return true;
    if (term.is === 'comma' && hasDoubtful && !hasUnknown) return true;
    hasDoubtful = term.is !== 'comma' && (hasDoubtful || (term.is === 'food' && term.doubt === 'slight'));
    hasUnknown = term.is !== 'comma' && (hasUnknown || term.is === 'unknown');
  }
  return hasDoubtful && !hasUnknown;
}

/** The terms of each phrase, with the break before it. "Toast 2 eggs" is two phrases, and "eggs x 2" is one. */
function runsOf(terms: Term[]): Term[][] {
  let run: Term[] = [];
  const runs = [run];
  terms.forEach((term, index) => {
    const startsDish =
      SIZES.has(term.is) &&
      run.some(({ is }) => is === 'food') &&
      terms.slice(index).find(({ is }) => is === 'food' || BREAKS.has(is))?.is === 'food';
    if (startsDish || BREAKS.has(term.is)) runs.push((run = []));
    run.push(term);
  });
  return runs;
}

function phraseOf(run: Term[], readsFoods: boolean): Phrase {
  const isWith = run[0]?.is === 'with';
  const phrase: Phrase = {
    isWith,
    foods: [],
    changes: [],
    absent: [],
    amount: [],
    unknown: [],
    start: Infinity,
    end: 0,
  };
  let isAfterOf = false;
  for (const term of run) {
    if (term.is === 'unknown' || (term.is === 'food' && !readsFoods)) {
      phrase.unknown.push(term);
      continue;
    }
    if (term.is === 'food') phrase.foods.splice(isAfterOf ? -1 : Infinity, 0, term.id);
    else if (term.is === 'change') phrase.changes.push(term.id);
    else if (term.is === 'absent') phrase.absent.push(term.id);
    else if (SIZES.has(term.is) || term.is === 'weight' || term.is === 'measure') phrase.amount.push(term);
    else {
      isAfterOf ||= term.is === 'of';
      continue;
    }
    isAfterOf = false;
    phrase.start = Math.min(phrase.start, term.start);
    phrase.end = Math.max(phrase.end, term.end);
  }
  return phrase;
}

export function phrasesOf(terms: Term[]): Phrase[] {
  const readsFoods = hasSureFood(terms);
  const phrases = runsOf(terms).map((run) => phraseOf(run, readsFoods));
  // "Latte, small".
  phrases.forEach(({ foods, unknown, amount, isWith }, index) => {
    const before = phrases[index - 1];
    if (before && !before.amount.length && !foods.length && !unknown.length && !isWith) before.amount = amount;
  });
  return phrases;
}
