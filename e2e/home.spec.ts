import { expect, test } from '@playwright/test';
import { button, goBack, logStool, openApp, openSetting, openTab, saveSheet, sheet } from './support/app';

const radio = (scope, name) => scope.getByRole('radio', { name, exact: true });
const screen = (page, name) => page.getByRole('main', { name });
const at = (page, time) => page.clock.setFixedTime(new Date(`2027-01-${time}Z`));
const colourOf = (tile) => tile.evaluate((element) => getComputedStyle(element).backgroundColor);

test('first week: a meal and the bloating after it show on Home, the month and the day, and can be found', async ({
  page,
}) => {
  await openApp(page, { now: '2027-01-05T19:00Z' });
  await button(page, 'Log').click();
  await expect(sheet(page).getByText(/^FODMAPs are/)).toBeVisible();
  await radio(page, /^Type 4,/).click();
  await saveSheet(page);

  await at(page, '05T19:30');
  await button(page, 'Add what you ate').click();
  await sheet(page).getByRole('textbox').fill('Crêpes with onion');
  await saveSheet(page);
  await at(page, '05T21:30');
  await button(page, 'Symptom').click();
  await sheet(page)
    .getByLabel(/^Bloating/)
    .click();
  await sheet(page)
    .getByLabel(/^Severe/)
    .first()
    .click();
  await expect(button(page, /^1 stool today, Bloating 8 of 10/)).toBeVisible();

  await test.step('the month can be coloured by symptoms, and stays so', async () => {
    const tile = button(page, /^5 January, type 4, 1 stool, bloating 8 of 10/);
    expect(await colourOf(tile)).toBe('rgb(114, 191, 155)');
    await radio(page, 'Symptoms').click();
    await expect.poll(() => colourOf(tile)).toBe('rgb(85, 31, 107)');
    await page.reload();
    await expect.poll(() => colourOf(tile)).toBe('rgb(85, 31, 107)');
  });

  await test.step('what came before describes, and takes the sleep that was missing', async () => {
    await button(page, 'What came before').click();
    const before = screen(page, 'What came before');
    await expect(before).toContainText(/not a cause.*Crêpes with onion19:302 h before/);
    await button(page, 'Sleep, Not logged').click();
    await radio(sheet(page), /poor/i).click();
    await saveSheet(page);
    await expect(before).toContainText('Slept poorly');
    await goBack(page);
    await expect(button(page, 'Checked in')).toBeVisible();
  });

  await openApp(page, { now: '2027-01-08T09:00Z' });
  await button(page, 'Search').click();
  await page.getByRole('textbox').fill('crepes garlic');
  await expect(page.getByRole('heading', { name: 'Nothing found' })).toBeVisible();
  await page.getByRole('textbox').fill('ONION crepes');
  await button(page, /^Crêpes with onion, 19:30/).click();
  await expect(button(screen(page, 'Tuesday 5 January'), /^Edit /)).toHaveText([
    /^Type 4/,
    /^Crêpes with onion.*FODMAPs/,
    /^Bloating21:30Severe, 8 of 102 h later$/,
  ]);
  await expect(button(page, /^What came before/)).toHaveCount(1);
});

test('symptom: a bloody, urgent stool takes three taps, from the first one of a flare', async ({ page }) => {
  await openApp(page, { now: '2027-01-06T08:00Z' });
  await logStool(page, 4);
  await openSetting(page, 'About me');
  await page.getByRole('checkbox', { name: 'Ulcerative colitis' }).click();
  await goBack(page);
  await openTab(page, 'Diary');

  await at(page, '06T09:00');
  await button(page, 'Log').click();
  await radio(page, /^Type 7,/).click();
  await button(page, 'Save with blood and urgency').click();
  await expect(sheet(page)).toBeHidden();

  await at(page, '06T10:00');
  await button(page, 'Log').click();
  await button(page, 'Same as last, Type 7 · Blood (seen) · Urgency').click();
  await saveSheet(page);

  await button(page, /^6 January, type 7, 3 stools, blood/).click();
  await expect(button(page, /^Edit Type/)).toHaveText([
    /^Type 4.*8:00$/,
    /^Type 7.*9:00Blood \(seen\) · Urgency$/,
    /^Type 7.*10:00Blood \(seen\) · Urgency$/,
  ]);
});
