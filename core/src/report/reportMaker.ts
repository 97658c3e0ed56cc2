import { t } from '@lingui/core/macro';
import { between, type Pause } from '../job';
import { formatDates } from '../text/format';
import { gather, type Source } from './gather';
import { problemText, problemWith, type ReportOptions } from './options';
import type { FontFiles } from './pdf/style';
import type { Printed, printReport } from './printReport';

export type Made = ({ ok: true } & Printed) | { ok: false; message: string };

/** Checks, gathers and prints. `print` is handed in so that a browser can keep the PDF libraries in a worker. */
export const reportMaker =
  (print: typeof printReport) =>
  async (source: Source, options: ReportOptions, fonts: FontFiles, pause: Pause = () => undefined): Promise<Made> => {
    const problem = problemWith(options);
    if (problem) return { ok: false, message: problemText(problem) };
    const report = await gather(source, options, between(0, 0.4, pause));
    const dates = formatDates(options.range);
    if (!report) return { ok: false, message: t`Nothing is logged for ${dates}, so there is nothing to report.` };
    return { ok: true, ...(await print(report, fonts, between(0.4, 1, pause))) };
  };
