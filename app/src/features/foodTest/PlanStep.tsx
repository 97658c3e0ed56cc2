import { chipName, type Chip } from '@gut-diary/core/diary/records/chip';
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
import { cycleDays } from '@gut-diary/core/evidence/foodTests/plan';
import { addDays } from '@gut-diary/core/time/day';
import { useCallback, useState } from 'react';
import { useToday } from '@/state/clock';
import { useWorkedOut } from '@/state/foodTests';
import { useSlice } from '@/state/query';
import { useSave } from '@/state/save';
import { common } from '@/text/common';
import { foodTest } from '@/text/foodTest';
import { formatDay } from '@/text/format';
import { Button } from '@/ui/Button';
import { Card, Section } from '@/ui/Card';
import { Choice } from '@/ui/Chip';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Inline, Stack } from '@/ui/Stack';
import { Loaded, ProgressBar } from '@/ui/States';
import { Text } from '@/ui/Text';

const text = foodTest.plan;

const OUTCOME_OPTIONS = OUTCOMES.map((value) => ({ value, label: text.outcomes[value] }));

function useSensitivity(chipId: string, delayHours: number) {
  const history = useSlice(forecastRange(useToday()));
  const work = useCallback((slice: DiarySlice) => sensitivityOf(slice, { chipId, delayHours }), [chipId, delayHours]);
  return useWorkedOut(history, work);
}

export function PlanStep({ id, chip, hasGluten }: { id: string; chip: Chip; hasGluten: boolean }) {
  const today = useToday();
  const save = useSave();
  const food = foodTest.foodName(chipName(chip));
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

  function start() {
    const test = foodTestSchema.parse({
      type: 'foodTest',
      id,
      chipId: chip.id,
      food,
      hasGluten,
      outcome,
      confirmChance: chances && Math.round(100 * chances.confirm),
      clearChance: chances && Math.round(100 * chances.clear),
      ...drawPlan(delayHours, length, startDay, Math.random),
    });
    return save((writer) => startTest(writer, test, today));
  }

  return (
    <Screen title={foodTest.newTitle(food)}>
      <Section title={text.how}>
        {text.steps(food, shape).map((step, index) => (
          <Inline key={step} style={{ alignItems: 'flex-start' }}>
            <Text variant="strong" color="accent" style={{ minWidth: 14 }}>
              {index + 1}
            </Text>
            <Text style={{ flex: 1 }}>{step}</Text>
          </Inline>
        ))}
      </Section>
      <Notice tone="caution" title={text.notBlinded.title} text={text.notBlinded.text} />
      <Section title={text.outcome} note={text.outcomeNote}>
        <Choice fill label={text.outcome} options={OUTCOME_OPTIONS} value={outcome} onChange={setOutcome} />
      </Section>
      <Section
        title={text.length}
        note={text.lengthNote(formatDay(startDay), formatDay(addDays(today, daysOf(length))))}
      >
        <Choice
          fill
          label={text.length}
          options={lengths.map((value) => ({ value, label: common.days(daysOf(value)) }))}
          value={length}
          onChange={setLength}
        />
      </Section>
      <Section title={text.chances}>
        <Loaded query={sensitivity}>
          {() => (chances ? <ChanceCard chances={chances} /> : <Text>{text.noChances(DAYS_TO_FORECAST)}</Text>)}
        </Loaded>
      </Section>
      {/* Not pinned, so that nobody starts without passing the length and the chances. */}
      <Button large label={text.start} disabled={chances === undefined} onPress={start} />
    </Screen>
  );
}

function ChanceCard({ chances }: { chances: Chances }) {
  return (
    <Card>
      {(['confirm', 'clear'] as const).map((kind) => (
        <Stack key={kind} gap="s">
          <Text>{text[kind](chances[kind])}</Text>
          <ProgressBar label={text[kind](chances[kind])} value={chances[kind]} />
        </Stack>
      ))}
      <Text variant="small" color="muted">
        {text.chancesNote}
      </Text>
    </Card>
  );
}
