/**
 * Taps the middle of a control twice, on whatever lies there each time, and waits for the pair to pass.
 * The page's own timer spaces them, which a busy machine cannot stretch past the app's.
 */
export async function doubleTap(control, { position = undefined, gapMs = 200 } = {}) {
  await control.hover({ position });
  await control.evaluate(
    async (element, { position, gapMs }) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      const [clientX, clientY] = [x + (position?.x ?? width / 2), y + (position?.y ?? height / 2)];
      const wait = (ms) => new Promise((resume) => setTimeout(resume, ms));
      function tap() {
        const target = document.elementFromPoint(clientX, clientY);
        for (const type of ['pointerdown', 'mousedown', 'pointerup', 'mouseup', 'click'])
          target.dispatchEvent(new PointerEvent(type, { clientX, clientY, bubbles: true, detail: 1, view: window }));
      }
      tap();
      await wait(gapMs);
      tap();
      await wait(400);
    },
    { position, gapMs },
  );
}
