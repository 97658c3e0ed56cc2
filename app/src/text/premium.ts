import type { Outcome } from '@gut-diary/core/premium/provider';

const isApple = process.env.EXPO_OS === 'ios';
const store = isApple ? 'the App Store' : 'Google Play';
const account = isApple ? 'Apple Account' : 'Google Play account';

export const premiumText = {
  title: 'Gut Diary Premium',
  lead: {
    any: 'Get more from what you log',
    report: 'Reports are part of Premium',
    groups: 'Groups are part of Premium',
    insights: 'Insights are part of Premium',
    foodTests: 'Food tests are part of Premium',
  },
  benefits: {
    insights: { title: 'Possible triggers', detail: 'Your foods, ranked by the evidence' },
    foodTests: { title: 'Food tests', detail: 'Days with and without a food, compared' },
    report: { title: 'A report for your doctor', detail: 'A PDF with what matters on page one' },
    groups: { title: 'Support groups', detail: 'Private, and under a nickname' },
  },
  alwaysFree:
    'Logging, the calendar, statistics, warnings, sync, backups and CSV export are always free. If Premium ends, all your data stays.',
  seeSample: 'Try it in the sample diary',
  sampleFailed: 'The sample diary could not be opened.',
  price: (price: string) => `${price} a month`,
  subscribe: 'Subscribe',
  renewal: `Billed to your ${account}. Renews monthly until you cancel in ${store}, at least 24 hours before the month ends.`,
  noPrice: `The price could not be fetched from ${store}. Check your connection.`,
  test: {
    buy: 'Test purchase (no charge)',
    terms: 'There is no app store here. A test purchase takes no money, opens Premium for a month and does not renew.',
    active: 'Premium, by test purchase',
    end: 'End test purchase',
  },
  restore: 'Restore',
  restorePurchases: 'Restore purchases',
  terms: 'Terms',
  privacy: 'Privacy policy',
  subscribed: 'Premium is on',
  outcome: {
    nothingFound: 'No subscription was found to restore.',
    unreachable: `Could not reach ${store}. Check your connection, then try again.`,
    notAllowed: `Purchases are not available on this device. Check that you are signed in to ${store}.`,
    failed: 'That did not go through. Try again, or use Restore if you have already paid.',
  } satisfies Partial<Record<Outcome, string>>,
  pending: {
    title: 'Waiting for payment',
    text: `Premium starts by itself once ${store} confirms the purchase.`,
  },
  settings: {
    title: 'Subscription',
    free: { title: 'Free', text: 'Premium adds possible triggers, food tests, the doctor’s report and groups.' },
    lapsed: { title: 'Premium has ended', text: 'Your diary is untouched, and logging is as free as ever.' },
    active: 'Premium',
    renewsOn: (date: string) => `Renews on ${date}.`,
    renews: 'Renews every month.',
    endsOn: (date: string) => `Ends on ${date}, and will not renew.`,
    ends: 'Ends with the month that is paid for, and will not renew.',
    grace: 'Premium, with a payment problem',
    graceUntil: (date: string) => `The renewal did not go through. Update your payment method by ${date} to keep it.`,
    trial: 'Trial of Insights and food tests',
    trialUnused: 'Seven days, once there are results to show. It never bills.',
    trialUntil: (date: string) => `Runs until ${date}. It never bills.`,
    trialOver: 'Used.',
    seePremium: 'See Premium',
    manage: 'Manage subscription',
    manageDetail: `Cancel or change payment in ${store}`,
  },
};
