// A food ticked on the log sheet is stored in its entry alone, and its intake is derived on reading. So the intake
// follows every correction, deletion, Undo, sync and import of the entry.
import { HOUR_MS } from '../time/moment';
import { activeChips, countUpTo } from './foods';
import { DEFAULT_DIGESTION_HOURS, type Chip } from './records/chip';
import type { Consumption } from './records/consumption';
import { MAX_HOURS_BEFORE, type GutEvent, type Tick } from './records/event';

export const newTick = ({ id, digestionHours }: Pick<Chip, 'id' | 'digestionHours'>): Tick => ({
  chipId: id,
  hours: digestionHours,
  hoursBefore: null,
  stoppedAt: null,
});

export function intakeOf({ id, at, offset }: GutEvent, { chipId, hours, hoursBefore, stoppedAt }: Tick): Consumption {
  return {
    type: 'consumption',
    id: `${id}|${chipId}`,
    chipId,
    at: at - Math.round((hoursBefore ?? 0) * HOUR_MS),
    offset,
    hours,
    stoppedAt,
    recalled: true,
    approximate: hoursBefore === null,
    words: '',
    tickedOn: id,
  };
}

/** Up to version 0.3.1, a tick's intake was a record of its own. Those that are still with their entry, by chip. */
export function storedIntakes({ id, at, ticked }: GutEvent, consumptions: readonly Consumption[]) {
  const near = consumptions.slice(
    countUpTo(consumptions, at - MAX_HOURS_BEFORE * HOUR_MS - 1),
    countUpTo(consumptions, at),
  );
  const own = new Map<string, Consumption>();
  for (const food of near)
    if (food.recalled && food.chipId && ticked.includes(food.chipId))
      if (food.id === `${id}:${food.chipId}` || (food.at === at && !own.has(food.chipId))) own.set(food.chipId, food);
  return own;
}

/** The entry's `ticks`, with what such records say. */
export const ticksWith = ({ at, ticks }: GutEvent, stored: ReadonlyMap<string, Consumption>): Tick[] | null =>
  stored.size
    ? [...stored]
        .map(([chipId, { hours, stoppedAt, ...food }]): Tick => ({
          chipId,
          hours,
          hoursBefore: food.approximate ? null : (at - food.at) / HOUR_MS,
          stoppedAt,
        }))
        .concat(ticks?.filter(({ chipId }) => !stored.has(chipId)) ?? [])
    : ticks;

interface Entries {
  events: GutEvent[];
  consumptions: Consumption[];
}

/** Adds the intakes of ticked foods. Takes and gives time order. `shown` gives the chip that another counts as. */
export function withTickedIntakes(entries: Entries, chips: readonly Chip[], shown: (id: string) => string): Entries {
  const { consumptions } = entries;
  const derived: Consumption[] = [];
  const owners = new Map<Consumption, string>();

  const events = entries.events.map((event) => {
    if (!event.ticked.length) return event;
    const stored = storedIntakes(event, consumptions);
    for (const food of stored.values()) owners.set(food, event.id);
    const ticks = ticksWith(event, stored)?.map((tick) => ({ ...tick, chipId: shown(tick.chipId) })) ?? null;
    if (!event.ticks) return { ...event, ticks };

    const eaten = [...activeChips(consumptions, event.at).keys()].map(shown);
    for (const id of new Set(event.ticked.filter((chipId) => !stored.has(chipId)).map(shown))) {
      // `ticked` decides, since two devices can change it and `ticks` apart.
      const tick =
        ticks?.find(({ chipId }) => chipId === id) ??
        newTick(chips.find((chip) => chip.id === id) ?? { id, digestionHours: DEFAULT_DIGESTION_HOURS });
      // Without a time, a tick says no more than a recorded intake that is still active.
      if (tick.hoursBefore !== null || !eaten.includes(id)) derived.push(intakeOf(event, tick));
    }
    return { ...event, ticks };
  });

  if (!derived.length && !owners.size) return { events, consumptions };
  const marked = consumptions.map((food) => (owners.has(food) ? { ...food, tickedOn: owners.get(food) } : food));
  return { events, consumptions: marked.concat(derived).sort((a, b) => a.at - b.at) };
}
