import type { FoodTest } from '@gut-diary/core/diary/records/foodTest';
import type { DiarySlice } from '@gut-diary/core/diary/slice';
import { verdictWords } from '@gut-diary/core/evidence/foodTests/messages';
import { endedTests, hasEnded, latestTests, rangeOf } from '@gut-diary/core/evidence/foodTests/plan';
import { sealTests, unsealedTests } from '@gut-diary/core/evidence/foodTests/sealed';
import { judge, type Verdict } from '@gut-diary/core/evidence/foodTests/verdict';
import { analysisRange } from '@gut-diary/core/evidence/triggers/result';
import { runJob, type Job } from '@gut-diary/core/job';
import { formatDate } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';
import { useEffect, useMemo, useState } from 'react';
import { useToday } from './clock';
import { useDiary, useProfile } from './diary';
import { pauseForScreen } from './pause';
import { useDiaryQuery, type Query } from './query';

/** Reads from the diary as `useDiaryQuery` does, then works on what it read without holding up the screen. */
export function useWorkedOut<Read, Result>(query: Query<Read>, work: (read: Read) => Job<Result>): Query<Result> {
  const { data: read } = query;
  const [answer, setAnswer] = useState<{ data?: Result; failed: boolean }>({ failed: false });

  useEffect(() => {
    if (read === undefined) return;
    const controller = new AbortController();
    runJob(work(read), pauseForScreen(undefined, controller.signal)).then(
      (data) => controller.signal.aborted || setAnswer({ data, failed: false }),
      () => controller.signal.aborted || setAnswer({ failed: true }),
    );
    return () => controller.abort();
  }, [read, work]);

  return { data: answer.data, failed: query.failed || answer.failed, retry: query.retry };
}

function* judgeAll(read: { test: FoodTest; slice: DiarySlice }[]): Job<Map<string, Verdict>> {
  const verdicts = new Map<string, Verdict>();
  for (const { test, slice } of read) verdicts.set(test.id, yield* judge(test, slice));
  return verdicts;
}

/** By test id, for those that have ended. A verdict is never stored: it follows from entries, which sync. */
export function useVerdicts(tests: readonly FoodTest[]): Query<Map<string, Verdict>> {
  const diary = useDiary();
  const today = useToday();
  const isUnsealed = unsealedTests(tests, today).length > 0;
  useEffect(() => {
    // After a failure it is tried again the next time that a verdict is shown.
    if (isUnsealed) diary.write((writer) => sealTests(writer, today)).catch(() => undefined);
  }, [diary, today, isUnsealed]);

  const read = useDiaryQuery(
    (reader) =>
      Promise.all(endedTests(tests, today).map(async (test) => ({ test, slice: await reader.slice(rangeOf(test)) }))),
    [tests, today],
  );
  return useWorkedOut(read, judgeAll);
}

/** A few words for the row of each chip that has been tested. */
export function useFoodTestNotes(): Map<string, string> {
  const profile = useProfile();
  const today = useToday();
  const latest = useMemo(() => latestTests(profile), [profile]);
  const verdicts = useVerdicts(useMemo(() => [...latest.values()], [latest])).data;
  return new Map(
    [...latest].flatMap(([chipId, test]) => {
      const verdict = verdicts?.get(test.id);
      if (!hasEnded(test, today)) return [[chipId, t`Food test: under way`]];
      if (!verdict) return [];
      // The list does not reach back that far, and people change.
      const isOld = test.startDay < analysisRange(today).from;
      const [result, date] = [verdictWords(verdict), formatDate(test.startDay)];
      return [[chipId, isOld ? t`Food test of ${date}: ${result}` : t`Food test: ${result}`]];
    }),
  );
}

/** Where a chip's test button leads. The screens there check access and safety. */
export function useFoodTestLink(): (chipId: string) => { label: string; href: string } {
  const latest = latestTests(useProfile());
  return (chipId) => {
    const test = latest.get(chipId);
    return test
      ? { label: t`See the food test`, href: `/food-test/${encodeURIComponent(test.id)}` }
      : { label: t`Test this food`, href: `/food-test/new?chip=${encodeURIComponent(chipId)}` };
  };
}
