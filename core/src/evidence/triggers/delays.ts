import { isBuiltIn, type BuiltInChipId, type Chip } from '../../diary/records/chip';
import { zeros, type Vector } from '../stats/vectors';
import type { Timeline } from './outcomes';

/** The hours after eating at which a reaction may peak. Each is tried for each food. */
export const DELAYS = [0.6, 1.3, 2.6, 4.6, 8, 13, 21, 34];

/** The hours between which studies put each food's symptoms. docs/analysis.md has the table. */
const USUAL_HOURS: Record<BuiltInChipId, [number, number]> = {
  coffee: [0.5, 2],
  lactose: [1, 8],
  sugar: [1, 8],
  fried: [0.5, 4],
  spicy: [1, 24],
  fodmaps: [3, 24],
  gluten: [3, 24],
  alcohol: [4, 36],
};

/** How probable each delay is before the diary is read. People differ, so none is ruled out. */
export function delayChances({ id, digestionHours }: Chip): number[] {
  const [from, to] = isBuiltIn(id) ? USUAL_HOURS[id] : [1, Math.max(24, digestionHours)];
  const weights = DELAYS.map((delay) => Math.max(0.05, Math.min(1, delay / from, to / delay) ** 2));
  const total = weights.reduce((sum, weight) => sum + weight);
  return weights.map((weight) => weight / total);
}

/** Something eaten or taken. An amount below 1 is the chance that it was. */
export interface Intake {
  time: number;
  amount: number;
}

/** A reaction rises to 1 at its peak, and is at about half of that at half and at twice the delay. */
const reaction = (hours: number, delay: number) =>
  hours > 0 ? Math.exp(-0.5 * (Math.log(hours / delay) / 0.6) ** 2) : 0;

const STEPS_AN_HOUR = 4;
const curves = new Map<string, Vector>();

/** The reaction averaged over a stretch of `width` hours, by the time from eating to the stretch's end. */
function curveFor(delay: number, width: number): Vector {
  const known = curves.get(`${delay} ${width}`);
  if (known) return known;
  const samples = Math.max(1, width * STEPS_AN_HOUR);
  const curve = zeros(Math.ceil((Math.min(72, 3.5 * delay) + width) * STEPS_AN_HOUR)).map((_, step) => {
    let sum = 0;
    for (let back = 0; back < samples; back++) sum += reaction((step - back + 0.5) / STEPS_AN_HOUR, delay);
    return sum / samples;
  });
  curves.set(`${delay} ${width}`, curve);
  return curve;
}

/** How strongly the intakes, which are in time order, would be acting at each point if they act with this delay. */
export function loadOn({ points, width, untimed }: Timeline, intakes: readonly Intake[], delay: number): Vector {
  const curve = curveFor(delay, width);
  const steps = curve.length;
  const load = zeros(points.length);
  let first = 0;
  for (const { time, amount } of intakes) {
    const from = time - width / 2;
    while ((points[first]?.time ?? Infinity) <= from) first++;
    for (let row = first; ; row++) {
      const step = ((points[row]?.time ?? Infinity) - from) * STEPS_AN_HOUR;
      if (step >= steps) break;
      load[row] = (load[row] ?? 0) + amount * (curve[step | 0] ?? 0);
    }
  }
  if (untimed) loadOn(untimed, intakes, delay).forEach((spread, index) => (load[untimed.rows[index] ?? 0] = spread));
  return load;
}
