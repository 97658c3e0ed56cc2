import { describe, expect, test } from 'vitest';
import { finish } from '../../src/job';
import { seededRandom } from '../../src/random';
import { adjustFor } from '../../src/evidence/stats/adjustment';
import { cholesky } from '../../src/evidence/stats/cholesky';
import { chooseDrift, factorDrift } from '../../src/evidence/stats/drift';
import { newcombe, wilson } from '../../src/evidence/stats/proportions';
import { regress } from '../../src/evidence/stats/regression';
import { countScale, gradeScale } from '../../src/evidence/stats/scales';
import { dot, sparse, zeros } from '../../src/evidence/stats/vectors';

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

  /** With all rows on one day, and no pull towards zero, the regression is the textbook one. */
  const plainFit = (rows, scale) => {
    const days = rows.map(() => 0);
    const design = { rows: rows.map((row) => sparse(row)), plausible: rows[0].map(() => 1e3), days, dayCount: 1 };
    const { adjustment, target } = finish(regress({ design, scale, usualDrift: 0.1 }, 12));
    return { adjustment, coefficients: [...adjustment.fit(target).coefficients] };
  };

  test("Poisson regression on Dobson's trial, the example of R's glm", () => {
    const counts = [18, 17, 15, 20, 10, 20, 25, 13, 12];
    const rows = counts.map((_, i) => [1, Number(i % 3 === 1), Number(i % 3 === 2)]);
    const { adjustment, coefficients } = plainFit(rows, countScale(counts, Array(9).fill(1)));
    expect(coefficients).toEqual(near([3.0445, -0.4543, -0.293]));
    expect([1, 2].map((i) => Math.sqrt(adjustment.coefficientVariance(i)))).toEqual(near([0.2022, 0.1927]));
  });

  test('probit regression gives the quantiles of the normal table', () => {
    const grades = [...Array(200).keys()].map((i) => Number(i < 100 ? i < 50 : i < 195));
    const rows = grades.map((_, i) => [1, Number(i >= 100)]);
    expect(plainFit(rows, gradeScale(grades)).coefficients[1]).toBeCloseTo(1.645, 3);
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
    const information = finish(adjustFor(design, vector(weights), drift)).information(sparse(column));
    expect(information).toBeCloseTo(dot(column, solve(whole, column)), 9);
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
  expect(finish(chooseDrift(zeros(2000).fill(4), sums, 0.3))).toEqual(drift);
});
