import { t } from '@lingui/core/macro';
import type { Job } from '../../job';
import { capitalised } from '../../text/capitalised';
import { formatWeekdayDate } from '../../text/format';
import type { Report } from '../gather';
import type { Flow } from '../pdf/flow';
import { INK, TYPE } from '../pdf/style';
import { startTable, type Cell } from '../pdf/table';
import { entryLines, stoolLabel, type EntryLine } from './entryLines';
import { drawBloodMark, drawTypeMark } from './marks';

export const ALARM = { ...TYPE.strong, color: INK.blood };
const NOTE = { ...TYPE.body, color: INK.accent };

export const entriesAside = ({ options }: Report): string =>
  options.sections.includes('notes')
    ? t`Times are those on the clock where each entry was made`
    : t`The patient chose to leave out their notes`;

/** Empty where there is none, or notes are kept back. */
export const noteOf = ({ note }: EntryLine, { options }: Report): Cell[number] => [
  options.sections.includes('notes') && note?.trim() ? `“${note.trim()}”` : '',
  NOTE,
];

export function* drawEntries(flow: Flow, report: Report): Job<void> {
  const { logs: inPeriod, late, slice } = report;
  const logs = late ? [late, ...inPeriod] : inPeriod;
  flow.heading(t`Entries`, { aside: entriesAside(report), follows: 90 });
  const columns = [
    { title: t`Day`, width: 92 },
    { title: t({ message: 'Time', comment: 'On the clock' }), width: 50 },
    { title: t`Entry`, width: Math.max(76, flow.type.widthOf(stoolLabel(4), TYPE.body) + 24) },
    { title: t`Details` },
  ];
  const table = startTable(flow, columns, 0.7);

  for (const [dayIndex, log] of logs.entries()) {
    const day = formatWeekdayDate(log.day);
    let isFirst = true;
    const remark = log === late ? t`after the last report` : '';
    for (const line of entryLines(log, slice)) {
      const [{ time, label, bristol, isStool, isAlarm, details }, note] = [line, noteOf(line, report)];
      if (!time && !details && !note[0]) continue;
      const style = isStool ? TYPE.body : TYPE.quiet;
      table.row(
        [
          [
            [day, TYPE.strong],
            [remark, TYPE.small],
          ],
          [[time, style]],
          [[label, style, (x, y) => bristol && drawTypeMark(flow.page, bristol, x - 2, y, 10)]],
          [
            [capitalised(details), isAlarm ? ALARM : style, (x, y) => isAlarm && drawBloodMark(flow.page, x + 1, y, 3)],
            note,
          ],
        ],
        { continues: !isFirst },
      );
      isFirst = false;
    }
    yield dayIndex / logs.length;
  }
}
