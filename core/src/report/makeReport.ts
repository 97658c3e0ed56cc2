import { between, runJob, stage, type Job, type Pause } from '../job';
import { gather, type Report, type Source } from './gather';
import { words } from './messages';
import { PROBLEMS, problemWith, type ReportOptions } from './options';
import { finishDocument, startDocument } from './pdf/document';
import type { Flow } from './pdf/flow';
import type { FontFiles } from './pdf/style';
import { drawCalendar } from './sections/calendar';
import { drawEntries } from './sections/entries';
import { drawMargins, drawQuestions, drawTitle } from './sections/frame';
import { drawMethod, drawSummary, methodFits } from './sections/summary';
import { drawFoodTests, drawTriggers } from './sections/triggers';

export type Made =
  { ok: true; bytes: Uint8Array; pages: number; hasMissingCharacters: boolean } | { ok: false; message: string };

/** The doctor's report as a PDF: the same bytes on a phone, in a browser and from the command line. */
export async function makeReport(
  source: Source,
  options: ReportOptions,
  fonts: FontFiles,
  pause: Pause = () => undefined,
): Promise<Made> {
  const problem = problemWith(options);
  if (problem) return { ok: false, message: PROBLEMS[problem] };
  const report = await gather(source, options, (progress) => pause(0.4 * progress));
  if (!report) return { ok: false, message: words.empty(options.range) };

  const { file, flow } = await startDocument(words.title, options.paper, fonts, between(0.4, 0.45, pause));
  await runJob(stage(0.45, 0.65, draw(flow, report)), pause);
  const bytes = await finishDocument(file, flow, between(0.65, 1, pause));
  const hasMissingCharacters = flow.pages.some((page) => page.hasMissing);
  return { ok: true, bytes, pages: flow.pages.length, hasMissingCharacters };
}

function* draw(flow: Flow, report: Report): Job<void> {
  const { sections } = report.options;
  const hasSummary = sections.includes('summary');
  drawTitle(flow, report);
  yield 0;
  if (hasSummary) yield* stage(0, 0.1, drawSummary(flow, report));
  yield 0.1;
  drawQuestions(flow, report);
  const isMethodEarly = hasSummary && methodFits(flow, report);
  if (isMethodEarly) drawMethod(flow, report);
  // Page one stands alone, since it may be the only one that is read or scanned.
  if (hasSummary && flow.pages.length === 1) flow.endPage();
  yield 0.1;
  if (sections.includes('calendar')) yield* stage(0.1, 0.15, drawCalendar(flow, report));
  yield* stage(0.15, 0.2, drawTriggers(flow, report));
  yield 0.2;
  drawFoodTests(flow, report);
  yield 0.2;
  if (hasSummary && !isMethodEarly) drawMethod(flow, report);
  if (sections.includes('entries')) yield* stage(0.2, 0.98, drawEntries(flow, report));
  yield* stage(0.98, 1, drawMargins(flow, report));
}
