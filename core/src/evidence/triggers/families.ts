// A component and its ingredients rise and fall together, so the model splits one trigger's blame among them.
import { isFodmapGroup } from '../../food/components';
import type { Food } from '../foods/food';
import type { Finding } from '../model/blame';
import { sumOf } from '../stats/vectors';
import type { FoodStudy } from './entries';
import { POSSIBLE } from './evidence';
import { standsOut, type RatedFood } from './result';

/** Whether the first food always brings the second. Wheat has too few fructans to count as FODMAPs. */
export const brings = (food: Food, wider: Food): boolean =>
  food !== wider &&
  (wider.id === 'fodmaps'
    ? food.parts.some(isFodmapGroup) && !food.parts.includes('gluten')
    : food.parts.some((part) => part === wider.id));

export const areKin = (a: Food, b: Food): boolean => brings(a, b) || brings(b, a);

/** The ingredients behind a component, each with its share of the servings, the largest first. */
export function sourcesOf({ byFood }: FoodStudy, foodId: string): { id: string; share: number }[] {
  const servings = byFood.get(foodId)?.filter(({ from }) => from) ?? [];
  const shares = new Map<string, number>();
  for (const { from = [] } of servings) for (const id of from) shares.set(id, (shares.get(id) ?? 0) + 1);
  return [...shares].map(([id, count]) => ({ id, share: count / servings.length })).sort((a, b) => b.share - a.share);
}

export type Standing =
  /** It is named for its family. `open` says which components of which food the diary cannot tell apart. */
  | { finding: Finding; open?: { food: string; parts: string[] } }
  /** Its blame went to that food. */
  | { finding: Finding; within: string };

/** Another answer is still open at this share of the best one's chance, and as good at this. */
const [OPEN, AS_GOOD] = [0.15, 0.5];

/**
 * Gives each family's blame to one member. "Onion brings symptoms" is true whether onion or its fructans are the
 * cause, so their chances add up. The odds beforehand favour the component, which is named unless its foods disagree.
 */
export function poolFamilies(
  study: FoodStudy,
  findings: Map<Food, Finding>,
  canBeNamed: (food: Food) => boolean,
): Map<Food, Standing> {
  const standings = new Map<Food, Standing>();
  const chanceOf = (food: Food) => findings.get(food)?.chance ?? 0;
  const inOrder = [...findings.keys()].sort((a, b) => chanceOf(b) - chanceOf(a));
  const free = () => inOrder.filter((food) => !standings.has(food));

  for (const first of inOrder.filter((food) => chanceOf(food) >= POSSIBLE / 4 && canBeNamed(food))) {
    if (standings.has(first)) continue;
    const [main] = sourcesOf(study, first.id).filter(({ share }) => share >= 0.5);
    const source = main ? free().find(({ id }) => id === main.id) : first;
    // Wheat's gluten or its fructans, or an apple's fructose or its sorbitol.
    const parts = free().filter(
      (part) => source && part.id !== 'fodmaps' && brings(source, part) && chanceOf(part) >= OPEN * chanceOf(first),
    );
    const isTie = parts.some((part) => part !== first && chanceOf(part) >= AS_GOOD * chanceOf(first));
    const named = source && isTie && canBeNamed(source) ? source : first;

    const kin = free().filter((food) => areKin(food, named));
    const chance = chanceOfAny([named, ...kin].map((food) => findings.get(food) as Finding));
    if (chance < POSSIBLE) continue;
    const isOpen = source && parts.some((part) => part !== named);
    standings.set(named, {
      finding: { ...(findings.get(first) as Finding), chance },
      open: isOpen ? { food: source.id, parts: parts.slice(0, 2).map(({ id }) => id) } : undefined,
    });
    for (const food of kin) standings.set(food, { finding: findings.get(food) as Finding, within: named.id });
  }
  for (const food of free()) standings.set(food, { finding: findings.get(food) as Finding });
  return standings;
}

/** A test can convict a component that the diary did not. Its foods must not then be called fine. */
export function withFamilyDoubts(rows: RatedFood[]): RatedFood[] {
  const suspected = new Set(rows.filter(standsOut).map(({ foodId }) => foodId));
  return rows.map((row) => {
    const other = row.evidence === 'unlikely' && row.parts.find((part) => suspected.has(part));
    return other ? { ...row, evidence: 'unclear', doubt: { kind: 'inFamily', other } } : row;
  });
}

/** Only one food holds a place, so within each the chances add. */
function chanceOfAny(findings: Finding[]): number {
  const places = Math.max(...findings.map(({ shares }) => shares.length));
  let none = 1;
  for (let place = 0; place < places; place++) none *= 1 - sumOf(findings.map(({ shares }) => shares[place] ?? 0));
  return 1 - none;
}
