import { cholesky } from './cholesky';
import { factorDrift, type Drift } from './drift';
import { add, addAt, addSparse, dot, dotSparse, zeros, type Sparse, type Vector } from './vectors';

/** What is to be allowed for, observation by observation. */
export interface Design {
  /** Each observation's covariates. */
  rows: Sparse[];
  /** For each covariate, how large its effect may plausibly be, as a standard deviation. */
  plausible: number[];
  /** Each observation's day, from 0. */
  days: number[];
  dayCount: number;
}

export type Adjustment = ReturnType<typeof adjustFor>;

export function sumByDay({ days, dayCount }: Design, values: Vector): Vector {
  const sums = zeros(dayCount);
  for (let row = 0; row < values.length; row++) addAt(sums, days[row] ?? 0, values[row] ?? 0);
  return sums;
}

/**
 * Weighted ridge regression on the covariates and a drifting daily level, factored once and used many times.
 * The daily levels are eliminated first, which leaves one small matrix for the covariates.
 */
export function adjustFor(design: Design, weights: Vector, drift: Drift) {
  const { rows, plausible, days, dayCount } = design;
  const products = plausible.map(() => zeros(plausible.length));
  const daily = plausible.map(() => zeros(dayCount));
  rows.forEach((covariates, row) =>
    covariates.places.forEach((covariate, i) => {
      const weighted = (weights[row] ?? 0) * (covariates.values[i] ?? 0);
      addSparse(products[covariate] as Vector, covariates, weighted);
      addAt(daily[covariate] as Vector, days[row] ?? 0, weighted);
    }),
  );
  const dayPart = factorDrift(drift, sumByDay(design, weights));
  const overlaps = daily.map(dayPart.forward);
  products.forEach((product, i) => {
    addAt(product, i, 1 / (plausible[i] ?? 1) ** 2);
    for (let j = 0; j <= i; j++) addAt(product, j, -dot(overlaps[i] as Vector, overlaps[j] as Vector));
  });
  const covariatePart = cholesky(products);

  /** Splits a column into independent parts that the days and the covariates can explain. */
  function explain({ places, values }: Sparse) {
    const [daySums, covariateSums] = [zeros(dayCount), zeros(plausible.length)];
    let total = 0;
    for (let i = 0, end = places.length; i < end; i++) {
      const row = places[i] ?? 0;
      const value = values[i] ?? 0;
      const weighted = (weights[row] ?? 0) * value;
      const day = days[row] ?? 0;
      total += weighted * value;
      daySums[day] = (daySums[day] ?? 0) + weighted;
      addSparse(covariateSums, rows[row] as Sparse, weighted);
    }
    const byDays = dayPart.forward(daySums);
    const byCovariates = covariatePart.forward(covariateSums.map((sum, i) => sum - dot(overlaps[i] as Vector, byDays)));
    return { total, byDays, byCovariates };
  }

  const everyRow = rows.map((_, row) => row);

  return {
    weights,
    dayVariances: dayPart.variances,

    /** How much the data could say about this column's effect, once all else is allowed for: 1 / its variance. */
    information(column: Sparse): number {
      const { total, byDays, byCovariates } = explain(column);
      return total - dot(byDays, byDays) - dot(byCovariates, byCovariates);
    },

    /** The regression of `target`: its coefficients, and what the covariates and the days give for each row. */
    fit(target: Vector) {
      const { byDays, byCovariates } = explain({ places: everyRow, values: Array.from(target) });
      const coefficients = covariatePart.backward(byCovariates);
      overlaps.forEach((overlap, i) => add(byDays, overlap, -(coefficients[i] ?? 0)));
      const dayLevels = dayPart.backward(byDays);
      const steady = target.map((_, row) => dotSparse(rows[row] as Sparse, coefficients));
      return { coefficients, steady, fitted: steady.map((value, row) => value + (dayLevels[days[row] ?? 0] ?? 0)) };
    },

    coefficientVariance(covariate: number): number {
      const solved = covariatePart.forward(zeros(plausible.length).fill(1, covariate, covariate + 1));
      return dot(solved, solved);
    },
  };
}
