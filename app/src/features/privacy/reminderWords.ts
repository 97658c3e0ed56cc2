import { t } from '@lingui/core/macro';

/** All that the notification says. It may show on a locked screen, so it says nothing of health. */
export const reminderWords = () => ({ title: t`Daily reminder`, body: t`A moment for your notes, if you like.` });
