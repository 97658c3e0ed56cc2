import { t } from '@lingui/core/macro';
import { bristolColor } from '../../diary/bristolColors';
import { CLINICAL_GROUPS } from '../../figures/bristolFigures';
import { formatDay, formatShortMonth } from '../../text/format';
import { dayCount, daysIn, weekdayOf, type DayRange } from '../../time/day';
import type { Report } from '../gather';
import type { Flow } from '../pdf/flow';
import type { Box, Page } from '../pdf/page';
import { centred, flushRight, INK, TYPE } from '../pdf/style';
import { timelineAlt } from './altTexts';
import { binDaysFor, binsOf, isByWeek, totalOf, type Bin, type Layer } from '../../figures/bins';
import { drawKeys, type Key } from './keys';
import { drawLanes, laneKeys, lanesOf, type Scale } from './lanes';
import { kindWords } from './tile';

const LABEL_WIDTH = 92;
const AXIS_WIDTH = 13;
const HEIGHT = { least: 52, most: 110 };

/** Dark, light and striped, which is how they differ in greyscale. */
const LAYERS: Record<Layer, Key[1]> = {
  '1–2': (page, box) => page.box(box, { fill: bristolColor(1).fill }),
  '3–5': (page, box) => page.box(box, { fill: bristolColor(4).fill }),
  '6–7'(page, box) {
    page.box(box, { fill: bristolColor(7).fill });
    page.hatch(box, INK.paper);
  },
  untyped: (page, box) => page.box(box, { fill: INK.paper, stroke: INK.muted }),
};
const STACK = [...CLINICAL_GROUPS, 'untyped'] as const;

const drawUnlogged = (page: Page, box: Box) => page.box(box, { fill: INK.wash });
const drawUnknown = (page: Page, box: Box) => page.box(box, { fill: INK.paper, stroke: INK.rule });
const drawUsual = (page: Page, { x, y, width, height }: Box) =>
  page.line(x, y + height / 2, x + width, y + height / 2, { stroke: INK.text, thickness: 0.7, dashed: true });

function titleOf(report: Report): string {
  const size = binDaysFor(report.summary.range);
  if (size === 1) return t`Stools by day`;
  if (isByWeek(report)) return size === 7 ? t`Stools logged each week` : t`Stools logged a week, by four weeks`;
  return size === 7 ? t`Stools a day, by week` : t`Stools a day, by four weeks`;
}

/** It grows by as much of `spare` as it can use. */
export function drawTimeline(flow: Flow, report: Report, spare: number): void {
  const { range, settings } = report.slice;
  const [title, bins, lanes] = [titleOf(report), binsOf(report), lanesOf(report)];
  const usual = settings.usualStoolsADay && settings.usualStoolsADay * (isByWeek(report) ? 7 : 1);
  flow.heading(title, { follows: HEIGHT.least + 60 });
  drawKeys(flow, keysFor(bins, usual).concat(laneKeys(lanes, report)));
  const height = Math.min(HEIGHT.most, HEIGHT.least + Math.max(0, spare));
  const { page } = flow;
  const left = flow.left + (lanes.length ? LABEL_WIDTH : AXIS_WIDTH);
  const scale: Scale = { bins, xOf: (day) => left + ((flow.right - left) * day) / dayCount(range) };
  const most = Math.max(2, usual ?? 0, ...bins.map(totalOf));
  const step = Math.ceil(most / 5 - 1e-9);
  const ceiling = Math.ceil(most / step - 1e-9) * step;
  const floor = flow.y + 5 + height;
  const yOf = (count: number) => floor - (count / ceiling) * height;

  const box = { x: flow.left, y: flow.y, width: flow.width, height: height + 19 };
  page.startFigure(flow.tags, timelineAlt(title, bins, range), box);
  for (const { start, end, rates, isLogged } of bins) {
    const x = scale.xOf(start);
    // A little wider, so that neighbours show no seam.
    const slot = { x, y: yOf(ceiling), width: scale.xOf(end) - x + 0.2, height };
    if (!rates) (isLogged ? drawUnknown : drawUnlogged)(page, slot);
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
  drawLanes(flow, lanes, scale);
}

function keysFor(bins: Bin[], usual: number | null): (Key | false)[] {
  const words = kindWords();
  return [
    ...CLINICAL_GROUPS.map((types): Key => [t`types ${types}`, LAYERS[types]]),
    bins.some(({ rates }) => rates?.untyped) && [words.stools, LAYERS.untyped],
    bins.some(({ rates, isLogged }) => isLogged && !rates) && [words.unknown, drawUnknown],
    bins.some(({ isLogged }) => !isLogged) && [words.unlogged, drawUnlogged],
    usual !== null && [t`usual when well`, drawUsual],
  ];
}

/** Days, Mondays, months or years: whichever gives a dozen or so. */
function ticksOf(range: DayRange): { day: number; label: string }[] {
  const count = dayCount(range);
  const labelOf = (day: string) => {
    if (count <= 93) return (count <= 12 || weekdayOf(day) === 1) && formatDay(day);
    if (day.endsWith('-01-01')) return day.slice(0, 4);
    return (count <= 460 ? /-01$/ : /-(04|07|10)-01$/).test(day) && count <= 1400 && formatShortMonth(day);
  };
  return daysIn(range).flatMap((day, index) => {
    const label = labelOf(day);
    return label ? { day: index, label } : [];
  });
}
