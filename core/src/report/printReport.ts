import { between, runJob, stage, type Job, type Pause } from '../job';
import type { Report } from './gather';
import { words } from './messages';
import { finishDocument, startDocument } from './pdf/document';
import type { Flow } from './pdf/flow';
import type { FontFiles } from './pdf/style';
import type { SystemType } from './pdf/systemType';
import { drawCalendar } from './sections/calendar';
import { drawEntries } from './sections/entries';
import { drawMargins, drawQuestions, drawTitle } from './sections/frame';
import { drawMethod, drawSummary, methodFits } from './sections/summary';
import { drawFoodTests, drawTriggers } from './sections/triggers';

export interface Printed {
  bytes: Uint8Array;
  pages: number;
  /** Only without a `SystemType`. */
  hasMissingCharacters: boolean;
}

/** All that needs the PDF libraries. The report, the fonts and the result are plain data, which a worker can be sent. */
export async function printReport(
  report: Report,
  fonts: FontFiles,
  pause: Pause,
  system?: SystemType,
): Promise<Printed> {
  const { file, flow } = await startDocument(words.title, report.options.paper, fonts, system);
  await runJob(stage(0, 0.35, draw(flow, report)), pause);
  const bytes = await finishDocument(file, flow, between(0.35, 0.95, pause));
  return { bytes, pages: flow.pages.length, hasMissingCharacters: flow.pages.some((page) => page.hasMissing) };
}

function* draw(flow: Flow, report: Report): Job<void> {
  const { sections } = report.options;
  const hasSummary = sections.includes('summary');
  drawTitle(flow, report);
  if (hasSummary) drawSummary(flow, report);
  drawQuestions(flow, report);
  const isMethodEarly = hasSummary && methodFits(flow, report);
  if (isMethodEarly) drawMethod(flow, report);
  // Page one stands alone, since it may be the only one that is read or scanned.
  if (hasSummary && flow.pages.length === 1) flow.endPage();
  if (sections.includes('calendar')) yield* stage(0.1, 0.15, drawCalendar(flow, report));
  yield* stage(0.15, 0.2, drawTriggers(flow, report));
  drawFoodTests(flow, report);
  if (hasSummary && !isMethodEarly) drawMethod(flow, report);
  if (sections.includes('entries')) yield* stage(0.2, 1, drawEntries(flow, report));
  drawMargins(flow, report);
}
