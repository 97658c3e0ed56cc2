import { defineConfig } from '@lingui/cli';
import { formatter } from '@lingui/format-po';

export default defineConfig({
  // English is in the source, so it has no catalogue.
  sourceLocale: 'en',
  locales: ['de', 'es'],
  catalogs: [{ path: '<rootDir>/core/locales/{locale}', include: ['<rootDir>/core/src', '<rootDir>/app/src'] }],
  format: formatter({ lineNumbers: false, printPlaceholdersInComments: false }),
  runtimeConfigModule: { i18n: ['@gut-diary/core/text/i18n', 'i18n'] },
});
