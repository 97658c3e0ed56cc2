import { DEFAULT_DAYS, sinceLastReport } from '@gut-diary/core/report/options';
import { lastDays, type Day, type DayRange } from '@gut-diary/core/time/day';
import { useProfile } from '@/state/diary';
import { reportText as text } from '@/text/report';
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
  const { lastReportDay } = useProfile().settings;
  const presets = [
    ...[DEFAULT_DAYS, 90].map((count) => ({ label: text.lastDays(count), value: lastDays(count, today) })),
    { label: text.lastYear, value: lastDays(365, today) },
    ...(lastReportDay ? [{ label: text.sinceLastReport, value: sinceLastReport(lastReportDay, today) }] : []),
  ];
  const isLarge = useLargeText();
  const chosen = presets.find(({ value }) => value.from === range.from && value.to === range.to);
  return (
    <Stack>
      <Choice label={text.period} options={presets} value={chosen?.value ?? null} onChange={onChange} fill />
      <Inline wrap>
        {(['from', 'to'] as const).map((end) => (
          <Stack key={end} style={{ flexGrow: 1, flexBasis: isLarge ? '100%' : 150 }}>
            <DateField
              label={text[end]}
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
