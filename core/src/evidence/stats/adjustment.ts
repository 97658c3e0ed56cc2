import { cholesky } from './cholesky';
import { factorDrift, type Drift } from './drift';
import { add, addAt, addSparse, dot, dotSparse, sparse, zeros, type Sparse, type Vector } from './vectors';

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
  for (const [row, covariates] of rows.entries()) {
    covariates.places.forEach((covariate, i) => {
      const weighted = (weights[row] ?? 0) * (covariates.values[i] ?? 0);
      addSparse(products[covariate] as Vector, covariates, weighted);
      addAt(daily[covariate] as Vector, days[row] ?? 0, weighted);
    });
  }
  const dayPart = factorDrift(drift, sumByDay(design, weights));
  // For each covariate, the daily levels that would stand in for it.
  const standIns = daily.map((sums) => dayPart.backward(dayPart.forward(sums)));
  for (const [i, product] of products.entries()) {
    addAt(product, i, 1 / (plausible[i] ?? 1) ** 2);
    const sums = sparse(daily[i] as Vector);
    for (let j = 0; j <= i; j++) addAt(product, j, -dotSparse(sums, standIns[j] as Vector));
  }
  const covariatePart = cholesky(products);

  /** Splits a column into independent parts that the days and the covariates can explain. */
  function explain(places: number[], values: ArrayLike<number>) {
    const [daySums, covariateSums] = [zeros(dayCount), zeros(plausible.length)];
    let squares = 0;
    let cubes = 0;
    for (let i = 0, end = places.length; i < end; i++) {
      const row = places[i] as number;
      const value = values[i] as number;
      const weighted = (weights[row] as number) * value;
      if (!weighted) continue;
      const day = days[row] as number;
      squares += weighted * value;
      cubes += weighted * value * value;
      daySums[day] = (daySums[day] ?? 0) + weighted;
      // `addSparse`, written out: this is the innermost loop of the whole analysis.
      const { places: covariates, values: amounts } = rows[row] as Sparse;
      for (let k = covariates.length; k--;) {
        const covariate = covariates[k] as number;
        covariateSums[covariate] = (covariateSums[covariate] as number) + weighted * (amounts[k] as number);
      }
    }
    const touched = sparse(daySums);
    standIns.forEach((standIn, i) => addAt(covariateSums, i, -dotSparse(touched, standIn)));
    return { squares, cubes, byDays: dayPart.forward(daySums), byCovariates: covariatePart.forward(covariateSums) };
  }

  const everyRow = rows.map((_, row) => row);

  return {
    weights,
    plausible,
    dayVariances: dayPart.variances,

    /**
     * The `information` is how much the data could say about this column's effect, once all else is allowed for:
     * 1 / its variance. The `skew` is about the column's height where it is mostly zero, and 0 where half of it is.
     */
    measure(column: Sparse): { information: number; skew: number } {
      const { squares, cubes, byDays, byCovariates } = explain(column.places, column.values);
      const information = Math.max(0, squares - dot(byDays, byDays) - dot(byCovariates, byCovariates));
      return { information, skew: squares && (cubes / squares) * Math.max(0, (2 * information) / squares - 1) };
    },

    /** The regression of `target`: its coefficients, and what is left of each row, times its weight. */
    fit(target: Vector) {
      const { byDays, byCovariates } = explain(everyRow, target);
      const coefficients = covariatePart.backward(byCovariates);
      const dayLevels = dayPart.backward(byDays);
      standIns.forEach((standIn, i) => add(dayLevels, standIn, -(coefficients[i] ?? 0)));
      const residuals = zeros(rows.length);
      for (let row = 0; row < rows.length; row++) {
        const fitted = dotSparse(rows[row] as Sparse, coefficients) + (dayLevels[days[row] ?? 0] ?? 0);
        residuals[row] = ((target[row] ?? 0) - fitted) * (weights[row] ?? 0);
      }
      return { coefficients, residuals };
    },

    coefficientVariance(covariate: number): number {
      const solved = covariatePart.forward(zeros(plausible.length).fill(1, covariate, covariate + 1));
      return dot(solved, solved);
    },
  };
}
