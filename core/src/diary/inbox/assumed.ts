import type { GutEvent } from '../records/event';
import type { Reader } from '../store/reader';
import { DAY_MS } from '../../time/moment';

/** Past this nobody remembers the type, so the entry stays marked as assumed unless it is edited. */
const ASK_FOR_DAYS = 7;

/** Recent quick logs whose type or intensity awaits a yes, newest first. Those from a fast clock are among them. */
export async function eventsToConfirm({ database }: Reader, now: number): Promise<GutEvent[]> {
  const rows = await database.all<{ body: string }>(
    `SELECT body FROM records WHERE type = 'event' AND body IS NOT NULL AND at >= ? AND body ->> 'assumed'
     AND body ->> 'source' <> 'import' ORDER BY at DESC`,
    [now - ASK_FOR_DAYS * DAY_MS],
  );
  return rows.map(({ body }) => JSON.parse(body) as GutEvent);
}
