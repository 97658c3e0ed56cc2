import { t } from '@lingui/core/macro';

export const isApple = process.env.EXPO_OS === 'ios';

export const alwaysFree = () =>
  t`Logging, the calendar, statistics, warnings, sync, backups and CSV export are always free. If Premium ends, all your data stays.`;

export const pendingWords = () => ({
  title: t`Waiting for payment`,
  text: isApple
    ? t`Premium starts by itself once the App Store confirms the purchase.`
    : t`Premium starts by itself once Google Play confirms the purchase.`,
});
