import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Users from 'lucide-react-native/icons/users';
import { showErrorToast } from '@/platform/toast';
import { openSample } from '@/state/diary';
import { useSubscription } from '@/state/entitlement';
import { Button } from '@/ui/Button';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Inline, Stack } from '@/ui/Stack';
import { Loading } from '@/ui/States';
import { Heading, Text } from '@/ui/Text';
import { PremiumPicture } from './PremiumPicture';
import { usePrice, usePurchase } from './usePurchase';
import { alwaysFree, isApple, pendingWords } from './words';

const ICONS = {
  insights: Lightbulb,
  foodTests: FlaskConical,
  treatments: TrendingDown,
  report: FileText,
  groups: Users,
};
const FEATURES = Object.keys(ICONS) as (keyof typeof ICONS)[];

const featureWords = () => ({
  insights: {
    lead: t`Insights are part of Premium`,
    title: t`Possible triggers`,
    detail: t`Your foods, ranked by the evidence`,
  },
  foodTests: {
    lead: t`Food tests are part of Premium`,
    title: t`Food tests`,
    detail: t`Days with and without a food, compared`,
  },
  treatments: {
    lead: t`“Did it help?” is part of Premium`,
    title: t`Did it help?`,
    detail: t`Before and after a medicine or a diet`,
  },
  report: {
    lead: t`Reports are part of Premium`,
    title: t`A report for your doctor`,
    detail: t`A PDF with what matters on page one`,
  },
  groups: { lead: t`Groups are part of Premium`, title: t`Support groups`, detail: t`Private, and under a nickname` },
});

const renewalTerms = () =>
  isApple
    ? t`Billed to your Apple Account. Renews monthly until you cancel in the App Store, at least 24 hours before the month ends.`
    : t`Billed to your Google Play account. Renews monthly until you cancel in Google Play, at least 24 hours before the month ends.`;

interface Props {
  /** What the user was reaching for: a key of `ICONS`. */
  feature?: string;
  tab?: boolean;
  /** Called once the sample diary is open, where that does not itself take the paywall away. */
  onSample?: () => void;
}

export function Paywall({ feature: wanted, tab, onSample }: Props) {
  const feature = FEATURES.find((name) => name === wanted);
  const { problem, purchase, restore } = usePurchase();
  const { price, failed, retry } = usePrice();
  const isPending = useSubscription()?.status === 'pending';
  const words = featureWords();
  const benefits = [...FEATURES].sort((a, b) => Number(b === feature) - Number(a === feature));

  const offer = failed ? (
    <>
      <Notice
        tone="caution"
        text={
          isApple
            ? t`The price could not be fetched from the App Store. Check your connection.`
            : t`The price could not be fetched from Google Play. Check your connection.`
        }
      />
      <Button large kind="secondary" label={t`Try again`} onPress={retry} />
    </>
  ) : price === undefined ? (
    <Loading />
  ) : (
    <>
      {price ? (
        <Text variant="figure" center>
          {t`${price} a month`}
        </Text>
      ) : null}
      <Button large label={price ? t`Subscribe` : t`Test purchase (no charge)`} onPress={purchase} />
      <Text variant="caption" color="muted" center>
        {price
          ? renewalTerms()
          : t`There is no app store here. A test purchase takes no money, opens Premium for a month and does not renew.`}
      </Text>
    </>
  );

  return (
    <Screen
      title={t`Gut Diary Premium`}
      tab={tab}
      footer={
        <>
          {problem ? <Notice tone="danger" text={problem} /> : null}
          {offer}
        </>
      }
    >
      {isPending && <Notice {...pendingWords()} />}
      <PremiumPicture />
      <Heading>{feature ? words[feature].lead : t`Get more from what you log`}</Heading>
      <List>
        {benefits.map((name) => (
          <Row key={name} icon={ICONS[name]} title={words[name].title} detail={words[name].detail} />
        ))}
      </List>
      <Stack gap="m">
        <Text variant="small" color="muted">
          {alwaysFree()}
        </Text>
        {feature && (
          <Button
            kind="secondary"
            label={t`Try it in the sample diary`}
            onPress={() => openSample().then(onSample, () => showErrorToast(t`The sample diary could not be opened.`))}
          />
        )}
        <Inline wrap gap="xs" style={{ justifyContent: 'center' }}>
          <Button kind="quiet" label={t({ message: 'Restore', context: 'purchases' })} onPress={restore} />
          <Button kind="quiet" label={t`Terms`} onPress={() => router.navigate('/legal/terms')} />
          <Button kind="quiet" label={t`Privacy policy`} onPress={() => router.navigate('/legal/privacy')} />
        </Inline>
      </Stack>
    </Screen>
  );
}
