import type { Subscription } from '@gut-diary/core/premium/subscription';
import type { Trial } from '@gut-diary/core/premium/trial';
import { formatDate } from '@gut-diary/core/text/format';
import { dayOf } from '@gut-diary/core/time/day';
import { localMoment } from '@gut-diary/core/time/moment';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { seller } from '@/platform/seller';
import { useInsightsAccess, useSubscription } from '@/state/entitlement';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { usePurchase } from './usePurchase';
import { alwaysFree, isApple, pendingWords } from './words';

const dateOf = (at: number) => formatDate(dayOf(localMoment(at), 0));

function describe(subscription: Subscription): { title: string; text: string } {
  if (subscription.status === 'pending') return pendingWords();
  if (!('premiumUntil' in subscription))
    return subscription.status === 'lapsed'
      ? { title: t`Premium has ended`, text: t`Your diary is untouched, and logging is as free as ever.` }
      : {
          title: t({ message: 'Free', comment: 'The plan that costs nothing' }),
          text: t`Premium adds possible triggers, food tests, the doctor’s report and groups.`,
        };
  const { status, premiumUntil, periodEnd, renews } = subscription;
  if (status === 'grace')
    return {
      title: t`Premium, with a payment problem`,
      text: t`The renewal did not go through. Update your payment method by ${{ date: dateOf(premiumUntil) }} to keep it.`,
    };
  const title = seller === 'test' ? t`Premium, by test purchase` : t`Premium`;
  if (periodEnd === null)
    return {
      title,
      text: renews ? t`Renews every month.` : t`Ends with the month that is paid for, and will not renew.`,
    };
  const date = dateOf(periodEnd);
  return { title, text: renews ? t`Renews on ${date}.` : t`Ends on ${date}, and will not renew.` };
}

function describeTrial(trial: Trial): string {
  if (trial.status === 'running') return t`Runs until ${{ date: dateOf(trial.endsAt) }}. It never bills.`;
  return trial.status === 'unused'
    ? t`Seven days, once there are results to show. It never bills.`
    : t({ message: 'Used.', comment: 'The trial is over' });
}

export function SubscriptionScreen() {
  const subscription = useSubscription();
  const { isPremium, trial } = useInsightsAccess();
  const { problem, restore, manage } = usePurchase();
  if (!subscription) return null;
  const state = describe(subscription);
  return (
    <Screen
      title={t`Subscription`}
      footer={!isPremium && <Button large label={t`See Premium`} onPress={() => router.navigate('/paywall')} />}
    >
      <Card style={{ gap: space.xs }}>
        <Heading>{state.title}</Heading>
        <Text color="muted">{state.text}</Text>
      </Card>
      <List>
        {!isPremium && <Row title={t`Trial of Insights and food tests`} detail={describeTrial(trial)} />}
        <Row title={t`Restore purchases`} onPress={restore} />
        {seller === 'store' && (
          <Row
            title={t`Manage subscription`}
            detail={isApple ? t`Cancel or change payment in the App Store` : t`Cancel or change payment in Google Play`}
            onPress={manage}
          />
        )}
        {seller === 'test' && isPremium && <Row title={t`End test purchase`} onPress={manage} />}
      </List>
      {problem ? <Notice tone="danger" text={problem} /> : null}
      <Text variant="small" color="muted">
        {alwaysFree()}
      </Text>
    </Screen>
  );
}
