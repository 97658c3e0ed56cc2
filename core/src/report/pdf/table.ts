import type { Flow } from './flow';
import { INK, lineHeight, TYPE, type TextStyle } from './style';

export interface Column {
  title: string;
  /** The column without one takes the rest. */
  width?: number;
  align?: 'right';
}

/** Pieces of text, one under another. */
export type Cell = [text: string, style: TextStyle][];

interface RowOptions {
  /** A rule above the row. */
  ruled?: boolean;
  /** Draws more on the row's first line, given its top and whether it opens a page. */
  decorate?: (top: number, opensPage: boolean) => void;
}

const LINE = lineHeight(TYPE.body);
const GUTTER = 9;

/** A row taller than this may run over the end of a page. */
const UNBROKEN_LINES = 6;

/** A table across the page. Its head is repeated on every page that it reaches. */
export function startTable(flow: Flow, columns: Column[], padding: number) {
  const rest = flow.width - columns.reduce((sum, { width = 0 }) => sum + width, 0);
  let edge = flow.left;
  const places = columns.map(({ title, width = rest, align }, index) => {
    const room = width - (index < columns.length - 1 ? GUTTER : 0);
    edge += width;
    return { title, room, align, x: edge - width + (align ? room : 0) };
  });
  let isUnderHead = false;

  function head(): void {
    for (const { title, x, align } of places) flow.page.text(title, x, flow.y + 8, { ...TYPE.label, align });
    flow.y += 12;
    flow.rule(INK.text);
    isUnderHead = true;
  }

  function row(cells: Cell[], { ruled = true, decorate }: RowOptions = {}): void {
    const wrapped = places.map(({ room }, index) =>
      (cells[index] ?? []).flatMap(([text, style]) =>
        text ? flow.type.wrap(text, style, room).map((line) => ({ line, style })) : [],
      ),
    );
    const lineCount = Math.max(1, ...wrapped.map((lines) => lines.length));
    if (flow.need(Math.min(lineCount, UNBROKEN_LINES) * LINE + 2 * padding + 2)) head();
    if (ruled && !isUnderHead) {
      flow.y += 1;
      flow.rule();
    }
    flow.y += padding + (ruled || isUnderHead ? 1 : 0);
    decorate?.(flow.y, isUnderHead);
    for (let index = 0; index < lineCount; index++) {
      if (flow.need(LINE)) head();
      places.forEach(({ x, align }, column) => {
        const piece = wrapped[column]?.[index];
        if (piece) flow.page.text(piece.line, x, flow.y + 8.8, align ? { ...piece.style, align } : piece.style);
      });
      flow.y += LINE;
    }
    flow.y += padding;
    isUnderHead = false;
  }

  head();
  return { row, lefts: places.map(({ x }) => x) };
}
