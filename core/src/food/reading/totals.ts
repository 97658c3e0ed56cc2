import type { BuiltInChipId } from '../../diary/records/chip';
import { ingredients } from '../catalogue/foods';
import { addTo } from '../catalogue/table';
import { chipOf, COMPONENTS, isFodmapGroup, type Component } from '../components';
import { LIKELY, type MealComponent, type MealContents, type MealIngredient } from '../meal';
import type { Dish } from './dishes';

interface Source {
  id: string;
  chance: number;
  isEnough: boolean;
}

function componentFrom(id: Component, sources: Source[]): MealComponent {
  sources.sort((a, b) => b.chance - a.chance);
  const chance = sources.find(({ isEnough }) => isEnough)?.chance ?? 0;
  const matters = chance >= LIKELY;
  const bringers = matters ? sources.filter((source) => source.isEnough && source.chance >= LIKELY) : sources;
  return { id, level: matters ? 'enough' : 'little', chance, from: [...new Set(bringers.map((source) => source.id))] };
}

const hasGluten = (id: string) =>
  ingredients()
    .get(id)
    ?.components.some((component) => component.id === 'gluten');

/** Wheat has a chip of its own, as milk has, so its fructans do not switch on FODMAPs. */
function chipsOf(components: MealComponent[]): BuiltInChipId[] {
  const held = components.filter(
    ({ id, level, from }) => level === 'enough' && !(isFodmapGroup(id) && from.every(hasGluten)),
  );
  return [...new Set(held.map(({ id }) => chipOf(id)))];
}

/** A meal's ingredients and components. Chances do not add up: one cook's onions and garlic go together. */
export function totalsOf(dishes: Dish[]): Pick<MealContents, 'ingredients' | 'components' | 'chips'> {
  const found = new Map<string, MealIngredient>();
  const sources = new Map<Component, Source[]>();
  for (const { key, parts, lacks, phrase } of dishes) {
    const isTaste = phrase.amount.some(({ is }) => is === 'little');
    for (const part of parts.flat()) {
      const { id, chance } = part;
      const isLittle = part.isLittle || isTaste;
      const total = found.get(id) ?? { id, isStated: false, chance, isLittle, dishes: [] };
      found.set(id, total);
      if (chance >= Math.min(total.chance, LIKELY))
        total.isLittle = isLittle && (total.isLittle || total.chance < LIKELY);
      total.chance = Math.max(total.chance, chance);
      total.isStated = total.chance === 1;
      if (!total.dishes.includes(key)) total.dishes.push(key);
      for (const component of ingredients().get(id)?.components ?? []) {
        if (lacks.includes(component.id)) continue;
        const source = { id, chance, isEnough: !component.isLittle && (!isLittle || component.isPotent) };
        addTo(sources, component.id, source);
      }
    }
  }
  const components = COMPONENTS.flatMap((id) => {
    const own = sources.get(id);
    return own ? componentFrom(id, own) : [];
  });
  return {
    ingredients: [...found.values()].sort((a, b) => b.chance - a.chance),
    components,
    chips: chipsOf(components),
  };
}
