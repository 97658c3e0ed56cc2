import { t } from '@lingui/core/macro';
import { LegalScreen } from './LegalScreen';

export const TermsScreen = () => (
  <LegalScreen
    title={t({ message: 'Terms', comment: 'Terms of use' })}
    summary={t`Gut Diary helps you keep a record and notice patterns. It is not a medical device, and does not diagnose, treat, cure or prevent any medical condition.`}
    sections={[
      {
        heading: t`Your health`,
        paragraphs: [
          t`Possible triggers, food tests and warnings come only from what you log, and can be wrong. The lack of a warning does not mean that all is well.`,
          t`Talk to a doctor or dietitian before changing your diet or treatment. If you feel very unwell, get medical help at once.`,
        ],
      },
      {
        heading: t`Your diary`,
        paragraphs: [
          t`Your diary is yours. We hold no copy of it or of your recovery code, so we cannot bring either back. Use sync or a backup file, and keep the code somewhere safe.`,
        ],
      },
      {
        heading: t`Subscription`,
        paragraphs: [
          t`Logging, the calendar, statistics, warnings, sync, backup and CSV export are free. Insights, food tests, the doctor’s report and groups need a subscription.`,
          t`It is billed monthly by Apple or Google at the price shown before you buy, and renews until you cancel it in your store account, at least 24 hours before the month ends. Refunds follow the store’s rules. Deleting the app or your data does not cancel it, and your diary stays when it ends.`,
          t`The 7-day trial of Insights and food tests is free, once for each installation. It never bills, and ends by itself.`,
        ],
      },
      {
        heading: t`Groups`,
        paragraphs: [
          t`The group rules, which you accept before your first post, are part of these terms. Abuse, harassment, hate, sexual content, spam and anything illegal are not tolerated.`,
          t`You can report a post and block a member. A group’s owner can remove posts and members, and we can remove posts and ban members who break these rules.`,
          t`Your posts remain yours, and you allow us to store them and show them to the group. Other members’ posts are not medical advice. The ranking’s figures are jokes.`,
        ],
      },
      {
        heading: t`Our responsibility`,
        paragraphs: [
          t`We take care over the app, but cannot promise that it is free of faults or that groups will always be available. Nothing here limits the rights that the law gives you as a consumer.`,
        ],
      },
    ]}
  />
);
