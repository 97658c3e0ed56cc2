import { DETAIL_FLAGS, type GutEvent } from '@gut-diary/core/diary/records/event';
import { logEvent, problemsWith, stressEarlierThatDay, withKind } from '@gut-diary/core/diary/edits/logEvent';
import { validate } from '@gut-diary/core/diary/records/types';
import { addDays, dayOf } from '@gut-diary/core/time/day';
import { defaultWhen, hasLapsed, momentOf, type When } from '@gut-diary/core/time/when';
import { useState } from 'react';
import { newId } from '@/platform/random';
import { useNow } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { useSlice } from '@/state/query';
import { useSave } from '@/state/save';
import type { Opened, SheetRequest } from '@/state/sheets';
import { logText } from '@/text/log';

/** Details used within this many days stay unfolded. */
const RECENT_DAYS = 3;

export type EventRequest = Opened<Extract<SheetRequest, { name: 'event' }>>;
export type EventForm = ReturnType<typeof useEventForm>;

const hasDetails = (event: GutEvent) => event.blood !== null || DETAIL_FLAGS.some((flag) => event[flag]);

/** The id is fixed for as long as the sheet is, so saving twice makes one entry. */
const blankEvent = (): GutEvent =>
  validate({ type: 'event', id: newId(), kind: 'gas', at: 0, offset: 0, createdAt: 0 });

export function useEventForm({ kind, day, event: original, openedAt }: EventRequest) {
  const { settings } = useProfile();
  const write = useSave();
  const [blank] = useState(blankEvent);
  const [chosenAt, setChosenAt] = useState(openedAt);
  const now = Math.max(useNow(), chosenAt);
  const [when, setWhen] = useState<When>(original ?? defaultWhen(day, openedAt, settings.dayStartHour));
  const [edits, setEdits] = useState<Partial<GutEvent>>({});
  const [hoursBefore, setHoursBefore] = useState<Partial<Record<string, number>>>({});
  const [triedToSave, setTriedToSave] = useState(false);

  const gasIntensity = kind === 'gas' ? settings.lastGasIntensity : null;
  const start = original ?? { ...blank, kind, gasIntensity, createdAt: openedAt };
  const moment = momentOf(when, chosenAt);
  // A sheet that was left half filled in keeps its time, and shows it. An untouched one moves on with the clock.
  if (hasLapsed(when, chosenAt, now)) {
    if (Object.keys(edits).length) setWhen(moment);
    else setChosenAt(now);
  }
  const eventDay = dayOf(moment, settings.dayStartHour);
  const recent = useSlice({ from: addDays(eventDay, -RECENT_DAYS), to: eventDay }).data;
  const { events = [], consumptions = [] } = recent ?? {};

  const stress = original ? original.stress : stressEarlierThatDay(events, moment, settings.dayStartHour);
  const event: GutEvent = {
    ...start,
    stress,
    ...edits,
    ...moment,
    untimed: start.untimed && moment.at === start.at,
    assumed: false,
  };
  const change = (fields: Partial<GutEvent>) =>
    setEdits((earlier) => ({ ...earlier, ...withKind({ ...start, ...earlier }, fields) }));
  const problems = problemsWith(event, now, original);

  return {
    event,
    change,
    when,
    now,
    setWhen(chosen: When) {
      setWhen(chosen);
      setChosenAt(Date.now());
    },
    foods: {
      at: event.at,
      ticked: event.ticked,
      unticked: event.unticked,
      tickedBefore: start.ticked,
      consumptions,
      hoursBefore,
      setHoursBefore,
      change,
    },
    detailsInUse: [start, ...events].some(hasDetails),
    lacksType: triedToSave && problems.includes('noType'),
    noteTooLong: problems.includes('longNote'),
    hasTypedText: event.note !== start.note,

    /** True once it is stored. */
    async save(): Promise<boolean> {
      if (problemsWith(event, Date.now(), original).length) {
        setTriedToSave(true);
        return false;
      }
      return write((writer) => logEvent(writer, event, hoursBefore, original), logText.saved(event));
    },
  };
}
