import type { Draft } from '../diary/records/types';
import { addDays, type Day } from '../time/day';
import { momentAtClock } from '../time/moment';

const WEIGHTS = [66.8, 67.1, 66.5, 66.9, 66.2, 66.4, 65.9, 66.3, 66.1];

/** A weight every fortnight, the tests that come before a diagnosis of IBS, and one temperature. */
export function sampleMeasurements(today: Day): Draft[] {
  const measured = (daysAgo: number, name: string, value: number, unit: string, bound?: '<'): Draft => ({
    type: 'measurement',
    id: `measured:${name}:${daysAgo}`,
    ...momentAtClock(`${addDays(today, -daysAgo)}T07:10`),
    name,
    value,
    unit,
    bound,
  });
  return [
    ...WEIGHTS.map((kg, place) => measured(115 - 14 * place, 'weight', kg, 'kg')),
    measured(104, 'calprotectin', 78, 'µg/g'),
    measured(104, 'crp', 3, 'mg/L'),
    measured(26, 'calprotectin', 50, 'µg/g', '<'),
    measured(75, 'temperature', 37.1, '°C'),
  ];
}
