import type { Job } from '../../job';
import type { Report } from '../gather';
import { words } from '../messages';
import type { Flow } from '../pdf/flow';
import { TYPE } from '../pdf/style';
import { drawKeyFigures } from './keyFigures';
import { drawSigns } from './signs';
import { drawStoolForm } from './stoolForm';
import { drawTimeline } from './timeline';

const FORM_WIDTH = 212;
const GUTTER = 22;

/** Page one. */
export function* drawSummary(flow: Flow, report: Report): Job<void> {
  const { before } = report;
  drawKeyFigures(flow, report);
  yield 0.25;
  const top = flow.y + 10;
  const formEnd = drawStoolForm(flow.page, { x: flow.left, y: top, width: FORM_WIDTH }, report);
  yield 0.5;
  const x = flow.left + FORM_WIDTH + GUTTER;
  flow.y = Math.max(formEnd, drawSigns(flow.page, { x, y: top, width: flow.right - x }, report)) + 4;
  const comparison = words.figures.comparison(before.range, before.days.inRange);
  flow.paragraph(`${comparison} ${words.figures.neverRecorded}`, TYPE.small, -4);
  yield 0.75;
  drawTimeline(flow, report);
}

export function drawMethod(flow: Flow, { summary: { stools } }: Report): void {
  const { title, rates, form, assumed } = words.method;
  flow.heading(title);
  flow.paragraph([rates, form, stools.assumed ? assumed(stools.assumed) : ''].join(' '), TYPE.small);
}
