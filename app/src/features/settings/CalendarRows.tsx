import { setting, type Setting } from '@gut-diary/core/diary/records/settings';
import { formatHour, formatWeekday } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { locale } from '@/platform/locale';
import { useProfile } from '@/state/diary';
import { useSave } from '@/state/save';
import { Choice } from '@/ui/Chip';
import { Stepper } from '@/ui/Stepper';
import { Text } from '@/ui/Text';
import { SheetRow } from './SheetRow';

function useStore() {
  const save = useSave();
  return (changed: Setting) => save((writer) => writer.put([changed]));
}

export function WeekStartRow() {
  const { firstWeekday } = useProfile().settings;
  const store = useStore();
  const options = [
    { value: null, label: t`Automatic (${{ weekday: formatWeekday(locale.firstWeekday, 'long') }})` },
    ...[1, 2, 3, 4, 5, 6, 0].map((value) => ({ value, label: formatWeekday(value, 'long') })),
  ];
  return (
    <SheetRow
      icon={CalendarDays}
      title={t`Week starts on`}
      value={formatWeekday(firstWeekday ?? locale.firstWeekday, 'long')}
    >
      <Choice
        label={t`Week starts on`}
        options={options}
        value={firstWeekday}
        onChange={(weekday) => void store(setting('firstWeekday', weekday))}
      />
    </SheetRow>
  );
}

export function DayStartRow() {
  const { dayStartHour } = useProfile().settings;
  return (
    <SheetRow icon={Moon} title={t`Day starts at`} value={formatHour(dayStartHour)}>
      <DayStartStepper stored={dayStartHour} />
      <Text variant="small" color="muted">
        {t`Entries before this hour count for the day before. It helps if you work nights or are often up late, and applies to past days too.`}
      </Text>
    </SheetRow>
  );
}

/** Counts ahead of the database, so that no quick tap is lost while the one before is stored. */
function DayStartStepper({ stored }: { stored: number }) {
  const store = useStore();
  const [hour, setHour] = useState(stored);
  function change(next: number) {
    setHour(next);
    void store(setting('dayStartHour', next)).then((saved) => saved || setHour(stored));
  }
  return (
    <Stepper
      label={t`the hour at which a day starts`}
      value={hour}
      min={0}
      max={23}
      format={formatHour}
      onChange={change}
    />
  );
}
