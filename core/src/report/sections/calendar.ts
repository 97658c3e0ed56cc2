import { bristolColor } from '../../diary/bristolColors';
import type { DayLog } from '../../diary/days';
import type { Job } from '../../job';
import type { Day } from '../../time/day';
import { addMonths, monthOf, weeksOf, type Month } from '../../time/month';
import { monthTitle, WEEKDAYS } from '../format';
import type { Report } from '../gather';
import { words } from '../messages';
import type { Flow } from '../pdf/flow';
import type { Box, Page } from '../pdf/page';
import { centred, flushRight, INK, TYPE } from '../pdf/style';
import { monthAlt } from './altTexts';
import { drawBloodMark } from './marks';
import { tileOf } from './tile';

const text = words.calendar;
const GUTTER = 16;
const GAP = 1.6;
const MONTH_HEAD = 24;

const TILES = {
  none: { fill: INK.paper, stroke: INK.muted },
  unlogged: { fill: INK.wash },
  assumed: { fill: INK.paper, stroke: INK.muted, dashed: true },
};

export function* drawCalendar(flow: Flow, { logs, slice: { range, settings }, options, summary }: Report): Job<void> {
  const months: Month[] = [];
  for (let month = monthOf(range.from); month <= monthOf(range.to); month = addMonths(month, 1)) months.push(month);
  const byDay = new Map(logs.map((log) => [log.day, log]));
  const isInRange = (day: Day) => day >= range.from && day <= range.to;
  const firstWeekday = settings.firstWeekday ?? options.firstWeekday ?? 1;
  const across = months.length <= 2 || months.length === 4 ? 2 : 3;
  const monthWidth = (flow.width - GUTTER * (across - 1)) / across;
  const [column, row] = [(monthWidth + GAP) / 7, across === 2 ? 28 : 23];

  flow.heading(text.title, { aside: text.aside, follows: MONTH_HEAD + 6 * row + 14 });
  drawLegend(flow, summary.stools.count > summary.bristol.observed);
  for (let start = 0; start < months.length; start += across) {
    const grids = months.slice(start, start + across).map((month) => ({ month, weeks: weeksOf(month, firstWeekday) }));
    const height = MONTH_HEAD + Math.max(...grids.map(({ weeks }) => weeks.length)) * row;
    flow.need(height);
    for (const [index, { month, weeks }] of grids.entries()) {
      const { page, y } = flow;
      const left = flow.left + index * (monthWidth + GUTTER);
      const days = weeks.flat().flatMap((day) => (day && isInRange(day) ? day : []));
      page.startFigure(flow.tags, monthAlt(month, days, byDay), { x: left, y, width: monthWidth, height });
      page.text(monthTitle(month), left, y + 9, TYPE.strong);
      for (let place = 0; place < 7; place++) {
        const x = left + place * column + (column - GAP) / 2;
        page.text(WEEKDAYS[(firstWeekday + place) % 7] ?? '', x, y + 20, centred(TYPE.tiny));
      }
      weeks.flat().forEach((day, cell) => {
        if (!day) return;
        const [x, top] = [left + (cell % 7) * column, y + MONTH_HEAD + Math.floor(cell / 7) * row];
        const box = { x, y: top, width: column - GAP, height: row - GAP };
        const ink = isInRange(day) ? drawTile(page, box, byDay.get(day)) : INK.faint;
        page.text(String(Number(day.slice(8))), x + 2.4, top + 7, { ...TYPE.tiny, size: row / 4.4, color: ink });
      });
      page.endFigure();
      yield (start + index) / months.length;
    }
    flow.y += height + 6;
  }
  flow.y -= 6;
}

/** Returns the colour in which text can be read on it. */
function drawTile(page: Page, box: Box, log: DayLog | undefined): string {
  const { type, kind, count, hasGas, hasBlood } = tileOf(log);
  const color = type ? bristolColor(type).text : INK.muted;
  const [right, bottom] = [box.x + box.width, box.y + box.height];
  page.box(box, type ? { fill: bristolColor(type).fill } : TILES[kind], 3);

  const digit = type ? String(type) : { assumed: '?', none: '–', unlogged: '' }[kind];
  const size = box.height * 0.44;
  if (digit) page.text(digit, box.x + box.width / 2, box.y + box.height * 0.69, centred({ face: 'bold', size, color }));
  if (count > 1)
    page.text(text.count(count), right - 1.6, bottom - 2.2, flushRight({ ...TYPE.tiny, size: size * 0.54, color }));
  if (hasGas) page.dot(box.x + 4, bottom - 4, 1.4, { fill: color });
  if (hasBlood) drawBloodMark(page, right - 4.8, box.y + 5, 2.8, color);
  return color;
}

function drawLegend(flow: Flow, hasAssumed: boolean): void {
  const { page } = flow;
  const y = flow.y + 4;
  const tile = (kind: keyof typeof TILES) => (x: number) =>
    page.box({ x, y: y - 4, width: 9, height: 8 }, TILES[kind], 2);
  const keys: [string, (x: number) => void][] = [
    [text.legend.count, (x) => page.text(text.count(2), x, y + 2.6, { ...TYPE.small, color: INK.text })],
    [text.legend.blood, (x) => drawBloodMark(page, x + 6, y, 2.8, INK.text)],
    [text.legend.gas, (x) => page.dot(x + 7, y, 1.4, { fill: INK.text })],
    [text.legend.none, tile('none')],
    [text.legend.unlogged, tile('unlogged')],
  ];
  if (hasAssumed) keys.push([text.legend.assumed, tile('assumed')]);
  let x = flow.left;
  for (const [label, draw] of keys) {
    draw(x);
    x += page.text(label, x + 12, y + 2.6, TYPE.small) + 24;
  }
  flow.y += 15;
}
