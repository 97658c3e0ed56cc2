import type { Subscription } from '@gut-diary/core/premium/subscription';
import type { Trial } from '@gut-diary/core/premium/trial';
import { dayOf } from '@gut-diary/core/time/day';
import { localMoment } from '@gut-diary/core/time/moment';
import { router } from 'expo-router';
import { seller } from '@/platform/seller';
import { useInsightsAccess, useSubscription } from '@/state/entitlement';
import { formatDate } from '@/text/format';
import { premiumText } from '@/text/premium';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { usePurchase } from './usePurchase';

const text = premiumText.settings;
const dateOf = (at: number) => formatDate(dayOf(localMoment(at), 0));

function describe(subscription: Subscription): { title: string; text: string } {
  if (subscription.status === 'pending') return premiumText.pending;
  if (!('premiumUntil' in subscription)) return subscription.status === 'lapsed' ? text.lapsed : text.free;
  const { status, premiumUntil, periodEnd, renews } = subscription;
  if (status === 'grace') return { title: text.grace, text: text.graceUntil(dateOf(premiumUntil)) };
  const title = seller === 'test' ? premiumText.test.active : text.active;
  if (periodEnd === null) return { title, text: renews ? text.renews : text.ends };
  return { title, text: (renews ? text.renewsOn : text.endsOn)(dateOf(periodEnd)) };
}

function describeTrial(trial: Trial): string {
  if (trial.status === 'running') return text.trialUntil(dateOf(trial.endsAt));
  return trial.status === 'unused' ? text.trialUnused : text.trialOver;
}

export function SubscriptionScreen() {
  const subscription = useSubscription();
  const { isPremium, trial } = useInsightsAccess();
  const { problem, restore, manage } = usePurchase();
  if (!subscription) return null;
  const state = describe(subscription);
  return (
    <Screen
      title={text.title}
      footer={!isPremium && <Button large label={text.seePremium} onPress={() => router.navigate('/paywall')} />}
    >
      <Card style={{ gap: space.xs }}>
        <Heading>{state.title}</Heading>
        <Text color="muted">{state.text}</Text>
      </Card>
      <List>
        {!isPremium && <Row title={text.trial} detail={describeTrial(trial)} />}
        <Row title={premiumText.restorePurchases} onPress={restore} />
        {seller === 'store' && <Row title={text.manage} detail={text.manageDetail} onPress={manage} />}
        {seller === 'test' && isPremium && <Row title={premiumText.test.end} onPress={manage} />}
      </List>
      {problem ? <Notice tone="danger" text={problem} /> : null}
      <Text variant="small" color="muted">
        {premiumText.alwaysFree}
      </Text>
    </Screen>
  );
}
