import { describe, expect, test } from 'vitest';
import { seededRandom } from '../../src/random';
import { DELAYS, loadOn } from '../../src/evidence/model/delays';
import { timelineOf } from '../../src/evidence/model/series';
import { adjustFor } from '../../src/evidence/stats/adjustment';
import { cholesky } from '../../src/evidence/stats/cholesky';
import { chooseDrift, factorDrift } from '../../src/evidence/stats/drift';
import { newcombe, rateRange, wilson } from '../../src/evidence/stats/proportions';
import { addSparse, dot, sparse, zeros } from '../../src/evidence/stats/vectors';

const vector = (values) => Float64Array.from(values);
const near = (values, digits = 4) => values.map((value) => expect.closeTo(value, digits));
const ends = ({ low, high }) => [low, high];

describe('agrees with published values', () => {
  test.each([
    [81, 263, 0.2553, 0.3662],
    [15, 148, 0.0624, 0.1605],
    [0, 20, 0, 0.1611],
    [1, 29, 0.0061, 0.1718],
  ])('Wilson interval of %i in %i (Newcombe 1998)', (count, of, ...interval) => {
    expect(ends(wilson({ count, of }))).toEqual(near(interval));
  });

  test.each([
    [56, 70, 48, 80, 0.0524, 0.3339],
    [9, 10, 3, 10, 0.1705, 0.809],
    [6, 7, 2, 7, 0.0582, 0.8062],
    [5, 56, 0, 29, -0.0381, 0.1926],
    [0, 10, 0, 20, -0.1611, 0.2775],
    [0, 10, 0, 10, -0.2775, 0.2775],
    [10, 10, 0, 20, 0.6791, 1],
  ])('interval of %i/%i minus %i/%i (Newcombe 1998, table II)', (a, aOf, b, bOf, ...interval) => {
    expect(ends(newcombe({ count: a, of: aOf }, { count: b, of: bOf }))).toEqual(near(interval));
  });

  test('the score interval of a Poisson count', () => {
    const { low, high } = rateRange({ count: 10, of: 2 });
    // Its ends are the means from which the count lies 1.96 standard deviations.
    expect([low, high].map((rate) => (10 - 2 * rate) / Math.sqrt(2 * rate))).toEqual(near([1.96, -1.96]));
  });
});

describe('the quick ways agree with plain matrix algebra', () => {
  const drift = { size: 0.7, memory: 0.8 };
  const covariance = (a, b) => drift.size ** 2 * drift.memory ** Math.abs(a - b);
  const solve = (matrix, values) => {
    const { forward, backward } = cholesky(matrix.map(vector));
    return backward(forward(vector(values)));
  };

  test('a small system is solved', () => {
    const matrix = [
      [4, 12, -16],
      [12, 37, -43],
      [-16, -43, 98],
    ];
    expect([...solve(matrix, [-20, -43, 192])]).toEqual(near([1, 2, 3], 9));
  });

  test('the information in a column, given covariates and drift', () => {
    const random = seededRandom(1);
    const days = [0, 0, 1, 3, 3, 3, 4, 6];
    const rows = days.map(() => [1, random.normal()]);
    const weights = days.map(() => random.between(0.2, 1));
    const column = days.map(() => random.unit());
    const plausible = [2, 0.3];
    const whole = rows.map((a, i) =>
      rows.map(
        (b, j) =>
          Number(i === j) / weights[i] +
          covariance(days[i], days[j]) +
          plausible.reduce((sum, size, k) => sum + size ** 2 * a[k] * b[k], 0),
      ),
    );
    const design = { rows: rows.map((row) => sparse(row)), plausible, days, dayCount: 7 };
    const { information } = adjustFor(design, vector(weights), drift).measure(sparse(column));
    expect(information).toBeCloseTo(dot(column, solve(whole, column)), 9);
  });

  test('the load of many intakes is the sum of theirs, on moments and stretches that overlap', () => {
    const random = seededRandom(3);
    const points = Array.from({ length: 200 }, () => {
      const from = random.between(0, 400);
      return { from, to: from + random.pick([0, 0, 2, 16]) };
    });
    const timeline = timelineOf('entries', points);
    const times = Array.from({ length: 30 }, () => random.between(0, 400)).sort((a, b) => a - b);
    const intakes = times.map((time) => ({ time, amount: 0.05 }));
    for (const delay of DELAYS) {
      const [together, apart] = [zeros(200), zeros(200)];
      addSparse(together, loadOn(timeline, intakes, delay), 1);
      for (const intake of intakes) addSparse(apart, loadOn(timeline, [intake], delay), 1);
      expect([...together]).toEqual(near([...apart], 9));
      const atPeak = timelineOf('entries', [{ from: delay.peak, to: delay.peak }]);
      expect(loadOn(atPeak, [{ time: 0, amount: 1 }], delay).values).toEqual(near([1], 2));
    }
  });

  test('the support for a drift, and what stays uncertain, on a single day', () => {
    const [weight, sum, variance] = [3, 2, drift.size ** 2];
    const factored = factorDrift(drift, vector([weight]));
    const left = 1 / (weight + 1 / variance);
    expect(factored.variances()[0]).toBeCloseTo(left, 9);
    expect(factored.support(vector([sum]))).toBeCloseTo((sum ** 2 * left - Math.log(1 + weight * variance)) / 2, 9);
  });
});

test.each([
  { size: 1.1, memory: 0.3 },
  { size: 0.5, memory: 0.8 },
])('a drift of %o is recognised', (drift) => {
  const random = seededRandom(2);
  let level = 0;
  const sums = zeros(2000).map(() => {
    level = drift.memory * level + drift.size * Math.sqrt(1 - drift.memory ** 2) * random.normal();
    return 4 * level + 2 * random.normal();
  });
  expect(chooseDrift(zeros(2000).fill(4), sums)).toEqual(drift);
});
