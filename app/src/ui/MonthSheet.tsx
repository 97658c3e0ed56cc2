import { formatMonth, formatShortMonth } from '@gut-diary/core/text/format';
import { addMonths, type Month } from '@gut-diary/core/time/month';
import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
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
  earliest?: Month;
  onChange: (month: Month) => void;
  onClose: () => void;
}

const yearOf = (month: Month) => Number(month.slice(0, 4));

/** Jumps to any month that has begun. */
export function MonthSheet({ month, thisMonth, firstMonth, earliest = '1901-01', onChange, onClose }: Props) {
  const sheet = useRef<SheetHandle>(null);
  const [year, setYear] = useState(yearOf(month));
  const choose = (chosen: Month) => {
    onChange(chosen);
    sheet.current?.close();
  };
  const first = formatMonth(firstMonth ?? thisMonth);
  const shortcuts = (
    <Inline wrap>
      {firstMonth && firstMonth < thisMonth && (
        <Button
          kind="secondary"
          label={t`First entry: ${first}`}
          onPress={() => choose(firstMonth)}
          style={{ flexGrow: 1 }}
        />
      )}
      <Button label={t`This month`} onPress={() => choose(thisMonth)} style={{ flexGrow: 1 }} />
    </Inline>
  );
  return (
    <Sheet ref={sheet} title={t`Choose a month`} footer={shortcuts} onClose={onClose}>
      <Stepper
        label={t({ message: 'year', comment: 'After "Increase" or "Decrease"' })}
        value={year}
        min={yearOf(earliest)}
        max={yearOf(thisMonth)}
        format={String}
        onChange={setYear}
      />
      <ChipGroup role="radiogroup" label={t`Choose a month`}>
        {Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index)).map((option) => (
          <Chip
            key={option}
            role="radio"
            label={formatShortMonth(option)}
            spokenLabel={formatMonth(option)}
            checked={option === month}
            disabled={option < earliest || option > thisMonth}
            onPress={() => choose(option)}
            style={{ flexGrow: 1, flexBasis: '22%' }}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
