import which from 'which';

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome'].map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) throw new Error('No Chromium on PATH. Install one, or set CHROMIUM_PATH.');

export const launchOptions = { executablePath, args: ['--disable-quic'] };

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  // Precaching the whole app in every test would be slow; the offline tests allow it.
  serviceWorkers: 'block',
} as const;
