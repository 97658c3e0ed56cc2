import type { GutEvent } from '@gut-diary/core/diary/records/event';
import type { Meal } from '@gut-diary/core/diary/records/meal';
import type { Measurement } from '@gut-diary/core/diary/records/measurement';
import type { Symptom } from '@gut-diary/core/diary/records/symptom';
import type { Day } from '@gut-diary/core/time/day';
import { hasLapsed, type When } from '@gut-diary/core/time/when';
import { create } from 'zustand';
import { newId } from '@/platform/random';

/** The sheets that several screens open. `day` is that of the page that asks. A request is stored with its draft. */
export type SheetRequest =
  | { name: 'event'; kind: GutEvent['kind']; day?: Day; event?: GutEvent }
  | { name: 'food'; day?: Day; meal?: Meal }
  | { name: 'symptom'; day?: Day; symptom?: Symptom }
  | { name: 'measurement'; day?: Day; measurement?: Measurement }
  | { name: 'checkIn'; day: Day };

/** What an open sheet holds. `useWhen` and `useDraft` read and change it. */
export interface SheetState {
  /** For the record that it makes, so that saving twice makes one. */
  id: string;
  day?: Day;
  openedAt: number;
  /** The time, once the user has chosen one. */
  when?: When;
  /** What "Now" and "15 min ago" count from. */
  chosenAt: number;
  /** The fields that the user has changed, and what each was before. */
  changes?: object;
  seen?: object;
  /** It is back after the app was closed. */
  reopened?: boolean;
}

export type Opened<Name extends SheetRequest['name']> = Extract<SheetRequest, { name: Name }> & SheetState;

export const useOpenSheet = create<{ sheet: (SheetRequest & SheetState) | null }>(() => ({ sheet: null }));

export function openSheet(request: SheetRequest): void {
  const now = Date.now();
  useOpenSheet.setState({ sheet: { ...request, id: newId(), openedAt: now, chosenAt: now } });
}

export const closeSheet = (): void => useOpenSheet.setState({ sheet: null });

/** Notes a tap on the open sheet. On one that was left untouched for long, "Now" counts from this tap. */
export function touchSheet(update: (sheet: SheetState) => Partial<Omit<SheetState, 'day'>> = () => ({})): void {
  const [{ sheet }, now] = [useOpenSheet.getState(), Date.now()];
  if (!sheet) return;
  const chosenAt = !sheet.changes && hasLapsed(sheet.chosenAt, now) ? now : sheet.chosenAt;
  useOpenSheet.setState({ sheet: { ...sheet, chosenAt, ...update(sheet) } });
}
