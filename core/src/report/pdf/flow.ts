import type { Paper } from '../options';
import { Page } from './page';
import { flushRight, INK, lineHeight, TYPE, within, type TextStyle } from './style';
import { Tag } from './tag';
import type { Typesetter } from './typesetter';

const SIZES = { a4: { width: 595.28, height: 841.89 }, letter: { width: 612, height: 792 } };
const MARGIN = { side: 42, firstTop: 38, top: 60, bottom: 50 };

const ABOVE_HEADING = 12;
const HEADING = 18;

/** Pages, and how far down the last one is filled. */
export class Flow {
  readonly size: { width: number; height: number };
  readonly left = MARGIN.side;
  readonly right: number;
  readonly width: number;
  readonly bottom: number;
  readonly pages: Page[] = [];
  readonly tags = new Tag('Document');
  page: Page;
  y = MARGIN.firstTop;

  constructor(
    readonly type: Typesetter,
    private readonly paper: Paper,
  ) {
    this.size = SIZES[paper];
    this.right = this.size.width - MARGIN.side;
    this.width = this.right - this.left;
    this.bottom = this.size.height - MARGIN.bottom;
    this.pages.push((this.page = new Page(type, this.size.height, 0)));
  }

  /** Whatever comes next starts a new page. */
  endPage(): void {
    this.y = this.bottom;
  }

  /** Starts a new page unless this much room is left. Tells whether it did. */
  need(height: number): boolean {
    if (this.y + height <= this.bottom) return false;
    this.page.pack();
    this.pages.push((this.page = new Page(this.type, this.size.height, this.pages.length)));
    this.y = MARGIN.top;
    return true;
  }

  /** How tall something is, found by drawing it on a page that is thrown away. */
  measure(draw: (flow: Flow) => void): number {
    const [trial, start] = [new Flow(this.type, this.paper), MARGIN.top + 1];
    trial.y = start;
    draw(trial);
    return trial.pages.length > 1 ? Infinity : trial.y - start;
  }

  rule(stroke: string = INK.rule, thickness = 0.5): void {
    this.page.line(this.left, this.y, this.right, this.y, { stroke, thickness });
  }

  /** Stays with the first `follows` points of what comes under it. */
  heading(title: string, { aside = '', follows = 40 } = {}): void {
    if (this.y > MARGIN.top) this.y += ABOVE_HEADING;
    this.need(HEADING + follows);
    this.page.heading(title, this.left, this.y, this.tags);
    const asideStyle = within(this.width - this.type.widthOf(title, TYPE.heading) - 12, flushRight(TYPE.small));
    if (aside) this.page.text(aside, this.right, this.y + 11, asideStyle, this.tags.add('P'));
    this.y += HEADING;
  }

  heightOf(paragraph: string, style: TextStyle = TYPE.body): number {
    return this.type.wrap(paragraph, style, this.width).length * lineHeight(style);
  }

  paragraph(text: string, style: TextStyle = TYPE.body, after = 3): void {
    let tag: Tag | undefined;
    for (const line of this.type.wrap(text, style, this.width)) {
      this.need(lineHeight(style));
      this.page.text(line, this.left, this.y + style.size, style, (tag ??= this.tags.add('P')));
      this.y += lineHeight(style);
    }
    this.y += after;
  }
}
