import { fingerprintOf } from '@gut-diary/core/evidence/triggers/fingerprint';
import { analysisRange } from '@gut-diary/core/evidence/triggers/result';
import { runJob, type Pause } from '@gut-diary/core/job';
import type { Diary } from '@gut-diary/core/diary/store/diary';
import type { DayRange } from '@gut-diary/core/time/day';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { ANALYSIS_KEY, ANALYSIS_VERSION, useStoredAnalysis, type StoredAnalysis } from '@/state/analysis';
import { useToday } from '@/state/clock';
import { useDiary, useProfile } from '@/state/diary';
import { pauseForScreen } from '@/state/pause';
import { useDiaryQuery } from '@/state/query';

export const loadModel = () => import('@gut-diary/core/evidence/triggers/analyze');

async function refresh(diary: Diary, range: DayRange, force: boolean, pause: Pause): Promise<void> {
  const input = await diary.read(async (reader) => {
    const fingerprint = await fingerprintOf(reader, range);
    const last = await reader.local<StoredAnalysis>(ANALYSIS_KEY);
    const isCurrent = last?.version === ANALYSIS_VERSION && last.fingerprint === fingerprint;
    return isCurrent && !force ? null : { fingerprint, slice: await reader.slice(range) };
  });
  if (!input) return;
  const { fingerprint, slice } = input;
  const { analyze, catalogueFor } = await loadModel();
  const analysis = await runJob(analyze(slice, await catalogueFor(slice)), pause);
  await diary.write(async (writer) => {
    // The diary may have changed, or been deleted, while the model ran.
    if ((await fingerprintOf(writer, range)) !== fingerprint) return;
    await writer.setLocal(ANALYSIS_KEY, {
      version: ANALYSIS_VERSION,
      analysis,
      fingerprint,
      computedAt: Date.now(),
    } satisfies StoredAnalysis);
  });
}

export interface AnalysisState {
  /** The last result, which stays on screen while the next is computed. */
  stored: StoredAnalysis | undefined;
  /** From 0 to 1 while computing. */
  progress: number | null;
  failed: boolean;
  recompute(): void;
}

/** Keeps the stored result up to date while the screen is in front. */
export function useAnalysis(): AnalysisState {
  const diary = useDiary();
  const today = useToday();
  const isFocused = useIsFocused();
  const isCoeliac = useProfile().settings.diagnoses.includes('coeliac');
  const last = useStoredAnalysis();
  const fingerprint = useDiaryQuery((reader) => fingerprintOf(reader, analysisRange(today)), [today]);
  const [progress, setProgress] = useState<number | null>(null);
  const [failed, setFailed] = useState(false);
  const [requests, setRequests] = useState(0);
  const served = useRef(0);

  useEffect(() => {
    if (!isFocused || !fingerprint.data) return;
    const stop = new AbortController();
    const force = served.current < requests;
    const settle = (hasFailed: boolean) => {
      if (stop.signal.aborted) return;
      served.current = requests;
      setFailed(hasFailed);
      setProgress(null);
    };
    if (force) setProgress(0);
    refresh(diary, analysisRange(today), force, pauseForScreen(setProgress, stop.signal)).then(
      () => settle(false),
      () => settle(true),
    );
    return () => stop.abort();
  }, [diary, today, isFocused, fingerprint.data, requests]);

  // A result from before the diagnosis must not call gluten harmless, even for a moment.
  const isUnsafe = isCoeliac && last.data?.analysis.triggers.some(({ parts }) => parts.includes('gluten'));
  return {
    stored: (!isUnsafe && last.data) || undefined,
    progress,
    failed: failed || last.failed || fingerprint.failed,
    recompute() {
      last.retry();
      fingerprint.retry();
      setRequests(requests + 1);
    },
  };
}
