import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Users from 'lucide-react-native/icons/users';
import { showErrorToast } from '@/platform/toast';
import { openSample } from '@/state/diary';
import { useSubscription } from '@/state/entitlement';
import { common } from '@/text/common';
import { premiumText as text } from '@/text/premium';
import { Button } from '@/ui/Button';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Inline, Stack } from '@/ui/Stack';
import { Loading } from '@/ui/States';
import { Heading, Text } from '@/ui/Text';
import { PremiumPicture } from './PremiumPicture';
import { usePrice, usePurchase } from './usePurchase';

const ICONS = { insights: Lightbulb, foodTests: FlaskConical, report: FileText, groups: Users };
const FEATURES = Object.keys(ICONS) as (keyof typeof ICONS)[];

interface Props {
  /** What the user was reaching for: "insights", "foodTests", "report" or "groups". */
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
  const benefits = [...FEATURES].sort((a, b) => Number(b === feature) - Number(a === feature));

  const offer = failed ? (
    <>
      <Notice tone="caution" text={text.noPrice} />
      <Button large kind="secondary" label={common.tryAgain} onPress={retry} />
    </>
  ) : price === undefined ? (
    <Loading />
  ) : (
    <>
      {price ? (
        <Text variant="figure" center>
          {text.price(price)}
        </Text>
      ) : null}
      <Button large label={price ? text.subscribe : text.test.buy} onPress={purchase} />
      <Text variant="caption" color="muted" center>
        {price ? text.renewal : text.test.terms}
      </Text>
    </>
  );

  return (
    <Screen
      title={text.title}
      tab={tab}
      footer={
        <>
          {problem ? <Notice tone="danger" text={problem} /> : null}
          {offer}
        </>
      }
    >
      {isPending && <Notice {...text.pending} />}
      <PremiumPicture />
      <Heading>{text.lead[feature ?? 'any']}</Heading>
      <List>
        {benefits.map((name) => (
          <Row key={name} icon={ICONS[name]} {...text.benefits[name]} />
        ))}
      </List>
      <Stack gap="m">
        <Text variant="small" color="muted">
          {text.alwaysFree}
        </Text>
        {feature && (
          <Button
            kind="secondary"
            label={text.seeSample}
            onPress={() => openSample().then(onSample, () => showErrorToast(text.sampleFailed))}
          />
        )}
        <Inline wrap gap="xs" style={{ justifyContent: 'center' }}>
          <Button kind="quiet" label={text.restore} onPress={restore} />
          <Button kind="quiet" label={text.terms} onPress={() => router.navigate('/legal/terms')} />
          <Button kind="quiet" label={text.privacy} onPress={() => router.navigate('/legal/privacy')} />
        </Inline>
      </Stack>
    </Screen>
  );
}
