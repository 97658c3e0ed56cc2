import { addAt, zeros, type Sparse, type Vector } from '../stats/vectors';
import type { Baseline } from './baseline';
import type { Exposure } from './suspects';

/**
 * One dreadful day proves nothing, however dreadful: a reaction has to repeat. So the day that speaks most
 * against a food counts for at most twice the next. Returns the share of the signal that is then left.
 */
export function repeatedShare({ columns }: Exposure, shifts: Vector, baselines: Baseline[], unexplained: Vector[]) {
  const days = zeros(baselines[0]?.dayCount ?? 0);
  baselines.forEach(({ outcome }, i) => {
    const { places, values } = columns[i] as Sparse;
    const [{ points }, left, shift] = [outcome.timeline, unexplained[i] as Vector, shifts[i] ?? 0];
    for (let k = 0; k < places.length; k++) {
      const row = places[k] ?? 0;
      addAt(days, points[row]?.day ?? 0, shift * (values[k] ?? 0) * (left[row] ?? 0));
    }
  });
  const total = days.reduce((sum, day) => sum + day, 0);
  const [worst = 0, next = 0] = days.sort().reverse();
  return total > 0 ? Math.max(0, 1 - Math.max(0, worst - 2 * next) / total) : 1;
}
