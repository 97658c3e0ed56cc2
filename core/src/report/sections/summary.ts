import { plural, t } from '@lingui/core/macro';
import { formatDates } from '../../text/format';
import type { Report } from '../gather';
import { HEADING_HEIGHT, type Flow } from '../pdf/flow';
import { TYPE } from '../pdf/style';
import { questionsHeight } from './frame';
import { drawKeyFigures } from './keyFigures';
import { sentences } from './phrases';
import { drawSigns, firstUsesNote } from './signs';
import { drawStoolForm } from './stoolForm';
import { drawTimeline } from './timeline';

const FORM_WIDTH = 212;
const GUTTER = 22;

/** Page one. */
export function drawSummary(flow: Flow, report: Report): void {
  drawKeyFigures(flow, report);
  const top = flow.y + 12;
  const formEnd = drawStoolForm(flow, { x: flow.left, y: top, width: FORM_WIDTH }, report);
  const x = flow.left + FORM_WIDTH + GUTTER;
  flow.y = Math.max(formEnd, drawSigns(flow, { x, y: top, width: flow.right - x }, report)) + 4;
  const dates = formatDates(report.before.range);
  const notes = [
    t`“Before” is ${dates}.`,
    t`“Not recorded”: the patient had not used that item.`,
    firstUsesNote(report),
  ];
  flow.paragraph(sentences(notes), TYPE.small, -2);
  drawTimeline(flow, report, questionsHeight(flow, report));
}

function methodOf({ summary: { stools, bristol, bloodAlone } }: Report): string {
  const unseen = stools.count - bristol.observed;
  return sentences([
    t`A day with a stool, gas, blood or a confirmed “no stool” has known stools. Any other day is unknown, not zero, and where many are, no rate a day is given.`,
    t`Bloating, nausea and pain are out of the days on which they were answered, or out of every logged day once the patient logs symptoms as they come; pain also out of the days with a stool, gas or blood. Worst pain is of the days with a score.`,
    bloodAlone > 0 && t`A visit is a stool, or blood passed without one.`,
    t`Types follow the Bristol Stool Form Scale (Lewis and Heaton, 1997), as judged by the patient. “Days with 1–2 or 6–7” counts all stools on those days.`,
    unseen > 0 &&
      plural(unseen, {
        one: 'With no type seen: # stool, counted in frequency and left out of stool form.',
        other: 'With no type seen: # stools, counted in frequency and left out of stool form.',
      }),
  ]);
}

export const methodFits = (flow: Flow, report: Report): boolean =>
  flow.y + HEADING_HEIGHT + flow.heightOf(methodOf(report), TYPE.small) < flow.bottom;

export function drawMethod(flow: Flow, report: Report): void {
  flow.heading(t`About the figures`, { follows: flow.heightOf(methodOf(report), TYPE.small) });
  flow.paragraph(methodOf(report), TYPE.small);
}
