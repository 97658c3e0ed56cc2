import { dot, zeros, type Vector } from './vectors';

/** A symmetric matrix A written as L times its transpose, with L triangular. `backward(forward(b))` solves A x = b. */
export interface Factored {
  forward(vector: Vector): Vector;
  backward(vector: Vector): Vector;
}

/** Reads only the lower half of the matrix, which must be positive definite. */
export function cholesky(matrix: readonly Vector[]): Factored {
  const rows: Vector[] = [];
  const diagonal: number[] = [];

  function forward(vector: Vector): Vector {
    const solved = zeros(rows.length);
    rows.forEach((row, i) => (solved[i] = ((vector[i] ?? 0) - dot(row, solved)) / (diagonal[i] ?? 1)));
    return solved;
  }

  for (const [i, entries] of matrix.entries()) {
    const row = forward(entries);
    rows.push(row);
    diagonal.push(Math.sqrt((entries[i] ?? 0) - dot(row, row)));
  }

  function backward(vector: Vector): Vector {
    const solved = vector.slice();
    for (let i = rows.length - 1; i >= 0; i--) {
      const value = (solved[i] = (solved[i] ?? 0) / (diagonal[i] ?? 1));
      rows[i]?.forEach((entry, j) => (solved[j] = (solved[j] ?? 0) - entry * value));
    }
    return solved;
  }

  return { forward, backward };
}
