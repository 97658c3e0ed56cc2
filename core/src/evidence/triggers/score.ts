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

/** The counts behind the plain score, for any chip: abnormal entries with it active, and without. */
export function splitByFood(entries: readonly Entry[]): (chipId: string) => Split {
  const all = tally(observed(entries), ({ event }) => isAbnormal(event));
  const byChip = new Map<string, Tally>();
  for (const { event, foods } of observed(entries))
    for (const chipId of foods) {
      const { count, of } = byChip.get(chipId) ?? { count: 0, of: 0 };
      byChip.set(chipId, { count: count + Number(isAbnormal(event)), of: of + 1 });
    }
  return (chipId) => {
    const withIt = byChip.get(chipId) ?? { count: 0, of: 0 };
    return { withIt, without: { count: all.count - withIt.count, of: all.of - withIt.of } };
  };
}

const isAbnormalDay = ({ checkIn, stools }: StudyDay) =>
  !!checkIn &&
  ((checkIn.noStool && !stools.length) ||
    Math.max((checkIn.pain ?? 0) / 2, checkIn.bloating ?? 0, checkIn.nausea ?? 0) >= 2);

/** The same counts over entries of any kind, by whether they came in a window after one of the meals. */
export function splitByWindow(study: FoodStudy, meals: When[], window: Window): Split {
  const isAfter = follows(window, meals);
  // A check-in speaks for its whole day, so any hour of that may be in the window.
  const endsAfter = window.unit === 'hours' ? follows({ ...window, to: window.to + 24 }, meals) : isAfter;
  const entries = [
    ...study.entries
      .filter(({ event }) => !event.assumed)
      .map(({ event }) => ({
        isWith: isAfter(whenOf(study, event)),
        isBad: isAbnormal(event),
      })),
    ...study.days.flatMap((log, day) =>
      log.used && hasAnswers(log)
        ? { isWith: endsAfter({ time: log.start + 24, day }), isBad: isAbnormalDay(log) }
        : [],
    ),
  ];
  const side = (wanted: boolean) =>
    tally(
      entries.filter(({ isWith }) => isWith === wanted),
      ({ isBad }) => isBad,
    );
  return { withIt: side(true), without: side(false) };
}
