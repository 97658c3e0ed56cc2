/** A stretch of one line, in the device's own sans-serif font. */
export interface SystemText {
  text: string;
  isBold: boolean;
  isRightToLeft: boolean;
}

/** In pixels. The text starts `left` from the edge of a white ground. */
export interface Frame {
  width: number;
  height: number;
  left: number;
  baseline: number;
}

/** The size at which the system measures and draws: 340 dots an inch in the report's body. */
export const SYSTEM_PIXELS = 40;
export const JPEG_QUALITY = 0.8;

/** Draws what the report's fonts lack. Whatever a device lets its user type, it has a font for. */
export interface SystemType {
  /** In pixels. */
  widthOf(text: SystemText): number;
  /** As a JPEG, which every system can make and a PDF takes as it is. */
  draw(text: SystemText, color: string, frame: Frame): Promise<Uint8Array>;
}
