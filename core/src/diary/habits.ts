// What one person uses on the log sheet, from their recent entries and what they said troubles them.
import { DAY_MS } from '../time/moment';
import type { Consumption } from './records/consumption';
import { DETAIL_FLAGS, type BloodGrade, type DetailFlag, type GutEvent } from './records/event';
import { hasIbd, type Settings, type Trouble } from './records/settings';

/** How many days back habits are read. */
export const HABIT_DAYS = 14;

/** Blood with urgency this recently means that the next stool may well be the same. */
const FLARE_MS = 3 * DAY_MS;

/** With fewer intakes than this, nobody can tell which foods are usual. */
const FEWEST_INTAKES = 12;
const USUAL_FOODS = 4;

const FLAGS_FOR: Partial<Record<Trouble, DetailFlag[]>> = {
  constipation: ['straining', 'incomplete'],
  blood: ['black'],
};

export type StoolAnswers = Pick<GutEvent, 'bristol' | 'urgency' | 'pain' | 'blood' | DetailFlag>;

export interface Habits {
  /** The details to show unfolded. */
  flags: DetailFlag[];
  asksBlood: boolean;
  /** The latest stool that was seen, without what belonged to that one time alone. */
  last: StoolAnswers | null;
  /** The grade for saving blood and urgency in one tap, or null where that is not offered. */
  flareBlood: BloodGrade | null;
}

function repeatable({ bristol, urgency, pain, blood, black, mucus, straining, incomplete }: GutEvent): StoolAnswers {
  return { bristol, urgency, pain, blood, black, mucus, straining, incomplete, night: false, accident: false };
}

/** Takes recent events in time order, for an entry at `at`. */
export function habitsOf(events: readonly GutEvent[], { troubles, diagnoses }: Settings, at: number): Habits {
  const stools = events.filter((event) => event.kind === 'bowel' && event.at <= at);
  const last = stools.filter(({ bristol, assumed }) => bristol && !assumed).at(-1);
  const flare = stools.filter((stool) => stool.blood && stool.urgency && at - stool.at <= FLARE_MS).at(-1);
  const mayBleed = troubles.includes('blood') || hasIbd(diagnoses);
  const asksBlood = mayBleed || events.some(({ blood }) => blood);
  const wanted = [...troubles, ...(asksBlood ? (['blood'] as const) : [])].flatMap((key) => FLAGS_FOR[key] ?? []);
  return {
    flags: DETAIL_FLAGS.filter((flag) => wanted.includes(flag) || events.some((event) => event[flag])),
    asksBlood,
    last: last ? repeatable(last) : null,
    flareBlood: flare?.blood ?? (mayBleed ? 'ungraded' : null),
  };
}

/** The ids of the chips had most often, or null while too little has been logged to tell. */
export function usualFoods(consumptions: readonly Consumption[]): string[] | null {
  if (consumptions.length < FEWEST_INTAKES) return null;
  const counts = new Map<string, number>();
  for (const { chipId } of consumptions) if (chipId) counts.set(chipId, (counts.get(chipId) ?? 0) + 1);
  return [...counts]
    .sort(([, a], [, b]) => b - a)
    .slice(0, USUAL_FOODS)
    .map(([chipId]) => chipId);
}
