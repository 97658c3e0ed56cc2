import { expect } from '@playwright/test';
import { button, goBack, openSetting, openTab } from './app';

/** On the Import screen. Takes paths, or `{ name, mimeType, buffer }`. */
export async function chooseFiles(page, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose (other )?files$/).click();
  await (await chooser).setFiles(files);
}

export const csvFile = (text, name = 'diary.csv') => ({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });

export async function confirmImport(page) {
  await button(page.getByRole('main', { name: 'Import' }), /^Import( [\d,]+ entr|$)/).click({ timeout: 60_000 });
  await expect(page.getByRole('heading', { name: /^([\d,]+ entr(y|ies) added|Imported)$/ })).toBeVisible({
    timeout: 60_000,
  });
}

/** Loads a diary in our own CSV through the screens, from any tab, and ends on Home. */
export async function importCsv(page, text) {
  await openSetting(page, 'Import');
  await chooseFiles(page, csvFile(text));
  await confirmImport(page);
  await goBack(page);
  await openTab(page, 'Diary');
  // This move goes back through the browser's history, which would abort a page load begun meanwhile.
  await expect(page).toHaveURL('/');
}
