// One scale for every symptom: 0 is none, and 1 to 10 fall into three words.
import { t } from '@lingui/core/macro';

/** None, mild, moderate and severe, which is how a check-in stores bloating and nausea. */
export type Grade = 0 | 1 | 2 | 3;

export const GRADES = [1, 2, 3] as const;

/** The strengths that each word covers. */
export const STRENGTHS: Record<Grade, readonly number[]> = { 0: [0], 1: [1, 2, 3], 2: [4, 5, 6], 3: [7, 8, 9, 10] };

export const gradeOf = (strength: number): Grade => Math.min(3, Math.ceil(strength / 3)) as Grade;

export const isSevere = (strength: number | null | undefined): strength is number => gradeOf(strength ?? 0) === 3;

/** What is stored for a word. */
export const strengthOf = (grade: number): number => Math.max(0, 3 * grade - 1);

export const gradeName = (grade: Grade): string =>
  ({
    0: t({ message: 'None', context: 'symptom' }),
    1: t({ message: 'Mild', context: 'symptom' }),
    2: t({ message: 'Moderate', context: 'symptom' }),
    3: t({ message: 'Severe', context: 'symptom' }),
  })[grade];

/** Moderate, 5 of 10 */
export function strengthText(strength: number | null): string {
  if (strength === null) return t`Strength not given`;
  const grade = gradeName(gradeOf(strength));
  return strength ? t`${grade}, ${strength} of 10` : grade;
}
