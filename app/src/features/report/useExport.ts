import type { ReportOptions } from '@gut-diary/core/report/options';
import { useEffect, useRef, useState } from 'react';
import { shareFile } from '@/platform/files';
import { useDiary } from '@/state/diary';
import { CancelledError, pauseForScreen } from '@/state/pause';
import { reportText as text } from '@/text/report';
import { useLastReport } from './useLastReport';

export type ExportState =
  | { name: 'idle' }
  | { name: 'making'; progress: number }
  | { name: 'failed'; message: string }
  | { name: 'made'; pages: number };

/** Makes the PDF and hands it over. Leaving the screen cancels it. */
export function useExport(options: ReportOptions) {
  const diary = useDiary();
  const lastReport = useLastReport();
  const [state, setState] = useState<ExportState>({ name: 'idle' });
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), [diary]);

  async function start(): Promise<void> {
    const { range, isSample = false } = options;
    const { signal } = (running.current = new AbortController());
    const show = (next: ExportState) => signal.aborted || setState(next);
    show({ name: 'making', progress: 0 });
    try {
      const { writeReport } = await import('./writeReport');
      const pause = pauseForScreen((progress) => show({ name: 'making', progress }), signal);
      const made = await writeReport(diary, options, pause);
      if (signal.aborted) return;
      if (!made.ok) return setState({ name: 'failed', message: made.message });
      const file = { name: text.fileName(range, isSample), mimeType: 'application/pdf', bytes: made.bytes };
      if ((await shareFile(file)) === 'cancelled') return setState({ name: 'idle' });
      // A download is in the user's hands. A phone does not say whether its share sheet was cancelled, so the user does.
      if (process.env.EXPO_OS === 'web' && !lastReport.skipsDays(options)) await lastReport.moveTo(options);
      show({ name: 'made', pages: made.pages });
    } catch (error) {
      if (!(error instanceof CancelledError)) show({ name: 'failed', message: text.failed });
    }
  }

  function cancel(): void {
    running.current?.abort();
    setState({ name: 'idle' });
  }

  return { state, start, cancel };
}
