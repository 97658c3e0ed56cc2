import { languages, type Language, type Name } from '../catalogue/vocabulary';

const SHORTEST_PART = 4;
/** As in "Eistee", and only spelt exactly. */
const SHORTEST_FOOD = 3;
const MOST_PARTS = 4;

/** The first part of a compound often has an ending cut off or a joint added: "Kirsch", "Kalbs". */
function nameOf(part: string, { names, stem, joints }: Language, isLast: boolean): Name | undefined {
  const keys = [stem(part)];
  if (!isLast)
    keys.push(
      part,
      ...joints.filter((joint) => part.endsWith(joint)).map((joint) => stem(part.slice(0, -joint.length))),
    );
  for (const key of keys) {
    const alike = names.get(key);
    const exact = alike?.find(({ words }) => words.join('') === part);
    const name = exact ?? alike?.[0];
    if (!name || name.meaning.is === 'ordinary') continue;
    if (Math.min(key.length, part.length) >= SHORTEST_PART || (exact && isFood(exact))) return name;
  }
  return undefined;
}

const isFood = ({ meaning }: Name) => meaning.is === 'food' && !meaning.doubt;

/** The longest last part wins, so that "Wildschwein" holds no wine. */
function split(word: string, language: Language, parts: number, isLast: boolean): Name[] | undefined {
  const whole = nameOf(word, language, isLast);
  if (whole) return [whole];
  if (parts === 1) return undefined;
  for (let cut = SHORTEST_FOOD; cut <= word.length - SHORTEST_FOOD; cut++) {
    const last = nameOf(word.slice(cut), language, isLast);
    const others = last && split(word.slice(0, cut), language, parts - 1, false);
    if (others) return [...others, last];
  }
  return undefined;
}

/** "Tomatensuppe" and "chickensalad" as their words, if all of them are known and one is a food. */
export function partsOfCompound(word: string): string[] | undefined {
  for (const language of languages()) {
    const names = split(word, language, MOST_PARTS, true);
    if (names?.some(isFood)) return names.flatMap(({ words }) => words);
  }
  return undefined;
}

/** "Pausenbrot" is bread, whatever "Pausen" is. */
export function tailOf(word: string): string[] | undefined {
  for (let cut = SHORTEST_PART; cut < word.length; cut++)
    if (languages().some(({ tails }) => tails.has(word.slice(cut)))) return [word.slice(cut)];
  return undefined;
}
