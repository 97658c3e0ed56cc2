import type { Chip } from '../../../diary/records/chip';
import { consume, type Consumption } from '../../../diary/records/consumption';
import type { GutEvent } from '../../../diary/records/event';
import { activeChips } from '../../../diary/foods';
import type { Job } from '../../../job';
import { derivedId } from '../ids';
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
    const fresh = [...new Set(selected)].filter(({ id }) => !active.has(id));
    const intakes = fresh.map((chip) => ({
      ...consume(derivedId(`${event.id}|${chip.id}`), chip, event),
      recalled: true,
      approximate: true,
    }));
    recalled.push(...intakes);
    const unticked = [...active].filter((id) => !wanted.includes(id));
    add([{ ...event, ticked: fresh.map(({ id }) => id), unticked }, ...intakes]);
  }
}
