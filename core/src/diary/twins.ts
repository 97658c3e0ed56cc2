// Two devices can each add the same food or medicine. Both records stay, and are read as one.
import { addDays } from '../time/day';
import { englishName, isBuiltIn, nameKey as plain, type Chip } from './records/chip';
import type { Medicine } from './records/medicine';

/** The id of each record that is left out, with the id of the one that stands for it. */
export type Twins = Partial<Record<string, string>>;

const byId = (a: { id: string }, b: { id: string }) => (a.id < b.id ? -1 : 1);

/** A built-in chip stands for its twins, and one that is offered for those that were deleted. */
export function twinChips(chips: readonly Chip[]): Twins {
  const rank = ({ id, archived }: Chip) => (isBuiltIn(id) ? 0 : archived ? 2 : 1);
  const [twins, firstNamed] = [{} as Twins, new Map<string, string>()];
  for (const chip of chips.filter(({ mergedInto }) => !mergedInto).sort((a, b) => rank(a) - rank(b) || byId(a, b))) {
    const name = plain(englishName(chip));
    if (firstNamed.has(name)) twins[chip.id] = firstNamed.get(name);
    else firstNamed.set(name, chip.id);
  }
  return twins;
}

const hasEnded = ({ stopDay }: Medicine, other: Medicine) =>
  Boolean(stopDay && other.startDay && stopDay < other.startDay);

/** The same name and dose, both as needed or both daily on some of the same days. */
export const isSameMedicine = (a: Medicine, b: Medicine): boolean =>
  plain(a.name) === plain(b.name) &&
  plain(a.dose) === plain(b.dose) &&
  a.archived === b.archived &&
  !a.startDay === !b.startDay &&
  a.everyDays === b.everyDays &&
  !hasEnded(a, b) &&
  !hasEnded(b, a);

const byStart = (a: Medicine, b: Medicine) => (a.startDay ?? '').localeCompare(b.startDay ?? '') || byId(a, b);

/** A stop holds, unless the other course began later and goes on. */
function jointStop(first: Medicine, second: Medicine): string | null {
  if (first.stopDay && second.stopDay) return first.stopDay > second.stopDay ? first.stopDay : second.stopDay;
  return second.stopDay ?? (first.startDay === second.startDay ? first.stopDay : null);
}

/** Each medicine once, in order of their first days. Of two changes of dose made apart, the later ends the earlier. */
export function withoutTwinMedicines(stored: readonly Medicine[]): { medicines: Medicine[]; twins: Twins } {
  const [medicines, twins] = [[] as Medicine[], {} as Twins];
  for (const medicine of [...stored].sort(byStart)) {
    const first = medicines.find((other) => isSameMedicine(other, medicine));
    if (first) [twins[medicine.id], first.stopDay] = [first.id, jointStop(first, medicine)];
    else medicines.push({ ...medicine });
  }
  for (const medicine of medicines) medicine.follows &&= twins[medicine.follows] ?? medicine.follows;
  for (const course of medicines) {
    const { id, follows, startDay } = course;
    const next =
      startDay && medicines.find((other) => other.follows === (follows ?? id) && (other.startDay ?? '') > startDay);
    if (next && next.startDay && !hasEnded(course, next)) course.stopDay = addDays(next.startDay, -1);
  }
  return { medicines, twins };
}
