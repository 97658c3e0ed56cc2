import { expect } from '@playwright/test';
import { button, goBack } from './app';

export const paywall = (page) => page.getByRole('main', { name: 'Gut Diary Premium' });

/** Makes the test purchase, which lasts 31 days: on the paywall if one is showing, else after a reload, ending on Home. */
export async function buyPremium(page) {
  if (!(await paywall(page).isVisible())) await page.goto('/paywall');
  await button(paywall(page), 'Test purchase (no charge)').click();
  await expect(paywall(page)).toBeHidden();
}

/** Lets the subscription lapse, ending on Home after a reload. */
export async function endPremium(page) {
  await page.goto('/settings/subscription');
  await button(page, 'End test purchase').click();
  await expect(page.getByRole('heading', { name: 'Premium has ended' })).toBeVisible();
  await goBack(page);
}
