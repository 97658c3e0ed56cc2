import { ASSUMED_DAYS, cycleDayOf, periodOn, type Period } from '@gut-diary/core/diary/periods';
import type { CheckIn } from '@gut-diary/core/diary/records/checkIn';
import { formatDay } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';
import { Labelled } from '@/ui/Card';
import { Choice } from '@/ui/Chip';
import { Text } from '@/ui/Text';

interface Props {
  checkIn: CheckIn;
  /** As it is stored. */
  seen: CheckIn;
  periods: readonly Period[];
  onChange: (change: Partial<CheckIn>) => void;
}

function hintFor({ checkIn, seen, periods }: Props): string | null {
  if (checkIn.periodEdge !== seen.periodEdge || checkIn.period !== seen.period)
    return checkIn.periodEdge === 'start'
      ? t`Mark its last day when it comes, or it counts as ${ASSUMED_DAYS} days.`
      : null;
  const [period, cycleDay] = [periodOn(periods, checkIn.day), cycleDayOf(periods, checkIn.day)];
  if (!period) return cycleDay ? t`Day ${cycleDay} of your cycle.` : null;
  const [first, last] = [formatDay(period.from), formatDay(period.to)];
  if (period.isOpen) return t`Began on ${first}. Until you mark its last day, it counts up to ${last}.`;
  return first === last ? null : t`From ${first} to ${last}.`;
}

export function PeriodField(props: Props) {
  const { checkIn, seen, onChange } = props;
  const [label, hint] = [t({ message: 'Period', context: 'menstruation' }), hintFor(props)];
  // Files and earlier versions mark each day by itself.
  const isDayMark = seen.period && !seen.periodEdge;
  return (
    <Labelled label={label}>
      <Choice<'start' | 'day' | 'end'>
        fill
        label={label}
        options={[
          { value: 'start', label: t`First day` },
          ...(isDayMark ? [{ value: 'day', label: t`Period day` } as const] : []),
          { value: 'end', label: t`Last day` },
        ]}
        value={checkIn.period ? (checkIn.periodEdge ?? 'day') : null}
        onChange={(mark) => onChange({ period: true, periodEdge: mark === 'day' ? null : mark })}
        onClear={() => onChange({ period: false, periodEdge: null })}
      />
      {hint && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
    </Labelled>
  );
}
