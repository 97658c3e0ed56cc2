import { addDays, type Day } from '../../time/day';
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

/** A mark further away may be that of another period. */
const MOVE_DAYS = 7;

/** A period has one first day and one last, so naming another moves it, unless the opposite mark lies between. */
async function clearRivalMarks(writer: Writer, { day, periodEdge }: CheckIn): Promise<void> {
  const marks = await writer.where<CheckIn>(
    `id BETWEEN ? AND ? || '~' AND +type = 'checkIn' AND body ->> 'periodEdge' IS NOT NULL AND body ->> 'day' <> ?`,
    [checkInId(addDays(day, -MOVE_DAYS)), checkInId(addDays(day, MOVE_DAYS)), day],
  );
  const isParted = (rival: CheckIn) =>
    marks.some((mark) => mark.periodEdge !== periodEdge && mark.day < day !== mark.day < rival.day);
  const rivals = marks.filter((mark) => mark.periodEdge === periodEdge && !isParted(mark));
  await writer.put(rivals.map((rival) => ({ ...rival, period: false, periodEdge: null })));
}
