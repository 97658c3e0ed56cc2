/** A slip in the year puts an entry at least this far from a diary's other days, unless it lands among them. */
const GAP_DAYS = 180;
const FEW_DAYS = 3;

/** A wrong year that was copied down a column makes more than a few. Nobody takes so long a break. */
const DECADE_DAYS = 3652;

/** Of a diary's day numbers, the few that lie far from all the rest, as with 2062 for 2026. */
export function strayDays(days: Iterable<number>): number[] {
  const stretches: { from: number; to: number; days: number[] }[] = [];
  for (const day of Int32Array.from(days).sort()) {
    let stretch = stretches.at(-1);
    if (!stretch || day - stretch.to > GAP_DAYS) stretches.push((stretch = { from: day, to: day, days: [] }));
    stretch.to = day;
    stretch.days.push(day);
  }
  const [main, ...others] = stretches.sort((a, b) => b.days.length - a.days.length);
  if (!main) return [];
  return others.flatMap(({ from, to, days }) => {
    const isOdd = days.length <= FEW_DAYS || Math.max(from - main.to, main.from - to) > DECADE_DAYS;
    return isOdd && days.length < main.days.length ? days : [];
  });
}
