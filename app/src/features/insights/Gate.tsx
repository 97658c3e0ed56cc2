import type { NameOf } from '@gut-diary/core/evidence/foods/names';
import { DAYS_NEEDED, ENTRIES_NEEDED } from '@gut-diary/core/evidence/triggers/result';
import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { useFoodNames, type StoredAnalysis } from '@/state/analysis';
import { useInsightsAccess } from '@/state/entitlement';
import { Button } from '@/ui/Button';
import { Stack } from '@/ui/Stack';
import { EmptyState, Loaded, Loading, ProgressBar, ReadFailed } from '@/ui/States';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { TooEarly } from './TooEarly';
import type { AnalysisState } from './useAnalysis';
import { sentences } from './words';

interface Props {
  state: AnalysisState;
  children: (stored: StoredAnalysis, nameOf: NameOf) => ReactNode;
}

/** Draws a result once there is one, with enough days behind it, that the user may see. Otherwise it says why not. */
export function Gate({ state, children }: Props) {
  const { allowed } = useInsightsAccess();
  const { stored, progress, failed, recompute } = state;
  const names = useFoodNames(stored?.analysis.hasMeals ?? false);
  if (!stored && failed) return <ReadFailed retry={recompute} />;
  if (!stored) return progress === null ? <Loading /> : <Working progress={progress} />;
  const { loggedDays, triggers } = stored.analysis;
  if (loggedDays < DAYS_NEEDED) return <TooEarly analysis={stored.analysis} />;
  if (!allowed) return <Locked loggedDays={loggedDays} hasResults={triggers.length > 0} />;
  return <Loaded query={names}>{(nameOf) => children(stored, nameOf)}</Loaded>;
}

export const nothingRated = (): [headline: string, note: string] => [
  t`No food can be rated yet.`,
  t`A food needs ${ENTRIES_NEEDED} entries with it and ${ENTRIES_NEEDED} without. Log foods with the Food button when you have them.`,
];

function Working({ progress }: { progress: number }) {
  return (
    <Stack style={{ padding: space.xxl }}>
      <Text color="muted" center>
        {t`Looking for patterns`}
      </Text>
      <ProgressBar label={t`Looking for patterns`} value={progress} />
    </Stack>
  );
}

function Locked({ loggedDays, hasResults }: { loggedDays: number; hasResults: boolean }) {
  const { trial, startTrial } = useInsightsAccess();
  const toPaywall = () => router.navigate('/paywall?feature=insights');
  const [start, premium] = [t`Start 7-day trial`, t`See Premium`];
  if (trial.status !== 'unused')
    return (
      <EmptyState
        icon={Lock}
        title={t`Insights are part of Premium`}
        text={t`Your trial has ended. Your diary is all still here, and logging stays free.`}
      >
        <Button large label={premium} onPress={toPaywall} />
      </EmptyState>
    );
  // The trial comes once, so it must not be spent unawares on an empty list.
  if (!hasResults) {
    const [title, note] = nothingRated();
    return (
      <EmptyState icon={Sprout} title={title} text={sentences(note, t`Your free trial can wait until then.`)}>
        <Button kind="quiet" label={start} onPress={startTrial} />
      </EmptyState>
    );
  }
  const logged = plural(loggedDays, { one: 'You have logged # day.', other: 'You have logged # days.' });
  const offer = t`See which foods go with your symptoms, free for 7 days. Nothing is charged when the trial ends.`;
  return (
    <EmptyState icon={Lightbulb} title={t`Your first results are ready`} text={sentences(logged, offer)}>
      <Button large label={start} onPress={startTrial} />
      <Button kind="quiet" label={premium} onPress={toPaywall} />
    </EmptyState>
  );
}
