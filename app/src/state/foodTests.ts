import type { FoodTest } from '@gut-diary/core/diary/foodTest';
import type { Profile } from '@gut-diary/core/diary/slice';
import { hasEnded, newestFirst, rangeOf } from '@gut-diary/core/foodTest/plan';
import type { Verdict } from '@gut-diary/core/foodTest/verdict';
import { runJob } from '@gut-diary/core/job';
import { useEffect, useMemo, useState } from 'react';
import { foodTestLinks } from '@/text/foodTestCard';
import { useToday } from './clock';
import { useProfile } from './diary';
import { pauseForScreen } from './pause';
import { useDiaryQuery, type Query } from './query';

type Verdicts = Map<string, Verdict & { label: string }>;

/** By test id. A verdict is never stored: it follows from entries, which sync and are backed up. */
export function useVerdicts(tests: readonly FoodTest[]): Query<Verdicts> {
  const { data: read, ...query } = useDiaryQuery(
    (reader) => Promise.all(tests.map(async (test) => ({ test, slice: await reader.slice(rangeOf(test)) }))),
    [tests],
  );
  const [answer, setAnswer] = useState<Verdicts | 'failed'>();

  useEffect(() => {
    if (!read) return;
    const controller = new AbortController();
    const judgeAll = async () => {
      const verdicts: Verdicts = new Map();
      for (const { test, slice } of read) {
        const { judge, verdictLabel } = await import('./foodTestModel');
        const verdict = await runJob(judge(test, slice), pauseForScreen(undefined, controller.signal));
        verdicts.set(test.id, { ...verdict, label: verdictLabel(verdict) });
      }
      return verdicts;
    };
    const settle = (result: Verdicts | 'failed') => controller.signal.aborted || setAnswer(result);
    judgeAll().then(settle, () => settle('failed'));
    return () => controller.abort();
  }, [read]);

  return answer === 'failed' ? { ...query, data: undefined, failed: true } : { ...query, data: answer };
}

/** The latest test of each chip. A merged chip's tests go to the chip that it joined. */
function latestTests({ chips, foodTests }: Profile): Map<string, FoodTest> {
  const chipOf = ({ chipId }: FoodTest) => chips.find(({ id }) => id === chipId)?.mergedInto ?? chipId;
  return new Map(
    newestFirst(foodTests)
      .reverse()
      .map((test) => [chipOf(test), test]),
  );
}

/** A few words for the row of each chip that has been tested. */
export function useFoodTestNotes(): Map<string, string> {
  const profile = useProfile();
  const today = useToday();
  const latest = useMemo(() => latestTests(profile), [profile]);
  const ended = useMemo(() => [...latest.values()].filter((test) => hasEnded(test, today)), [latest, today]);
  const verdicts = useVerdicts(ended).data;
  return new Map(
    [...latest].flatMap(([chipId, test]) => {
      const label = hasEnded(test, today) ? verdicts?.get(test.id)?.label : foodTestLinks.underWay;
      return label ? [[chipId, foodTestLinks.note(label)]] : [];
    }),
  );
}

/** Where a chip's test button leads. The screens there check access and safety. */
export function useFoodTestLink(): (chipId: string) => { label: string; href: string } {
  const latest = latestTests(useProfile());
  return (chipId) => {
    const test = latest.get(chipId);
    return test
      ? { label: foodTestLinks.see, href: `/food-test/${encodeURIComponent(test.id)}` }
      : { label: foodTestLinks.start, href: `/food-test/new?chip=${encodeURIComponent(chipId)}` };
  };
}
