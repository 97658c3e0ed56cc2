import { plural, t } from '@lingui/core/macro';
import { passings } from '../../diary/days';
import { daysText, diagnosisName, stoolsText, usualText } from '../../figures/messages';
import { formatDate, formatDates, formatHour } from '../../text/format';
import { dayCount } from '../../time/day';
import type { Report } from '../gather';
import type { ReportOptions } from '../options';
import type { Flow } from '../pdf/flow';
import { flushRight, INK, TYPE, within } from '../pdf/style';
import { MISSING } from '../pdf/typeface';
import { listed, sentences } from './phrases';

const SAMPLE = { ...TYPE.label, color: INK.blood };

export const reportTitle = ({ layout }: ReportOptions): string =>
  layout === 'dietitian' ? t`Food and symptom diary` : t`Bowel diary report`;

function birthText({ born }: ReportOptions): string {
  const date = born && formatDate(born);
  return date ? t`Date of birth: ${date}` : '';
}

const parted = (parts: string[]) => parts.filter(Boolean).join(' · ');

const sampleWarning = () => t`Sample diary: invented data, not a patient`;

/** So that what happened on the evening of the last appointment reaches the doctor once. */
function lateSentence({ late }: Report): string {
  if (!late || !passings(late).length) return '';
  const bloody = passings(late).filter(({ blood, black }) => blood || black).length;
  const date = formatDate(late.day);
  const entries = listed([
    stoolsText(late.stools.length),
    bloody > 0 && plural(bloody, { one: 'blood or black stool # time', other: 'blood or black stool # times' }),
  ]);
  return t`Logged on ${date} after the last report was made, and not counted in this period: ${entries}.`;
}

function context(report: Report): string {
  const { diagnoses, usualStoolsADay, dayStartHour } = report.slice.settings;
  const [names, usual] = [listed(diagnoses.map(diagnosisName)), usualStoolsADay && usualText(usualStoolsADay)];
  const hour = formatHour(dayStartHour);
  return sentences([
    names && t`Diagnosis (patient-reported): ${names}.`,
    usual ? t`Usual when well (patient-reported): ${usual}.` : null,
    dayStartHour > 0 && t`The patient’s day starts at ${hour}, so earlier entries count for the day before.`,
  ]);
}

export function drawTitle(flow: Flow, report: Report): void {
  const { page, left, right, tags } = flow;
  const { today, range, name = '', isSample } = report.options;
  const date = formatDate(today);
  page.text(reportTitle(report.options), left, flow.y + 18, within(flow.width - 170, TYPE.title), tags.add('H1'));
  page.text(t`Kept by the patient in Gut Diary`, right, flow.y + 8, flushRight(TYPE.small), tags.add('P'));
  page.text(t`Printed ${date}`, right, flow.y + 18, flushRight(TYPE.small), tags.add('P'));
  flow.y += 26;
  if (isSample) flow.paragraph(sampleWarning(), { ...TYPE.name, color: INK.blood }, 0);
  flow.paragraph(parted([name.trim(), birthText(report.options)]), TYPE.name, 0);
  flow.paragraph(listed([formatDates(range), daysText(dayCount(range))]), TYPE.lead, 1);
  flow.paragraph(`${context(report)}\n${lateSentence(report)}`, TYPE.body, 6);
  flow.rule(INK.accent, 1.2);
}

export function drawQuestions(flow: Flow, { options: { questions = '' } }: Report): void {
  if (!questions.trim()) return;
  flow.heading(t`The patient’s questions`, { follows: 11 });
  flow.paragraph(questions, TYPE.body, 0);
}

/** Every page names its patient and period, as pages get parted in a file. Drawn last, when their number is known. */
export function drawMargins(flow: Flow, { options }: Report): void {
  const { left, right, pages, type, tags } = flow;
  // Margins are artifacts, but what only the footer says is read once, at the end.
  const firstWithMissing = pages.find(({ hasMissing }) => hasMissing);
  const foot = flow.size.height - 28;
  const born = birthText(options);
  const named = parted([reportTitle(options), options.name?.trim() ?? '']);
  const owner = parted([type.fit(named, TYPE.small, 350 - type.widthOf(born, TYPE.small)), born]);
  for (const [index, page] of pages.entries()) {
    if (index > 0) {
      page.text(owner, left, 40, TYPE.small);
      page.text(formatDates(options.range), right, 40, flushRight(TYPE.small));
      page.line(left, 46, right, 46, { stroke: INK.rule });
    }
    const used = page.text(
      options.isSample ? `${sampleWarning()}.` : t`Patient-reported diary. Not a diagnosis.`,
      left,
      foot,
      options.isSample ? SAMPLE : TYPE.small,
      index === pages.length - 1 ? tags.add('P') : undefined,
    );
    if (page.hasMissing)
      page.text(
        t`${MISSING} marks a character that this report’s font cannot draw.`,
        left + used + 8,
        foot,
        TYPE.small,
        page === firstWithMissing ? tags.add('P') : undefined,
      );
    const [number, count] = [index + 1, pages.length];
    page.text(t`Page ${number} of ${count}`, right, foot, flushRight(TYPE.small));
  }
}
