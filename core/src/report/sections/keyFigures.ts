import { isLogged } from '../../diary/days';
import { BLOOD_GRADES } from '../../diary/records/event';
import { STATUS_WORDS } from '../../figures/messages';
import { daysInDoubt } from '../../figures/patchy';
import type { Summary } from '../../figures/summary';
import { date, decimal, percent, whole } from '../format';
import type { Report } from '../gather';
import { BLOOD_WORDS, stools as stoolCount, words } from '../messages';
import type { Flow } from '../pdf/flow';
import { INK, lineHeight, TYPE } from '../pdf/style';
import { drawBloodMark } from './marks';

const text = words.figures;

interface Figure {
  label: string;
  value: string;
  /** Words in place of a number, which are set more quietly. */
  isBlank?: boolean;
  isAlarm?: boolean;
  details: string[];
}

function figuresOf({ days, stools, details: { blood }, bloodGrades }: Summary, inDoubt = 0): Figure[] {
  const { daily, perDay, longestGap: gap } = stools;
  const grades = BLOOD_GRADES.flatMap((grade) =>
    bloodGrades[grade] ? `${BLOOD_WORDS[grade]}\u00A0${bloodGrades[grade]}` : [],
  );
  return [
    {
      label: text.logged,
      value: text.outOf(whole(days.logged), whole(days.inRange)),
      details: days.confirmedEmpty ? [text.emptyDays(days.confirmedEmpty)] : [],
    },
    {
      label: text.perDay,
      value: perDay === null ? STATUS_WORDS.notLogged : decimal(perDay),
      isBlank: perDay === null,
      details: daily
        ? [
            text.total(stools.count, days.forRates),
            text.spread(daily.median, daily.fewest, daily.most),
            ...(inDoubt ? [text.inDoubt(inDoubt)] : []),
          ]
        : [],
    },
    {
      label: text.gap,
      value: gap ? text.hours(whole(Math.round(gap.hours)), gap.atLeast) : text.unknown,
      isBlank: !gap,
      details: [text.gapMeaning],
    },
    blood.status === 'seen'
      ? {
          label: text.blood,
          value: stoolCount(blood.count),
          isAlarm: true,
          details: [text.bloodShare(percent(blood.share ?? 0), date(blood.lastDay ?? '')), grades.join(', ')],
        }
      : {
          label: text.blood,
          value: STATUS_WORDS[blood.status],
          isBlank: blood.status !== 'none',
          details: blood.status === 'notRecorded' ? [text.neverUsed] : [],
        },
  ];
}

/** Shares of the page's width. */
const WIDTHS = [0.23, 0.235, 0.245, 0.29];
const INSET = 11;

export function drawKeyFigures(flow: Flow, { summary, before, logs }: Report): void {
  const { page, type, tags } = flow;
  const top = flow.y + 9;
  const earlier = figuresOf(before);
  const began = before.days.logged ? undefined : logs.find(isLogged)?.day;
  let edge = flow.left;
  const columns = figuresOf(summary, daysInDoubt(summary, began)).map((figure, index) => {
    const x = edge + (index ? INSET : 0);
    edge += (WIDTHS[index] ?? 0) * flow.width;
    return { ...figure, x, lines: type.wrap(figure.details.join('\n'), TYPE.small, edge - x - 5) };
  });
  const lastLine = top + 41 + Math.max(...columns.map(({ lines }) => lines.length)) * lineHeight(TYPE.small) + 1;

  columns.forEach(({ label, value, isBlank, isAlarm, lines, x }, index) => {
    if (index) page.line(x - INSET, top, x - INSET, lastLine + 2, { stroke: INK.rule });
    const headline = tags.add('P');
    page.text(label, x, top + 7, TYPE.label, headline);
    const style = isBlank ? { size: 14, color: INK.muted } : { color: isAlarm ? INK.blood : INK.text };
    const width = page.text(value, x, top + 28, { ...TYPE.figure, ...style }, headline);
    if (isAlarm) drawBloodMark(page, x + width + 10, top + 24, 5);
    const details = lines.length ? tags.add('P') : undefined;
    lines.forEach((line, row) => page.text(line, x, top + 41 + row * lineHeight(TYPE.small), TYPE.small, details));
    const previous = before.days.logged ? earlier[index]?.value : STATUS_WORDS.notLogged;
    page.text(
      text.before(previous?.toLowerCase() ?? ''),
      x,
      lastLine,
      { ...TYPE.small, color: INK.text },
      tags.add('P'),
    );
  });
  flow.y = lastLine + 10;
  flow.rule();
}
