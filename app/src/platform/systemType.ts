import { JPEG_QUALITY, SYSTEM_PIXELS, type SystemText, type SystemType } from '@gut-diary/core/report/pdf/systemType';
import { FontWeight, ImageFormat, Skia, TextAlign, TextDirection } from '@shopify/react-native-skia';

/** Wider than any line, so that none is broken. */
const UNBROKEN = 100_000;

/** Skia's paragraphs fall back on the phone's fonts, and shape and order their letters. */
function paragraphOf({ text, isBold, isRightToLeft }: SystemText, color = 'black') {
  const paragraph = Skia.ParagraphBuilder.Make({
    textAlign: TextAlign.Left,
    textDirection: isRightToLeft ? TextDirection.RTL : TextDirection.LTR,
  })
    .pushStyle({
      color: Skia.Color(color),
      fontSize: SYSTEM_PIXELS,
      fontStyle: { weight: isBold ? FontWeight.SemiBold : FontWeight.Normal },
    })
    .addText(text)
    .build();
  paragraph.layout(UNBROKEN);
  return paragraph;
}

export const systemType: SystemType = {
  widthOf(text) {
    const paragraph = paragraphOf(text);
    const width = paragraph.getMaxIntrinsicWidth();
    paragraph.dispose();
    return width;
  },

  async draw(text, color, { width, height, left, baseline }) {
    const surface = Skia.Surface.Make(width, height);
    if (!surface) throw new Error('There is no memory for a picture');
    const [canvas, paragraph] = [surface.getCanvas(), paragraphOf(text, color)];
    canvas.clear(Skia.Color('white'));
    paragraph.paint(canvas, left, baseline - (paragraph.getLineMetrics()[0]?.baseline ?? 0));
    const image = surface.makeImageSnapshot();
    const jpeg = image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY * 100);
    for (const each of [image, paragraph, surface]) each.dispose();
    return jpeg;
  },
};
