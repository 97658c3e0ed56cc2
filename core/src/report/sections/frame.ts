import { DIAGNOSIS_NAMES } from '../../figures/messages';
import { dayCount } from '../../time/day';
import { date, dates } from '../format';
import type { Report } from '../gather';
import { days, words } from '../messages';
import { HEADING_HEIGHT, type Flow } from '../pdf/flow';
import { flushRight, INK, TYPE } from '../pdf/style';
import { MISSING } from '../pdf/typeface';

const SAMPLE = { ...TYPE.label, color: INK.blood };

export function drawTitle(flow: Flow, { options, slice: { settings } }: Report): void {
  const { page, left, right, tags } = flow;
  page.text(words.title, left, flow.y + 18, TYPE.title, tags.add('H1'));
  page.text(words.source, right, flow.y + 8, flushRight(TYPE.small), tags.add('P'));
  page.text(words.made(date(options.today)), right, flow.y + 18, flushRight(TYPE.small), tags.add('P'));
  flow.y += 26;
  if (options.isSample) flow.paragraph(words.sample, { ...TYPE.name, color: INK.blood }, 0);
  flow.paragraph(options.name ?? '', TYPE.name, 0);
  flow.paragraph(`${dates(options.range)}, ${days(dayCount(options.range))}`, TYPE.lead, 1);

  const { diagnoses, usualStoolsADay } = settings;
  const reported = [
    [words.diagnosis, diagnoses.map((diagnosis) => DIAGNOSIS_NAMES[diagnosis]).join(', ')],
    [words.usual, usualStoolsADay],
  ].flatMap(([label, value]) => (value ? `${label} (${words.patientReported}): ${value}.` : []));
  flow.paragraph(reported.join(' '), TYPE.body, 6);
  flow.rule(INK.accent, 1.2);
}

export const questionsHeight = (flow: Flow, { options: { questions = '' } }: Report): number =>
  questions.trim() ? HEADING_HEIGHT + flow.heightOf(questions) : 0;

export function drawQuestions(flow: Flow, { options: { questions = '' } }: Report): void {
  if (!questions.trim()) return;
  flow.heading(words.questions, { follows: 11 });
  flow.paragraph(questions);
}

/** Every page names its patient and period, as pages get parted in a file. Drawn last, when their number is known. */
export function drawMargins(flow: Flow, { options }: Report): void {
  const { left, right, pages, type, tags } = flow;
  // Margins are artifacts, but what only the footer says is read once, at the end.
  const firstWithMissing = pages.find(({ hasMissing }) => hasMissing);
  const foot = flow.size.height - 28;
  const owner = type.fit([words.title, options.name?.trim()].filter(Boolean).join(' · '), TYPE.small, 360);
  for (const [index, page] of pages.entries()) {
    if (index > 0) {
      page.text(owner, left, 40, TYPE.small);
      page.text(dates(options.range), right, 40, flushRight(TYPE.small));
      page.line(left, 46, right, 46, { stroke: INK.rule });
    }
    const used = page.text(
      options.isSample ? `${words.sample}.` : words.footer,
      left,
      foot,
      options.isSample ? SAMPLE : TYPE.small,
      index === pages.length - 1 ? tags.add('P') : undefined,
    );
    if (page.hasMissing)
      page.text(
        words.missing(MISSING),
        left + used + 8,
        foot,
        TYPE.small,
        page === firstWithMissing ? tags.add('P') : undefined,
      );
    page.text(words.page(index + 1, pages.length), right, foot, flushRight(TYPE.small));
  }
}
