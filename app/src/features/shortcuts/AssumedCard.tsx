import { amend } from '@gut-diary/core/diary/edits/amend';
import { eventsToConfirm } from '@gut-diary/core/diary/inbox/assumed';
import type { GutEvent } from '@gut-diary/core/diary/records/event';
import { formatDay, formatTime } from '@gut-diary/core/text/format';
import { dayOf } from '@gut-diary/core/time/day';
import { plural, t } from '@lingui/core/macro';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { useDiaryQuery } from '@/state/query';
import { useSave } from '@/state/save';
import { openSheet } from '@/state/sheets';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Live } from '@/ui/Live';
import { Inline } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

const question = ({ bristol, gasIntensity }: GutEvent) =>
  bristol
    ? t`Was it type ${bristol}?`
    : [t`Was the gas mild?`, t`Was the gas moderate?`, t`Was the gas strong?`][(gasIntensity ?? 2) - 1];

/** Asks about one quick log at a time, newest first, while it is still remembered. */
export function AssumedCard() {
  const save = useSave();
  const today = useToday();
  const { dayStartHour } = useProfile().settings;
  const waiting = useDiaryQuery((reader) => eventsToConfirm(reader, Date.now()), []).data ?? [];
  const [event] = waiting;
  if (!event) return null;

  const confirm = () => save((writer) => amend(writer, event, { ...event, assumed: false }), t`Confirmed`);

  const logged = dayOf(event, dayStartHour);
  const [day, time, others] = [formatDay(logged), formatTime(event), waiting.length - 1];
  const when = logged === today ? t`Quick log, today ${time}` : t`Quick log, ${day} ${time}`;
  return (
    <Card style={{ paddingVertical: space.s, paddingRight: space.s }}>
      <Inline wrap gap="xs" style={{ justifyContent: 'flex-end' }}>
        <Live says={question(event)} style={{ flexGrow: 1, flexBasis: 160 }}>
          <Text variant="strong">{question(event)}</Text>
          <Text variant="small" color="muted">
            {others ? `${when} · ${plural(others, { one: '# more', other: '# more' })}` : when}
          </Text>
        </Live>
        <Inline gap="xs">
          <Button
            kind="quiet"
            label={t({ message: 'Change', comment: 'A button' })}
            spokenLabel={t`Change this quick log`}
            onPress={() => openSheet({ name: 'event', kind: event.kind, event })}
          />
          <Button kind="secondary" label={t`Yes`} spokenLabel={t`Yes, confirm this quick log`} onPress={confirm} />
        </Inline>
      </Inline>
    </Card>
  );
}
