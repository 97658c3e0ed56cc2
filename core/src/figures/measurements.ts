import { amountIn, amountText, knownUnit, measureLabel } from '../diary/measures';
import { BUILT_IN_MEASURES, measureKey, type Amount, type Measurement } from '../diary/records/measurement';
import type { DiarySlice } from '../diary/slice';
import { dayOf, type Day } from '../time/day';

/** A reading in the unit of its series. */
export interface Point extends Amount {
  day: Day;
  /** Such as "68.4 kg" or "<50 µg/g". */
  text: string;
  measurement: Measurement;
}

export interface Series {
  key: string;
  /** A built-in measure's id, or the user's own word. */
  name: string;
  label: string;
  /** That of the latest reading. */
  unit: string;
  /** In time order, and never empty. */
  points: Point[];
  first: Point;
  latest: Point;
}

/** Readings share a series only where their units can be compared. */
const seriesKey = (measurement: Measurement) =>
  knownUnit(measurement) ? measurement.name : `${measureKey(measurement.name)}|${measurement.unit.toLowerCase()}`;

function rank({ name }: Series): number {
  const index = BUILT_IN_MEASURES.findIndex((id) => id === name);
  return index < 0 ? BUILT_IN_MEASURES.length : index;
}

/** A series for each thing that was measured in the slice's range: the built-in ones, then the user's own. */
export function measurementSeries({ measurements, settings }: Pick<DiarySlice, 'measurements' | 'settings'>): Series[] {
  const lastOfEach = new Map(measurements.map((measurement) => [seriesKey(measurement), measurement]));
  return [...lastOfEach]
    .map(([key, last]): Series => {
      const unit = knownUnit(last) ?? last.unit;
      const pointOf = (measurement: Measurement): Point => {
        const amount = amountIn(unit, measurement);
        return { ...amount, day: dayOf(measurement, settings.dayStartHour), text: amountText(amount), measurement };
      };
      const points = measurements.filter((measurement) => seriesKey(measurement) === key).map(pointOf);
      const latest = pointOf(last);
      return { key, name: last.name, label: measureLabel(last.name), unit, points, first: points[0] ?? latest, latest };
    })
    .sort((a, b) => rank(a) - rank(b));
}
