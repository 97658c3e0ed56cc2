// A Web Worker that prints one report.
import type { Report } from '@gut-diary/core/report/gather';
import type { FontFiles } from '@gut-diary/core/report/pdf/style';
import { printReport, type Printed } from '@gut-diary/core/report/printReport';
import { systemType } from '@/platform/systemType';

export interface PrintOrder {
  report: Report;
  fonts: FontFiles;
}

export type PrintNews = { progress: number } | { printed: Printed } | { failure: string };

/** A year has thousands of steps, and each message is a task for the page. */
const LEAST_PROGRESS = 0.01;

const tell = (news: PrintNews) => self.postMessage(news);

let toldProgress = 0;

function tellProgress(progress: number): void {
  if (progress - toldProgress < LEAST_PROGRESS) return;
  toldProgress = progress;
  tell({ progress });
}

self.onmessage = ({ data: { report, fonts } }: MessageEvent<PrintOrder>) =>
  printReport(report, fonts, tellProgress, systemType).then(
    (printed) => tell({ printed }),
    (error: unknown) => tell({ failure: String(error) }),
  );
