import { expect } from '@playwright/test';
import { button, goBack, openSetting, sheet } from '../app';

export const NOW = '2027-01-20T12:00Z';

export const radio = (scope, name) => scope.getByRole('radio', { name, exact: true });
export const heading = (page, name) => page.getByRole('heading', { name }).first();
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

/** Moves through the app, and calls `check(page, name)` at each stop, once what it is there to see has been drawn. */
export function guide(page, check) {
  async function stop(name, sight) {
    await sight.waitFor();
    await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
    await check(page, name);
  }
  const press = (words, scope = page) =>
    button(scope, typeof words === 'string' ? new RegExp(`^${words}`) : words).click();
  const back = () => goBack(page);
  async function close() {
    await page.keyboard.press('Escape');
    await expect(sheet(page)).toBeHidden();
  }
  /** Opens a sheet, stops there, and closes it. */
  async function peek(opener, name, sight = sheet(page).getByRole('heading').first()) {
    await press(opener);
    await stop(name, sight);
    await close();
  }
  /** Opens a row of Settings, stops once `words` are there, does `more`, and comes back. */
  async function setting(row, words, more = async () => {}) {
    await openSetting(page, row);
    await stop(row, shown(page, words));
    await more();
    await back();
  }
  return { stop, press, back, close, peek, setting };
}
