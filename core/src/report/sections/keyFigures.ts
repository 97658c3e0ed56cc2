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
import { formatDate, formatNumber, formatPercent } from '../../text/format';
import type { Report } from '../gather';
import type { Flow } from '../pdf/flow';
import { INK, lineHeight, TYPE, within } from '../pdf/style';
import { bloodGradeWords, drawBloodMark } from './marks';
import { listed } from './phrases';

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

function bloodFigure({ signs: { blood }, bloodAlone, bloodGrades }: Summary): Figure {
  const { status, count } = blood;
  const label = signName('blood');
  if (status !== 'seen') {
    const details = [status === 'notRecorded' && t`The patient had not used this item`];
    return { label, value: statusWord(status), isBlank: status !== 'none', details };
  }
  const [share, date, words] = [formatPercent(blood.share ?? 0), formatDate(blood.lastDay ?? ''), bloodGradeWords()];
  return {
    label,
    value: bloodAlone ? plural(count, { one: '# time', other: '# times' }) : stoolsText(count),
    isAlarm: true,
    details: [
      bloodAlone || blood.since ? t`last on ${date}` : t`${share} of stools, last on ${date}`,
      listed(
        BLOOD_GRADES.map(
          (grade) => bloodGrades[grade] > 0 && `${words[grade]}\u00A0${formatNumber(bloodGrades[grade])}`,
        ),
      ),
    ],
  };
}

/** Each with its share of the page's width. */
const FIGURES = [
  [loggedFigure, 0.25],
  [rateFigure, 0.23],
  [gapFigure, 0.24],
  [bloodFigure, 0.28],
] as const;

const INSET = 11;

export function drawKeyFigures(flow: Flow, { summary, before }: Report): void {
  const { page, type, tags } = flow;
  const top = flow.y + 9;
  let edge = flow.left;
  const columns = FIGURES.map(([figureOf, share], index) => {
    const x = edge + (index ? INSET : 0);
    edge += share * flow.width;
    const [figure, room] = [figureOf(summary), edge - x - 5];
    const earlier = before.days.logged ? figureOf(before).value : statusWord('notLogged');
    return {
      ...figure,
      x,
      room,
      earlier,
      lines: type.wrap(figure.details.filter(Boolean).join('\n'), TYPE.small, room),
    };
  });
  const lastLine = top + 41 + Math.max(...columns.map(({ lines }) => lines.length)) * lineHeight(TYPE.small) + 1;

  columns.forEach(({ label, value, isBlank, isAlarm, lines, earlier, x, room }, index) => {
    if (index) page.line(x - INSET, top, x - INSET, lastLine + 2, { stroke: INK.rule });
    const headline = tags.add('P');
    page.text(label, x, top + 7, within(room, TYPE.label), headline);
    const style = isBlank ? { size: 14, color: INK.muted } : { color: isAlarm ? INK.blood : INK.text };
    const width = page.text(
      value,
      x,
      top + 28,
      within(room - (isAlarm ? 12 : 0), { ...TYPE.figure, ...style }),
      headline,
    );
    if (isAlarm) drawBloodMark(page, x + width + 10, top + 24, 5);
    const details = lines.length ? tags.add('P') : undefined;
    lines.forEach((line, row) => page.text(line, x, top + 41 + row * lineHeight(TYPE.small), TYPE.small, details));
    page.text(t`Before: ${earlier}`, x, lastLine, within(room, { ...TYPE.small, color: INK.text }), tags.add('P'));
  });
  flow.y = lastLine + 10;
  flow.rule();
}
