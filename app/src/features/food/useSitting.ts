import { moveSitting } from '@gut-diary/core/diary/edits/intakes';
import type { Draft } from '@gut-diary/core/diary/records/types';
import type { Writer } from '@gut-diary/core/diary/store/writer';
import { dayOf } from '@gut-diary/core/time/day';
import type { Moment } from '@gut-diary/core/time/moment';
import { isTooLate, momentOf, type When } from '@gut-diary/core/time/when';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { newId } from '@/platform/random';
import { showErrorToast } from '@/platform/toast';
import { useToday } from '@/state/clock';
import { useSave, useSavedToast } from '@/state/save';
import { touchSheet, type SheetState } from '@/state/sheets';
import { useWhen } from '@/state/when';
import { futureText, shortDay } from '@/text/when';
import { listed, removedText } from './words';

/** A food, a meal or a medicine that one tap records. */
export interface Item {
  id: string;
  label: string;
  record(recordId: string, moment: Moment): Draft;
}

export type Sitting = ReturnType<typeof useSitting>;

/** As it is stored. */
interface Recorded {
  id: string;
  items: readonly Item[];
  moment?: Moment;
}

const nextSitting = (): Recorded => ({ id: newId(), items: [] });

/** What is tapped on the sheet is one sitting, which takes the sheet's time, whichever of the two is chosen first. */
export function useSitting(request: SheetState) {
  const when = useWhen(request);
  const [save, toastSaved, today] = [useSave(), useSavedToast(), useToday()];
  const [sitting, setSitting] = useState(nextSitting);
  // Whoever comes back to the sheet later means another meal.
  if (when.isStale && sitting.items.length) setSitting(nextSitting());

  const update = (change: (current: Recorded) => Partial<Recorded>) =>
    setSitting((current) => (current.id === sitting.id ? { ...current, ...change(current) } : current));
  const isAmong = (items: readonly Item[], { id }: Item) => items.some((item) => item.id === id);
  const has = (items: readonly Item[]) => items.every((item) => isAmong(sitting.items, item));
  const recordId = (item: Item) => `${sitting.id}:${item.id}`.slice(0, 100);

  /** Records the items, or takes them back if this sitting has them all. */
  async function toggle(items: readonly Item[]): Promise<void> {
    const { moment, isFuture } = when;
    const labels = items.map(({ label }) => label);
    const others = (current: Recorded) => current.items.filter((item) => !isAmong(items, item));
    touchSheet();
    if (has(items)) {
      if (await save((writer) => writer.remove(items.map(recordId)), removedText(labels)))
        update((current) => ({ items: others(current) }));
    } else if (isFuture) showErrorToast(futureText());
    else {
      const records = items.map((item) => item.record(recordId(item), moment));
      if (await save((writer) => writer.put(records), when.saved(listed(labels))))
        update((current) => ({ items: [...others(current), ...items], moment }));
    }
  }

  async function choose(chosen: When): Promise<void> {
    when.picker.onChange(chosen);
    const moment = momentOf(chosen, Date.now());
    let before: Moment | undefined;
    // Asked of the diary, which knows of a tap that is still being saved.
    const move = async (writer: Writer) => (before = await moveSitting(writer, sitting.id, moment));
    if (isTooLate(moment, Date.now()) || !(await save(move)) || !before) return;
    update(() => ({ moment }));
    const { dayStartHour } = when.picker;
    const day = shortDay(dayOf(moment, dayStartHour), today);
    if (dayOf(before, dayStartHour) !== dayOf(moment, dayStartHour)) toastSaved(t`Moved to ${day}`);
  }

  return {
    when,
    picker: { ...when.picker, onChange: (chosen: When) => void choose(chosen) },
    recorded: sitting,
    has,
    toggle,
    /** Leaves what is recorded as it is, so that another time can be chosen. */
    next: () => setSitting(nextSitting()),
  };
}
