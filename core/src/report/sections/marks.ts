import { t } from '@lingui/core/macro';
import { bristolColor } from '../../diary/bristolColors';
import type { BloodGrade } from '../../diary/records/event';
import type { Grade } from '../../diary/strength';
import { strengthColor } from '../../diary/strengthColors';
import type { Page } from '../pdf/page';
import { INK } from '../pdf/style';

export const bloodGradeWords = (): Record<BloodGrade, string> => ({
  streaks: t({ message: 'streaks', comment: 'How much blood' }),
  obvious: t({ message: 'obvious', comment: 'How much blood' }),
  alone: t({ message: 'blood alone', comment: 'Passed with no stool' }),
  ungraded: t({ message: 'not graded', comment: 'How much blood' }),
});

/** Blood is a triangle everywhere, so that it needs no colour. */
export function drawBloodMark(page: Page, x: number, y: number, size: number, fill: string = INK.blood): void {
  page.polygon(
    [
      [x, y - size],
      [x + size, y + size * 0.75],
      [x - size, y + size * 0.75],
    ],
    { fill },
  );
}

/** A symptom's bar, around a centre. It is taller as well as darker for a stronger one. */
export function drawGradeBar(page: Page, grade: Grade, x: number, y: number, width: number): void {
  const height = 2.7 * grade;
  page.box({ x: x - width / 2, y: y - height / 2, width, height }, { fill: strengthColor(grade).fill });
}

/** A dash for each grade, around a centre. */
export function drawGradeDashes(page: Page, grade: number, x: number, y: number, fill: string): void {
  for (let index = 0; index < grade; index++)
    page.box({ x: x + 3 * (index - grade / 2) + 0.4, y: y - 0.8, width: 2.2, height: 1.6 }, { fill });
}

/** A Bristol type's digit on its colour, around a centre. */
export function drawTypeMark(page: Page, type: number, x: number, y: number, side: number): void {
  const { fill, text } = bristolColor(type);
  page.box({ x: x - side / 2, y: y - side / 2, width: side, height: side }, { fill }, side / 4);
  page.text(String(type), x, y + side * 0.25, { face: 'bold', size: side * 0.7, color: text, align: 'center' });
}
