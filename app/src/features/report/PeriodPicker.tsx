import { DEFAULT_DAYS, sinceLastReport } from '@gut-diary/core/report/options';
import { lastDays, type Day, type DayRange } from '@gut-diary/core/time/day';
import { plural, t } from '@lingui/core/macro';
import { useProfile } from '@/state/diary';
import { Choice } from '@/ui/Chip';
import { DateField } from '@/ui/DateField';
import { Inline, Stack } from '@/ui/Stack';
import { useLargeText } from '@/ui/textScale';

interface Props {
  range: DayRange;
  today: Day;
  onChange: (range: DayRange) => void;
}

export function PeriodPicker({ range, today, onChange }: Props) {
  const sinceLast = sinceLastReport(useProfile().settings.lastReportDay, today);
  const presets = [
    ...[DEFAULT_DAYS, 90].map((count) => ({
      label: plural(count, { one: 'Last # day', other: 'Last # days' }),
      value: lastDays(count, today),
    })),
    { label: t`Past year`, value: lastDays(365, today) },
    ...(sinceLast ? [{ label: t`Since my last report`, value: sinceLast }] : []),
  ];
  const isLarge = useLargeText();
  const chosen = presets.find(({ value }) => value.from === range.from && value.to === range.to);
  return (
    <Stack>
      <Choice
        label={t({ message: 'Period', context: 'of time' })}
        options={presets}
        value={chosen?.value ?? null}
        onChange={onChange}
        fill
      />
      <Inline wrap>
        {(['from', 'to'] as const).map((end) => (
          <Stack key={end} style={{ flexGrow: 1, flexBasis: isLarge ? '100%' : 150 }}>
            <DateField
              label={
                end === 'from'
                  ? t({ message: 'From', context: 'first day' })
                  : t({ message: 'To', context: 'last day' })
              }
              mode="date"
              value={range[end]}
              latest={today}
              onChange={(day) => onChange({ ...range, [end]: day })}
            />
          </Stack>
        ))}
      </Inline>
    </Stack>
  );
}
