import { expect, test } from '@playwright/test';
import { button, openApp, sheet } from './support/app';
import { violations } from './support/axe';
import { TOUR } from './support/tour';

test.use({ viewport: { width: 320, height: 640 }, reducedMotion: 'reduce' });

/** Text and controls that reach past the window's sides. The page itself never scrolls, so its width tells nothing. */
const overflowing = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto], [aria-label]')]
      .filter((element) => !element.closest('[aria-hidden=true]'))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1;
      })
      .map((element) => element.ariaLabel ?? element.textContent),
  );

for (const [leg, walk] of Object.entries(TOUR))
  test(`${leg}: axe passes in both themes, and all fits in 320 points`, async ({ page, request }) => {
    const themes = ['light', 'dark'];
    await walk({ page, request }, async (stop) => {
      expect.soft(await overflowing(page), stop).toEqual([]);
      expect.soft(await violations(page), `${stop}, ${themes[0]}`).toEqual([]);
      await page.emulateMedia({ colorScheme: themes.reverse()[0] });
      await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn))));
      expect.soft(await violations(page), `${stop}, ${themes[0]}`).toEqual([]);
    });
  });

/** Whether a control is what is drawn at both its top and its foot: in the window, and under nothing. */
const isInView = (control) =>
  control.evaluate((element) => {
    const { left, width, top, bottom } = element.getBoundingClientRect();
    return [top + 2, bottom - 2].every((y) => element.contains(document.elementFromPoint(left + width / 2, y)));
  });

test('by keyboard alone an entry is logged, deleted and brought back', async ({ page }) => {
  const focused = page.locator(':focus');
  const { keyboard } = page;
  async function tabTo(control, key = 'Tab') {
    await expect(control).toBeVisible();
    for (let presses = 0; presses < 60 && !(await control.and(focused).count()); presses++) {
      await keyboard.press(key);
      await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
    }
    await expect(control).toBeFocused();
    await expect(control).toHaveCSS('outline-style', 'solid');
    await expect.poll(() => isInView(control)).toBe(true);
  }
  async function activate(control, key = 'Tab') {
    await tabTo(control, key);
    await keyboard.press('Enter');
  }
  const type = (number) => page.getByRole('radio', { name: new RegExp(`^Type ${number},`) });

  await openApp(page, { now: '2027-01-06T12:00Z' });
  await test.step('a sheet takes the focus, keeps it, and gives it back on Escape', async () => {
    await activate(button(page, 'Log'));
    await expect(sheet(page).locator(':focus')).toHaveCount(1);
    await tabTo(button(page, 'Save'), 'Shift+Tab');
    await tabTo(button(page, 'Close'));
    await keyboard.press('Escape');
    await expect(button(page, 'Log')).toBeFocused();
  });

  await test.step('arrows move among the types, and Space chooses', async () => {
    await keyboard.press('Enter');
    await tabTo(type(1));
    await tabTo(type(4), 'ArrowRight');
    await keyboard.press('Space');
    await expect(type(4)).toBeChecked();
  });

  await test.step('the note and Save stay in view above an on-screen keyboard', async () => {
    await tabTo(page.getByLabel('Note'), 'Shift+Tab');
    for (const height of [560, 480, 400, 330]) await page.setViewportSize({ width: 320, height });
    await keyboard.type('after lunch');
    await expect.poll(() => isInView(button(page, 'Save'))).toBe(true);
    await expect.poll(() => isInView(page.getByLabel('Note'))).toBe(true);
    await page.setViewportSize({ width: 320, height: 640 });
    await activate(button(page, 'Save'));
    await expect(sheet(page)).toBeHidden();
  });

  await test.step('a screen takes the focus, and Back returns it', async () => {
    const day = button(page, /^6 January, type 4/);
    await activate(day, 'Shift+Tab');
    await expect(page.getByRole('main', { name: /6 January/ })).toBeFocused();
    await activate(button(page, /^Delete Type 4/));
    await activate(button(page, 'Undo'));
    await expect(page.getByText('after lunch')).toBeVisible();
    await activate(button(page, 'Back'), 'Shift+Tab');
    await expect(day).toBeFocused();
  });
});
