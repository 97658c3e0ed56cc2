import type { FoodTest } from '@gut-diary/core/diary/records/foodTest';
import type { DiarySlice } from '@gut-diary/core/diary/slice';
import { markIll } from '@gut-diary/core/evidence/foodTests/actions';
import { testedFood } from '@gut-diary/core/evidence/foodTests/messages';
import { instructionOn } from '@gut-diary/core/evidence/foodTests/plan';
import { daysLeftOut } from '@gut-diary/core/evidence/foodTests/sealed';
import { formatLongDay } from '@gut-diary/core/text/format';
import type { Day } from '@gut-diary/core/time/day';
import { t } from '@lingui/core/macro';
import { useSave } from '@/state/save';
import { List, SwitchRow } from '@/ui/List';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { DayAnswer } from './DayAnswer';

interface Props {
  test: FoodTest;
  day: Day;
  slice: DiarySlice;
  onClose: () => void;
}

export function DaySheet({ test, day, slice, onClose }: Props) {
  const save = useSave();
  const food = testedFood(test);
  const sealed = t`The result has been shown, so days can no longer be left out of this test or put back.`;
  const isLeftOut = daysLeftOut(test, slice).includes(day);
  return (
    <Sheet title={formatLongDay(day)} onClose={onClose}>
      <Text variant="strong">
        {instructionOn(test, day) === 'eat' ? t`Planned: two portions of ${food}` : t`Planned: no ${food}`}
      </Text>
      <DayAnswer test={test} day={day} answers={slice.foodTestDays} />
      {test.leftOutDays ? (
        <Text variant="small" color="muted">
          {isLeftOut ? `${t`This day is left out.`} ${sealed}` : sealed}
        </Text>
      ) : (
        <List>
          <SwitchRow
            title={t`I was ill: leave this day out`}
            detail={t`For a bug or fever, not for a reaction to food`}
            on={isLeftOut}
            onChange={(ill) => save((writer) => markIll(writer, day, ill))}
          />
        </List>
      )}
    </Sheet>
  );
}
