import { logEvent, problemsWith, stressEarlierThatDay, withKind } from '@gut-diary/core/diary/edits/logEvent';
import { HABIT_DAYS, habitsOf } from '@gut-diary/core/diary/habits';
import type { Consumption } from '@gut-diary/core/diary/records/consumption';
import type { GutEvent } from '@gut-diary/core/diary/records/event';
import { validate } from '@gut-diary/core/diary/records/types';
import { narrow } from '@gut-diary/core/diary/slice';
import { addDays, lastDays } from '@gut-diary/core/time/day';
import { select, t } from '@lingui/core/macro';
import { useMemo, useState } from 'react';
import { useProfile } from '@/state/diary';
import { useDraft } from '@/state/draft';
import { useWithMeals } from '@/state/meals';
import { useSlice } from '@/state/query';
import type { Opened } from '@/state/sheets';
import { useWhen } from '@/state/when';

/** Older meals would have the food catalogue loaded to read them. */
const FOOD_DAYS = 4;

export type EventForm = ReturnType<typeof useEventForm>;

const savedAs = ({ kind, bristol }: GutEvent) =>
  bristol ? t`type ${bristol}` : select(kind, { gas: 'gas', blood: 'blood alone', other: 'stool' });

export function useEventForm(request: Opened<'event'>) {
  const { id, kind, openedAt, event: original } = request;
  const { settings } = useProfile();
  const [triedToSave, setTriedToSave] = useState(false);
  const when = useWhen(request, original);
  const { moment, day } = when;
  const { data: slice } = useSlice({ from: addDays(day, -HABIT_DAYS), to: day });
  const recent = useMemo(() => slice && narrow(slice, lastDays(FOOD_DAYS, slice.range.to)), [slice]);
  const [events, consumptions] = [slice?.events ?? [], useWithMeals(recent)?.consumptions ?? []];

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
    habits: habitsOf(events, settings, moment.at),
    lacksType: triedToSave && problems.includes('noType'),

    /** With any last answers. True once it is stored. */
    async save(last: Partial<GutEvent> = {}): Promise<boolean> {
      if (problems.length || when.isFuture) {
        if (Object.keys(last).length) draft.change(last);
        setTriedToSave(true);
        return false;
      }
      return draft.save((writer) => logEvent(writer, { ...event, ...last }, original), when.saved(savedAs(event)));
    },
  };
}
