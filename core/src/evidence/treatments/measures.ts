import { meanOf, sumOf } from '../../figures/finding';
import type { Series } from '../model/series';
import type { Change } from '../signs/signs';

/** A value for each day of a study. Null is unknown. */
export type Daily = (number | null)[];

/** One way in which a sign can trouble someone, day by day. */
export interface Measure {
  change: Change | 'symptoms';
  /** Stool form, and symptoms as a whole: what a treatment is most likely to change. */
  isMain: boolean;
  /** What a reading is: a Bristol type, a number in the day, a share of entries or days, or a strength. */
  unit: 'type' | 'count' | 'share' | 'strength';
  readings: Daily;
  /** How bad each day was. Zero is no trouble. */
  burdens: Daily;
}

/** From one stool a day to two is nobody's trouble. */
const USUAL_STOOLS = { fewest: 1, most: 2 };

function byDay({ timeline, values }: Series, days: number, combine: (known: number[]) => number | null): Daily {
  const grouped = Array.from({ length: days }, (): number[] => []);
  timeline.points.forEach(({ day }, place) => grouped[day]?.push(...[values[place] ?? []].flat()));
  return grouped.map((known) => (known.length ? combine(known) : null));
}

const MAIN: Change[] = ['looser', 'harder', 'pain', 'bloating'];

function measuresOfOne(series: Series, days: number): Measure[] {
  const { rise, fall, spread, cut = 0, lowCut = 0 } = series.sign;
  const isCount = series.timeline.kind === 'slots';
  const readings = byDay(series, days, isCount ? (known) => sumOf(known, Number) : meanOf);
  if (!fall)
    return [
      {
        change: rise,
        isMain: MAIN.includes(rise),
        unit: isCount ? 'count' : spread ? 'strength' : 'share',
        readings,
        burdens: readings,
      },
    ];

  const beyond = (change: Change, excess: (value: number) => number): Measure => {
    const burdenOf = (value: number) => Math.max(0, excess(value));
    // Each stool counts by itself, so a hard and a loose one make no normal day.
    const burdens = isCount
      ? readings.map((count) => (count === null ? null : burdenOf(count)))
      : byDay(series, days, (types) => meanOf(types.map(burdenOf)));
    return { change, isMain: MAIN.includes(change), unit: isCount ? 'count' : 'type', readings, burdens };
  };
  const [most, fewest] = isCount ? [USUAL_STOOLS.most, USUAL_STOOLS.fewest] : [cut - 1, lowCut + 1];
  return [beyond(rise, (value) => value - most), beyond(fall, (value) => fewest - value)];
}

/** Timed symptoms are also taken together, since half as many shows in their sum before it does in any one. */
export function measuresOf(signs: Series[], days: number): Measure[] {
  const measures = signs.flatMap((series) => measuresOfOne(series, days));
  const felt = measures.filter(({ change }) => change.startsWith('felt:'));
  if (felt.length < 2)
    return measures.map((measure) => (felt.includes(measure) ? { ...measure, isMain: true } : measure));
  const readings = Array.from({ length: days }, (_, day) => {
    const counts = felt.map((measure) => measure.readings[day] ?? null);
    return counts.includes(null) ? null : sumOf(counts, Number);
  });
  return [{ change: 'symptoms', isMain: true, unit: 'count', readings, burdens: readings }, ...measures];
}
