import { bandOf, observedBristol } from '../../diary/bristol';
import type { GutEvent } from '../../diary/records/event';
import { follows, type When, type Window } from '../counts/observations';
import { hasAnswers } from '../signs/signs';
import { tally, type Tally } from '../stats/proportions';
import { whenOf, type StudyDay } from '../study';
import type { Entry, FoodStudy } from './entries';

export const isAbnormal = ({ bristol, pain, gasIntensity }: GutEvent): boolean =>
  pain || gasIntensity === 3 || (bristol !== null && bandOf(bristol) !== 'normal');

/** A value that a shortcut assumed was not observed, so it enters no score, and nor does a stool with no type. */
export const observed = (entries: readonly Entry[]): Entry[] =>
  entries.filter(({ event }) => (event.kind === 'bowel' ? observedBristol(event) !== null : !event.assumed));

export interface Split {
  withIt: Tally;
  without: Tally;
}

/** The counts behind the plain score, for any food: abnormal entries with it active, and without. */
export function splitByFood(entries: readonly Entry[]): (foodId: string) => Split {
  const all = tally(observed(entries), ({ event }) => isAbnormal(event));
  const byFood = new Map<string, Tally>();
  for (const { event, foods } of observed(entries))
    for (const foodId of foods) {
      const { count, of } = byFood.get(foodId) ?? { count: 0, of: 0 };
      byFood.set(foodId, { count: count + Number(isAbnormal(event)), of: of + 1 });
    }
  return (foodId) => {
    const withIt = byFood.get(foodId) ?? { count: 0, of: 0 };
    return { withIt, without: { count: all.count - withIt.count, of: all.of - withIt.of } };
  };
}

const isAbnormalDay = ({ checkIn, stools }: StudyDay) =>
  !!checkIn &&
  ((checkIn.noStool && !stools.length) ||
    Math.max((checkIn.pain ?? 0) / 2, checkIn.bloating ?? 0, checkIn.nausea ?? 0) >= 2);

/** An event, a timed symptom, or what is known of a whole day, which then has the time of its end. */
export interface AnyEntry extends When {
  isBad: boolean;
  isWholeDay: boolean;
}

/** Nobody logs the absence of a symptom, so for someone who times them a day with none is a normal entry. */
export function entriesOfAnyKind(study: FoodStudy): AnyEntry[] {
  const since = study.days.findIndex(({ symptoms }) => symptoms.length);
  return study.days.flatMap((log, day): AnyEntry[] => {
    if (!log.used) return [];
    const entries = [
      ...[...log.stools, ...log.gas].flatMap((event) =>
        event.assumed ? [] : { when: event, isBad: isAbnormal(event) },
      ),
      ...log.symptoms.map((symptom) => ({ when: symptom, isBad: true })),
    ].map(({ when, isBad }) => ({ ...whenOf(study, when), isBad, isWholeDay: false }));
    const isCalm = since >= 0 && day >= since && !log.symptoms.length;
    return hasAnswers(log) || isCalm
      ? [...entries, { time: log.start + 24, day, isBad: isAbnormalDay(log), isWholeDay: true }]
      : entries;
  });
}

/** The same counts over entries of any kind, by whether they came in a window after one of the meals. */
export function splitByWindow(entries: AnyEntry[], meals: When[], window: Window): Split {
  const isAfter = follows(window, meals);
  // Any hour of a whole day may be in the window.
  const endsAfter = window.unit === 'hours' ? follows({ ...window, to: window.to + 24 }, meals) : isAfter;
  const split = { withIt: { count: 0, of: 0 }, without: { count: 0, of: 0 } };
  for (const entry of entries) {
    const side = (entry.isWholeDay ? endsAfter : isAfter)(entry) ? split.withIt : split.without;
    side.count += Number(entry.isBad);
    side.of++;
  }
  return split;
}
