import { t } from '@lingui/core/macro';
import { LegalScreen } from './LegalScreen';

/** The only copy. It describes the code: change it with anything that stores or sends something new. */
export const PrivacyPolicyScreen = () => (
  <LegalScreen
    title={t`Privacy policy`}
    summary={t`Your diary stays on your device, and we cannot read it. There is no sign-up, no advertising and no analytics. Nothing is sent anywhere until you use sync or groups, or look at the subscription.`}
    sections={[
      {
        heading: t`Your diary`,
        paragraphs: [
          t`Entries, foods, medicines, measurements, notes and settings are stored on your device. Statistics, warnings, possible triggers and reports are worked out there too.`,
          t`On a phone the diary is protected by the phone’s own encryption, and left out of its cloud backups. Without sync or a backup file, losing the phone means losing the diary. Android can copy it directly to a new phone when you set one up.`,
          t`In a browser the diary lies in that browser’s storage, and clearing the site’s data erases it. The site that serves the app sees your internet address and the pages that you load, as any site does.`,
        ],
      },
      {
        heading: t`Quick logging, lock and reminder`,
        paragraphs: [
          t`Controls, tiles, widgets and the watch show nothing from your diary. Each keeps a new entry on the device until the app takes it in. What you say to Siri is handled under Apple’s privacy policy.`,
          t`Your phone checks your face, fingerprint or passcode, and tells the app only whether it matched. The reminder is scheduled on your phone, and says nothing about your health.`,
        ],
      },
      {
        heading: t`Sync and backup`,
        paragraphs: [
          t`If you turn on sync, your diary is encrypted on your device and stored in your own iCloud, Google Drive or WebDAV account. It never passes through our server. The provider sees how many files there are, their sizes, and when they arrive, which is often just after you log. It cannot see what they say.`,
          t`The key stays on your devices and in your recovery code. On an iPhone it can also travel in your iCloud Keychain. We never have it, so we cannot recover it for you. A backup file is encrypted too.`,
        ],
      },
      {
        heading: t`Files that you share`,
        paragraphs: [
          t`A doctor’s report and a CSV export are not encrypted. They go only where you send them. A file that you import is read on your device.`,
        ],
      },
      {
        heading: t`Groups`,
        paragraphs: [
          t`When you first use groups, our server gives your device a random member number. It stores that number, the date on which your subscription runs out, your groups and their names, your nickname, your posts, and whom you block or report.`,
          t`It holds figures from your diary only when you choose to send them: a month summary that you attach to a post, and two counts for each finished month if you join a group’s ranking. It never receives an entry. Leaving the ranking erases your counts.`,
          t`Members of a group see your nickname and what you share there. Posts are not encrypted end to end: the people who run the server can read them, and review those that are reported. A report keeps a copy of the post until it is dealt with.`,
          t`The server sees your internet address. To limit abuse it keeps a scrambled form of it for about an hour. We use all this only to run groups, and never sell it. What you erase can remain in the server’s backups until those are replaced.`,
        ],
      },
      {
        heading: t`Subscription`,
        paragraphs: [
          t`Apple or Google takes the payment, under its own privacy policy. The app asks the store for the price when it shows you the offer, and after a purchase whether it is still active. We never see your payment details, and the store gets nothing from your diary.`,
        ],
      },
      {
        heading: t`Your choices`,
        paragraphs: [
          t`Export CSV gives you your entries at any time, free. Leaving a group erases your posts and counts in it. Leave all groups also erases your member number, and needs no subscription. If someone has reported you, the report keeps your nickname and the reported post until we have reviewed it.`,
          t`Delete all erases the diary on this device and leaves all groups. While sync is on, it also erases the copy in your cloud and empties your other devices when they next sync. It cannot reach files that you saved or sent, or old versions that your cloud keeps, and it does not cancel a subscription. The dates of your trial and subscription, and whether the lock is on, stay on the device.`,
          t`You can ask us what the groups server holds about you, or to correct or erase it. You can also complain to your data protection authority.`,
        ],
      },
    ]}
  />
);
