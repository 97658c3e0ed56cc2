import type { GutEvent } from '@gut-diary/core/diary/records/event';
import type { Day } from '@gut-diary/core/time/day';
import { create } from 'zustand';

/** The sheets that several screens open. Without a day, it is now. */
export type SheetRequest =
  | { name: 'event'; kind: GutEvent['kind']; day?: Day; event?: GutEvent }
  | { name: 'food'; day?: Day }
  | { name: 'checkIn'; day: Day };

export type Opened<Request extends SheetRequest> = Request & { openedAt: number };

export const useOpenSheet = create<{ sheet: Opened<SheetRequest> | null }>(() => ({ sheet: null }));

export const openSheet = (sheet: SheetRequest): void =>
  useOpenSheet.setState({ sheet: { ...sheet, openedAt: Date.now() } });

export const closeSheet = (): void => useOpenSheet.setState({ sheet: null });
