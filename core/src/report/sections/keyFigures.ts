import { plural, t } from '@lingui/core/macro';
import { BLOOD_GRADES } from '../../diary/records/event';
import {
  daysText,
  gapText,
  ofDaysText,
  outOfText,
  rateText,
  signName,
  statusWord,
  stoolsText,
} from '../../figures/messages';
import type { Summary } from '../../figures/summary';
import { formatDates, formatNumber, formatPercent } from '../../text/format';
import type { Report } from '../gather';
import type { Flow } from '../pdf/flow';
import { INK, lineHeight, TYPE, within, type TextStyle } from '../pdf/style';
import { bloodGradeWords, drawBloodMark } from './marks';
import { dayIn, listed, sentences } from './phrases';

interface Figure {
  label: string;
  value: string;
  /** Words in place of a number, which are set more quietly. */
  isBlank?: boolean;
  isAlarm?: boolean;
  details: (string | false)[];
}

function loggedFigure({ days: { logged, inRange, forRates, noStool, confirmedEmpty } }: Summary): Figure {
  const [unknown, confirmed] = [logged - forRates, formatNumber(confirmedEmpty)];
  return {
    label: t`Days logged`,
    value: outOfText(logged, inRange),
    details: [
      noStool > 0 && plural(noStool, { one: '# day with no stool', other: '# days with no stool' }),
      noStool > confirmedEmpty && t`${confirmed} confirmed by the patient`,
      unknown > 0 && plural(unknown, { one: '# day with stools not known', other: '# days with stools not known' }),
    ],
  };
}

function rateFigure({ days, stools: { count, perDay, daily, days: withStools } }: Summary): Figure {
  const [label, stools] = [t`Stools a day`, stoolsText(count)];
  if (!days.forRates) return { label, value: statusWord('notLogged'), isBlank: true, details: [] };
  if (perDay === null || !daily) {
    const [someDays, missing] = [ofDaysText(withStools, days.inRange), days.inRange - days.forRates];
    const details = [
      t`${stools} on ${someDays}`,
      plural(missing, { one: '# day not known', other: '# days not known' }),
    ];
    return { label, value: t`Not known`, isBlank: true, details };
  }
  const knownDays = daysText(days.forRates);
  const [median, fewest, most] = [daily.median, daily.fewest, daily.most].map(formatNumber) as [string, string, string];
  return {
    label,
    value: rateText(perDay),
    details: [t`${stools} in ${knownDays}`, t`median ${median}, range ${fewest} to ${most}`],
  };
}

const gapFigure = ({ stools: { longestGap: gap } }: Summary): Figure => ({
  label: t`Longest gap`,
  value: gap ? gapText(gap) : t`Not known`,
  isBlank: !gap,
  details: [t`without a stool, over days logged in a row`],
});

function bloodFigure({ signs: { blood }, bloodAlone, bloodGrades }: Summary, report: Report): Figure {
  const { status, count } = blood;
  const label = signName('blood');
  if (status !== 'seen') return { label, value: statusWord(status), isBlank: status !== 'none', details: [] };
  const [share, date, words] = [formatPercent(blood.share ?? 0), dayIn(report, blood.lastDay ?? ''), bloodGradeWords()];
  return {
    label,
    value: bloodAlone ? plural(count, { one: '# time', other: '# times' }) : stoolsText(count),
    isAlarm: true,
    details: [
      bloodAlone || blood.since ? t`last on ${date}` : t`${share}, last on ${date}`,
      listed(
        BLOOD_GRADES.map(
          (grade) => bloodGrades[grade] > 0 && `${words[grade]}\u00A0${formatNumber(bloodGrades[grade])}`,
        ),
      ),
    ],
  };
}

const LABEL_WIDTH = 76;
const INSET = 9;
const DETAIL = { ...TYPE.small, size: 7 };

/** A row each for the last 7 days, the whole period and the one before. The first is the largest. */
export function drawKeyFigures(flow: Flow, report: Report): void {
  const { recent, summary, before } = report;
  const { page, type, left } = flow;
  const hasBlood = summary.signs.blood.status !== 'notRecorded';
  const figures: ((summary: Summary, report: Report) => Figure)[] = [
    loggedFigure,
    rateFigure,
    gapFigure,
    ...(hasBlood ? [bloodFigure] : []),
  ];
  const width = (flow.width - LABEL_WIDTH) / figures.length;
  const [xOf, room] = [(index: number) => left + LABEL_WIDTH + index * width + INSET, width - INSET - 3];
  const [table, top] = [flow.tags.add('Table'), (flow.y += 8)];

  const head = table.add('TR');
  page.text('', left, top + 7, TYPE.label, head.add('TD'));
  figures.forEach((figureOf, index) =>
    page.text(figureOf(summary, report).label, xOf(index), top + 7, within(room, TYPE.label), head.addHeader('Column')),
  );
  flow.y += 9;

  function drawRow(label: string, of: Summary, style: TextStyle): void {
    const [row, base, isFirst] = [table.add('TR'), flow.y + style.size + 1, of === (recent ?? summary)];
    page.text(
      label,
      left,
      base,
      within(LABEL_WIDTH - 4, of === before ? TYPE.quiet : TYPE.strong),
      row.addHeader('Row'),
    );
    const heights = figures.map((figureOf, index) => {
      const [{ value, isBlank, isAlarm, details }, cell, x] = [figureOf(of, report), row.add('TD'), xOf(index)];
      // Red is for blood that is still there.
      const isRed = isAlarm && isFirst;
      const look = isBlank ? { size: Math.min(12, style.size), color: INK.muted } : isRed && { color: INK.blood };
      const used = page.text(value, x, base, within(room - (isRed ? 14 : 0), { ...style, ...look }), cell);
      if (isRed) drawBloodMark(page, x + used + 9, base - 4, 5);
      const lines = of === summary ? type.wrap(details.filter(Boolean).join('\n'), DETAIL, room) : [];
      lines.forEach((line, at) => page.text(line, x, base + (at + 1) * lineHeight(DETAIL), DETAIL, cell));
      return lines.length * lineHeight(DETAIL);
    });
    flow.y = base + Math.max(...heights) + 4;
  }

  if (recent) drawRow(t`Last 7 days`, recent, TYPE.figure);
  drawRow(t`Whole period`, summary, recent ? { ...TYPE.figure, size: 11.5 } : TYPE.figure);
  if (before.days.logged) drawRow(t`Before`, before, TYPE.quiet);
  figures.forEach((_, index) => page.line(xOf(index) - INSET, top, xOf(index) - INSET, flow.y, { stroke: INK.rule }));
  flow.y += 2;
  flow.paragraph(spansNote(report), DETAIL, 0);
}

/** Which days the rows and columns of page one stand for. */
function spansNote({ recent, before, options: { range, today } }: Report): string {
  const [lastWeek, earlier] = [recent && formatDates(recent.range), formatDates(before.range)];
  return sentences([
    lastWeek && t`The last 7 days are ${lastWeek}.`,
    range.to === today && t`The last day was not over when this was printed.`,
    before.days.logged > 0 && t`“Before” is ${earlier}.`,
  ]);
}
