import { checkInId } from '../diary/records/checkIn';
import type { Draft } from '../diary/records/types';
import type { Random } from '../random';
import type { Day } from '../time/day';
import { localMoment, MINUTE_MS, momentAtClock } from '../time/moment';
import { foodsIn } from './habits';

const CYCLE_DAYS = 29;
const PERIOD_EDGES: Partial<Record<number, 'start' | 'end'>> = { 0: 'start', 4: 'end' };

/** A day's drafts with the symptoms that follow its milk, a few that follow nothing, sleep and periods. */
export function withSymptoms(drafts: Draft[], day: Day, index: number, random: Random): Draft[] {
  const cycleDay = index % CYCLE_DAYS;
  const noon = momentAtClock(`${day}T12:00`).at;
  const symptoms: Draft[] = [];
  function feel(chance: number, name: string, from: number, mildest: number) {
    if (!random.chance(chance)) return;
    const moment = localMoment(from + Math.round(random.between(120, 360)) * MINUTE_MS);
    const [id, severity] = [`${day}:felt:${symptoms.length}`, Math.floor(random.between(mildest, mildest + 4))];
    symptoms.push({ type: 'symptom', id, ...moment, name, severity, site: name === 'pain' ? 'lower' : null });
  }
  for (const draft of drafts) {
    if (!('at' in draft) || !foodsIn(draft).includes('lactose')) continue;
    feel(0.6, 'bloating', draft.at, 5);
    feel(0.25, 'pain', draft.at, 3);
  }
  feel(cycleDay < 2 || cycleDay > CYCLE_DAYS - 4 ? 0.5 : 0.12, 'bloating', noon, 2);
  feel(0.06, 'tiredness', noon, 2);

  const checkIn = drafts.find((draft) => draft.type === 'checkIn');
  const periodEdge = PERIOD_EDGES[cycleDay] ?? null;
  if (!checkIn && !periodEdge) return [...drafts, ...symptoms];
  const sleep = random.pick(['poor', 'fair', 'good', 'good'] as const);
  return [
    ...drafts.filter((draft) => draft !== checkIn),
    ...symptoms,
    { ...checkIn, type: 'checkIn', id: checkInId(day), day, sleep, period: periodEdge !== null, periodEdge },
  ];
}
