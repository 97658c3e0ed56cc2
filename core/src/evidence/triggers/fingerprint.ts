import { FOOD_LOOKBACK_DAYS } from '../../diary/slice';
import type { Reader } from '../../diary/store/reader';
import { dayNumber, type DayRange } from '../../time/day';
import { DAY_MS } from '../../time/moment';

/** Changes whenever the analysis of this range might, and is far cheaper to get than the records. */
export async function fingerprintOf(reader: Reader, range: DayRange): Promise<string> {
  const { chips, medicines, foodTests, settings } = await reader.profile();
  // An edit always moves a record's stamp, and a deletion lowers the count.
  const stamps = await reader.database.all(
    `SELECT count(*) AS count, total(updatedAt % 1000000007) AS stamps FROM records
     WHERE body IS NOT NULL AND type IN ('event', 'consumption', 'checkIn', 'dose', 'foodTestDay') AND at >= ?`,
    [(dayNumber(range.from) - 2 * FOOD_LOOKBACK_DAYS) * DAY_MS],
  );
  return JSON.stringify([range, stamps, settings.diagnoses, settings.dayStartHour, chips, medicines, foodTests]);
}
