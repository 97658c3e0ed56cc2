import type { GutEvent } from '@gut-diary/core/diary/records/event';
import { eventsToConfirm } from '@gut-diary/core/diary/inbox/assumed';
import { dayOf } from '@gut-diary/core/time/day';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { useDiaryQuery } from '@/state/query';
import { useSave } from '@/state/save';
import { openSheet } from '@/state/sheets';
import { assumed } from '@/text/assumed';
import { common } from '@/text/common';
import { entryText } from '@/text/entry';
import { formatDay, formatTime } from '@/text/format';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Live } from '@/ui/Live';
import { Inline } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

const question = ({ bristol, gasIntensity }: GutEvent) =>
  bristol === null ? assumed.gasQuestion(entryText.gasIntensity(gasIntensity ?? 0)) : assumed.stoolQuestion(bristol);

/** Asks about one quick log at a time, newest first, while it is still remembered. */
export function AssumedCard() {
  const save = useSave();
  const today = useToday();
  const { dayStartHour } = useProfile().settings;
  const waiting = useDiaryQuery((reader) => eventsToConfirm(reader, Date.now()), []).data ?? [];
  const [event] = waiting;
  if (!event) return null;

  const confirm = () => save((writer) => writer.put([{ ...event, assumed: false }]), assumed.confirmed);

  const day = dayOf(event, dayStartHour);
  const dayName = day === today ? common.today.toLowerCase() : formatDay(day);
  return (
    <Card style={{ paddingVertical: space.s, paddingRight: space.s }}>
      <Inline wrap gap="xs" style={{ justifyContent: 'flex-end' }}>
        <Live says={question(event)} style={{ flexGrow: 1, flexBasis: 160 }}>
          <Text variant="strong">{question(event)}</Text>
          <Text variant="small" color="muted">
            {assumed.when(dayName, formatTime(event), waiting.length)}
          </Text>
        </Live>
        <Inline gap="xs">
          <Button
            kind="quiet"
            label={assumed.change}
            spokenLabel={assumed.spokenChange}
            onPress={() => openSheet({ name: 'event', kind: event.kind, event })}
          />
          <Button kind="secondary" label={assumed.yes} spokenLabel={assumed.spokenYes} onPress={confirm} />
        </Inline>
      </Inline>
    </Card>
  );
}
