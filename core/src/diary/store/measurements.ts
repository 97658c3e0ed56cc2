// Measurements are few and far apart, so they are read over longer times than a slice could be.
import { dayNumber, type Day } from '../../time/day';
import { DAY_MS } from '../../time/moment';
import type { Measurement } from '../records/measurement';
import type { Reader } from './reader';

/** In time order, from a day before, whatever the time zone. */
export const measurementsSince = (reader: Reader, day: Day): Promise<Measurement[]> =>
  reader.where(`type = 'measurement' AND at >= ? ORDER BY at`, [(dayNumber(day) - 1) * DAY_MS]);

const MEASURE = `lower(body ->> 'name')`;
const BY_MEASURE = `records INDEXED BY records_by_measure WHERE type = 'measurement' AND body IS NOT NULL`;

/** The last few of each measure, in time order. It steps from name to name, and so reads no others. */
export const latestMeasurements = (reader: Reader, most: number): Promise<Measurement[]> =>
  reader.where(
    `rowid IN (
       WITH RECURSIVE measures (name) AS (
         SELECT '' UNION ALL
         SELECT (SELECT min(${MEASURE}) FROM ${BY_MEASURE} AND ${MEASURE} > name) FROM measures WHERE name IS NOT NULL
       )
       SELECT latest.rowid FROM measures CROSS JOIN records AS latest ON latest.rowid IN (
         SELECT rowid FROM ${BY_MEASURE} AND ${MEASURE} = name ORDER BY at DESC, rowid DESC LIMIT ?
       )
     ) ORDER BY at, rowid`,
    [most],
  );
