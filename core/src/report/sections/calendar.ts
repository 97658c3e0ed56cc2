import { t } from '@lingui/core/macro';
import { bristolColor } from '../../diary/bristolColors';
import type { Job } from '../../job';
import { formatMonth, formatWeekday } from '../../text/format';
import { daysIn } from '../../time/day';
import { addMonths, monthOf, weeksOf, type Month } from '../../time/month';
import type { Report } from '../gather';
import type { Flow } from '../pdf/flow';
import type { Box, Page } from '../pdf/page';
import { centred, flushRight, INK, TYPE } from '../pdf/style';
import { monthAlt } from './altTexts';
import { drawKeys, type Key } from './keys';
import { drawBloodMark, drawGradeDashes } from './marks';
import { kindWords, tileOf, type Tile, type TileKind } from './tile';

const GUTTER = 16;
const GAP = 1.6;
const MONTH_HEAD = 24;

/** A day that shows no type. */
const TILES = {
  stools: { sign: '?', fill: INK.paper, stroke: INK.muted, dashed: true },
  noStool: { sign: '–', fill: INK.paper, stroke: INK.muted },
  unknown: { sign: '', fill: INK.paper, stroke: INK.rule },
  unlogged: { sign: '', fill: INK.wash },
};

export function* drawCalendar(flow: Flow, report: Report): Job<void> {
  const { range, settings } = report.slice;
  const months: Month[] = [];
  for (let month = monthOf(range.from); month <= monthOf(range.to); month = addMonths(month, 1)) months.push(month);
  const logs = new Map(report.logs.map((log) => [log.day, log]));
  const tiles = new Map(daysIn(range).map((day) => [day, tileOf(report, day, logs.get(day))]));
  const firstWeekday = settings.firstWeekday ?? report.options.firstWeekday ?? 1;
  const across = months.length <= 2 || months.length === 4 ? 2 : 3;
  const monthWidth = (flow.width - GUTTER * (across - 1)) / across;
  const [column, row] = [(monthWidth + GAP) / 7, across === 2 ? 28 : 23];

  const aside = t`The large digit is the day’s main Bristol type; on a tie, the latest`;
  flow.heading(t`Calendar`, { aside, follows: MONTH_HEAD + 6 * row + 14 });
  drawKeys(flow, keysFor([...tiles.values()]));
  flow.y += 4;
  for (let start = 0; start < months.length; start += across) {
    const grids = months.slice(start, start + across).map((month) => ({ month, weeks: weeksOf(month, firstWeekday) }));
    const height = MONTH_HEAD + Math.max(...grids.map(({ weeks }) => weeks.length)) * row;
    flow.need(height);
    for (const [index, { month, weeks }] of grids.entries()) {
      const { page, y } = flow;
      const left = flow.left + index * (monthWidth + GUTTER);
      const shown = weeks.flat().flatMap((day) => tiles.get(day ?? '') ?? []);
      page.startFigure(flow.tags, monthAlt(month, shown), { x: left, y, width: monthWidth, height });
      page.text(formatMonth(month), left, y + 9, TYPE.strong);
      for (let place = 0; place < 7; place++) {
        const x = left + place * column + (column - GAP) / 2;
        page.text(formatWeekday((firstWeekday + place) % 7, 'short'), x, y + 20, centred(TYPE.tiny));
      }
      weeks.flat().forEach((day, cell) => {
        if (!day) return;
        const [x, top] = [left + (cell % 7) * column, y + MONTH_HEAD + Math.floor(cell / 7) * row];
        const box = { x, y: top, width: column - GAP, height: row - GAP };
        const tile = tiles.get(day);
        const ink = tile ? drawTile(page, box, tile) : INK.faint;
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
function drawTile(page: Page, box: Box, { type, kind, count, hasGas, hasBlood, worst }: Tile): string {
  const color = type ? bristolColor(type).text : INK.muted;
  const [right, bottom] = [box.x + box.width, box.y + box.height];
  page.box(box, type ? { fill: bristolColor(type).fill } : TILES[kind], 3);

  const digit = type ? String(type) : TILES[kind].sign;
  const size = box.height * 0.44;
  if (digit) page.text(digit, box.x + box.width / 2, box.y + box.height * 0.69, centred({ face: 'bold', size, color }));
  if (count > 1)
    page.text(`×${count}`, right - 1.6, bottom - 2.2, flushRight({ ...TYPE.tiny, size: size * 0.54, color }));
  if (hasGas) page.dot(box.x + 4, bottom - 4, 1.4, { fill: color });
  if (worst) drawGradeDashes(page, worst.grade, box.x + box.width / 2 - 0.5, bottom - 3.2, type ? color : INK.text);
  if (hasBlood) drawBloodMark(page, right - 4.8, box.y + 5, 2.8, color);
  return color;
}

function keysFor(tiles: Tile[]): (Key | false)[] {
  const words = kindWords();
  const keyOf = (kind: TileKind): Key | false =>
    tiles.some((tile) => tile.kind === kind && !tile.type) && [
      words[kind],
      (page, box) => page.box(box, TILES[kind], 2),
    ];
  return [
    [t`stools that day`, (page, { x, y }) => page.text('×2', x + 1, y + 6.2, { ...TYPE.small, color: INK.text })],
    [t`blood or black`, (page, { x, y }) => drawBloodMark(page, x + 6, y + 3.8, 2.8, INK.text)],
    [
      t({ message: 'gas', comment: 'Flatulence' }),
      (page, { x, y }) => page.dot(x + 7, y + 3.8, 1.4, { fill: INK.text }),
    ],
    tiles.some(({ worst }) => worst) && [
      t`worst symptom: 1 mild to 3 severe`,
      (page, { x, y }) => drawGradeDashes(page, 3, x + 6, y + 3.8, INK.text),
    ],
    ...(['noStool', 'stools', 'unknown', 'unlogged'] as const).map(keyOf),
  ];
}
