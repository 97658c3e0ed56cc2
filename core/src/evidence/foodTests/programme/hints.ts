// What a typed meal is told: the groups that it holds while they are left out, and afterwards how each one went.
import { t } from '@lingui/core/macro';
import type { Group } from '../../../diary/records/programme';
import { isFodmapGroup, type Component } from '../../../food/components';
import { LIKELY, type MealContents } from '../../../food/meal';
import { capitalised } from '../../../text/capitalised';
import { listText } from '../../../text/list';
import type { Catalogue } from '../../foods/catalogue';
import { namesIn } from '../../foods/names';
import { UNSAFE_WITH_COELIAC } from '../../foods/swaps';
import { componentOf, portionWords } from './foods';
import type { Result } from './judge';

export interface Standing {
  /** Left out for now. */
  restricted: readonly Group[];
  table: readonly Result[];
  isCoeliac: boolean;
  /** It is being looked up, so every FODMAP is named. */
  isAsked: boolean;
}

const isFodmap = (id: Component) => id === 'lactose' || isFodmapGroup(id);

/** Undefined for the fructans of other foods, which have no challenge. */
function groupOf(component: Component, source: string, { componentsOf, kindOf }: Catalogue): Group | undefined {
  if (component !== 'fructans') return component as Group;
  if (componentsOf(source).includes('gluten')) return 'wheat';
  return (['onion', 'garlic'] as const).find((group) => source === group || kindOf(source) === group);
}

/** A sentence or two for each source of FODMAPs that there is something to say about. */
export function hintsFor(
  contents: MealContents,
  { restricted, table, isCoeliac, isAsked }: Standing,
  catalogue: Catalogue,
): string[] {
  const nameOf = namesIn([], catalogue);
  const suits = (id: string) =>
    !catalogue.componentsOf(id).some((part) => isFodmap(part) || (isCoeliac && part === 'gluten')) &&
    !(isCoeliac && UNSAFE_WITH_COELIAC.includes(id));

  function hint(component: Component, source: string): string | null {
    const group = groupOf(component, source, catalogue);
    const [food, part] = [capitalised(nameOf(source)), component === 'lactose' ? t`lactose` : nameOf(component)];
    const swaps = listText(catalogue.swapsFor(source).filter(suits).slice(0, 2).map(nameOf));
    const withSwaps = (sentence: string) => (swaps ? `${sentence} ${t`Possible swaps: ${swaps}.`}` : sentence);
    const plain = withSwaps(t`${food}: high in ${part}.`);
    if (restricted.some((each) => (group ? each === group : componentOf(each) === component))) return plain;

    const result = table.find((each) => each.group === group);
    if (result?.answer === 'fine') return t`${food}: ${part}, fine in your challenge.`;
    if (result?.answer === 'troublesome') return withSwaps(t`${food}: ${part}, troublesome in your challenge.`);
    if (result?.answer !== 'upTo') return isAsked ? plain : null;
    const portion = portionWords(result.food ?? '', result.size);
    return withSwaps(t`${food}: ${part}, fine in your challenge up to ${portion}.`);
  }

  const isLikely = (source: string) => (contents.ingredients.find(({ id }) => id === source)?.chance ?? 1) >= LIKELY;
  return contents.components
    .filter(({ id, level, chance }) => isFodmap(id) && level === 'enough' && chance >= LIKELY)
    .flatMap(({ id, from }) =>
      from.filter((source, place) => !place || isLikely(source)).flatMap((source) => hint(id, source) ?? []),
    );
}
