import { add, addAt, dot, sumOf, zeros, type Sparse, type Vector } from '../stats/vectors';
import type { Baseline } from './baseline';
import { reactionsOf } from './reactions';
import type { Hypothesis } from './weigh';

/** The spells overlap, each fading into the next, so that no bout is cut in two. */
const SPELL_HOURS = 6;

/**
 * Symptoms come in bouts: three loose, painful stools in one morning are not six separate pieces of evidence.
 * Returns the way to judge each reaction against how its unexplained symptoms scatter from one spell to the next.
 */
export function boutsOf(baselines: Baseline[]): (unexplained: Vector[]) => Hypothesis[] {
  const points = baselines.map(({ series }) => series.timeline.points);
  const origin = Math.min(...points.map((each) => each[0]?.from ?? Infinity));
  const end = Math.max(...points.map((each) => each.at(-1)?.from ?? 0)) + 24;
  const length = Math.max(0, Math.ceil((end - origin) / SPELL_HOURS) + 2);
  const places = points.map((each) => each.map(({ from, to }) => ((from + to) / 2 - origin) / SPELL_HOURS));

  const expectations = baselines.map((baseline, sign) => expectationOf(baseline, places[sign] ?? [], length));
  const overlaps = expectations.map((a) =>
    expectations.map((b) => dot(a.squares, b.squares) + 2 * dot(a.products, b.products)),
  );
  const totals = expectations.map(({ squares }) => sumOf(squares));
  const reactions = reactionsOf(baselines.map(({ series }) => series.sign)).map((reaction) => {
    const squared = zeros(baselines.length);
    reaction.shifts.places.forEach((sign, i) => addAt(squared, sign, (reaction.shifts.values[i] ?? 0) ** 2));
    const expected = dot(squared, totals);
    const spells =
      expected ** 2 /
        dot(
          squared,
          overlaps.map((row) => dot(row, squared)),
        ) || 1;
    return { reaction, expected, spells };
  });

  return (unexplained) => {
    const bySign = unexplained.map((left, sign) => bySpell(left, places[sign] ?? [], length));
    return reactions.map(({ reaction, expected, spells }) => {
      const { squares, cubes } = momentsOf(reaction.shifts, bySign, length);
      return { ...reaction, scatter: squares / expected || 0, jump: Math.max(0, cubes / squares || 0), spells };
    });
  };
}

/** Shares each value between the spells before and after its place. */
function bySpell(values: Vector, places: number[], length: number): Vector {
  const sums = zeros(length);
  for (let row = places.length; row--;) {
    const spell = Math.floor(places[row] as number);
    const late = (values[row] as number) * ((places[row] as number) - spell);
    sums[spell] = (sums[spell] as number) + (values[row] as number) - late;
    sums[spell + 1] = (sums[spell + 1] as number) + late;
  }
  return sums;
}

/** What the baseline expects of each spell's square, and of its product with the next. */
function expectationOf({ series, adjustment }: Baseline, places: number[], length: number) {
  const { weights } = adjustment;
  const products = zeros(length);
  places.forEach((place, row) =>
    addAt(products, Math.floor(place), (weights[row] ?? 0) * (place % 1) * (1 - (place % 1))),
  );
  const doubt = adjustment.dayVariances().map(Math.sqrt);
  const drifts = bySpell(
    weights.map((weight, row) => weight * (doubt[series.timeline.points[row]?.day ?? 0] ?? 0)),
    places,
    length,
  );
  // What two spells share is in neither's square, and the drift has taken up a part of each already.
  const squares = bySpell(weights, places, length).map(
    (weight, spell) => weight - (products[spell] ?? 0) - (products[spell - 1] ?? 0) - (drifts[spell] ?? 0) ** 2,
  );
  return {
    squares,
    products: products.map((product, spell) => product - (drifts[spell] ?? 0) * (drifts[spell + 1] ?? 0)),
  };
}

function momentsOf({ places, values }: Sparse, bySign: Vector[], length: number) {
  const sums = zeros(length);
  places.forEach((sign, i) => add(sums, bySign[sign] as Vector, values[i]));
  let squares = 0;
  let cubes = 0;
  for (let spell = length; spell--;) {
    const sum = sums[spell] as number;
    squares += sum * sum;
    cubes += sum * sum * sum;
  }
  return { squares, cubes };
}
