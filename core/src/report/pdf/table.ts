import type { Flow } from './flow';
import { INK, lineHeight, TYPE, type TextStyle } from './style';
import type { Tag } from './tag';

export interface Column {
  title: string;
  /** The column without one takes the rest. */
  width?: number;
  align?: 'right';
  /** More room before it, for marks. */
  indent?: number;
  /** The column widens until no word of these, nor of its title, has to be broken. */
  holds?: string[];
}

/** Draws in the gutter before a piece's first line, around a centre. */
type Mark = (x: number, y: number) => void;

/** Pieces of text, one under another. */
export type Cell = [text: string, style: TextStyle, mark?: Mark][];

interface RowOptions {
  /** The row shares its first cell with the row above. That cell is printed again only at the top of a page. */
  continues?: boolean;
  /** It has a hairline above it even so. */
  ruled?: boolean;
}

const LINE = lineHeight(TYPE.body);
const GUTTER = 9;

/** Some readers drop a cell with nothing drawn in it, and then give the next one the wrong column. */
const BLANK = { line: '', style: TYPE.body };

/** A row taller than this may run over the end of a page. */
const UNBROKEN_LINES = 6;

/** Enough for the longest name that a food can have. */
const WIDEST = 135;

function widened({ type }: Flow, { title, width, holds = [] }: Column): number | undefined {
  const words = holds.flatMap((text) => text.split(' ')).map((word) => type.widthOf(word, TYPE.strong));
  const needed = Math.ceil(Math.max(type.widthOf(title, TYPE.label), ...words) + GUTTER);
  return width && Math.max(width, Math.min(needed, WIDEST));
}

/** A table across the page. Its head is repeated on every page that it reaches, and each row's first cell heads the row. */
export function startTable(flow: Flow, wanted: Column[], padding: number) {
  const columns = wanted.map((column) => ({ ...column, width: widened(flow, column) }));
  const rest = flow.width - columns.reduce((sum, { width = 0 }) => sum + width, 0);
  let edge = flow.left;
  const places = columns.map(({ title, width = rest, align, indent = 0 }, index) => {
    const room = width - indent - (index < columns.length - 1 ? GUTTER : 0);
    edge += width;
    return { title, room, align, x: edge - width + indent + (align ? room : 0) };
  });
  const table = flow.tags.add('Table');
  let rowHeader: ReturnType<Tag['addHeader']> | undefined;
  let isUnderHead = false;

  /** A repeat has no tag, since a screen reader meets the table as one. */
  function head(tag?: Tag): void {
    for (const { title, x, align } of places)
      flow.page.text(title, x, flow.y + 8, { ...TYPE.label, align }, tag?.addHeader('Column'));
    flow.y += 12;
    flow.rule(INK.text);
    isUnderHead = true;
  }

  function cellTags(continues: boolean): (Tag | undefined)[] {
    const tag = table.add('TR');
    if (!continues) rowHeader = tag.addHeader('Row');
    else if (rowHeader) rowHeader.heads.rows++;
    return [continues ? undefined : rowHeader, ...places.slice(1).map(() => tag.add('TD'))];
  }

  function row(cells: Cell[], { continues = false, ruled = false }: RowOptions = {}): void {
    const wrapped = places.map(({ room }, index) =>
      (cells[index] ?? []).flatMap(([text, style, mark]) =>
        text ? flow.type.wrap(text, style, room).map((line, at) => ({ line, style, mark: at ? undefined : mark })) : [],
      ),
    );
    const countLines = (from: number) => Math.max(1, ...wrapped.slice(from).map((lines) => lines.length));
    if (flow.need(Math.min(countLines(Number(continues)), UNBROKEN_LINES) * LINE + 2 * padding + 2)) head();
    if (!continues && !isUnderHead) {
      flow.y += 1;
      flow.rule();
    } else if (ruled && !isUnderHead)
      flow.page.line(places[1]?.x ?? 0, flow.y, flow.right, flow.y, { stroke: INK.wash });
    flow.y += padding + (!continues || isUnderHead ? 1 : 0);
    if (continues && !isUnderHead) wrapped[0] = [];
    const [tags, lineCount] = [cellTags(continues), countLines(0)];
    for (let index = 0; index < lineCount; index++) {
      if (flow.need(LINE)) head();
      // First, so that a mark's digit stays out of the middle of copied text.
      places.forEach(({ x }, column) => wrapped[column]?.[index]?.mark?.(x - 8, flow.y + 5.8));
      places.forEach(({ x, align }, column) => {
        const piece = wrapped[column]?.[index] ?? (index === 0 && tags[column] && BLANK);
        if (piece)
          flow.page.text(piece.line, x, flow.y + 8.8, align ? { ...piece.style, align } : piece.style, tags[column]);
      });
      flow.y += LINE;
    }
    flow.y += padding;
    isUnderHead = false;
  }

  head(table.add('TR'));
  return { row };
}
