import type { BuiltInChipId } from '../diary/records/chip';

export const FODMAP_GROUPS = ['fructans', 'gos', 'fructose', 'sorbitol', 'mannitol'] as const;

export const COMPONENTS = [
  'gluten',
  'lactose',
  ...FODMAP_GROUPS,
  'alcohol',
  'coffee',
  'spicy',
  'fried',
  'sugar',
] as const;

export type FodmapGroup = (typeof FODMAP_GROUPS)[number];
export type Component = (typeof COMPONENTS)[number];

export const isFodmapGroup = (id: string): id is FodmapGroup => FODMAP_GROUPS.some((group) => group === id);

/** The FODMAPs chip is the parent of its five groups. Every other component has a chip of its own. */
export const chipOf = (component: Component): BuiltInChipId => (isFodmapGroup(component) ? 'fodmaps' : component);
