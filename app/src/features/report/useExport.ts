import { setting } from '@gut-diary/core/diary/settings';
import type { ReportOptions } from '@gut-diary/core/report/options';
import { useEffect, useRef, useState } from 'react';
import { shareFile } from '@/platform/files';
import { useDiary, useProfile } from '@/state/diary';
import { CancelledError, pauseForScreen } from '@/state/pause';
import { useSave } from '@/state/save';
import { reportText as text } from '@/text/report';

export type ExportState =
  | { name: 'idle' }
  | { name: 'making'; progress: number }
  | { name: 'failed'; message: string }
  | { name: 'made'; pages: number; hasMissingCharacters: boolean };

/** Makes the PDF and hands it over. Leaving the screen cancels it. */
export function useExport() {
  const diary = useDiary();
  const save = useSave();
  const { lastReportDay } = useProfile().settings;
  const [state, setState] = useState<ExportState>({ name: 'idle' });
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), [diary]);

  async function start(options: ReportOptions): Promise<void> {
    const { range, today, isSample = false } = options;
    const { signal } = (running.current = new AbortController());
    const show = (next: ExportState) => signal.aborted || setState(next);
    show({ name: 'making', progress: 0 });
    try {
      const { writeReport } = await import('./writeReport');
      const pause = pauseForScreen((progress) => show({ name: 'making', progress }), signal);
      const made = await writeReport(diary, options, pause);
      if (signal.aborted) return;
      if (!made.ok) return setState({ name: 'failed', message: made.message });
      setState({ name: 'made', pages: made.pages, hasMissingCharacters: made.hasMissingCharacters });
      await shareFile({ name: text.fileName(range, isSample), mimeType: 'application/pdf', bytes: made.bytes });
    } catch (error) {
      if (!(error instanceof CancelledError)) show({ name: 'failed', message: text.failed });
      return;
    }
    // A report on older days does not move "since my last report" back.
    const lastDay = range.to < today ? range.to : today;
    if (lastDay > (lastReportDay ?? '')) await save((writer) => writer.put([setting('lastReportDay', lastDay)]));
  }

  /** Stops a report in the making, or clears what was said of the last one. */
  function reset(): void {
    running.current?.abort();
    setState({ name: 'idle' });
  }

  return { state, start, reset };
}
