import type { ReportOptions } from '@gut-diary/core/report/options';
import type { Language } from '@gut-diary/core/text/i18n';
import { t } from '@lingui/core/macro';
import { useEffect, useRef, useState } from 'react';
import { shareFile } from '@/platform/files';
import { useDiary } from '@/state/diary';
import { CancelledError, pauseForScreen } from '@/state/pause';

export type ExportState =
  | { name: 'idle' }
  | { name: 'making'; progress: number }
  | { name: 'failed'; message: string }
  | { name: 'made'; pages: number; at: number };

const fileName = ({ range: { from, to }, layout, isSample }: ReportOptions) =>
  `${isSample ? 'sample-' : ''}gut-diary-${layout === 'dietitian' ? 'meals-' : ''}${from}-to-${to}.pdf`;

/** Makes the PDF and hands it over. Leaving the screen cancels it. */
export function useExport(options: ReportOptions, language: Language, onMade: () => void) {
  const diary = useDiary();
  const [state, setState] = useState<ExportState>({ name: 'idle' });
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), [diary]);

  async function start(): Promise<void> {
    const at = Date.now();
    const { signal } = (running.current = new AbortController());
    const show = (next: ExportState) => signal.aborted || setState(next);
    show({ name: 'making', progress: 0 });
    try {
      const { writeReport } = await import('./writeReport');
      const pause = pauseForScreen((progress) => show({ name: 'making', progress }), signal);
      const made = await writeReport(diary, options, language, pause);
      if (signal.aborted) return;
      if (!made.ok) return setState({ name: 'failed', message: made.message });
      const file = { name: fileName(options), mimeType: 'application/pdf', bytes: made.bytes };
      if ((await shareFile(file)) === 'cancelled') return setState({ name: 'idle' });
      onMade();
      show({ name: 'made', pages: made.pages, at });
    } catch (error) {
      if (!(error instanceof CancelledError))
        show({
          name: 'failed',
          message: t`The report could not be made or shared. Check that there is free storage, then try again.`,
        });
    }
  }

  function cancel(): void {
    running.current?.abort();
    setState({ name: 'idle' });
  }

  return { state, start, cancel };
}
