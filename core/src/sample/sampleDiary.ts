import { t } from '@lingui/core/macro';
import { checkInId } from '../diary/records/checkIn';
import type { Draft } from '../diary/records/types';
import { setting } from '../diary/records/settings';
import { sampleFoodTest } from '../evidence/foodTests/sample';
import { seededRandom } from '../random';
import { addDays, dayOf, daysIn, lastDays } from '../time/day';
import { localMoment } from '../time/moment';
import { sampleDay } from './sampleDay';
import { sampleMeasurements } from './sampleMeasurements';
import { withSymptoms } from './sampleSymptoms';

const DAYS = 120;

/** Four invented months, ending now, of someone with IBS whom lactose upsets. */
export function sampleDiary(now: number): Draft[] {
  const today = dayOf(localMoment(now), 0);
  const [random, feelings] = [seededRandom(7), seededRandom(8)];
  const foodTest = sampleFoodTest(today);
  const days = daysIn(lastDays(DAYS, today)).flatMap((day, index) =>
    index < DAYS - 3 && random.chance(0.05)
      ? []
      : withSymptoms(sampleDay(day, random, foodTest.milkOn(day)), day, index, feelings),
  );
  const awayDay = addDays(today, -75);
  return [
    setting('diagnoses', ['ibs']),
    setting('troubles', ['bloating', 'loose']),
    setting('usualStoolsADay', 2),
    { type: 'medicine', id: 'loperamide', name: t`Loperamide`, dose: '2 mg' },
    { type: 'medicine', id: 'peppermint', name: t`Peppermint oil`, dose: t`1 capsule`, startDay: addDays(today, -35) },
    ...foodTest.records,
    ...sampleMeasurements(today),
    ...days.filter((draft) =>
      'at' in draft ? draft.at <= now : 'day' in draft && draft.day < today && draft.day !== awayDay,
    ),
    { type: 'checkIn', id: checkInId(awayDay), day: awayDay, leftOut: 'travel' },
  ];
}
