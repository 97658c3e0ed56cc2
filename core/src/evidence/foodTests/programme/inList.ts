import { isFodmapGroup } from '../../../food/components';
import { POSSIBLE } from '../../triggers/evidence';
import type { RatedFood } from '../../triggers/result';
import { componentOf } from './foods';
import type { Result } from './judge';
import { reacts } from './results';

/** Challenges outweigh what merely goes together, so a row of the trigger list never says the opposite of the table. */
export function afterProgramme(food: RatedFood, table: readonly Result[]): RatedFood {
  const { foodId, parts, evidence, doubt } = food;
  if (doubt?.kind === 'testConfirmed' || doubt?.kind === 'testCleared') return food;
  const own = table.filter((result) => [result.group, componentOf(result.group), result.food].includes(foodId));
  if (own.some(reacts)) return { ...food, evidence: 'likely', doubt: { kind: 'challengeFailed' } };
  if (own.length && own.every(({ answer }) => answer === 'fine'))
    return food.chance >= POSSIBLE && food.link
      ? { ...food, evidence: 'possible', doubt: { kind: 'challengePassed' } }
      : { ...food, evidence: 'unlikely', link: null, doubt: null };

  // Milk is not cleared while lactose is troublesome, nor are FODMAPs while any one of them is.
  const brings = ({ group }: Result) =>
    foodId === 'fodmaps' ? isFodmapGroup(componentOf(group)) : parts.includes(componentOf(group));
  return evidence === 'unlikely' && table.filter(reacts).some(brings) ? { ...food, evidence: 'unclear' } : food;
}
