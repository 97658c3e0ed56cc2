import { addDays, type Day } from '../../time/day';
import { LONGEST_DAYS } from '../periods';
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
  if (wanted.periodEdge && changed.includes('periodEdge')) await clearRivalMarks(writer, wanted);
}

/** A period has one first day and one last, so naming another moves it. */
async function clearRivalMarks(writer: Writer, { day, periodEdge }: CheckIn): Promise<void> {
  const rivals = await writer.where<CheckIn>(
    `id BETWEEN ? AND ? || '~' AND +type = 'checkIn' AND body ->> 'periodEdge' = ? AND body ->> 'day' <> ?`,
    [checkInId(addDays(day, 1 - LONGEST_DAYS)), checkInId(addDays(day, LONGEST_DAYS - 1)), periodEdge, day],
  );
  await writer.put(rivals.map((rival) => ({ ...rival, period: false, periodEdge: null })));
}
