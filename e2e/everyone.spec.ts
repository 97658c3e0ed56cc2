import { expect, test } from '@playwright/test';
import { button, newDevice, openApp, sheet } from './support/app';
import { violations } from './support/axe';
import { expectSoundLayout, isInView, layoutFaults, settle } from './support/layout';
import { prepareText, setTextSize } from './support/textSize';
import { TOUR } from './support/tour';
import { GROUP_NAME } from './support/tour/groups';

const SMALL_PHONE = { viewport: { width: 320, height: 640 }, reducedMotion: 'reduce' } as const;
const TABLET = { width: 1180, height: 820 };

/** A screen's title keeps to two lines. The list of groups has the whole name. */
const INTENDED = `"${GROUP_NAME}" is cut off`;

test.use(SMALL_PHONE);
test.beforeEach(({ context }) => prepareText(context));
test.afterEach(({ browser, context }) =>
  Promise.all(browser.contexts().map((other) => other !== context && other.close())),
);

/** Leaves the page in the other theme, which saves changing back. */
async function check(page, stop) {
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const [theme, otherTheme] = isDark ? ['dark', 'light'] : ['light', 'dark'];
  await expectSoundLayout(page, `${stop}, 320 wide`, INTENDED);
  expect.soft(await violations(page), `${stop}, ${theme}`).toEqual([]);

  await setTextSize(page, 2);
  await expectSoundLayout(page, `${stop}, 200% text`, INTENDED);
  await setTextSize(page, 1);

  await Promise.all([page.setViewportSize(TABLET), page.emulateMedia({ colorScheme: otherTheme })]);
  await expectSoundLayout(page, `${stop}, tablet`, INTENDED);
  expect.soft(await violations(page, ['color-contrast']), `${stop}, ${otherTheme}`).toEqual([]);
  await page.setViewportSize(SMALL_PHONE.viewport);
  // A sheet that is still finding its height would move from under the next click.
  await settle(page);
}

for (const [leg, walk] of Object.entries(TOUR))
  test(`${leg}: axe passes in both themes, and all fits at 320 points, at 200% text and on a tablet`, async ({
    page,
    context,
    request,
    browser,
    baseURL,
  }) => {
    async function newPage() {
      const other = await newDevice(browser, baseURL, SMALL_PHONE);
      await prepareText(other.context());
      return other;
    }
    await walk({ page, context, request, newPage }, check);
  });

test('the checks notice each kind of fault that is planted', async ({ page }) => {
  await openApp(page, { now: '2027-01-06T12:00Z', path: '/settings' });
  await button(page, 'Terms').waitFor();
  await setTextSize(page, 2);
  await expect(page.getByText('Your foods')).toHaveCSS('font-size', '32px');
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('font-size', '39.2px');
  await expect(button(page, 'Your foods').locator('svg'), 'large text drops the icon').toHaveCount(1);

  const row = '[aria-label^="Sample diary"]';
  for (const [css, fault] of [
    [`${row} { height: 52px }`, 'overlaps'],
    [`${row} { height: 52px }`, 'spills out of its box'],
    [`${row} * { white-space: nowrap }`, 'is cut off'],
    [`${row} { width: 150px }`, 'breaks the word'],
    [`${row} { width: 400px }`, 'leaves the window'],
    ['[role=main] * { overflow-y: hidden }', 'is out of reach'],
    ['[role=main] * { overflow-y: hidden }', 'cannot be scrolled into view'],
    ['[role=tab] { height: 40px; overflow: hidden }', 'is under 44 points'],
  ]) {
    const style = await page.addStyleTag({ content: css.replace(/(;| })/g, ' !important$1') });
    expect((await layoutFaults(page)).join('\n'), css).toContain(fault);
    await style.evaluate((element) => element.remove());
  }

  await setTextSize(page, 1);
  await page.addStyleTag({ content: `${row} * { color: silver !important }` });
  await button(page, 'Your foods').evaluate((element) => (element.ariaLabel = 'Crisps'));
  expect((await violations(page, ['color-contrast'])).join()).toContain('color-contrast');
  expect((await violations(page)).join()).toContain('label-content-name-mismatch');
});

test('by keyboard alone an entry is logged, deleted and brought back', async ({ page }) => {
  const focused = page.locator(':focus');
  const note = page.getByRole('textbox', { name: 'Note' });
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
    await tabTo(note);
    for (const height of [560, 480, 400, 330]) await page.setViewportSize({ width: 320, height });
    await keyboard.type('after lunch');
    await expect.poll(() => isInView(button(page, 'Save'))).toBe(true);
    await expect.poll(() => isInView(note)).toBe(true);
    await page.setViewportSize({ width: 320, height: 640 });
    await activate(button(page, 'Save'));
    await expect(sheet(page)).toBeHidden();
  });

  await test.step('a screen takes the focus, and Back returns it', async () => {
    const day = button(page, /^6 January, type 4/);
    await activate(day, 'Shift+Tab');
    await expect(page.getByRole('main', { name: /6 January/ })).toBeFocused();
    await activate(button(page, 'Remove entries'));
    await activate(button(page, /^Delete Type 4/));
    await activate(button(page, 'Undo'));
    await expect(page.getByText('after lunch')).toBeVisible();
    await activate(button(page, 'Back'), 'Shift+Tab');
    await expect(day).toBeFocused();
  });
});

test('the keyboard goes round a screen without reaching the tabs behind it', async ({ page }) => {
  await openApp(page, { now: '2027-01-06T12:00Z' });
  await button(page, /^5 January/).click();
  await button(page.getByRole('main', { name: /5 January/ }), 'Log').focus();

  const reached = [];
  while (reached.at(-1) !== 'Back' && reached.length < 60) {
    await page.keyboard.press('Tab');
    reached.push(await page.evaluate(() => document.activeElement.ariaLabel));
  }
  expect(reached.filter(Boolean)).toEqual(['Back']);
});
