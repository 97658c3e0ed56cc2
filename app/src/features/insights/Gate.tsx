import { DAYS_NEEDED, type Analysis } from '@gut-diary/core/evidence/triggers/result';
import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { showErrorToast } from '@/platform/toast';
import type { StoredAnalysis } from '@/state/analysis';
import { openSample, useIsSample } from '@/state/diary';
import { useInsightsAccess } from '@/state/entitlement';
import { common } from '@/text/common';
import { insights } from '@/text/insights';
import { Button } from '@/ui/Button';
import { Stack } from '@/ui/Stack';
import { EmptyState, Loading, ProgressBar, ReadFailed } from '@/ui/States';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import type { AnalysisState } from './useAnalysis';

/** Draws a result once there is one, with enough days behind it, that the user may see. Otherwise it says why not. */
export function Gate({ state, children }: { state: AnalysisState; children: (stored: StoredAnalysis) => ReactNode }) {
  const { allowed } = useInsightsAccess();
  const { stored, progress, failed, recompute } = state;
  if (!stored && failed) return <ReadFailed retry={recompute} />;
  if (!stored) return progress === null ? <Loading /> : <Working progress={progress} />;
  const { loggedDays, triggers } = stored.analysis;
  if (loggedDays < DAYS_NEEDED) return <TooEarly analysis={stored.analysis} />;
  return allowed ? children(stored) : <Locked loggedDays={loggedDays} hasResults={triggers.length > 0} />;
}

function Working({ progress }: { progress: number }) {
  return (
    <Stack style={{ padding: space.xxl }}>
      <Text color="muted" center>
        {insights.working}
      </Text>
      <ProgressBar label={insights.working} value={progress} />
    </Stack>
  );
}

function TooEarly({ analysis: { loggedDays, leftOutLoggedDays } }: { analysis: Analysis }) {
  const text = insights.tooEarly;
  const isSample = useIsSample();
  const hasEnough = loggedDays + leftOutLoggedDays >= DAYS_NEEDED;
  return (
    <EmptyState
      icon={hasEnough ? CalendarOff : Sprout}
      title={hasEnough ? text.leftOutTitle : text.title}
      text={hasEnough ? text.leftOutBody : text.body}
    >
      <ProgressBar label={text.progress(loggedDays)} value={loggedDays / DAYS_NEEDED} />
      <Text variant="label" center>
        {text.progress(loggedDays)}
      </Text>
      {leftOutLoggedDays > 0 && (
        <Text variant="small" color="muted" center>
          {text.leftOut(leftOutLoggedDays)}
        </Text>
      )}
      {hasEnough && <Button label={text.putBack} onPress={() => router.navigate('/insights/left-out')} />}
      {!isSample && !hasEnough && (
        <Button
          kind="secondary"
          label={text.sample}
          onPress={() => openSample().catch(() => showErrorToast(common.readFailed.title))}
        />
      )}
    </EmptyState>
  );
}

function Locked({ loggedDays, hasResults }: { loggedDays: number; hasResults: boolean }) {
  const text = insights.locked;
  const { trial, startTrial } = useInsightsAccess();
  const toPaywall = () => router.navigate('/paywall?feature=insights');
  // The trial comes once, so it must not be spent unawares on an empty list.
  if (trial.status === 'unused' && !hasResults)
    return (
      <EmptyState
        icon={Sprout}
        title={insights.headline.nothingRated}
        text={`${insights.headline.nothingRatedNote} ${text.canWait}`}
      >
        <Button kind="quiet" label={text.start} onPress={startTrial} />
      </EmptyState>
    );
  return trial.status === 'unused' ? (
    <EmptyState icon={Lightbulb} title={text.ready} text={text.offer(loggedDays)}>
      <Button large label={text.start} onPress={startTrial} />
      <Button kind="quiet" label={text.premium} onPress={toPaywall} />
    </EmptyState>
  ) : (
    <EmptyState icon={Lock} title={text.over} text={text.kept}>
      <Button large label={text.premium} onPress={toPaywall} />
    </EmptyState>
  );
}
