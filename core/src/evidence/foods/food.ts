import { DEFAULT_DIGESTION_HOURS, type Chip } from '../../diary/records/chip';
import { chipOf, COMPONENTS, isFodmapGroup, type Component } from '../../food/components';
import type { Catalogue } from './catalogue';

/** Anything that can be rated. */
export interface Food {
  id: string;
  /** A chip can be tapped. The FODMAP groups and the ingredients are known only from typed meals. */
  kind: 'chip' | 'group' | 'ingredient';
  digestionHours: number;
  /** The components that it brings. A component has itself. */
  parts: Component[];
}

export const chipFood = ({ id, digestionHours }: Chip): Food => ({
  id,
  kind: 'chip',
  digestionHours,
  parts: COMPONENTS.filter((component) => component === id),
});

/** It is digested as slowly as the slowest of its components' chips. */
export function typedFood(id: string, chips: readonly Chip[], { componentsOf }: Catalogue): Food {
  const parts = isFodmapGroup(id) ? [id] : componentsOf(id);
  const hours = chips.flatMap((chip) => (parts.some((part) => chipOf(part) === chip.id) ? chip.digestionHours : []));
  const digestionHours = hours.length ? Math.max(...hours) : DEFAULT_DIGESTION_HOURS;
  return { id, kind: isFodmapGroup(id) ? 'group' : 'ingredient', digestionHours, parts };
}
