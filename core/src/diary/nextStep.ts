import { HOUR_MS, hourOfDay, type Moment } from '../time/moment';
import { isBad } from './before';
import type { DayLog } from './days';
import type { Outcome } from './slice';
import { isEaten } from './timeline';

/** For this long, a bad entry is still what its writer is thinking about. */
const FRESH_MS = 3 * HOUR_MS;

/** By this hour most people have eaten. */
const BREAKFAST_BY = 10;

export type NextStep = { step: 'lookBack'; entry: Outcome } | { step: 'addFood' };

/** The one thing that Home offers besides the check-in, or null: it never fills the place for its own sake. */
export function nextStep(today: DayLog, now: Moment): NextStep | null {
  const entry = today.timed.filter(isBad).at(-1);
  if (entry && now.at - entry.at <= FRESH_MS) return { step: 'lookBack', entry };
  return !today.timed.some(isEaten) && hourOfDay(now) >= BREAKFAST_BY ? { step: 'addFood' } : null;
}
