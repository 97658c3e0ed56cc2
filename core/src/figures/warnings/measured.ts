import { amountIn, knownUnit, valueIn } from '../../diary/measures';
import type { Measurement } from '../../diary/records/measurement';
import { hasIbd } from '../../diary/records/settings';
import type { DiarySlice } from '../../diary/slice';
import { dayOf } from '../../time/day';
import { DAY_MS } from '../../time/moment';
import { isImported, type Occurrence } from './signs';

/** Truelove and Witts's fever is above this, in °C. */
const FEVER = 37.8;

/** The Royal Free London's IBD guide asks for advice on the same day above this. */
const FEVER_IN_IBD = 37.5;

const LOSS = 0.05;
export const LOSS_DAYS = 365;

/** People weigh themselves seldom, while a file's entries are history almost at once. */
const RECENT_DAYS = { own: 30, imported: 2, fever: 2 };

/** What binary arithmetic adds must not carry a reading over a line. */
const isAbove = (value: number, line: number) => value > line + 1e-9;

type Reading = { measurement: Measurement; at: number; size: number };

const readingsOf = ({ measurements }: DiarySlice, name: string, unit: string): Reading[] =>
  measurements.flatMap((measurement) => {
    const size = measurement.name === name ? valueIn(unit, measurement) : null;
    return size === null ? [] : { measurement, at: measurement.at, size };
  });

/** A fever within 24 hours, either way, of a time when six bloody stools were reached. */
export function feverAndBlood(slice: DiarySlice, bleeding: readonly Occurrence[]): Occurrence[] {
  const fevers = readingsOf(slice, 'temperature', '°C').filter(({ size }) => isAbove(size, FEVER));
  return bleeding.flatMap(({ seen, id, at }) =>
    seen.sign === 'manyBloody'
      ? fevers
          .filter((fever) => Math.abs(fever.at - at) <= DAY_MS)
          .map(({ measurement: fever }): Occurrence => {
            const both = { ...seen, sign: 'feverAndBlood', fever } as const;
            return { seen: both, id: `${id} ${fever.id}`, at: Math.max(at, fever.at), grade: seen.count };
          })
      : [],
  );
}

export function feverInIbd(slice: DiarySlice, now: number): Occurrence[] {
  const { diagnoses, dayStartHour } = slice.settings;
  if (!hasIbd(diagnoses)) return [];
  return readingsOf(slice, 'temperature', '°C')
    .filter(({ at, size }) => isAbove(size, FEVER_IN_IBD) && now - at <= RECENT_DAYS.fever * DAY_MS)
    .map(({ measurement: fever, at, size }) => ({
      seen: { sign: 'feverInIbd', day: dayOf(fever, dayStartHour), fever },
      id: fever.id,
      at,
      grade: Math.floor(size),
    }));
}

/** The middle reading of the week up to each, so that one heavy evening is not taken for the weight that was lost. */
function usualWeights(weights: readonly Reading[]): Reading[] {
  let first = 0;
  return weights.map((weight, last) => {
    while (weight.at - (weights[first] ?? weight).at >= 7 * DAY_MS) first++;
    const week = weights.slice(first, last + 1).sort((a, b) => a.size - b.size);
    return week[week.length >> 1] ?? weight;
  });
}

/** Recent weights more than 5% under the highest usual weight of the year before, as long as the latest is. */
export function weightLoss(slice: DiarySlice, now: number): Occurrence[] {
  const weights = readingsOf(slice, 'weight', 'kg');
  const usual = usualWeights(weights).sort((a, b) => b.size - a.size || b.at - a.at);
  const dated = ({ measurement }: Reading, unit: string) => ({
    ...amountIn(unit, measurement),
    day: dayOf(measurement, slice.settings.dayStartHour),
  });

  const found = weights.flatMap((weight): Occurrence | [] => {
    const { measurement, at, size } = weight;
    if (now - at > RECENT_DAYS[isImported(measurement) ? 'imported' : 'own'] * DAY_MS) return [];
    const before = usual.find((other) => other.at < at && at - other.at <= LOSS_DAYS * DAY_MS);
    const share = before ? 1 - size / before.size : 0;
    if (!before || !isAbove(share, LOSS)) return [];
    const unit = knownUnit(measurement) ?? measurement.unit;
    const seen = { sign: 'weightLoss', before: dated(before, unit), after: dated(weight, unit), share } as const;
    return { seen, id: measurement.id, at, grade: Math.floor(share / LOSS) };
  });
  return found.at(-1)?.id === weights.at(-1)?.measurement.id ? found : [];
}
