import { foodTestDay, type FoodTest, type FoodTestDay } from '@gut-diary/core/diary/records/foodTest';
import type { Day } from '@gut-diary/core/time/day';
import { useSave } from '@/state/save';
import { foodTestCard as text } from '@/text/foodTestCard';
import { formatSpokenDay } from '@/text/format';
import { Choice } from '@/ui/Chip';

const OPTIONS = [
  { value: true, label: text.done },
  { value: false, label: text.notDone },
];

/** Null until the day is marked. */
export const followedOn = (answers: readonly FoodTestDay[], test: FoodTest, day: Day): boolean | null =>
  answers.find((answer) => answer.testId === test.id && answer.day === day)?.followed ?? null;

export function DayAnswer({ test, day, answers }: { test: FoodTest; day: Day; answers: readonly FoodTestDay[] }) {
  const save = useSave();
  return (
    <Choice
      fill
      label={text.answer(formatSpokenDay(day))}
      options={OPTIONS}
      value={followedOn(answers, test, day)}
      onChange={(followed) => void save((writer) => writer.put([foodTestDay(test.id, day, followed)]))}
      onClear={() => void save((writer) => writer.remove([foodTestDay(test.id, day, true).id]))}
    />
  );
}
