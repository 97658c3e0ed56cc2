import pLimit, { type LimitFunction } from 'p-limit';
import type { Diary } from '../diary/store/diary';

const queues = new WeakMap<Diary, LimitFunction>();

/** One sync at a time, and no change of cloud or key under it. Logging does not wait in this queue. */
export function inTurn(diary: Diary, work: () => Promise<void>): Promise<void> {
  const queue = queues.get(diary) ?? pLimit(1);
  queues.set(diary, queue);
  return queue(work);
}
