import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { LANGUAGES } from '@gut-diary/core/food/data/languages';
import { foodName, mealReader } from '@gut-diary/core/food/knowledge';
import { LIKELY, MEAL_LIMIT, type MealContents } from '@gut-diary/core/food/meal';
import { UsageError } from './usageError';

const OPTIONS = { language: { type: 'string', default: 'en' }, 'one-food': { type: 'boolean' } } as const;

function summaryOf({ items, unknown, ingredients, components, chips, isCut }: MealContents) {
  const names = (keep: (chance: number) => boolean) =>
    ingredients.filter(({ chance }) => keep(chance)).map(({ id }) => foodName(id));
  const at = (wanted: string) =>
    components.filter(({ level }) => level === wanted).map(({ id }) => (id === 'gos' ? 'GOS' : id));
  return {
    ingredients: names((chance) => chance >= LIKELY),
    components: at('enough'),
    unknown: unknown.map(({ words }) => words),
    stated: names((chance) => chance === 1),
    sometimes: names((chance) => chance < LIKELY),
    little: at('little'),
    chips,
    items: items.map(({ words, foods, amount }) => ({ words, foods, amount })),
    ...(isCut && { notice: `Only the first ${MEAL_LIMIT} characters were read.` }),
  };
}

/** Reads a meal a line from standard input, and prints one line of JSON for each. */
export default async function foods(args: string[]): Promise<void> {
  const { values } = parseArgs({ args, options: OPTIONS });
  const codes = LANGUAGES.map(({ code }) => code);
  const language = codes.find((code) => code === values.language);
  if (!language) throw new UsageError(`There is no language "${values.language}". Choose from: ${codes.join(', ')}`);
  const read = mealReader({ language, isOneFood: values['one-food'] });
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity }))
    console.log(JSON.stringify(summaryOf(read(line))));
}
