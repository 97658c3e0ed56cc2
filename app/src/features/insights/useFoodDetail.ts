import type { FoodDetail } from '@gut-diary/core/evidence/triggers/detail';
import type { Analysis } from '@gut-diary/core/evidence/triggers/result';
import { runJob } from '@gut-diary/core/job';
import { useEffect, useState } from 'react';
import { pauseForScreen } from '@/state/pause';
import { useSlice, type Query } from '@/state/query';
import { loadModel } from './useAnalysis';

/** The chart and the entries behind one food. They are not stored, as they hold much of the diary. */
export function useFoodDetail({ range, triggers }: Analysis, foodId: string): Query<FoodDetail> {
  const { data: slice, failed, retry } = useSlice(range);
  const [answer, setAnswer] = useState<{ data?: FoodDetail; failed: boolean }>();

  useEffect(() => {
    if (!slice) return;
    const stop = new AbortController();
    const link = triggers.find((food) => food.foodId === foodId)?.link ?? null;
    loadModel()
      .then(async ({ foodDetail, catalogueFor }) =>
        runJob(foodDetail(slice, foodId, link, await catalogueFor(slice)), pauseForScreen(undefined, stop.signal)),
      )
      .then(
        (data) => setAnswer({ data, failed: false }),
        () => stop.signal.aborted || setAnswer({ failed: true }),
      );
    return () => stop.abort();
  }, [slice, triggers, foodId]);

  return { data: answer?.data, failed: failed || answer?.failed === true, retry };
}
