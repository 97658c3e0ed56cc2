import { chipName, offeredChips, type Chip as Food } from '@gut-diary/core/diary/records/chip';
import { openTests } from '@gut-diary/core/evidence/foodTests/plan';
import { Redirect, router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState } from 'react';
import { newId } from '@/platform/random';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { useInsightsAccess } from '@/state/entitlement';
import { entryText } from '@/text/entry';
import { foodTest as text } from '@/text/foodTest';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/States';
import { pathOf } from './links';
import { PlanStep } from './PlanStep';
import { SafetyStep } from './SafetyStep';

export function NewTestScreen({ chipId }: { chipId?: string }) {
  const { chips, foodTests } = useProfile();
  const [open] = openTests(foodTests, useToday());
  const { allowed } = useInsightsAccess();
  const [testId] = useState(newId);
  const wanted = chips.find(({ id }) => id === chipId);
  const chip = chips.find(({ id }) => id === wanted?.mergedInto) ?? wanted;

  if (open?.id === testId) return <Redirect href={pathOf(open)} />;
  if (open)
    return (
      <Screen title={text.pick.title}>
        <EmptyState icon={FlaskConical} title={text.busy.title} text={text.busy.text(open.food)}>
          <Button label={text.busy.action} onPress={() => router.replace(pathOf(open))} />
        </EmptyState>
      </Screen>
    );
  if (!allowed) return <Locked />;
  // Answers given for one food, or under one name, must never carry over to another.
  if (chip) return <Steps key={`${chip.id} ${chipName(chip)}`} chip={chip} testId={testId} />;
  return (
    <Screen title={text.pick.title}>
      <Section title={text.pick.question}>
        <ChipGroup label={text.pick.question}>
          {offeredChips(chips).map((food) => (
            <Chip
              key={food.id}
              label={entryText.chip(chipName(food))}
              onPress={() => router.setParams({ chip: food.id })}
            />
          ))}
        </ChipGroup>
      </Section>
    </Screen>
  );
}

function Locked() {
  const { trial, startTrial } = useInsightsAccess();
  const { locked } = text;
  const toPaywall = () => router.navigate('/paywall?feature=insights');
  return (
    <Screen title={text.pick.title}>
      {trial.status === 'unused' ? (
        <EmptyState icon={FlaskConical} title={locked.trialTitle} text={locked.trial}>
          <Button large label={locked.startTrial} onPress={startTrial} />
          <Button kind="quiet" label={locked.action} onPress={toPaywall} />
        </EmptyState>
      ) : (
        <EmptyState icon={FlaskConical} title={locked.title} text={locked.text}>
          <Button label={locked.action} onPress={toPaywall} />
        </EmptyState>
      )}
    </Screen>
  );
}

function Steps({ chip, testId }: { chip: Food; testId: string }) {
  const [safe, setSafe] = useState<{ hasGluten: boolean }>();
  return safe ? (
    <PlanStep id={testId} chip={chip} hasGluten={safe.hasGluten} />
  ) : (
    <SafetyStep chip={chip} onSafe={setSafe} />
  );
}
