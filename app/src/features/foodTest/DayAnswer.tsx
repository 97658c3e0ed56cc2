import { foodTestDay, type FoodTest, type FoodTestDay } from '@gut-diary/core/diary/records/foodTest';
import { formatSpokenDay } from '@gut-diary/core/text/format';
import type { Day } from '@gut-diary/core/time/day';
import { t } from '@lingui/core/macro';
import { useSave } from '@/state/save';
import { Choice } from '@/ui/Chip';

/** Null until the day is marked. */
export const followedOn = (answers: readonly FoodTestDay[], test: FoodTest, day: Day): boolean | null =>
  answers.find((answer) => answer.testId === test.id && answer.day === day)?.followed ?? null;

export function DayAnswer({ test, day, answers }: { test: FoodTest; day: Day; answers: readonly FoodTestDay[] }) {
  const save = useSave();
  const date = formatSpokenDay(day);
  return (
    <Choice
      fill
      label={t`Followed the plan on ${date}`}
      options={[
        { value: true, label: t({ message: 'Done', context: 'followed the plan' }) },
        { value: false, label: t`Not done` },
      ]}
      value={followedOn(answers, test, day)}
      onChange={(followed) => void save((writer) => writer.put([foodTestDay(test.id, day, followed)]))}
      onClear={() => void save((writer) => writer.remove([foodTestDay(test.id, day, true).id]))}
    />
  );
}
