import { PDFHexString } from '@cantoo/pdf-lib';
import type { Picture, Pictures } from './pictures';
import { totalWidth, type SystemPiece } from './pieces';
import { TYPE, type TextStyle } from './style';
import { SYSTEM_PIXELS } from './systemType';
import type { Tag } from './tag';
import type { Typesetter } from './typesetter';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface Paint {
  fill?: string;
  stroke?: string;
  thickness?: number;
  dashed?: boolean;
}

/** The name of the graphics state in which a picture's white ground hides nothing. */
export const SEE_THROUGH = 'SeeThrough';

/** How far along a tangent the control points of a quarter circle lie. */
const KAPPA = 0.5523;

const round = (value: number) => Math.round(value * 100) / 100;

const colors = new Map<string, string>();

function rgb(hex: string): string {
  const known = colors.get(hex);
  if (known) return known;
  const channels = [1, 3, 5].map((at) => (parseInt(hex.slice(at, at + 2), 16) / 255).toFixed(3)).join(' ');
  colors.set(hex, channels);
  return channels;
}

/**
 * A page's drawing operators, in points from the top left. Text goes in as glyph numbers, so it is never an operator.
 * What is drawn without a tag is an artifact, which screen readers skip.
 */
export class Page {
  private operators: string[] = [];
  /** For the file's outline. `top` counts from the foot of the page. */
  readonly headings: { title: string; top: number }[] = [];
  readonly pictures = new Set<Picture>();
  hasMissing = false;
  private markCount = 0;
  private lastTag?: Tag;
  private openFigure?: Tag;

  constructor(
    private readonly type: Typesetter,
    private readonly height: number,
    private readonly index: number,
  ) {}

  /** Leaves the page empty. */
  takeContent = (): string => [...this.operators.splice(0), 'EMC'].join('\n');

  /** For a full page: as one text, its operators take a fraction of the memory. */
  pack(): void {
    if (this.operators.length) this.operators = [this.operators.join('\n')];
  }

  private point = (x: number, y: number) => `${round(x)} ${round(this.height - y)}`;

  /** `y` is the baseline. Returns the width. */
  text(text: string, x: number, y: number, style: TextStyle, tag?: Tag): number {
    const { face, color, align, maxWidth = Infinity } = style;
    const pieces = this.type.set(text, face);
    const size = Math.min(style.size, maxWidth / totalWidth(pieces));
    const width = totalWidth(pieces) * size;
    const space = this.type.faces[face].shape(' ');
    let left = x - (align === 'right' ? width : align === 'center' ? width / 2 : 0);
    const show = (hex: string) =>
      `BT ${rgb(color)} rg /${face} ${round(size)} Tf ${this.point(left, y)} Td <${hex}> Tj ET`;
    for (const piece of pieces) {
      // Without a space, a line's last word would be spoken as one with the next line's first.
      const isSpaced = tag && piece === pieces.at(-1);
      if ('hex' in piece) {
        this.add(show(isSpaced ? piece.hex + space.hex : piece.hex), tag);
        this.hasMissing ||= piece.hasMissing;
      } else {
        // Searching, copying and screen readers take the words from the span, and their place from a stretched space.
        const words = PDFHexString.fromText(piece.system.text + (isSpaced ? ' ' : ''));
        const blank = `q ${round((100 * piece.width) / space.width)} Tz ${show(space.hex)} Q`;
        this.add(
          `/Span <</ActualText ${words}>> BDC ${this.picture(piece, left, y, { ...style, size })} ${blank} EMC`,
          tag,
        );
      }
      left += piece.width * size;
    }
    return width;
  }

  private picture({ system, width }: SystemPiece, x: number, y: number, style: TextStyle): string {
    const picture = (this.type.pictures as Pictures).pictureOf(system, style.color);
    this.pictures.add(picture);
    const { frame } = picture;
    const down = style.size / SYSTEM_PIXELS;
    const across = (width * style.size) / (frame.width - 2 * frame.left || 1);
    const corner = this.point(x - frame.left * across, y + (frame.height - frame.baseline) * down);
    return `q /${SEE_THROUGH} gs ${round(frame.width * across)} 0 0 ${round(frame.height * down)} ${corner} cm /${picture.name} Do Q`;
  }

