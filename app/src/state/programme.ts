import type { DiarySlice } from '@gut-diary/core/diary/slice';
import { openProgramme } from '@gut-diary/core/evidence/foodTests/programme/course';
import { hintsFor } from '@gut-diary/core/evidence/foodTests/programme/hints';
import type { Results } from '@gut-diary/core/evidence/foodTests/programme/results';
import { resultsRange } from '@gut-diary/core/evidence/foodTests/programme/table';
import type { MealContents } from '@gut-diary/core/food/meal';
import type { Day } from '@gut-diary/core/time/day';
import { useEffect, useState } from 'react';
import { useToday } from './clock';
import { useProfile } from './diary';
import { useWorkedOut } from './foodTests';
import { loadKnowledge, useKnowledge } from './meals';
import { useDiaryQuery, type Query } from './query';

const NONE: Results = { table: [], latest: [] };

/** The model comes through the trigger analysis, its one lazy entry. */
async function loadTools() {
  const [model, catalogue] = await Promise.all([import('@gut-diary/core/evidence/triggers/analyze'), loadKnowledge()]);
  return { resultsOf: model.resultsOf, catalogue };
}

type Tools = Awaited<ReturnType<typeof loadTools>>;

function useTools(isNeeded: boolean): Query<Tools> {
  const [tools, setTools] = useState<Tools>();
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (isNeeded && !tools && !failed) loadTools().then(setTools, () => setFailed(true));
  }, [isNeeded, tools, failed]);
  return { data: tools, failed, retry: () => setFailed(false) };
}

const workOut = ({ resultsOf, slice, catalogue, today }: Tools & { slice: DiarySlice; today: Day }) =>
  resultsOf(slice, catalogue, today);

/** Never stored: they follow from entries, which sync and can be corrected. */
export function useProgrammeResults(isWanted = true): Query<Results> {
  const [profile, today] = [useProfile(), useToday()];
  const { from, to } = (isWanted && resultsRange(profile, today)) || {};
  const { data: tools, ...loading } = useTools(from !== undefined);
  const read = useDiaryQuery(
    async (reader) => (from && to && tools ? { ...tools, slice: await reader.slice({ from, to }), today } : undefined),
    [from, to, tools, today],
  );
  const results = useWorkedOut({ ...read, data: read.data }, workOut);
  if (!from) return { ...results, data: NONE };
  return loading.failed ? { ...loading, data: undefined } : results;
}

/** What the programme has to say of a meal's words. The week of the usual diet is left in peace, unless asked. */
export function useFodmapHints(contents: MealContents | undefined, isAsked = false): string[] {
  const [profile, today, catalogue] = [useProfile(), useToday(), useKnowledge()];
  const open = openProgramme(profile, today);
  const restricted = open && today >= open.startDay ? open.groups : [];
  // While the first programme runs, all that it tries is left out, and there are no earlier results to work out.
  const table = useProgrammeResults(!open || profile.programmes.length > 1).data?.table ?? [];
  const isCoeliac = profile.settings.diagnoses.includes('coeliac');
  return contents && catalogue ? hintsFor(contents, { restricted, table, isCoeliac, isAsked }, catalogue) : [];
}
