import { between, runJob, stage, type Job, type Pause } from '../job';
import { inVoice } from '../text/i18n';
import type { Report } from './gather';
import { finishDocument, startDocument } from './pdf/document';
import type { Flow } from './pdf/flow';
import type { FontFiles } from './pdf/style';
import type { SystemType } from './pdf/systemType';
import { drawCalendar } from './sections/calendar';
import { drawEntries } from './sections/entries';
import { drawMargins, drawQuestions, drawTitle, reportTitle } from './sections/frame';
import { drawMealDays } from './sections/mealDays';
import { drawMeasurements } from './sections/measurements';
import { drawProgramme } from './sections/programme';
import { drawMethod, drawSummary } from './sections/summary';
import { drawTreatments } from './sections/treatments';
import { drawFoodTests, drawTriggers } from './sections/triggers';
import { voiced, voiceOf } from './voice';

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
  const { options } = report;
  const voice = voiceOf(options);
  const about = { title: inVoice(voice, () => reportTitle(options)), locale: voice.locale, paper: options.paper };
  const { file, flow } = await startDocument(about, fonts, system);
  await runJob(stage(0, 0.35, voiced(options, draw(flow, report))), pause);
  const bytes = await finishDocument(file, flow, between(0.35, 0.95, pause));
  return { bytes, pages: flow.pages.length, hasMissingCharacters: flow.pages.some((page) => page.hasMissing) };
}

function* draw(flow: Flow, report: Report): Job<void> {
  const { sections, layout } = report.options;
  const isForDietitian = layout === 'dietitian';
  const hasSummary = sections.includes('summary');
  drawTitle(flow, report);
  if (hasSummary) drawSummary(flow, report);
  else for (const block of [drawTreatments, drawMeasurements, drawQuestions]) block(flow, report);
  if (sections.includes('calendar') && !isForDietitian) yield* stage(0.1, 0.15, drawCalendar(flow, report));
  yield* stage(0.15, 0.2, drawTriggers(flow, report));
  drawFoodTests(flow, report);
  drawProgramme(flow, report);
  if (hasSummary) drawMethod(flow, report);
  if (isForDietitian) yield* stage(0.2, 1, drawMealDays(flow, report));
  else if (sections.includes('entries')) yield* stage(0.2, 1, drawEntries(flow, report));
  drawMargins(flow, report);
}