  /** `y` is its top. */
  heading(title: string, x: number, y: number, parent: Tag): void {
    this.text(title, x, y + 11, TYPE.heading, parent.add('H2'));
    this.headings.push({ title, top: round(this.height - y) });
  }

  /** All that is drawn until `endFigure` is one picture, for which a screen reader says `alt`. */
  startFigure(parent: Tag, alt: string, { x, y, width, height }: Box): void {
    const bounds = [x, this.height - y - height, x + width, this.height - y].map(round);
    this.openFigure = parent.add('Figure');
    this.openFigure.figure = { alt, bounds };
  }

  endFigure(): void {
    this.openFigure = undefined;
  }

  line(x1: number, y1: number, x2: number, y2: number, paint: Paint): void {
    this.paint(`${this.point(x1, y1)} m ${this.point(x2, y2)} l`, paint);
  }

  polygon(corners: [x: number, y: number][], paint: Paint): void {
    this.paint(`${corners.map(([x, y], index) => `${this.point(x, y)} ${index ? 'l' : 'm'}`).join(' ')} h`, paint);
  }

  box(box: Box, paint: Paint, radius = 0): void {
    this.paint(this.outline(box, radius), paint);
  }

  dot(x: number, y: number, radius: number, paint: Paint): void {
    this.box({ x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius }, paint, radius);
  }

  /** Diagonal stripes, which still tell two fills apart in greyscale. They line up from box to box. */
  hatch(box: Box, stroke: string, step = 3.2): void {
    const { x, y, width, height } = box;
    let stripes = '';
    for (let sum = Math.floor((x + y) / step) * step; sum < x + y + width + height + step; sum += step)
      stripes += `${this.point(sum - y + 1, y - 1)} m ${this.point(sum - y - height - 1, y + height + 1)} l `;
    this.add(`q ${this.outline(box, 0)} W n ${rgb(stroke)} RG 0.7 w ${stripes}S Q`);
  }

  private outline({ x, y, width, height }: Box, radius: number): string {
    const { point } = this;
    const [right, bottom, pull] = [x + width, y + height, radius * (1 - KAPPA)];
    if (!radius) return `${point(x, bottom)} ${round(width)} ${round(height)} re`;
    return (
      `${point(x + radius, y)} m ${point(right - radius, y)} l ` +
      `${point(right - pull, y)} ${point(right, y + pull)} ${point(right, y + radius)} c ${point(right, bottom - radius)} l ` +
      `${point(right, bottom - pull)} ${point(right - pull, bottom)} ${point(right - radius, bottom)} c ${point(x + radius, bottom)} l ` +
      `${point(x + pull, bottom)} ${point(x, bottom - pull)} ${point(x, bottom - radius)} c ${point(x, y + radius)} l ` +
      `${point(x, y + pull)} ${point(x + pull, y)} ${point(x + radius, y)} c h`
    );
  }

  private paint(path: string, { fill, stroke, thickness = 0.5, dashed }: Paint): void {
    const filling = fill ? `${rgb(fill)} rg ` : '';
    const stroking = stroke ? `${rgb(stroke)} RG ${thickness} w ${dashed ? '[2 2] 0 d ' : ''}` : '';
    this.add(`q ${filling}${stroking}${path} ${fill && stroke ? 'B' : fill ? 'f' : 'S'} Q`);
  }

  private add(operator: string, tag = this.openFigure): void {
    const { operators } = this;
    if (!operators.length) operators.push(this.startMark(tag));
    else if (tag !== this.lastTag) operators.push('EMC', this.startMark(tag));
    operators.push(operator);
    this.lastTag = tag;
  }

  private startMark(tag?: Tag): string {
    if (!tag) return '/Artifact BMC';
    const id = this.markCount++;
    tag.children.push({ page: this.index, id });
    return `/${tag.role} <</MCID ${id}>> BDC`;
  }
}
