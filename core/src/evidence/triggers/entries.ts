import { countUpTo, foodsOf } from '../../diary/foods';
import type { GutEvent } from '../../diary/records/event';
import type { DiarySlice } from '../../diary/slice';
import { stage, type Job } from '../../job';
import { HOUR_MS } from '../../time/moment';
import type { Catalogue } from '../foods/catalogue';
import type { Food } from '../foods/food';
import { pantryOf, type Serving } from '../foods/pantry';
import { testPortions } from '../foodTests/portions';
import { UNTIMED_HOURS } from '../signs/sources';
import { studyOf, type Study } from '../study';

export interface Entry {
  event: GutEvent;
  foods: string[];
}

/** A study with its foods laid out too. All lists are in time order. */
export interface FoodStudy extends Study {
  foods: Food[];
  /** The events of the days that are used. */
  entries: Entry[];
  /** Without the slight ones. */
  servings: Serving[];
  byFood: Map<string, Serving[]>;
  /** With the slight ones. */
  tracesByFood: Map<string, Serving[]>;
  plates: Serving[];
}

const inOrder = (...lists: Serving[][]) => lists.flat().sort((a, b) => a.at - b.at);

export function* foodStudyOf(slice: DiarySlice, catalogue: Catalogue | undefined): Job<FoodStudy> {
  const { foods, plates, servings: logged } = yield* stage(0, 0.7, pantryOf(slice, catalogue));
  const clear = logged.filter(({ isSlight }) => !isSlight);
  const portions = testPortions(slice, clear, foods);
  const [servings, traces] = portions.length ? [inOrder(clear, portions), inOrder(logged, portions)] : [clear, logged];
  yield 0.7;
  const study = studyOf({ ...slice, consumptions: inOrder(slice.consumptions, portions) });
  const entries: Entry[] = [];
  for (const [day, { used, stools, gas }] of study.days.entries()) {
    if (day % 20 === 0) yield 0.7 + (0.3 * day) / study.days.length;
    if (used) for (const event of [...stools, ...gas]) entries.push({ event, foods: foodsAround(event, servings) });
  }
  entries.sort((a, b) => a.event.at - b.event.at);
  return { ...study, foods, entries, servings, plates, byFood: byFood(servings), tracesByFood: byFood(traces) };
}

function byFood(servings: Serving[]): Map<string, Serving[]> {
  const lists = new Map<string, Serving[]>();
  for (const serving of servings) {
    const list = lists.get(serving.chipId ?? '');
    if (list) list.push(serving);
    else if (serving.chipId) lists.set(serving.chipId, [serving]);
  }
  return lists;
}

/** An event with no clock time may also have followed what was eaten a little after the guess. */
function foodsAround(event: GutEvent, servings: Serving[]): string[] {
  if (!event.untimed) return foodsOf(event, servings);
  const latest = event.at + (UNTIMED_HOURS / 2) * HOUR_MS;
  const later = servings.slice(countUpTo(servings, event.at), countUpTo(servings, latest));
  return foodsOf({ ...event, ticked: [...event.ticked, ...later.flatMap(({ chipId }) => chipId ?? [])] }, servings);
}
