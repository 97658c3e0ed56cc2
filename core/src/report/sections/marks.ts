import { t } from '@lingui/core/macro';
import { bristolColor } from '../../diary/bristolColors';
import type { BloodGrade } from '../../diary/records/event';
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

/** A Bristol type's digit on its colour, around a centre. */
export function drawTypeMark(page: Page, type: number, x: number, y: number, side: number): void {
  const { fill, text } = bristolColor(type);
  page.box({ x: x - side / 2, y: y - side / 2, width: side, height: side }, { fill }, side / 4);
  page.text(String(type), x, y + side * 0.25, { face: 'bold', size: side * 0.7, color: text, align: 'center' });
}
