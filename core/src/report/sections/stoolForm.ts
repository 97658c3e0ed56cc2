import { plural, t } from '@lingui/core/macro';
import { bristolColor } from '../../diary/bristolColors';
import {
  bristolFigures,
  CLINICAL_GROUPS,
  clinicalGroupOf,
  typesOn,
  type BristolFigures,
  type Portion,
} from '../../figures/bristolFigures';
import { stoolsText } from '../../figures/messages';
import { formatNumber, formatPercent } from '../../text/format';
import type { Report } from '../gather';
import type { Flow } from '../pdf/flow';
import type { Box, Page } from '../pdf/page';
import { centred, flushRight, INK, TYPE, within, type TextStyle } from '../pdf/style';
import type { Tag } from '../pdf/tag';
import { stoolFormAlt } from './altTexts';
import { drawTypeMark } from './marks';

const COLUMN = 43;
const TALLEST_BAR = 56;
const ROW = 12.6;

const CHART_WIDTH = 240;
const GUTTER = 36;

type Area = Omit<Box, 'height'>;

/** The Bristol chart, and the shares beside it. */
export function drawStoolForm(flow: Flow, report: Report): void {
  const [title, { observed }] = [t`Stool form`, report.summary.bristol];
  flow.heading(title, { follows: TALLEST_BAR + 42 });
  const { page, tags } = flow;
  const area = { x: flow.left, y: flow.y - 18, width: CHART_WIDTH };
  let right = area.x + area.width;
  if (report.before.bristol.observed) {
    right -= page.text(t`Before`, right, area.y + 11, flushRight(TYPE.small)) + 6;
    page.box({ x: right, y: area.y + 4.5, width: 3, height: 7 }, { fill: INK.faint });
    right -= 8;
  }
  const aside = plural(observed, { one: 'Bristol type, # stool', other: 'Bristol type, # stools' });
  const room = right - area.x - flow.type.widthOf(title, TYPE.heading) - 6;
  const shown = flow.type.widthOf(aside, TYPE.tiny) < room ? aside : stoolsText(observed);
  page.text(shown, right, area.y + 11, within(room, flushRight(TYPE.small)), tags.add('P'));
  const baseline = area.y + 42 + TALLEST_BAR;
  page.startFigure(tags, stoolFormAlt(report), { ...area, y: baseline - TALLEST_BAR - 20, height: TALLEST_BAR + 38 });
  drawChart(page, { ...area, y: baseline }, report);
  page.endFigure();
  const x = area.x + CHART_WIDTH + GUTTER;
  drawShares(flow, { x, y: flow.y, width: flow.right - x }, report);
  flow.y = baseline + 17;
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
      page.text(formatPercent(portion.share), centre, y - height - 11.5, centred({ ...TYPE.label, color: INK.text }));
      page.text(formatNumber(portion.count), centre, y - height - 3, centred(TYPE.tiny));
    }
    drawTypeMark(page, portion.type, centre, y + 10, 12);
  });
  page.line(x, y, x + width, y, { stroke: INK.text });
  if (!bristol.observed)
    page.text(t`No stool with an observed type`, x + width / 2, y - TALLEST_BAR - 8, centred(TYPE.quiet));
}

const sharesOf = (portions: Portion[]) => portions.map(({ share }) => (share === null ? '–' : formatPercent(share)));

const clinicalShares = ({ clinical }: BristolFigures) => sharesOf(CLINICAL_GROUPS.map((group) => clinical[group]));

function drawShares({ page, tags }: Flow, { x, y, width }: Area, { summary, before, logs }: Report): void {
  let top = y;
  function line([label = '', ...cells]: string[], style: TextStyle, [first, ...rest]: Tag[]): void {
    page.text(label, x, top + 9, within(width - 2 * COLUMN - 26, style), first);
    for (const [index, cell] of cells.entries())
      page.text(cell, x + width - (2 - index) * COLUMN, top + 9, within(COLUMN - 3, flushRight(style)), rest[index]);
    top += ROW;
  }
  const rule = (stroke: string) => page.line(x, top, x + width, top, { stroke });

  // As the Rome criteria count it.
  const outerDays = logs.filter((log) => typesOn(log).some((type) => clinicalGroupOf(type) !== '3–5'));
  const clinical = tags.add('Table');
  line([t`Clinical split, types`, ...CLINICAL_GROUPS], TYPE.label, headOf(clinical));
  rule(INK.text);
  line([t`This period`, ...clinicalShares(summary.bristol)], TYPE.strong, rowOf(clinical));
  line([t`Days with 1–2 or 6–7`, ...clinicalShares(bristolFigures(outerDays))], TYPE.body, rowOf(clinical));
  if (before.bristol.observed) line([t`Before`, ...clinicalShares(before.bristol)], TYPE.quiet, rowOf(clinical));

  const { hard, normal, loose } = summary.bristol.bands;
  const inApp = tags.add('Table');
  const head = headOf(inApp);
  top += 3;
  line(
    ['', t({ message: 'Hard', comment: 'Of stools' }), t`Normal`, t({ message: 'Loose', comment: 'Of stools' })],
    TYPE.label,
    head,
  );
  top -= 3;
  line([t`The app’s split`, '1–2', '3–4', '5–7'], TYPE.label, head);
  rule(INK.rule);
  line([t`This period`, ...sharesOf([hard, normal, loose])], TYPE.body, rowOf(inApp));
}

function headOf(table: Tag): Tag[] {
  const row = table.add('TR');
  return Array.from({ length: 4 }, () => row.addHeader('Column'));
}

function rowOf(table: Tag): Tag[] {
  const row = table.add('TR');
  return [row.addHeader('Row'), ...Array.from({ length: 3 }, () => row.add('TD'))];
}
