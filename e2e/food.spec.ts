import { expect, test } from '@playwright/test';
import { button, goBack, logStool, openApp, openSample, openSetting, openTab, sheet } from './support/app';
import { settle } from './support/layout';

const NOW = '2027-01-06T09:00:00Z';
const topSheet = (page) => page.locator('[aria-modal]').last();

async function closeSheet(page) {
  await button(page, 'Done').click();
  await expect(sheet(page)).toBeHidden();
}

test('a long press logs nothing', async ({ page }) => {
  await openApp(page, { now: NOW });
  await button(page, 'Food').click();
  const gluten = button(sheet(page), /^Gluten,/);
  await gluten.waitFor();
  await settle(page);
  await gluten.hover();
  await page.mouse.down();
  await button(topSheet(page), 'Decrease digestion hours').waitFor();
  await page.mouse.up();

  await button(topSheet(page), 'Close').click();
  await expect(sheet(page)).toHaveCount(1);
  await expect(gluten).not.toHaveAccessibleName(/Recorded/);
});

test('a chip can be added, timed by a long press, renamed, moved and deleted without losing its history', async ({
  page,
}) => {
  await openApp(page, { now: NOW });
  await button(page, 'Food').click();
  await button(page, 'New food').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('COFFEE');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Another food has that name.');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Eggs');
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();

  // The sheet grows for the new chip, and would move it from under the press.
  const [eggs, done] = [button(page, /^Eggs/), button(page, 'Done')];
  await expect
    .poll(async () => {
      const [tile, footer] = await Promise.all([eggs.boundingBox(), done.boundingBox()]);
      return footer.y - tile.y - tile.height;
    })
    .toBeGreaterThan(12);
  await eggs.click({ delay: 900 });
  await button(topSheet(page), 'Decrease digestion hours').click();
  await button(page, 'Save').click();
  await button(page, 'Eggs, Active for 11 hours').click();
  await closeSheet(page);
  await expect(button(page, 'Eggs, 11 h left')).toBeVisible();

  await openSetting(page, 'Your foods');
  await button(page, 'Move Eggs up').click();
  await expect(button(page, /^Edit/).last()).toHaveAccessibleName('Edit sugar');
  await button(page, 'Edit Eggs').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Omelette');
  await button(page, 'Save').click();
  await button(page, 'Edit Omelette').click();
  await button(page, /^Delete food/).click();
  await expect(button(page, 'Edit Omelette')).toBeHidden();

  await page.goto('/day/2027-01-06');
  await expect(button(page, /^Edit Omelette/)).toBeVisible();
});

test('foods are repeated as a combination, and stopped without touching earlier entries', async ({ page }) => {
  await openApp(page, { now: NOW });
  await button(page, 'Food').click();
  await page.getByRole('radio', { name: '1 h ago' }).click();
  await button(sheet(page), /^Lactose,/).click();
  await button(sheet(page), /^Coffee,/).click();
  await closeSheet(page);
  await expect(button(page, 'Coffee, 5 h left')).toBeVisible();
  await logStool(page, 5);

  await page.clock.setFixedTime(new Date('2027-01-06T10:00:00Z'));
  await button(page, 'Food').click();
  await page.getByRole('checkbox', { name: 'Lactose + coffee' }).click();
  await closeSheet(page);
  await button(page, 'Coffee, 6 h left').click();
  await button(page, 'Stop').click();
  await expect(button(page, /^Coffee,/)).toBeHidden();

  await button(page, /^6 January/).click();
  await expect(button(page, /^Edit Type 5.*After (lactose, coffee|coffee, lactose)/)).toBeVisible();

  await test.step('next day, one tap repeats it all, but for the coffee that was just tapped', async () => {
    await openApp(page, { now: '2027-01-07T12:00:00Z', path: '/day/2027-01-07' });
    await button(page, 'Food').click();
    const same = button(page, /^Same as yesterday, 0?8:00 lactose \+ coffee · 10:00 lactose \+ coffee$/);
    await expect(same).toBeVisible();
    await button(sheet(page), /^Coffee,/).click();
    await same.dblclick();
    await expect(button(page, /^Recorded.* 0?8:00 lactose \+ coffee · 10:00 lactose$/)).toBeVisible();
    await closeSheet(page);
    await expect(button(page, /^Edit Lactose/)).toHaveText([/~0?8:00/, /~10:00/]);
    await expect(button(page, /^Edit Coffee/)).toHaveText([/~0?8:00/, /12:00/]);
  });
});

test('the week and the day start where Settings says', async ({ page }) => {
  await openApp(page, { now: '2027-01-06T00:30:00Z' });
  await logStool(page, 3);
  await openSetting(page, 'Day starts at');
  await button(page, /^Increase/).click({ clickCount: 4 });
  await closeSheet(page);
  await expect(button(page, 'Day starts at, 4:00')).toBeVisible();
  await button(page, 'Week starts on, Monday').click();
  await page.getByRole('radio', { name: 'Sunday' }).click();
  await closeSheet(page);

  await openTab(page, 'Diary');
  await expect(button(page, '5 January, type 3, 1 stool, today')).toBeVisible();
  const left = async (name) => (await button(page, name).boundingBox()).x;
  expect(await left(/^3 January/)).toBeLessThan(await left(/^4 January/));
});

test('the sample diary fills the month and leaves the real one as it was', async ({ page }) => {
  await openApp(page, { now: '2027-01-26T16:00:00Z' });
  await button(page, 'Previous month').click();
  await logStool(page, 1);
  await expect(button(page, /^26 January, type 1/)).toBeVisible();
  await button(page, 'Previous month').click();
  await openSample(page);
  await expect.poll(() => button(page, /January, type/).count()).toBeGreaterThan(15);
  await logStool(page, 7);
  await openSetting(page, 'Export CSV');
  await expect(page.getByRole('heading', { name: 'This is the sample diary' })).toBeVisible();
  await goBack(page);
  await openTab(page, 'Diary');
  await button(page, 'Leave sample').click();
  await expect(button(page, /January, type/)).toHaveCount(1);
  await expect(button(page, /January, type/)).toHaveAccessibleName('26 January, type 1, 1 stool, today');

  await test.step('a sample that was forgotten is left, with the sheet that was open in it', async () => {
    const setVisibility = (value) =>
      page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      }, value);
    await openSample(page);
    await expect.poll(() => button(page, /January, type/).count()).toBeGreaterThan(15);
    await button(page, /January, type/)
      .first()
      .click();
    await button(page, /^Edit Type/)
      .first()
      .click();
    await setVisibility('hidden');
    await page.clock.setFixedTime(new Date('2027-01-26T17:00:00Z'));
    await setVisibility('visible');
    await expect(sheet(page)).toBeHidden();
    await expect(button(page, /January, type/)).toHaveCount(1);
    await expect(button(page, /January, type/)).toHaveAccessibleName('26 January, type 1, 1 stool, today');
  });

  await test.step('a double tap opens a day once', async () => {
    await button(page, /January, type/).evaluate((tile: HTMLElement) => [tile.click(), tile.click()]);
    await expect(page).toHaveURL('/day/2027-01-26');
    await goBack(page);
    await expect(page.getByRole('tab', { name: 'Diary' })).toBeVisible();
  });
});
