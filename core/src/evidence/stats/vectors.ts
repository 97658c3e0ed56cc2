export type Vector = Float64Array;

/** A vector that is mostly zeros: the places that are not, and their values. */
export interface Sparse {
  places: number[];
  values: number[];
}

export const zeros = (length: number): Vector => new Float64Array(length);

export function sparse(dense: ArrayLike<number>): Sparse {
  const result: Sparse = { places: [], values: [] };
  for (let place = 0, end = dense.length; place < end; place++) {
    const value = dense[place];
    if (!value) continue;
    result.places.push(place);
    result.values.push(value);
  }
  return result;
}

// Plain loops: phones interpret JavaScript, and a callback for each number would cost three times as much.

export function dot(a: ArrayLike<number>, b: ArrayLike<number>): number {
  let sum = 0;
  for (let i = 0, end = a.length; i < end; i++) sum += (a[i] ?? 0) * (b[i] ?? 0);
  return sum;
}

export function dotSparse({ places, values }: Sparse, dense: Vector): number {
  let sum = 0;
  for (let i = places.length; i--;) sum += (values[i] as number) * (dense[places[i] as number] as number);
  return sum;
}

/** Adds `scale` times `source` to `target`. */
export function add(target: Vector, source: ArrayLike<number>, scale = 1): void {
  for (let i = 0, end = source.length; i < end; i++) target[i] = (target[i] ?? 0) + scale * (source[i] ?? 0);
}

export function addSparse(target: Vector, { places, values }: Sparse, scale: number): void {
  for (let i = 0, end = places.length; i < end; i++) {
    const place = places[i] ?? 0;
    target[place] = (target[place] ?? 0) + scale * (values[i] ?? 0);
  }
}

export function addAt(target: Vector, place: number, amount: number): void {
  target[place] = (target[place] ?? 0) + amount;
}

export const sumOf = (values: Vector | number[]): number => (values as number[]).reduce((sum, value) => sum + value, 0);
