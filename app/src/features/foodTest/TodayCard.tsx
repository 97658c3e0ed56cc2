import type { FoodTest } from '@gut-diary/core/diary/records/foodTest';
import { testedFood } from '@gut-diary/core/evidence/foodTests/messages';
import { dayIndex, instructionOn, plannedDays } from '@gut-diary/core/evidence/foodTests/plan';
import { formatLongDay } from '@gut-diary/core/text/format';
import { addDays } from '@gut-diary/core/time/day';
import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { useSlice } from '@/state/query';
import { Card } from '@/ui/Card';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { DayAnswer, followedOn } from './DayAnswer';
import { usePortion } from './usePortion';

function portionsText({ chipId }: FoodTest, glutenFree: boolean, named: string | undefined): string {
  const example =
    named ??
    new Map([
      ['lactose', t`a glass of milk`],
      ['gluten', t`two slices of bread`],
      ['fodmaps', t`beans, if you suspect those`],
    ]).get(chipId);
  const portion = glutenFree
    ? example
      ? t`One ordinary, gluten-free portion each time, such as ${example}.`
      : t`One ordinary, gluten-free portion each time.`
    : example
      ? t`One ordinary portion each time, such as ${example}.`
      : t`One ordinary portion each time.`;
  return `${portion} ${t`Stop the test if symptoms are strong.`}`;
}

/** Today's instruction, with one tap for done or not. */
export function TodayCard({ test, action }: { test: FoodTest; action?: ReactNode }) {
  const today = useToday();
  const isCoeliac = useProfile().settings.diagnoses.includes('coeliac');
  const portion = usePortion(test.chipId, test.hasGluten && !isCoeliac);
  const yesterday = addDays(today, -1);
  const answers = useSlice({ from: yesterday, to: today }).data?.foodTestDays;
  const [before, now, next] = [-1, 0, 1].map((ahead) => instructionOn(test, addDays(today, ahead)));
  const [food, date] = [testedFood(test), formatLongDay(test.startDay)];
  const [day, days] = [dayIndex(test, today) + 1, plannedDays(test)];
  const instructions = {
    eat: t`Have ${food} with breakfast and lunch`,
    avoid: t`Go without ${food}`,
    rest: t`Rest day: go without ${food}`,
  };

  return (
    <Card role="region" aria-label={t`Food test`} style={{ gap: space.s, paddingVertical: space.m }}>
      <Inline>
        <Stack gap="none" grow>
          <Text variant="label" color="muted">
            {now ? t`Food test, day ${day} of ${days}` : t`Food test`}
          </Text>
          <Text variant="strong">{now ? instructions[now] : t`Your test of ${food} starts on ${date}`}</Text>
        </Stack>
        {action}
      </Inline>
      {now === 'eat' && <Text variant="small">{portionsText(test, isCoeliac, portion)}</Text>}
      {now && answers && <DayAnswer test={test} day={today} answers={answers} />}
      {before && answers && followedOn(answers, test, yesterday) === null && (
        <Inline wrap spread>
          <Text variant="small">{before === 'eat' ? t`Yesterday: with ${food}` : t`Yesterday: without ${food}`}</Text>
          <DayAnswer test={test} day={yesterday} answers={answers} />
        </Inline>
      )}
      {next && (
        <Text variant="small" color="muted">
          {next === 'eat' ? t`Tomorrow: with ${food}` : t`Tomorrow: without ${food}`}
        </Text>
      )}
    </Card>
  );
}
