import { bristolColor } from '../../diary/bristolColors';
import { dayCount, daysIn, weekdayOf, type DayRange } from '../../time/day';
import { shortDay, shortMonth, yearOf } from '../format';
import type { Report } from '../gather';
import { BAND_WORDS, words } from '../messages';
import type { Flow } from '../pdf/flow';
import type { Box, Page } from '../pdf/page';
import { centred, flushRight, INK, TYPE } from '../pdf/style';
import { timelineAlt } from './altTexts';
import { binDaysFor, binsOf, totalOf } from './bins';
import { drawLanes, lanesHeight, medicineSentences, type Scale } from './lanes';

const text = words.timeline;
const LABEL_WIDTH = 74;
const AXIS_WIDTH = 13;
const HEIGHT = { least: 52, most: 120 };

/** Dark, light and striped, which is how they differ in greyscale. */
const LAYERS = {
  hard: (page: Page, box: Box) => page.box(box, { fill: bristolColor(1).fill }),
  normal: (page: Page, box: Box) => page.box(box, { fill: bristolColor(4).fill }),
  loose(page: Page, box: Box) {
    page.box(box, { fill: bristolColor(7).fill });
    page.hatch(box, INK.paper);
  },
  assumed: (page: Page, box: Box) => page.box(box, { fill: INK.paper, stroke: INK.muted }),
};
const STACK = Object.keys(LAYERS) as (keyof typeof LAYERS)[];

const drawUnlogged = (page: Page, box: Box) => page.box(box, { fill: INK.wash });
const drawUsual = (page: Page, { x, y, width, height }: Box) =>
  page.line(x, y + height / 2, x + width, y + height / 2, { stroke: INK.text, thickness: 0.7, dashed: true });

/** As tall as page one allows, with `reserved` points left for what follows. */
export function drawTimeline(flow: Flow, report: Report, reserved: number): void {
  const { range, settings } = report.slice;
  const bins = binsOf(report.logs, range);
  flow.heading(text.title(binDaysFor(range)), { follows: HEIGHT.least + 60 });
  const medicines = medicineSentences(report).join(report.summary.medicines.length > 3 ? ' ' : '\n');
  const below = 24 + lanesHeight(report) + flow.heightOf(medicines) + reserved;
  const height = Math.max(HEIGHT.least, Math.min(HEIGHT.most, flow.bottom - flow.y - below));
  const { page } = flow;
  const left = flow.left + (lanesHeight(report) ? LABEL_WIDTH : AXIS_WIDTH);
  const scale: Scale = { bins, xOf: (day) => left + ((flow.right - left) * day) / dayCount(range) };
  const usual = settings.usualStoolsADay;
  const most = Math.max(2, usual ?? 0, ...bins.map(totalOf));
  const step = Math.ceil(most / 5 - 1e-9);
  const ceiling = Math.ceil(most / step - 1e-9) * step;
  const floor = flow.y + 5 + height;
  const yOf = (count: number) => floor - (count / ceiling) * height;

  const box = { x: flow.left, y: flow.y - 14, width: flow.width, height: height + 33 };
  page.startFigure(flow.tags, timelineAlt(bins, range), box);
  drawLegend(
    flow,
    report,
    bins.some(({ rates }) => !rates),
  );
  for (const { start, end, rates } of bins) {
    const x = scale.xOf(start);
    // A little wider, so that neighbours show no seam.
    if (!rates) drawUnlogged(page, { x, y: yOf(ceiling), width: scale.xOf(end) - x + 0.2, height });
  }
  for (let count = 0; count <= ceiling; count += step) {
    if (count) page.line(left, yOf(count), flow.right, yOf(count), { stroke: INK.rule, thickness: 0.3 });
    page.text(String(count), left - 5, yOf(count) + 2.3, flushRight(TYPE.tiny));
  }
  for (const { start, end, rates } of bins) {
    if (!rates) continue;
    const slot = scale.xOf(end) - scale.xOf(start);
    const width = Math.min(slot * 0.74, 22);
    const x = scale.xOf(start) + (slot - width) / 2;
    let total = 0;
    for (const layer of STACK.filter((name) => rates[name] > 0)) {
      total += rates[layer];
      LAYERS[layer](page, { x, y: yOf(total), width, height: floor - yOf(rates[layer]) });
    }
    if (!total) page.text('0', x + width / 2, floor - 2.5, centred(TYPE.tiny));
  }
  if (usual) drawUsual(page, { x: left, y: yOf(usual), width: flow.right - left, height: 0 });
  page.line(left, floor, flow.right, floor, { stroke: INK.text });
  for (const { day, label } of ticksOf(range)) {
    const x = scale.xOf(day + 0.5);
    const half = flow.type.widthOf(label, TYPE.tiny) / 2;
    page.line(x, floor, x, floor + 2.5, { stroke: INK.text });
    page.text(label, Math.min(x, flow.right - half), floor + 10, centred(TYPE.tiny));
  }
  page.endFigure();
  flow.y = floor + 14;
  drawLanes(flow, report, scale);
  flow.y += 4;
  flow.paragraph(medicines, TYPE.body, 0);
}

/** Beside the heading, from the right. */
function drawLegend(flow: Flow, { slice, summary }: Report, hasUnlogged: boolean): void {
  const keys: [label: string | false, draw: (page: Page, box: Box) => void][] = [
    ...(['hard', 'normal', 'loose'] as const).map((band): [string, typeof drawUsual] => [
      `${BAND_WORDS[band]} ${words.form.clinicalTypes[band]}`,
      LAYERS[band],
    ]),
    [summary.stools.count > summary.bristol.observed && text.assumed, LAYERS.assumed],
    [hasUnlogged && text.unlogged, drawUnlogged],
    [slice.settings.usualStoolsADay !== null && text.usual, drawUsual],
  ];
  let right = flow.right;
  for (const [label, draw] of keys.reverse()) {
    if (!label) continue;
    right -= flow.page.text(label, right, flow.y - 7, flushRight(TYPE.tiny)) + 13;
    draw(flow.page, { x: right, y: flow.y - 13, width: 10, height: 7 });
    right -= 8;
  }
}

/** Days, Mondays, months or years: whichever gives a dozen or so. */
function ticksOf(range: DayRange): { day: number; label: string }[] {
  const count = dayCount(range);
  const labelOf = (day: string) => {
    if (count <= 93) return (count <= 12 || weekdayOf(day) === 1) && shortDay(day);
    if (day.endsWith('-01-01')) return yearOf(day);
    return (count <= 460 ? /-01$/ : /-(04|07|10)-01$/).test(day) && count <= 1400 && shortMonth(day);
  };
  return daysIn(range).flatMap((day, index) => {
    const label = labelOf(day);
    return label ? { day: index, label } : [];
  });
}
