import type { GutEvent } from '@gut-diary/core/diary/records/event';
import type { Day } from '@gut-diary/core/time/day';
import { create } from 'zustand';

/** The sheets that several screens open. Without a day, it is now. */
export type SheetRequest =
  | { name: 'event'; kind: GutEvent['kind']; day?: Day; event?: GutEvent }
  | { name: 'food'; day?: Day }
  | { name: 'checkIn'; day: Day };

export type Opened<Request extends SheetRequest> = Request & { openedAt: number };

interface Sheets {
  sheet: Opened<SheetRequest> | null;
  /** The calendar is on screen, so there is time to make the sheets of its three buttons before they are asked for. */
  mayPrepare: boolean;
  /** The day on screen, which those sheets are then made for. */
  expectedDay: Day | null;
}

export const useOpenSheet = create<Sheets>(() => ({ sheet: null, mayPrepare: false, expectedDay: null }));

export const openSheet = (sheet: SheetRequest): void =>
  useOpenSheet.setState({ sheet: { ...sheet, openedAt: Date.now() } });

export const closeSheet = (): void => useOpenSheet.setState({ sheet: null });

export const prepareSheets = (): void => useOpenSheet.setState({ mayPrepare: true });

/** Returns the way to stop. */
export function expectDay(day: Day): () => void {
  useOpenSheet.setState({ mayPrepare: true, expectedDay: day });
  return () => useOpenSheet.setState({ expectedDay: null });
}
