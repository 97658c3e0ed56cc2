// Where a programme stands, from its stored facts alone. Home reads this, so nothing here loads the model.
import type { Challenge, Group, Programme } from '../../../diary/records/programme';
import type { Profile } from '../../../diary/slice';
import { addDays, type Day, type DayRange } from '../../../time/day';

export type Programmes = Pick<Profile, 'programmes' | 'challenges'>;

export const BASELINE_DAYS = 7;

/** A programme that is left alone this long ends by itself, so that nobody goes on restricting for its sake. */
const LAPSE_DAYS = 28;

/** Three rising portions wait for a missed day, but not for longer than this in all. */
const LONGEST_RISE_DAYS = 7;

/** A reaction to the last portion is looked for over this many further days. */
export const WATCHED_DAYS = 2;

export const earliest = (...days: (Day | null | undefined)[]): Day => days.filter(Boolean).sort()[0] as Day;

export const restrictionOf = ({ startDay, weeks, endedDay }: Programme): DayRange => ({
  from: startDay,
  to: earliest(addDays(startDay, 7 * weeks - 1), endedDay),
});

export const inOrder = ({ programmes }: Programmes): Programme[] =>
  [...programmes].sort((a, b) => (a.madeDay + a.id < b.madeDay + b.id ? -1 : 1));

export const challengesOf = ({ id }: Programme, { challenges }: Programmes): Challenge[] =>
  challenges.filter(({ programmeId }) => programmeId === id).sort((a, b) => (a.startDay < b.startDay ? -1 : 1));

export const isDrawn = ({ portions }: Challenge): boolean => portions.includes('0');

/** The last day on which it can ask for anything. */
export const limitOf = (challenge: Challenge): Day =>
  earliest(
    addDays(challenge.startDay, (isDrawn(challenge) ? challenge.portions.length : LONGEST_RISE_DAYS) - 1),
    challenge.stoppedDay,
  );

export function lastPlannedDay(programme: Programme, all: Programmes): Day {
  const last = challengesOf(programme, all).at(-1);
  return last ? limitOf(last) : restrictionOf(programme).to;
}

/** The day on which it ended, or will if nothing more is done. Where two devices each began one, the later stands. */
export function endOf(programme: Programme, all: Programmes): Day {
  const next = inOrder(all).find(({ madeDay }) => madeDay > programme.madeDay);
  const lapse = addDays(lastPlannedDay(programme, all), LAPSE_DAYS);
  return earliest(programme.endedDay, next?.madeDay, lapse);
}

export function openProgramme(all: Programmes, today: Day): Programme | undefined {
  const last = inOrder(all).at(-1);
  return last && last.endedDay === null && today < endOf(last, all) ? last : undefined;
}

export type Phase = 'baseline' | 'restriction' | 'review' | 'challenges';

/** Of an open programme. A new try of some groups has nothing to review: the diet has been followed all along. */
export function phaseOf(programme: Programme, all: Programmes, today: Day): Phase {
  if (today < programme.startDay) return 'baseline';
  if (today <= restrictionOf(programme).to) return 'restriction';
  return all.challenges.length ? 'challenges' : 'review';
}

/** The days that its results are read from. */
export function studiedRange(programme: Programme, all: Programmes): DayRange {
  const to = addDays(lastPlannedDay(programme, all), WATCHED_DAYS);
  // The first days of the diet are still getting over the usual one.
  return { from: addDays(programme.startDay, 3), to: earliest(to, endOf(programme, all)) };
}

/** Wheat is never asked for in coeliac disease, even if that is recorded midway. */
export const isBarred = (group: Group, { settings }: Pick<Profile, 'settings'>): boolean =>
  group === 'wheat' && settings.diagnoses.includes('coeliac');
