import { t } from '@lingui/core/macro';
import type { Job } from '../../job';
import { capitalised } from '../../text/capitalised';
import { formatWeekdayDate } from '../../text/format';
import type { Report } from '../gather';
import type { Flow } from '../pdf/flow';
import { INK, TYPE } from '../pdf/style';
import { startTable } from '../pdf/table';
import { entryLines, stoolLabel } from './entryLines';
import { drawBloodMark, drawTypeMark } from './marks';

const ALARM = { ...TYPE.strong, color: INK.blood };
const NOTE = { ...TYPE.body, color: INK.accent };

export function* drawEntries(flow: Flow, { logs: inPeriod, late, slice, options }: Report): Job<void> {
  const logs = late ? [late, ...inPeriod] : inPeriod;
  const withNotes = options.sections.includes('notes');
  const aside = withNotes
    ? t`Times are those on the clock where each entry was made`
    : t`The patient chose to leave out their notes`;
  flow.heading(t`Entries`, { aside, follows: 90 });
  const columns = [
    { title: t`Day`, width: 92 },
    { title: t({ message: 'Time', comment: 'On the clock' }), width: 50 },
    { title: t`Entry`, width: Math.max(76, flow.type.widthOf(stoolLabel(4), TYPE.body) + 24) },
    { title: t`Details` },
  ];
  const table = startTable(flow, columns, 0.7);
  const [, , labelX = 0, detailsX = 0] = table.lefts;

  for (const [dayIndex, log] of logs.entries()) {
    const day = formatWeekdayDate(log.day);
    let isFirst = true;
    const remark = log === late ? t`after the last report` : '';
    for (const { time, label, bristol, isStool, isAlarm, details, note } of entryLines(log, slice)) {
      const shownNote = withNotes && note?.trim() ? `“${note.trim()}”` : '';
      if (!time && !details && !shownNote) continue;
      const style = isStool ? TYPE.body : TYPE.quiet;
      const decorate = (top: number) => {
        if (bristol) drawTypeMark(flow.page, bristol, labelX - 10, top + 5.8, 10);
        if (isAlarm) drawBloodMark(flow.page, detailsX - 7, top + 6, 3);
      };
      table.row(
        [
          [
            [day, TYPE.strong],
            [remark, TYPE.small],
          ],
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
