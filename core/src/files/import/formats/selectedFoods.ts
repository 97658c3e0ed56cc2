import type { Chip } from '../../../diary/records/chip';
import type { Consumption } from '../../../diary/records/consumption';
import type { GutEvent } from '../../../diary/records/event';
import { activeChips } from '../../../diary/foods';
import { intakeOf, newTick } from '../../../diary/ticks';
import type { Job } from '../../../job';
import { checkEntries } from '../problems';
import type { Entry } from '../reading';

const STEP_EVENTS = 100;

export interface LoggedEvent {
  event: GutEvent;
  /** What was selected on the log sheet. Null means whatever the file's food rows made active. */
  selected: Chip[] | null;
}

/** Plays the log sheet for each event, so that it ends up with exactly the foods that its row gives. */
export function* withSelectedFoods(
  events: LoggedEvent[],
  eaten: Consumption[],
  add: (entry: Entry) => void,
): Job<void> {
  events.sort((a, b) => a.event.at - b.event.at);
  yield 0;
  eaten.sort((a, b) => a.at - b.at);
  const recalled: Consumption[] = [];

  for (const [index, { event, selected }] of events.entries()) {
    if (index % STEP_EVENTS === 0) yield index / events.length;
    const stillRecalled = [...activeChips(recalled, event.at).keys()];
    if (!selected && !stillRecalled.length) {
      add([event]);
      continue;
    }
    const timed = [...activeChips(eaten, event.at).keys()];
    const active = new Set([...timed, ...stillRecalled]);
    const wanted = selected?.map(({ id }) => id) ?? timed;
    const ticks = [...new Set(selected)].filter(({ id }) => !active.has(id)).map(newTick);
    recalled.push(...ticks.map((tick) => intakeOf(event, tick)));
    checkEntries(events.length + eaten.length + recalled.length);
    const unticked = [...active].filter((id) => !wanted.includes(id));
    add([{ ...event, ticked: ticks.map(({ chipId }) => chipId), unticked, ticks: ticks.length ? ticks : null }]);
  }
}
