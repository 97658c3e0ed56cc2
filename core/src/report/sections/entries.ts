import type { Job } from '../../job';
import { capitalised } from '../../text/capitalised';
import { weekdayDate } from '../format';
import type { Report } from '../gather';
import { words } from '../messages';
import type { Flow } from '../pdf/flow';
import { INK, TYPE } from '../pdf/style';
import { startTable } from '../pdf/table';
import { entryLines } from './entryLines';
import { drawBloodMark, drawTypeMark } from './marks';

const text = words.entries;
const ALARM = { ...TYPE.strong, color: INK.blood };
const NOTE = { ...TYPE.body, color: INK.accent };

export function* drawEntries(flow: Flow, { logs, slice, options }: Report): Job<void> {
  const withNotes = options.sections.includes('notes');
  flow.heading(text.title, { aside: withNotes ? text.aside : text.withoutNotes, follows: 90 });
  const columns = text.columns.map((title, index) => ({ title, width: [88, 50, 76][index] }));
  const table = startTable(flow, columns, 0.7);
  const [, , labelX = 0, detailsX = 0] = table.lefts;

  for (const [dayIndex, log] of logs.entries()) {
    const day = weekdayDate(log.day);
    let isFirst = true;
    for (const { time, label, bristol, isStool, isAlarm, details, note } of entryLines(log, slice)) {
      const shownNote = withNotes && note?.trim() ? text.note(note.trim()) : '';
      if (!time && !details && !shownNote) continue;
      const style = isStool ? TYPE.body : TYPE.quiet;
      const decorate = (top: number) => {
        if (bristol) drawTypeMark(flow.page, bristol, labelX - 10, top + 5.8, 10);
        if (isAlarm) drawBloodMark(flow.page, detailsX - 7, top + 6, 3);
      };
      table.row(
        [
          [[day, TYPE.strong]],
          [[time, style]],
          [[label, style]],
          [
            [capitalised(details), isAlarm ? ALARM : style],
            [shownNote, NOTE],
          ],
        ],
        { continues: !isFirst, decorate },
      );
      isFirst = false;
    }
    yield dayIndex / logs.length;
  }
}
