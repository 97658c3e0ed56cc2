// The dietitian's days: each meal in the patient's words, beside what followed it.
import { t } from '@lingui/core/macro';
import type { DayLog } from '../../diary/days';
import type { TimedRecord } from '../../diary/records/types';
import { gradeOf } from '../../diary/strength';
import { stretchesOf, timeBetween, type Stretch } from '../../diary/timeline';
import type { Job } from '../../job';
import { capitalised } from '../../text/capitalised';
import { formatDuration, formatWeekdayDate } from '../../text/format';
import type { Report } from '../gather';
import type { Flow } from '../pdf/flow';
import { TYPE } from '../pdf/style';
import { startTable, type Cell } from '../pdf/table';
import { ALARM, entriesAside, noteOf } from './entries';
import { checkInLine, lineOf, type EntryLine } from './entryLines';
import { drawBloodMark, drawGradeBar, drawTypeMark } from './marks';

function whatOf({ label, details }: EntryLine, { type }: TimedRecord): string {
  if (type === 'symptom' || type === 'measurement') return capitalised(details);
  return details ? `${label}: ${details}` : label;
}

function followedCell(flow: Flow, { eaten, after }: Stretch, log: DayLog, report: Report): Cell {
  return after.flatMap((record) =>
    lineOf(record, log, report.slice).flatMap((line): Cell => {
      const [wait, { time, bristol, isStool, isAlarm }] = [timeBetween(eaten[0], record), line];
      const delay = wait !== null && formatDuration(wait);
      const when = delay ? t({ message: `${time} (after ${delay})`, comment: 'The time since a meal' }) : time;
      const grade = record.type === 'symptom' && gradeOf(record.severity ?? 0);
      const mark = (x: number, y: number) => {
        if (bristol) drawTypeMark(flow.page, bristol, x, y, 9);
        else if (isAlarm) drawBloodMark(flow.page, x, y, 3);
        else if (grade) drawGradeBar(flow.page, grade, x, y, 5);
      };
      const style = isAlarm ? ALARM : isStool || record.type === 'symptom' ? TYPE.body : TYPE.quiet;
      return [[`${when} · ${whatOf(line, record)}`, style, mark], noteOf(line, report)];
    }),
  );
}

/** Each row is a time, what was eaten, and what followed. */
function rowsOf(flow: Flow, log: DayLog, report: Report): Cell[][] {
  const rows = stretchesOf(log.timed).map((stretch): Cell[] => {
    const meals = stretch.eaten.flatMap((record) => lineOf(record, log, report.slice));
    return [
      [[meals[0]?.time ?? '', TYPE.body]],
      meals.map(({ details }) => [details, TYPE.strong]),
      followedCell(flow, stretch, log, report),
    ];
  });
  const line = log.checkIn && checkInLine(log.checkIn, log);
  if (!line) return rows;
  const said: Cell = [[line.details && `${line.label}: ${line.details}`, TYPE.quiet], noteOf(line, report)];
  return said.some(([text]) => text) ? [...rows, [[], [], said]] : rows;
}

export function* drawMealDays(flow: Flow, report: Report): Job<void> {
  const { late, logs: inPeriod } = report;
  const logs = late ? [late, ...inPeriod] : inPeriod;
  flow.heading(t`Meals and what followed`, { aside: entriesAside(report), follows: 110 });
  flow.paragraph(
    t`Meals are in the patient’s words. Each entry stands beside the last meal before it that day, which need not be its cause.`,
    TYPE.small,
  );
  const columns = [
    { title: t`Day`, width: 84 },
    { title: t({ message: 'Time', comment: 'On the clock' }), width: 42 },
    { title: t`Food and drink`, width: 175 },
    { title: t`What followed`, indent: 8 },
  ];
  const table = startTable(flow, columns, 1.8);
  for (const [index, log] of logs.entries()) {
    const remark = log === late ? t`after the last report` : log.isPeriod ? t`menstruation` : '';
    const day: Cell = [
      [formatWeekdayDate(log.day), TYPE.strong],
      [remark, TYPE.small],
    ];
    rowsOf(flow, log, report).forEach((cells, row) => table.row([day, ...cells], { continues: row > 0, ruled: true }));
    yield index / logs.length;
  }
}
