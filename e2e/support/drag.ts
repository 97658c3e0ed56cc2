const STEPS = 10;

/** Long enough at rest that letting go is no flick. */
const REST_MS = 100;

/** Drags `by` points to the right. */
export async function dragMouse(page, { x, y }, by) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + by, y, { steps: STEPS });
  await page.waitForTimeout(REST_MS);
  await page.mouse.up();
}

/** Playwright's own touchscreen can only tap. */
export async function dragFinger(page, { x, y }, by) {
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x, y });
  for (let step = 1; step <= STEPS; step++) await touch('touchMove', { x: x + (by * step) / STEPS, y });
  await page.waitForTimeout(REST_MS);
  await touch('touchEnd');
  await devTools.detach();
}
