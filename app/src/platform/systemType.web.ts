import { JPEG_QUALITY, SYSTEM_PIXELS, type SystemText, type SystemType } from '@gut-diary/core/report/pdf/systemType';

function penFor({ isBold, isRightToLeft }: SystemText, canvas: OffscreenCanvas) {
  // Kept off the graphics card, from which each picture would have to be fetched back.
  const pen = canvas.getContext('2d', { willReadFrequently: true }) as OffscreenCanvasRenderingContext2D;
  pen.font = `${isBold ? 600 : 400} ${SYSTEM_PIXELS}px sans-serif`;
  pen.direction = isRightToLeft ? 'rtl' : 'ltr';
  pen.textAlign = 'left';
  return pen;
}

const ruler = new OffscreenCanvas(1, 1);

export const systemType: SystemType = {
  widthOf: (text) => penFor(text, ruler).measureText(text.text).width,

  async draw(text, color, { width, height, left, baseline }) {
    const canvas = new OffscreenCanvas(width, height);
    const pen = penFor(text, canvas);
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, width, height);
    pen.fillStyle = color;
    pen.fillText(text.text, left, baseline);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return new Uint8Array(await jpeg.arrayBuffer());
  },
};
