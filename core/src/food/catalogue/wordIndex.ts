import SearchableMap from 'minisearch/SearchableMap';
import { addTo, once } from './table';
import { languages, type Name } from './vocabulary';

type Index = SearchableMap<Name[]>;

const byInitial = once(() => {
  const groups = new Map<string, [word: string, name: Name][]>();
  for (const { names } of languages())
    for (const alike of names.values())
      for (const name of alike) {
        if (name.meaning.is !== 'food' && name.meaning.is !== 'change') continue;
        for (const word of name.words) addTo(groups, word.charAt(0), [word, name]);
      }
  return groups;
});

const indexes = new Map<string, Index>();

/** The names of foods by each of their words, for prefixes and typos. Built a letter at a time: all would be slow. */
export function wordsStartingLike(word: string): Index {
  const initial = word.charAt(0);
  const built = indexes.get(initial);
  if (built) return built;
  const index: Index = new SearchableMap();
  for (const [key, name] of byInitial().get(initial) ?? []) index.fetch(key, () => []).push(name);
  indexes.set(initial, index);
  return index;
}

export const prepareWordIndex = (): void => void byInitial();
