import { STONE } from '../../diary/measures';
import { latestMeasurements, measurementsSince } from '../../diary/store/measurements';
import type { Reader } from '../../diary/store/reader';
import { addDays, dayNumber, type DayRange } from '../../time/day';
import { DAY_MS, wallClock } from '../../time/moment';
import { measurementSeries, type Point, type Series } from '../measurements';

/** Tests are months apart, so a chart reaches back for this many readings. */
const LEAST_POINTS = 3;

/** What has not been measured for this long has no card. */
const STALE_DAYS = 365;

export interface MeasurementTrend extends Series {
  range: DayRange;
  lowest: Point;
  highest: Point;
  /** The values at the foot and the top of its chart. */
  scale: [number, number];
  /** For each point, its place across and up the chart, from 0 to 1. */
  places: { x: number; y: number; isLimit: boolean }[];
}

/** Round values around the readings. A test's start at zero, and no scale is so tight that a wobble looks like a fall. */
function scaleOf({ name, unit }: Series, lowest: number, highest: number): [number, number] {
  const isTest = name === 'calprotectin' || name === 'crp';
  const margin = Math.max(0, 0.04 * Math.abs(highest) - (highest - lowest)) / 2;
  const [low, high] = isTest ? [Math.min(0, lowest), highest] : [lowest - margin, highest + margin];
  if (low === high) return [low, low + 1];
  const step = unit === STONE ? 0.5 : 10 ** Math.floor(Math.log10(high - low));
  return [Math.floor(low / step) * step, Math.ceil(high / step) * step];
}

function trendOf(series: Series, chosen: DayRange, dayStartHour: number): MeasurementTrend {
  const points = series.points.filter(
    ({ day }, place, all) => day >= chosen.from || all.length - place <= LEAST_POINTS,
  );
  const [first = series.latest] = points;
  const range = { from: first.day < chosen.from ? first.day : chosen.from, to: chosen.to };
  const lowest = points.reduce((a, b) => (b.value < a.value ? b : a));
  const highest = points.reduce((a, b) => (b.value > a.value ? b : a));
  const [low, high] = scaleOf(series, lowest.value, highest.value);
  const [start, end] = [dayNumber(range.from), dayNumber(range.to) + 1];
  const places = points.map(({ measurement, value, bound }) => ({
    x: Math.min(1, (wallClock(measurement).getTime() / DAY_MS - dayStartHour / 24 - start) / (end - start)),
    y: (value - low) / (high - low),
    isLimit: bound !== null,
  }));
  return { ...series, points, first, range, lowest, highest, scale: [low, high], places };
}

export async function readMeasurementTrends(reader: Reader, range: DayRange): Promise<MeasurementTrend[]> {
  const { settings } = await reader.profile();
  const found = [...(await latestMeasurements(reader, LEAST_POINTS)), ...(await measurementsSince(reader, range.from))];
  const measurements = [...new Map(found.map((each) => [each.id, each])).values()].sort((a, b) => a.at - b.at);
  return measurementSeries({ measurements, settings })
    .filter(({ latest }) => latest.day >= addDays(range.to, -STALE_DAYS))
    .map((series) => trendOf(series, range, settings.dayStartHour));
}
