import type { Pause } from '@gut-diary/core/job';
import type { Report } from '@gut-diary/core/report/gather';
import type { FontFiles } from '@gut-diary/core/report/pdf/style';
import type { Printed } from '@gut-diary/core/report/printReport';
import type { PrintNews, PrintOrder } from './printWorker';

/** Prints in a worker, since loading the PDF libraries would hold up the page. A `pause` that throws ends it. */
export async function printReport(report: Report, fonts: FontFiles, pause: Pause): Promise<Printed> {
  const worker = new Worker(new URL('./printWorker', window.location.href));
  try {
    return await new Promise((resolve, reject) => {
      async function hear(news: PrintNews): Promise<void> {
        if ('progress' in news) await pause(news.progress);
        else if ('printed' in news) resolve(news.printed);
        else reject(new Error(news.failure));
      }
      worker.onmessage = ({ data }: MessageEvent<PrintNews>) => hear(data).catch(reject);
      worker.onerror = () => reject(new Error('The report’s worker did not start'));
      worker.postMessage({ report, fonts } satisfies PrintOrder);
    });
  } finally {
    worker.terminate();
  }
}
