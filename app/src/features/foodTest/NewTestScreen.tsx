import { chipName, offeredChips, type Chip as Food } from '@gut-diary/core/diary/records/chip';
import { testedFood } from '@gut-diary/core/evidence/foodTests/messages';
import { openTests } from '@gut-diary/core/evidence/foodTests/plan';
import { asChip } from '@gut-diary/core/evidence/foodTests/subject';
import { openProgramme } from '@gut-diary/core/evidence/foodTests/programme/course';
import { t } from '@lingui/core/macro';
import { Redirect, router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState } from 'react';
import { newId } from '@/platform/random';
import { useCatalogue } from '@/state/analysis';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { useInsightsAccess } from '@/state/entitlement';
import { foodLabel } from '@/text/entry';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Screen } from '@/ui/Screen';
import { EmptyState, Loaded } from '@/ui/States';
import { pathOf, PROGRAMME_PATH } from './links';
import { PlanStep } from './PlanStep';
import { SafetyStep } from './SafetyStep';

const stillOpen = (food: string) => t`Your test of ${food} is still open. Finish or stop it first.`;

export function NewTestScreen({ chipId }: { chipId?: string }) {
  const { chips, foodTests } = useProfile();
  const [open] = openTests(foodTests, useToday());
  const isInProgramme = openProgramme(useProfile(), useToday());
  const { allowed } = useInsightsAccess();
  const [testId] = useState(newId);
  const wanted = chips.find(({ id }) => id === chipId);
  const catalogue = useCatalogue(Boolean(chipId) && !wanted);
  const standIn = chipId && catalogue.data ? asChip(chipId, chips, catalogue.data) : undefined;
  const chip = chips.find(({ id }) => id === wanted?.mergedInto) ?? wanted ?? standIn;

  if (open?.id === testId) return <Redirect href={pathOf(open)} />;
  if (open)
    return (
      <Screen title={t`New food test`}>
        <EmptyState icon={FlaskConical} title={t`One test at a time`} text={stillOpen(testedFood(open))}>
          <Button label={t`Open that test`} onPress={() => router.replace(pathOf(open))} />
        </EmptyState>
      </Screen>
    );
  if (isInProgramme)
    return (
      <Screen title={t`New food test`}>
        <EmptyState
          icon={FlaskConical}
          title={t`One test at a time`}
          text={t`Your low-FODMAP programme is still open. Finish or end it first.`}
        >
          <Button label={t`Open the programme`} onPress={() => router.replace(PROGRAMME_PATH)} />
        </EmptyState>
      </Screen>
    );
  if (!allowed) return <Locked />;
  if (catalogue.data === undefined)
    return (
      <Screen title={t`New food test`}>
        <Loaded query={catalogue}>{() => null}</Loaded>
      </Screen>
    );
  // Answers given for one food, or under one name, must never carry over to another.
  if (chip) return <Steps key={`${chip.id} ${chipName(chip)}`} chip={chip} testId={testId} />;
  return (
    <Screen title={t`New food test`}>
      <Section title={t`Which food do you suspect?`}>
        <ChipGroup label={t`Which food do you suspect?`}>
          {offeredChips(chips).map((food) => (
            <Chip key={food.id} label={foodLabel(food)} onPress={() => router.setParams({ chip: food.id })} />
          ))}
        </ChipGroup>
      </Section>
    </Screen>
  );
}

function Locked() {
  const { trial, startTrial } = useInsightsAccess();
  const toPaywall = () => router.navigate('/paywall?feature=foodTests');
  return (
    <Screen title={t`New food test`}>
      {trial.status === 'unused' ? (
        <EmptyState
          icon={FlaskConical}
          title={t`Try a food test free`}
          text={t`Start it within the 7-day trial, and you can finish it afterwards. The trial comes once, and covers Insights too. Nothing is charged when it ends.`}
        >
          <Button large label={t`Start 7-day trial`} onPress={startTrial} />
          <Button kind="quiet" label={t`See Premium`} onPress={toPaywall} />
        </EmptyState>
      ) : (
        <EmptyState
          icon={FlaskConical}
          title={t`Food tests come with Premium`}
          text={t`A diary can only suggest. A test plans days with and without one food, drawn at random, to settle it.`}
        >
          <Button label={t`See Premium`} onPress={toPaywall} />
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
