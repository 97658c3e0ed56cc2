import type { Report } from '../gather';
import { words } from '../messages';
import { HEADING_HEIGHT, type Flow } from '../pdf/flow';
import { TYPE } from '../pdf/style';
import { questionsHeight } from './frame';
import { drawKeyFigures } from './keyFigures';
import { drawSigns } from './signs';
import { drawStoolForm } from './stoolForm';
import { drawTimeline } from './timeline';

const FORM_WIDTH = 212;
const GUTTER = 22;

/** Page one. */
export function drawSummary(flow: Flow, report: Report): void {
  const { before } = report;
  drawKeyFigures(flow, report);
  const top = flow.y + 12;
  const formEnd = drawStoolForm(flow, { x: flow.left, y: top, width: FORM_WIDTH }, report);
  const x = flow.left + FORM_WIDTH + GUTTER;
  flow.y = Math.max(formEnd, drawSigns(flow, { x, y: top, width: flow.right - x }, report)) + 4;
  const comparison = words.figures.comparison(before.range, before.days.inRange);
  flow.paragraph(`${comparison} ${words.figures.neverRecorded}`, TYPE.small, -2);
  drawTimeline(flow, report, questionsHeight(flow, report));
}

function methodOf({ summary: { stools }, slice }: Report): string {
  const { dayStartHour } = slice.settings;
  const { rates, dayStart, form, assumed } = words.method;
  const unseen = stools.assumed + stools.untyped;
  return [rates, dayStartHour && dayStart(dayStartHour), form, unseen && assumed(unseen)].filter(Boolean).join(' ');
}

export const methodFits = (flow: Flow, report: Report): boolean =>
  flow.y + HEADING_HEIGHT + flow.heightOf(methodOf(report), TYPE.small) < flow.bottom;

export function drawMethod(flow: Flow, report: Report): void {
  flow.heading(words.method.title, { follows: flow.heightOf(methodOf(report), TYPE.small) });
  flow.paragraph(methodOf(report), TYPE.small);
}
