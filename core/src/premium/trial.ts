// The trial has only the device's clock, which can be wrong at the start and put right later. A change of the clock
// moves the start with it, so that the days used stay the days that passed.
import type { Writer } from '../diary/store/writer';
import { dayNumber } from '../time/day';
import { DAY_MS } from '../time/moment';

const TRIAL_MS = 7 * DAY_MS;

/** A leap this long is taken for a wrong year put right. Someone who really was away so long keeps the days left. */
const WRONG_YEAR_MS = 300 * DAY_MS;

/** It is kept, so that Delete all does not renew the trial. */
export const TRIAL_KEY = 'kept.trial.v1';

interface TrialClock {
  startedAt: number;
  /** The clock's last reading. */
  seenAt: number;
  /** A time that the diary or the clock has shown before. A leap to it from over a day behind is a correction. */
  reachedAt: number;
}

/** Up to 0.3.1, only the start was stored. */
export type StoredTrial = TrialClock | number;

export type Trial = { status: 'unused' } | { status: 'running'; endsAt: number } | { status: 'over' };

function clockAt(stored: StoredTrial, now: number): TrialClock {
  if (typeof stored === 'number') return { startedAt: Math.min(stored, now), seenAt: now, reachedAt: 0 };
  const { startedAt, seenAt, reachedAt } = stored;
  const moved = { startedAt: startedAt + now - seenAt, seenAt: now };
  if (now < startedAt) return { ...moved, reachedAt: seenAt };
  const hasCaughtUp = seenAt + DAY_MS < reachedAt && reachedAt <= now;
  return hasCaughtUp || now - seenAt > WRONG_YEAR_MS ? { ...moved, reachedAt } : { ...stored, seenAt: now };
}

export function trialAt(stored: StoredTrial | null, now: number): Trial {
  if (stored === null) return { status: 'unused' };
  const endsAt = clockAt(stored, now).startedAt + TRIAL_MS;
  return now < endsAt ? { status: 'running', endsAt } : { status: 'over' };
}

/** Does nothing once the trial has been started. */
export async function startTrial(writer: Writer, now: number): Promise<void> {
  if ((await writer.local(TRIAL_KEY)) !== null) return;
  const span = await writer.span();
  // The day before the diary's last has been reached in every time zone.
  const reachedAt = span ? (dayNumber(span.to) - 1) * DAY_MS : 0;
  await writer.setLocal(TRIAL_KEY, { startedAt: now, seenAt: now, reachedAt } satisfies TrialClock);
}

/** Notes the clock's reading, against which its next change is measured. */
export async function noteTrialClock(writer: Writer, now: number): Promise<void> {
  const stored = await writer.local<StoredTrial>(TRIAL_KEY);
  if (stored !== null) await writer.setLocal(TRIAL_KEY, clockAt(stored, now));
}
