import { countUpTo, foodsOf } from '../../diary/foods';
import type { Consumption } from '../../diary/records/consumption';
import type { GutEvent } from '../../diary/records/event';
import type { DiarySlice } from '../../diary/slice';
import type { Job } from '../../job';
import { HOUR_MS } from '../../time/moment';
import { withTestPortions } from '../foodTests/portions';
import { UNTIMED_HOURS } from '../signs/sources';
import { studyOf, type Study } from '../study';

export interface Entry {
  event: GutEvent;
  foods: string[];
}

/** A study with its foods laid out too. */
export interface FoodStudy extends Study {
  /** The events of the days that are used, in time order. */
  entries: Entry[];
  byChip: Map<string, Consumption[]>;
}

export function* foodStudyOf(stored: DiarySlice): Job<FoodStudy> {
  const study = studyOf(withTestPortions(stored));
  const { consumptions } = study.slice;
  const entries: Entry[] = [];
  for (const [day, { used, stools, gas }] of study.days.entries()) {
    if (day % 60 === 0) yield day / study.days.length;
    if (used) for (const event of [...stools, ...gas]) entries.push({ event, foods: foodsAround(event, consumptions) });
  }
  const byChip = new Map<string, Consumption[]>();
  for (const consumption of consumptions) {
    const { chipId } = consumption;
    if (!chipId) continue;
    if (!byChip.has(chipId)) byChip.set(chipId, []);
    byChip.get(chipId)?.push(consumption);
  }
  return { ...study, entries: entries.sort((a, b) => a.event.at - b.event.at), byChip };
}

/** An event with no clock time may also have followed what was eaten a little after the guess. */
function foodsAround(event: GutEvent, consumptions: Consumption[]): string[] {
  if (!event.untimed) return foodsOf(event, consumptions);
  const latest = event.at + (UNTIMED_HOURS / 2) * HOUR_MS;
  const later = consumptions.slice(countUpTo(consumptions, event.at), countUpTo(consumptions, latest));
  return foodsOf({ ...event, ticked: [...event.ticked, ...later.flatMap(({ chipId }) => chipId ?? [])] }, consumptions);
}
