import type { Job } from '../../job';
import { dot } from '../stats/vectors';
import { sidesOf } from './design';
import { cycleDays, type Plan } from './plan';
import { CHANGES, PEAK_SHARES, reactionCurve, type Pattern } from './reactions';
import type { Reading, Sign } from './readings';
import { spellFilter } from './spells';

/** What the readings say of one possible reaction: a pattern of symptoms, at one delay. */
export interface Contrast {
  pattern: Pattern;
  /** For each period, how much the hours after it look like this reaction. They owe nothing to the order drawn. */
  scores: number[];
  /** What the scores with the food, less those without, come to if the reaction is real; also that total's variance. */
  information: number;
  /** The sign that did most to make the periods with the food look like this reaction. */
  leadingSign: Sign;
}

/** The periods whose food could show in a reading. Each side lies half of the reaction from the middle. */
function reachOf(plan: Plan, { from, to }: Reading, curve: number[]) {
  const cycleHours = 24 * cycleDays(plan);
  const first = Math.floor(from);
  const end = to > from ? to - 1 : first;
  const reach: { period: number; strength: number }[] = [];
  const latest = Math.min(plan.order.length - 1, Math.floor(end / cycleHours));
  for (let period = latest; period >= 0 && first - period * cycleHours < curve.length; period--) {
    let total = 0;
    for (let hour = first; hour <= end; hour++) total += curve[hour - period * cycleHours] ?? 0;
    if (total) reach.push({ period, strength: total / (end - first + 1) / 2 });
  }
  return reach;
}

function leadingSign(readings: readonly Reading[], expected: number[], excess: number[]): Sign {
  const shares = new Map<Sign, number>();
  for (const [index, { sign }] of readings.entries())
    shares.set(sign, (shares.get(sign) ?? 0) + (expected[index] ?? 0) * (excess[index] ?? 0));
  return [...shares].sort((a, b) => b[1] - a[1])[0]?.[0] ?? 'form';
}

export function* contrastsOf(plan: Plan, readings: readonly Reading[], dayStartHour: number): Job<Contrast[]> {
  const weigh = spellFilter(readings);
  const excess = weigh(readings.map((reading) => reading.excess));
  const sides = sidesOf(plan);
  const contrasts: Contrast[] = [];

  for (const [step, share] of PEAK_SHARES.entries()) {
    yield step / PEAK_SHARES.length;
    const curve = reactionCurve(plan, share * plan.delayHours, dayStartHour);
    const reach = readings.map((reading) => reachOf(plan, reading, curve));
    for (const pattern of Object.keys(CHANGES) as Pattern[]) {
      yield step / PEAK_SHARES.length;
      const scores = sides.map(() => 0);
      const expected = readings.map(({ sign }, index) => {
        const change = CHANGES[pattern][sign];
        let total = 0;
        for (const { period, strength } of reach[index] ?? []) {
          scores[period] = (scores[period] ?? 0) + strength * change * (excess[index] ?? 0);
          total += strength * change * (sides[period] ?? 0);
        }
        return total;
      });
      const information = dot(expected, weigh(expected));
      contrasts.push({ pattern, scores, information, leadingSign: leadingSign(readings, expected, excess) });
    }
  }
  return contrasts;
}
