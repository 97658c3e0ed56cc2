/** The bars that a canvas shows, left to right, in points from its left edge. Read from a picture of it. */
export async function barsIn(canvas) {
  const picture = (await canvas.screenshot()).toString('base64');
  return canvas.evaluate(async (_, picture) => {
    const image = await createImageBitmap(new Blob([Uint8Array.fromBase64(picture)]));
    const { width, height } = image;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, width, height);
    // By its blue, against the top left corner, which no bar reaches.
    const isInked = (x, y) => Math.abs(data[4 * (y * width + x) + 2] - data[2]) > 40;

    const bars = [];
    for (let x = 0; x < width; x++) {
      let tall = 0;
      // The last row can be the line that the bars stand on.
      for (let y = 0; y < height - 2; y++) if (isInked(x, y)) tall ||= height - y;
      const last = bars.at(-1);
      if (tall && last?.right === x) Object.assign(last, { right: x + 1, height: Math.max(last.height, tall) });
      else if (tall) bars.push({ left: x, right: x + 1, height: tall });
    }
    return bars;
  }, picture);
}
