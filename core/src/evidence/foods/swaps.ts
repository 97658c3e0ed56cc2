import { standsOut, type Analysis, type RatedFood } from '../triggers/result';
import type { Catalogue } from './catalogue';

/** Often sold with wheat in them. */
export const UNSAFE_WITH_COELIAC = ['oats', 'asafoetida'];

/**
 * Foods to have in place of those that bring a suspect, leaving out any that stand out themselves.
 * Gluten gets none, as going without it spoils a coeliac test.
 */
export function swapsOf(
  food: RatedFood,
  { triggers }: Analysis,
  { swapsFor, componentsOf }: Catalogue,
  isCoeliac: boolean,
): { from: string; to: string[] }[] {
  if (!standsOut(food) || food.parts.includes('gluten')) return [];
  const avoided = new Set([
    ...triggers.filter(standsOut).map(({ foodId }) => foodId),
    ...(isCoeliac ? ['gluten', ...UNSAFE_WITH_COELIAC] : []),
  ]);
  const suits = (id: string) => ![id, ...componentsOf(id)].some((each) => avoided.has(each));
  return (food.sources.length ? food.sources : [food.foodId])
    .filter((from) => !componentsOf(from).includes('gluten'))
    .map((from) => ({ from, to: swapsFor(from).filter(suits).slice(0, 3) }))
    .filter(({ to }) => to.length);
}
