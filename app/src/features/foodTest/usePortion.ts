import { portionText } from '@gut-diary/core/evidence/foodTests/subject';
import { useCatalogue } from '@/state/analysis';
import { useProfile } from '@/state/diary';

/** The real food and portion for a suspect that is no chip, such as the onion that stands for fructans. */
export function usePortion(foodId: string, mayHaveGluten: boolean): string | undefined {
  const isChip = useProfile().chips.some(({ id }) => id === foodId);
  const { data: catalogue } = useCatalogue(!isChip);
  return catalogue && !isChip ? portionText(foodId, catalogue, mayHaveGluten) : undefined;
}
