import type { GutEvent } from '../../diary/records/event';
import { partsOf, type Job } from '../../job';
import { dayNumberOf } from '../../time/day';
import type { When } from './cells/when';
import type { EventFields } from './collector';
import { derivedId } from './ids';
import type { Entry } from './reading';

const STEP = { entries: 1000, days: 10 };

/** A day's number of stools, where a sheet does not give their types. */
export interface DayTotal {
  when: When;
  count: number;
  /** Such as blood, which was true of one stool at least. */
  details: Partial<GutEvent>;
}

type AddEvent = (when: When, fields: EventFields, id: string) => void;

/** Adds only the stools that `entries` lack: a sheet of totals may come with the diary that it sums up. */
export function* makeUpTotals(totals: readonly DayTotal[], entries: readonly Entry[], add: AddEvent): Job<void> {
  const stoolsByDay = new Map<number, number>();
  const stoolsOn = (day: number) => stoolsByDay.get(day) ?? 0;
  const countOne = (day: number) => stoolsByDay.set(day, stoolsOn(day) + 1);

  for (const [part] of partsOf(entries, STEP.entries)) {
    yield 1;
    for (const [record] of part)
      if (record.type === 'event' && record.kind === 'bowel') countOne(dayNumberOf(record, 0));
  }
  for (const [part] of partsOf(totals, STEP.days)) {
    yield 1;
    for (const { when, count, details } of part) {
      const day = dayNumberOf(when, 0);
      for (let isFirst = true; stoolsOn(day) < count; isFirst = false) {
        const id = derivedId(`counted|${day}|${stoolsOn(day)}`);
        add({ ...when, approximate: true }, { ...(isFirst && details), kind: 'bowel' }, id);
        countOne(day);
      }
    }
  }
}
