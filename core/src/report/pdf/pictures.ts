import { SYSTEM_PIXELS, type Frame, type SystemText, type SystemType } from './systemType';

/** Around the text, at a size of 1: room for marks above and below, and for letters that lean out. */
const ROOM = { side: 0.2, above: 1.3, below: 0.6 };

export interface Picture {
  name: string;
  text: SystemText;
  color: string;
  frame: Frame;
}

const keyOf = ({ text, isBold, isRightToLeft }: SystemText) => `${+isBold}${+isRightToLeft}${text}`;

/** The texts that the system draws, each measured and kept once. */
export class Pictures {
  readonly all = new Map<string, Picture>();
  private readonly widths = new Map<string, number>();

  constructor(readonly system: SystemType) {}

  /** At a size of 1. */
  widthOf(text: SystemText): number {
    const key = keyOf(text);
    const width = this.widths.get(key) ?? this.system.widthOf(text) / SYSTEM_PIXELS;
    this.widths.set(key, width);
    return width;
  }

  pictureOf(text: SystemText, color: string): Picture {
    const key = color + keyOf(text);
    const known = this.all.get(key);
    if (known) return known;
    const pixels = (length: number) => Math.ceil(length * SYSTEM_PIXELS);
    const [left, baseline] = [pixels(ROOM.side), pixels(ROOM.above)];
    const frame = {
      left,
      baseline,
      width: pixels(this.widthOf(text)) + 2 * left,
      height: baseline + pixels(ROOM.below),
    };
    const picture = { name: `P${this.all.size}`, text, color, frame };
    this.all.set(key, picture);
    return picture;
  }
}
