import type { FoodTest } from '@gut-diary/core/diary/records/foodTest';
import type { DiarySlice } from '@gut-diary/core/diary/slice';
import { markIll } from '@gut-diary/core/evidence/foodTests/actions';
import { instructionOn } from '@gut-diary/core/evidence/foodTests/plan';
import type { Day } from '@gut-diary/core/time/day';
import { useSave } from '@/state/save';
import { foodTest } from '@/text/foodTest';
import { formatLongDay } from '@/text/format';
import { List, SwitchRow } from '@/ui/List';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { DayAnswer } from './DayAnswer';

const text = foodTest.days;

interface Props {
  test: FoodTest;
  day: Day;
  slice: DiarySlice;
  onClose: () => void;
}

export function DaySheet({ test, day, slice, onClose }: Props) {
  const save = useSave();
  return (
    <Sheet title={formatLongDay(day)} onClose={onClose}>
      <Text variant="strong">{text.planned(instructionOn(test, day) === 'eat', test.food)}</Text>
      <DayAnswer test={test} day={day} answers={slice.foodTestDays} />
      <List>
        <SwitchRow
          title={text.ill}
          detail={text.illDetail}
          on={slice.checkIns.some((checkIn) => checkIn.day === day && checkIn.leftOut)}
          onChange={(ill) => save((writer) => markIll(writer, day, ill))}
        />
      </List>
    </Sheet>
  );
}
