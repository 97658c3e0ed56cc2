import { countUpTo } from '../../diary/foods';
import type { Series } from '../model/series';
import type { Change } from '../signs/signs';

/** Something to count: a change, and for a scale the reading from which it counts. */
export interface Measure {
  change: Change;
  cut: number;
}

/** Counting what is nearly always there would show no difference, so a scale's cut moves out past this share. */
const NEARLY_ALL = 0.75;

/** It owes nothing to any food. */
export function usualMeasure({ sign, values }: Series, change = sign.rise): Measure {
  const step = change === sign.fall ? -1 : 1;
  let cut = (step < 0 ? sign.lowCut : sign.cut) ?? 1;
  const known = sign.spread ? values.filter((value) => value !== null) : [];
  const beyond = (limit: number) => known.filter((value) => step * (value - limit) >= 0).length;
  while (beyond(cut) > NEARLY_ALL * known.length && beyond(cut + step)) cut += step;
  return { change, cut };
}

/** When something was eaten or observed, in elapsed hours and among the days studied. */
export interface When {
  time: number;
  day: number;
}

/** An entry or a day is one chance for a change to show. Where entries are counted, each hour is. */
export interface Observation extends When {
  id: string | null;
  /** A count is compared within each hour of the clock. A share depends far less on it, and has 0. */
  hour: number;
  hits: number;
  chances: number;
}

export function observationsOf({ sign, timeline, values, counted }: Series, { change, cut }: Measure): Observation[] {
  const observations: Observation[] = [];
  for (const { from, to, day, id, clockHour } of counted)
    observations.push({ time: (from + to) / 2, day, id, hour: Math.floor(clockHour), hits: 1, chances: 0 });
  timeline.points.forEach(({ from, to, day, id, clockHour }, row) => {
    const value = values[row] ?? null;
    if (value === null) return;
    const hits = Number(change === sign.fall ? value <= cut : value >= cut);
    if (timeline.kind !== 'slots') observations.push({ time: (from + to) / 2, day, id, hour: 0, hits, chances: 1 });
    else
      for (let time = from + 0.5; time < to; time++) {
        const hour = Math.floor(clockHour + time - (from + to) / 2 + 24) % 24;
        observations.push({ time, day, id, hour, hits: 0, chances: 1 });
      }
  });
  return observations;
}

/** So long after eating, with both ends included. 0 days is the same day. */
export interface Window {
  unit: 'hours' | 'days';
  from: number;
  to: number;
}

/** Returns the way to list how long before a time each meal in the window was. The meals are in time order. */
export function lagsIn({ unit, from, to }: Window, meals: readonly When[]): (when: When) => number[] {
  const placeOf = ({ time, day }: When) => (unit === 'days' ? day : time);
  const marks = meals.map((meal) => ({ at: placeOf(meal) }));
  return (when) => {
    const place = placeOf(when);
    const lags: number[] = [];
    // A hair's width, as hours are not exact numbers.
    for (let i = countUpTo(marks, place - from + 1e-6) - 1; place - (marks[i]?.at ?? -Infinity) <= to + 1e-6; i--)
      lags.push(Math.round((place - (marks[i]?.at ?? 0)) * 1000) / 1000);
    return lags;
  };
}

export function follows(window: Window, meals: readonly When[]): (when: When) => boolean {
  const lagsOf = lagsIn(window, meals);
  return (when) => lagsOf(when).length > 0;
}
