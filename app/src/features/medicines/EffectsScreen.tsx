import type { DiarySlice } from '@gut-diary/core/diary/slice';
import { effectOf, effectRange } from '@gut-diary/core/evidence/treatments/effect';
import { overlapSentence, stepTitle } from '@gut-diary/core/evidence/treatments/messages';
import { overlapping, stepsOf, type Step } from '@gut-diary/core/evidence/treatments/steps';
import { formatDate } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useCallback, useState } from 'react';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { useInsightsAccess } from '@/state/entitlement';
import { useWorkedOut } from '@/state/foodTests';
import { useSlice } from '@/state/query';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { EffectCard } from '@/ui/EffectCard';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { EmptyState, Loaded } from '@/ui/States';
import { Text } from '@/ui/Text';

/** Each card reads up to half a year, so older ones wait for a tap. */
const OPEN_AT_FIRST = 2;

const keyOf = ({ treatmentId, day }: Step) => `${treatmentId} ${day}`;

export function EffectsScreen() {
  const { allowed } = useInsightsAccess();
  const steps = stepsOf(useProfile().medicines, useToday());
  const [opened, setOpened] = useState<string[]>([]);
  const title = t`Did it help?`;
  if (!steps.length || !allowed) return <Screen title={title}>{steps.length ? <Locked /> : <Nothing />}</Screen>;
  return (
    <Screen title={title}>
      {steps.map((step, place) =>
        place < OPEN_AT_FIRST || opened.includes(keyOf(step)) ? (
          <StepCard key={keyOf(step)} step={step} others={overlapping(step, steps)} />
        ) : (
          <List key={keyOf(step)}>
            <Row
              title={stepTitle(step)}
              detail={formatDate(step.day)}
              onPress={() => setOpened([...opened.slice(-OPEN_AT_FIRST), keyOf(step)])}
            />
          </List>
        ),
      )}
      <Notice
        text={t`This describes your diary. A medicine can be needed though you feel no change, so never stop or change a prescribed one without your doctor.`}
      />
    </Screen>
  );
}

function StepCard({ step, others }: { step: Step; others: Step[] }) {
  const { day, previousDay, nextDay } = step;
  const work = useCallback(
    (slice: DiarySlice) => effectOf({ day, previousDay, nextDay }, slice),
    [day, previousDay, nextDay],
  );
  const effect = useWorkedOut(useSlice(effectRange(step, useToday())), work);
  const caveats = [
    others.length > 0 && overlapSentence(others),
    step.hasLaterDoses && t`The changes of dose that followed within days count as part of it.`,
  ];
  return (
    <Section title={stepTitle(step)}>
      <Text variant="small" color="muted">
        {formatDate(day)}
      </Text>
      <Loaded query={effect}>{(found) => <EffectCard effect={found} caveats={caveats} />}</Loaded>
    </Section>
  );
}

const Nothing = () => (
  <EmptyState
    icon={TrendingDown}
    title={t`Nothing to compare yet`}
    text={t`Once a scheduled medicine or a diet has begun, this page compares the weeks before and after.`}
  />
);

function Locked() {
  const { trial, startTrial } = useInsightsAccess();
  const isUnused = trial.status === 'unused';
  const offer = t`See whether things changed by more than your usual ups and downs, four weeks after a start or stop.`;
  return (
    <EmptyState
      icon={TrendingDown}
      title={t`This is part of Premium`}
      text={isUnused ? `${offer} ${t`The free trial comes once, and covers Insights too.`}` : offer}
    >
      {isUnused && <Button large label={t`Start 7-day trial`} onPress={startTrial} />}
      <Button
        kind={isUnused ? 'quiet' : 'primary'}
        label={t`See Premium`}
        onPress={() => router.navigate('/paywall?feature=treatments')}
      />
    </EmptyState>
  );
}
