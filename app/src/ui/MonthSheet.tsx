import { addMonths, type Month } from '@gut-diary/core/time/month';
import { useRef, useState } from 'react';
import { formatMonth, formatShortMonth } from '@/text/format';
import { homeText } from '@/text/home';
import { Button } from './Button';
import { Chip, ChipGroup } from './Chip';
import { Sheet, type SheetHandle } from './Sheet';
import { Inline } from './Stack';
import { Stepper } from './Stepper';

interface Props {
  month: Month;
  thisMonth: Month;
  /** The month of the diary's first entry, offered as a shortcut. */
  firstMonth?: Month;
  onChange: (month: Month) => void;
  onClose: () => void;
}

const yearOf = (month: Month) => Number(month.slice(0, 4));

/** Jumps to any month that has begun. */
export function MonthSheet({ month, thisMonth, firstMonth, onChange, onClose }: Props) {
  const sheet = useRef<SheetHandle>(null);
  const [year, setYear] = useState(yearOf(month));
  const choose = (chosen: Month) => {
    onChange(chosen);
    sheet.current?.close();
  };
  const shortcuts = (
    <Inline wrap>
      {firstMonth && firstMonth < thisMonth && (
        <Button
          kind="secondary"
          label={homeText.firstEntry(formatMonth(firstMonth))}
          onPress={() => choose(firstMonth)}
          style={{ flexGrow: 1 }}
        />
      )}
      <Button label={homeText.thisMonth} onPress={() => choose(thisMonth)} style={{ flexGrow: 1 }} />
    </Inline>
  );
  return (
    <Sheet ref={sheet} title={homeText.chooseMonth} footer={shortcuts} onClose={onClose}>
      <Stepper
        label={homeText.year}
        value={year}
        min={1901}
        max={yearOf(thisMonth)}
        format={String}
        onChange={setYear}
      />
      <ChipGroup role="radiogroup" label={homeText.chooseMonth}>
        {Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index)).map((option) => (
          <Chip
            key={option}
            role="radio"
            label={formatShortMonth(option)}
            spokenLabel={formatMonth(option)}
            checked={option === month}
            disabled={option > thisMonth}
            onPress={() => choose(option)}
            style={{ flexGrow: 1, flexBasis: '22%' }}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
