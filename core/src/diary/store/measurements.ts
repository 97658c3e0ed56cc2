// Measurements are few and far apart, so they are read over longer times than a slice could be.
import { dayNumber, type Day } from '../../time/day';
import { DAY_MS } from '../../time/moment';
import type { Measurement } from '../records/measurement';
import type { Reader } from './reader';

/** In time order, from a day before, whatever the time zone. */
export const measurementsSince = (reader: Reader, day: Day): Promise<Measurement[]> =>
  reader.where(`type = 'measurement' AND at >= ? ORDER BY at`, [(dayNumber(day) - 1) * DAY_MS]);

/** The last few of each measure, in time order. */
export const latestMeasurements = (reader: Reader, most: number): Promise<Measurement[]> =>
  reader.where(
    `id IN (SELECT id FROM (
       SELECT id, row_number() OVER (PARTITION BY lower(body ->> 'name') ORDER BY at DESC, rowid DESC) AS place
       FROM records WHERE body IS NOT NULL AND type = 'measurement'
     ) WHERE place <= ?) ORDER BY at, rowid`,
    [most],
  );
