import { englishName, type Chip } from '@gut-diary/core/diary/records/chip';
import { foodTestSchema, OUTCOMES, type Outcome } from '@gut-diary/core/diary/records/foodTest';
import type { DiarySlice } from '@gut-diary/core/diary/slice';
import { startTest } from '@gut-diary/core/evidence/foodTests/actions';
import {
  delayOf,
  drawPlan,
  lengthsFor,
  periodsIn,
  shapeFor,
  type Length,
} from '@gut-diary/core/evidence/foodTests/design';
import {
  chancesOf,
  DAYS_TO_FORECAST,
  forecastRange,
  sensitivityOf,
  type Chances,
} from '@gut-diary/core/evidence/foodTests/forecast';
import { foodToTest } from '@gut-diary/core/evidence/foodTests/messages';
import { cycleDays } from '@gut-diary/core/evidence/foodTests/plan';
import { daysText } from '@gut-diary/core/figures/messages';
import { formatDay } from '@gut-diary/core/text/format';
import { addDays } from '@gut-diary/core/time/day';
import { t } from '@lingui/core/macro';
import { useCallback, useState } from 'react';
import { useToday } from '@/state/clock';
import { useWorkedOut } from '@/state/foodTests';
import { useSlice } from '@/state/query';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Card, Section } from '@/ui/Card';
import { Choice } from '@/ui/Chip';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Inline, Stack } from '@/ui/Stack';
import { Loaded, ProgressBar } from '@/ui/States';
import { Text } from '@/ui/Text';
import { chanceText, noChancesText, outcomeLabel, stepsText } from './planWords';
import { newTestTitle } from './titles';
import { usePortion } from './usePortion';

function useSensitivity(chipId: string, delayHours: number) {
  const history = useSlice(forecastRange(useToday()));
  const work = useCallback((slice: DiarySlice) => sensitivityOf(slice, { chipId, delayHours }), [chipId, delayHours]);
  return useWorkedOut(history, work);
}

export function PlanStep({ id, chip, hasGluten }: { id: string; chip: Chip; hasGluten: boolean }) {
  const today = useToday();
  const save = useSave();
  const food = foodToTest(chip);
  const portion = usePortion(chip.id, hasGluten);
  const delayHours = delayOf(chip);
  const lengths = lengthsFor(delayHours);
  const [length, setLength] = useState<Length>(lengths[0] ?? 56);
  const [outcome, setOutcome] = useState<Outcome>('any');
  const sensitivity = useSensitivity(chip.id, delayHours);

  const shape = shapeFor(delayHours);
  const daysOf = (nominal: Length) => periodsIn(nominal, shape) * cycleDays(shape);
  const chances = sensitivity.data && chancesOf(sensitivity.data, periodsIn(length, shape));
  // The order is drawn only now, and for tomorrow, so that neither it nor today's symptoms can sway the choice.
  const startDay = addDays(today, 1);
  const [from, to] = [formatDay(startDay), formatDay(addDays(today, daysOf(length)))];

  function start() {
    const test = foodTestSchema.parse({
      type: 'foodTest',
      id,
      chipId: chip.id,
      food: englishName(chip),
      hasGluten,
      outcome,
      confirmChance: chances && Math.round(100 * chances.confirm),
      clearChance: chances && Math.round(100 * chances.clear),
      ...drawPlan(delayHours, length, startDay, Math.random),
    });
    return save((writer) => startTest(writer, test, today));
  }

  return (
    <Screen title={newTestTitle(food)}>
      <Section title={t`How it works`}>
        {stepsText(food, shape, portion).map((step, index) => (
          <Inline key={step} style={{ alignItems: 'flex-start' }}>
            <Text variant="strong" color="accent" style={{ minWidth: 14 }}>
              {index + 1}
            </Text>
            <Text style={{ flex: 1 }}>{step}</Text>
          </Inline>
        ))}
      </Section>
      <Notice
        tone="caution"
        title={t`The test is not blinded`}
        text={t`You will know which days have the food, and expecting symptoms can bring them on. The result is a guide, not a diagnosis.`}
      />
      <Section
        title={t`Which symptom should it watch?`}
        note={t`This is fixed once you start. Pain always counts, and bloating counts with gas. Naming the right one helps a little.`}
      >
        <Choice
          fill
          label={t`Which symptom should it watch?`}
          options={OUTCOMES.map((value) => ({ value, label: outcomeLabel(value) }))}
          value={outcome}
          onChange={setOutcome}
        />
      </Section>
      <Section title={t`How long?`} note={t`From tomorrow, ${from}, to ${to}.`}>
        <Choice
          fill
          label={t`How long?`}
          options={lengths.map((value) => ({ value, label: daysText(daysOf(value)) }))}
          value={length}
          onChange={setLength}
        />
      </Section>
      <Section title={t`Your chance of a clear answer`}>
        <Loaded query={sensitivity}>
          {() => (chances ? <ChanceCard chances={chances} /> : <Text>{noChancesText(DAYS_TO_FORECAST)}</Text>)}
        </Loaded>
      </Section>
      {/* Not pinned, so that nobody starts without passing the length and the chances. */}
      <Button large label={t`Start tomorrow`} disabled={chances === undefined} onPress={start} />
    </Screen>
  );
}

function ChanceCard({ chances }: { chances: Chances }) {
  return (
    <Card>
      {(['confirm', 'clear'] as const).map((kind) => (
        <Stack key={kind} gap="s">
          <Text>{chanceText(kind, chances[kind])}</Text>
          <ProgressBar label={chanceText(kind, chances[kind])} value={chances[kind]} />
        </Stack>
      ))}
      <Text variant="small" color="muted">
        {t`Otherwise the answer will usually be “still unclear”. Worked out from how much your own days vary and how much you log, allowing for a slip a week.`}
      </Text>
    </Card>
  );
}
