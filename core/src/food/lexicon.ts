import type { BuiltInChipId } from '../diary/records/chip';
import { ENGLISH, ENGLISH_QUALIFIERS } from './english';
import { GERMAN, GERMAN_QUALIFIERS } from './german';
import { phrasesOf } from './words';

export interface Meaning {
  chips: readonly BuiltInChipId[];
  /** Taken away from everything named with it. */
  freeOf?: BuiltInChipId;
  role?: 'without' | 'condiment' | 'plantMilk';
}

export interface Lexicon {
  meanings: Map<string, Meaning>;
  /** The words that German compounds are made of. */
  parts: Set<string>;
}

export function buildLexicon(): Lexicon {
  const meanings = new Map<string, Meaning>();
  const define = (list: string, meaning: Meaning) => phrasesOf(list).forEach((phrase) => meanings.set(phrase, meaning));
  const chipsOf = (phrase: string) => meanings.get(phrase)?.chips ?? [];

  /** "Oat latte": the chips of both words, less one. */
  function definePairs(firsts: string, seconds: string, less: BuiltInChipId, role?: Meaning['role']) {
    for (const first of phrasesOf(firsts))
      for (const second of phrasesOf(seconds)) {
        const pair = `${first} ${second}`;
        const chips = meanings.get(pair)?.chips ?? [...chipsOf(first), ...chipsOf(second)];
        meanings.set(pair, { chips: chips.filter((chip) => chip !== less), role });
      }
  }

  for (const [chips, foods] of [...GERMAN, ...ENGLISH]) define(foods, { chips });
  for (const qualifiers of [GERMAN_QUALIFIERS, ENGLISH_QUALIFIERS]) {
    for (const [chip, list] of Object.entries(qualifiers.freeOf))
      define(list, { chips: [], freeOf: chip as BuiltInChipId });
    define(qualifiers.without, { chips: [], role: 'without' });
    define(qualifiers.condiments, { chips: [], role: 'condiment' });
    definePairs(qualifiers.plants, qualifiers.milky, 'lactose', 'plantMilk');
    definePairs(qualifiers.flours, qualifiers.starchy, 'gluten');
  }

  const { plants, flours, condiments } = GERMAN_QUALIFIERS;
  const german = [...GERMAN.map(([, foods]) => foods), plants, flours, condiments, 'quark, pizza, chips, schnitzel'];
  return { meanings, parts: new Set(phrasesOf(german.join())) };
}
