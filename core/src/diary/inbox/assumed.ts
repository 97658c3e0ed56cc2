import type { GutEvent } from '../records/event';
import type { Reader } from '../store/reader';
import { DAY_MS } from '../../time/moment';

/** Past this nobody remembers the type, so the entry stays marked as assumed unless it is edited. */
const ASK_FOR_DAYS = 7;

/** Recent quick logs whose type or intensity awaits a yes, newest first. Those from a fast clock are among them. */
export const eventsToConfirm = (reader: Reader, now: number): Promise<GutEvent[]> =>
  reader.where(`type = 'event' AND at >= ? AND body ->> 'assumed' ORDER BY at DESC`, [now - ASK_FOR_DAYS * DAY_MS]);
