import { logEvent, problemsWith, stressEarlierThatDay, withKind } from '@gut-diary/core/diary/edits/logEvent';
import type { Consumption } from '@gut-diary/core/diary/records/consumption';
import { DETAIL_FLAGS, type GutEvent } from '@gut-diary/core/diary/records/event';
import { validate } from '@gut-diary/core/diary/records/types';
import { addDays } from '@gut-diary/core/time/day';
import { select, t } from '@lingui/core/macro';
import { useState } from 'react';
import { useProfile } from '@/state/diary';
import { useDraft } from '@/state/draft';
import { useSliceWithMeals } from '@/state/meals';
import type { Opened } from '@/state/sheets';
import { useWhen } from '@/state/when';

/** Details used within this many days stay unfolded. */
const RECENT_DAYS = 3;

export type EventForm = ReturnType<typeof useEventForm>;

export const hasDetails = (event: GutEvent) => event.blood !== null || DETAIL_FLAGS.some((flag) => event[flag]);

const savedAs = ({ kind, bristol }: GutEvent) =>
  bristol ? t`type ${bristol}` : select(kind, { gas: 'gas', blood: 'blood alone', other: 'stool' });

export function useEventForm(request: Opened<'event'>) {
  const { id, kind, openedAt, event: original } = request;
  const { settings } = useProfile();
  const [triedToSave, setTriedToSave] = useState(false);
  const when = useWhen(request, original);
  const { moment, day } = when;
  const { events = [], consumptions = [] } =
    useSliceWithMeals({ from: addDays(day, -RECENT_DAYS), to: day }).data ?? {};

  const start =
    original ??
    validate({
      type: 'event',
      id,
      kind,
      at: openedAt,
      offset: 0,
      createdAt: openedAt,
      gasIntensity: kind === 'gas' ? settings.lastGasIntensity : null,
      stress: stressEarlierThatDay(events, moment, settings.dayStartHour),
    });
  const draft = useDraft(request, start);
  const event = { ...draft.value, ...moment, untimed: start.untimed && moment.at === start.at, assumed: false };
  const problems = problemsWith(event, original);

  return {
    event,
    when,
    draft,
    change: (fields: Partial<GutEvent>) => draft.change(withKind(event, fields)),
    /** What was eaten, apart from this entry's own ticks. */
    eaten: consumptions.filter(({ tickedOn }: Consumption) => tickedOn !== event.id),
    detailsInUse: events.some(hasDetails),
    lacksType: triedToSave && problems.includes('noType'),

    /** True once it is stored. */
    async save(): Promise<boolean> {
      if (problems.length || when.isFuture) {
        setTriedToSave(true);
        return false;
      }
      return draft.save((writer) => logEvent(writer, event, original), when.saved(savedAs(event)));
    },
  };
}
