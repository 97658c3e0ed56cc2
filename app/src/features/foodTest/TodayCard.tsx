import type { FoodTest } from '@gut-diary/core/diary/records/foodTest';
import { dayIndex, instructionOn, plannedDays } from '@gut-diary/core/evidence/foodTests/plan';
import { addDays } from '@gut-diary/core/time/day';
import type { ReactNode } from 'react';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { useSlice } from '@/state/query';
import { foodTestCard as text } from '@/text/foodTestCard';
import { formatLongDay } from '@/text/format';
import { Card } from '@/ui/Card';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { DayAnswer, followedOn } from './DayAnswer';

/** Today's instruction, with one tap for done or not. */
export function TodayCard({ test, action }: { test: FoodTest; action?: ReactNode }) {
  const today = useToday();
  const isCoeliac = useProfile().settings.diagnoses.includes('coeliac');
  const yesterday = addDays(today, -1);
  const answers = useSlice({ from: yesterday, to: today }).data?.foodTestDays;
  const [before, now, next] = [-1, 0, 1].map((days) => instructionOn(test, addDays(today, days)));

  return (
    <Card role="region" aria-label={text.name} style={{ gap: space.s, paddingVertical: space.m }}>
      <Inline>
        <Stack gap="none" grow>
          <Text variant="label" color="muted">
            {now ? text.progress(dayIndex(test, today) + 1, plannedDays(test)) : text.name}
          </Text>
          <Text variant="strong">
            {now ? text.instruction(now, test.food) : text.startsSoon(test.food, formatLongDay(test.startDay))}
          </Text>
        </Stack>
        {action}
      </Inline>
      {now === 'eat' && <Text variant="small">{text.portions(test.food, isCoeliac)}</Text>}
      {now && answers && <DayAnswer test={test} day={today} answers={answers} />}
      {before && answers && followedOn(answers, test, yesterday) === null && (
        <Inline wrap spread>
          <Text variant="small">{text.yesterday(before, test.food)}</Text>
          <DayAnswer test={test} day={yesterday} answers={answers} />
        </Inline>
      )}
      {next && (
        <Text variant="small" color="muted">
          {text.tomorrow(next, test.food)}
        </Text>
      )}
    </Card>
  );
}
