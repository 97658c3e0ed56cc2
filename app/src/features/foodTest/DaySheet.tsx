import type { FoodTest } from '@gut-diary/core/diary/records/foodTest';
import type { DiarySlice } from '@gut-diary/core/diary/slice';
import { markIll } from '@gut-diary/core/evidence/foodTests/actions';
import { instructionOn } from '@gut-diary/core/evidence/foodTests/plan';
import { daysLeftOut } from '@gut-diary/core/evidence/foodTests/sealed';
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
  const isLeftOut = daysLeftOut(test, slice).includes(day);
  return (
    <Sheet title={formatLongDay(day)} onClose={onClose}>
      <Text variant="strong">{text.planned(instructionOn(test, day) === 'eat', test.food)}</Text>
      <DayAnswer test={test} day={day} answers={slice.foodTestDays} />
      {test.leftOutDays ? (
        <Text variant="small" color="muted">
          {isLeftOut ? `${text.sealedLeftOut} ${text.sealed}` : text.sealed}
        </Text>
      ) : (
        <List>
          <SwitchRow
            title={text.ill}
            detail={text.illDetail}
            on={isLeftOut}
            onChange={(ill) => save((writer) => markIll(writer, day, ill))}
          />
        </List>
      )}
    </Sheet>
  );
}
