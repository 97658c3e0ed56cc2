import type { Band } from '../../diary/bristol';
import { bristolColor } from '../../diary/bristolColors';
import { bristolFigures, clinicalBandOf, type Portion } from '../../figures/bristolFigures';
import { percent, whole } from '../format';
import type { Report } from '../gather';
import { BAND_WORDS, words } from '../messages';
import type { Flow } from '../pdf/flow';
import type { Box, Page } from '../pdf/page';
import { centred, flushRight, INK, TYPE, type TextStyle } from '../pdf/style';
import type { Tag } from '../pdf/tag';
import { stoolFormAlt } from './altTexts';
import { drawTypeMark } from './marks';

const text = words.form;
const BANDS = ['hard', 'normal', 'loose'] as const;
const TALLEST_BAR = 56;
const ROW = 12.6;

type Area = Omit<Box, 'height'>;

/** The Bristol chart and the shares under it. Returns where it ends. */
export function drawStoolForm(flow: Flow, area: Area, report: Report): number {
  const { page, tags } = flow;
  page.heading(text.title, area.x, area.y, tags);
  let right = area.x + area.width;
  if (report.before.bristol.observed) {
    right -= page.text(words.before, right, area.y + 11, flushRight(TYPE.small)) + 6;
    page.box({ x: right, y: area.y + 4.5, width: 3, height: 7 }, { fill: INK.faint });
    right -= 8;
  }
  page.text(text.aside(report.summary.bristol.observed), right, area.y + 11, flushRight(TYPE.small), tags.add('P'));
  const baseline = area.y + 42 + TALLEST_BAR;
  page.startFigure(tags, stoolFormAlt(report), { ...area, y: baseline - TALLEST_BAR - 20, height: TALLEST_BAR + 38 });
  drawChart(page, { ...area, y: baseline }, report);
  page.endFigure();
  return drawShares(flow, { ...area, y: baseline + 22 }, report);
}

function drawChart(page: Page, { x, y, width }: Area, { summary: { bristol }, before }: Report): void {
  const slot = width / 7;
  const tallest = Math.max(0.01, ...[...bristol.types, ...before.bristol.types].map(({ share }) => share ?? 0));
  const heightOf = (portion?: Portion) => ((portion?.share ?? 0) / tallest) * TALLEST_BAR;

  bristol.types.forEach((portion, index) => {
    const centre = x + slot * (index + 0.5);
    const [height, earlier] = [heightOf(portion), heightOf(before.bristol.types[index])];
    const fill = bristolColor(portion.type).fill;
    if (height) page.box({ x: centre - 9, y: y - height, width: 18, height }, { fill });
    if (earlier) page.box({ x: centre + 10.5, y: y - earlier, width: 3, height: earlier }, { fill: INK.faint });
    if (portion.share !== null) {
      page.text(percent(portion.share), centre, y - height - 11.5, centred({ ...TYPE.label, color: INK.text }));
      page.text(whole(portion.count), centre, y - height - 3, centred(TYPE.tiny));
    }
    drawTypeMark(page, portion.type, centre, y + 10, 12);
  });
  page.line(x, y, x + width, y, { stroke: INK.text });
  if (!bristol.observed) page.text(text.none, x + width / 2, y - TALLEST_BAR - 8, centred(TYPE.quiet));
}

function drawShares({ page, tags }: Flow, { x, y, width }: Area, { summary, before, logs }: Report): number {
  const abnormalDays = logs.filter(({ stools }) =>
    stools.some(({ bristol, assumed }) => !assumed && bristol !== null && clinicalBandOf(bristol) !== 'normal'),
  );
  let top = y;
  const line = (label: string, cell: (band: Band) => string, style: TextStyle, [first, ...rest]: Tag[]) => {
    page.text(label, x, top + 9, style, first);
    BANDS.forEach((band, index) =>
      page.text(cell(band), x + width - (2 - index) * 43, top + 9, flushRight(style), rest[index]),
    );
    top += ROW;
  };
  const rule = (stroke: string) => page.line(x, top, x + width, top, { stroke });
  const shares = (bands: Record<Band, Portion>) => (band: Band) => {
    const { share } = bands[band];
    return share === null ? '–' : percent(share);
  };

  const [clinical, inApp] = [tags.add('Table'), tags.add('Table')];
  const clinicalHead = headOf(clinical);
  line('', (band) => BAND_WORDS[band], TYPE.label, clinicalHead);
  top -= 3;
  line(text.clinical, (band) => text.clinicalTypes[band], TYPE.label, clinicalHead);
  rule(INK.text);
  line(words.thisPeriod, shares(summary.bristol.clinicalBands), TYPE.strong, rowOf(clinical));
  line(text.abnormalDays, shares(bristolFigures(abnormalDays).clinicalBands), TYPE.body, rowOf(clinical));
  line(words.before, shares(before.bristol.clinicalBands), TYPE.quiet, rowOf(clinical));
  top += 3;
  line(text.inApp, (band) => text.appTypes[band], TYPE.label, headOf(inApp));
  rule(INK.rule);
  line(words.thisPeriod, shares(summary.bristol.bands), TYPE.body, rowOf(inApp));
  return top;
}

function headOf(table: Tag): Tag[] {
  const row = table.add('TR');
  return [row.addHeader('Column'), ...BANDS.map(() => row.addHeader('Column'))];
}

function rowOf(table: Tag): Tag[] {
  const row = table.add('TR');
  return [row.addHeader('Row'), ...BANDS.map(() => row.add('TD'))];
}
