import { expect, test } from '@playwright/test';
import { button, logStool, openApp, saveSheet, sheet } from './support/app';

const words = (page) => page.getByLabel('What did you have?');
const box = (page, name) => sheet(page).getByRole('checkbox', { name, exact: true });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const setClock = (page, time) => page.clock.setFixedTime(new Date(`2027-01-${time}:00Z`));

async function type(page, text) {
  await button(page, 'Food').click();
  await words(page).fill(text);
}

async function discard(page) {
  await button(sheet(page), 'Close').click();
  await button(page, 'Discard').click();
  await expect(sheet(page)).toBeHidden();
}

test('meal: typed once, it switches on its foods, and is logged again in two taps at its hour', async ({ page }) => {
  await openApp(page, { now: '2027-01-06T08:00:00Z' });
  await type(page, 'Toast and a cappucc');
  await button(page.getByRole('group', { name: 'Suggestions' }), 'cappuccino').click();
  await expect(sheet(page).getByText('Counts as gluten, lactose, coffee.')).toBeVisible();
  await saveSheet(page);
  await expect(button(page, /^Coffee, 6 h left/)).toBeVisible();
  await logStool(page, 4);

  await setClock(page, '06T19:00');
  await type(page, 'Zorble 寿司 🍣');
  await radio(page, 'Large meal').click();
  await box(page, 'Favourite').click();
  await expect(box(page, 'Favourite')).toBeChecked();
  await words(page).press('Enter');
  await expect(sheet(page)).toBeHidden();

  await test.step('launch shows the active foods without the catalogue', async () => {
    const scripts = [];
    page.on('request', (request) => scripts.push(request.url()));
    // A reload this soon after Save can come before the meal's reading is kept.
    await expect(async () => {
      scripts.length = 0;
      await openApp(page, { now: '2027-01-07T07:30:00Z' });
      await expect(button(page, /^Gluten, 30 min left/)).toBeVisible();
      await page.waitForLoadState('networkidle');
      expect(scripts.filter((url) => url.includes('knowledge'))).toEqual([]);
    }).toPass({ timeout: 45_000 });
  });

  await button(page, 'Food').click();
  const meals = page.getByRole('group', { name: 'Your meals' }).getByRole('checkbox');
  await expect(meals).toHaveText(['Toast and a cappuccino', 'Zorble 寿司 🍣★']);
  await meals.first().click();
  await expect(meals.first()).toBeChecked();
  await words(page).fill('zor');
  await expect(page.getByRole('group', { name: 'Suggestions' }).getByRole('button').first()).toHaveText(/^Zorble/);
  await words(page).fill('');
  await button(page, 'Done').click();
  await expect(button(page, /^Coffee, 6 h left/)).toBeVisible();

  await page.goto('/day/2027-01-06');
  await expect(button(page, /^Edit Type 4.*gluten, lactose, coffee/)).toBeVisible();
  await button(page, /^Edit Zorble 寿司 🍣/).click();
  await expect(radio(page, 'Large meal')).toBeChecked();
  await words(page).fill('x'.repeat(5000));
  await button(page, 'Save').click();
  await expect(sheet(page).getByRole('alert')).toHaveText('A meal can have 1,000 characters. This one has 5,000.');
  await words(page).fill('Sushi');
  await saveSheet(page);
  await button(page, /^Edit Sushi/).click();
  await button(sheet(page), 'Delete').click();
  await expect(button(page, /^Edit Sushi/)).toBeHidden();
  await button(page, 'Undo').click();
  await expect(button(page, /^Edit Sushi/)).toBeVisible();
});

test('meal: a correction is remembered for its dish, and for past meals only if wished', async ({ page }) => {
  await openApp(page, { now: '2027-01-06T12:00:00Z', path: '/day/2027-01-06' });
  await type(page, 'Vegetable soup');
  await saveSheet(page);

  await setClock(page, '06T13:00');
  await type(page, 'vegetable soup again');
  await box(page, 'Onion, usually').click();
  await button(page, 'Add an ingredient').click();
  await page.getByLabel('Ingredient to add').fill('lenti');
  await button(page, 'Add lentils').click();

  await test.step('the draft outlives a reload', async () => {
    await expect(box(page, 'Lentils')).toBeChecked();
    await page.waitForTimeout(500);
    await page.reload();
    await expect(box(page, 'Onion')).not.toBeChecked();
    await saveSheet(page);
  });

  await button(page, /^Edit Vegetable soup/).click();
  await expect(box(page, 'Onion, usually')).toBeChecked();
  await expect(box(page, 'Lentils')).toBeHidden();
  await button(sheet(page), 'Close').click();
  await expect(sheet(page)).toBeHidden();

  await setClock(page, '06T14:00');
  await type(page, 'vegetable soup');
  await expect(box(page, 'Onion')).not.toBeChecked();
  await box(page, 'Lentils').click();
  await discard(page);

  await type(page, 'a bowl of vegetable soup');
  await expect(box(page, 'Lentils')).toBeChecked();
  await box(page, /^Carrot/).click();
  await radio(page, 'Past meals too').click();
  await saveSheet(page);
  await button(page, /^Edit Vegetable soup/).click();
  await expect(box(page, /^Carrot/)).not.toBeChecked();
  await expect(box(page, 'Onion, usually')).toBeChecked();
});
