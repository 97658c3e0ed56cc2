import type { Day } from '../../time/day';
import { blankCheckIn, checkInId, onePerDay, type CheckIn } from '../records/checkIn';
import { changedFields } from '../store/revise';
import type { Writer } from '../store/writer';
import { withChanges } from './amend';

/** Gives these answers for a day. The rest of its check-in stays. `seen` is the check-in as the user was shown it. */
export async function answerCheckIn(
  writer: Writer,
  day: Day,
  answers: Partial<CheckIn>,
  seen?: CheckIn,
): Promise<void> {
  const [id, blank] = [checkInId(day), blankCheckIn(day)];
  const stored = await writer.where<CheckIn>(`id BETWEEN ?1 AND ?1 || '~' AND +type = 'checkIn'`, [id]);
  const [shown = blank] = onePerDay(stored);
  const wanted = withChanges(shown, seen ?? shown, { ...(seen ?? shown), ...answers });
  const changed = changedFields(shown, wanted);
  if (!changed.length) return;

  const take = (from: CheckIn) => Object.fromEntries(changed.map((field) => [field, from[field]]));
  const own = stored.find((checkIn) => checkIn.id === id) ?? blank;
  // Or what an import added would show through an answer that is taken back.
  const imported = stored.filter(
    (checkIn) => checkIn !== own && changedFields(blank, checkIn).some((field) => changed.includes(field)),
  );
  await writer.put([{ ...own, ...take(wanted) }, ...imported.map((checkIn) => ({ ...checkIn, ...take(blank) }))]);
}
