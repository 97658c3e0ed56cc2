import type { Writer } from '../diary/store/writer';
import { DAY_MS } from '../time/moment';

const TRIAL_DAYS = 7;

/** When the trial started. It is kept, so that Delete all does not renew it. */
export const TRIAL_KEY = 'kept.trial.v1';

export type Trial = { status: 'unused' } | { status: 'running'; endsAt: number } | { status: 'over' };

export function trialAt(startedAt: number | null, now: number): Trial {
  if (startedAt === null) return { status: 'unused' };
  const endsAt = startedAt + TRIAL_DAYS * DAY_MS;
  return now < endsAt ? { status: 'running', endsAt } : { status: 'over' };
}

/** Does nothing once the trial has been started. */
export async function startTrial(writer: Writer, now: number): Promise<void> {
  if ((await writer.local(TRIAL_KEY)) === null) await writer.setLocal(TRIAL_KEY, now);
}
