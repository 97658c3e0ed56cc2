import { addDays } from '../../time/day';
import type { Medicine } from '../records/medicine';

export const MOST_STEPS = 40;

export interface Taper {
  /** As typed, in the dose's unit. */
  lowerBy: string;
  stepDays: number;
}

export type TaperProblem = 'doseHasNoNumber' | 'noStep' | 'tooManySteps';

/** "7,5 mg" gives 7.5, its decimal mark and " mg". In "1,000 mg" the mark could be either kind, so it gives nothing. */
function amountIn(text: string) {
  const [, number, unit = ''] = /^(\d+(?:[.,]\d{1,2})?)(?![\d.,])(\D*)$/.exec(text.trim()) ?? [];
  return number ? { size: Number(number.replace(',', '.')), hasComma: number.includes(','), unit } : null;
}

/** A course for each step, from the first dose down to the last that is above nothing. */
export function taperCourses(first: Medicine, { lowerBy, stepDays }: Taper): Medicine[] | TaperProblem {
  const [dose, step, { startDay }] = [amountIn(first.dose), amountIn(lowerBy), first];
  if (!dose?.size || !startDay) return 'doseHasNoNumber';
  if (!step?.size) return 'noStep';
  const [top, down] = [Math.round(100 * dose.size), Math.round(100 * step.size)];
  const steps = Math.ceil(top / down);
  if (steps > MOST_STEPS) return 'tooManySteps';
  return Array.from({ length: steps }, (_, place) => {
    const from = addDays(startDay, place * stepDays);
    const size = String((top - place * down) / 100).replace('.', dose.hasComma || step.hasComma ? ',' : '.');
    return {
      ...first,
      ...(place > 0 && { id: `${first.id}:${from}`, follows: first.id }),
      dose: size + dose.unit,
      startDay: from,
      stopDay: addDays(from, stepDays - 1),
    };
  });
}
