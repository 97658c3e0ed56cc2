import { parseArgs } from 'node:util';
import { namesIn } from '@gut-diary/core/evidence/foods/names';
import { analysisRange, analyze as analyzeSlice, catalogueFor } from '@gut-diary/core/evidence/triggers/analyze';
import { BRISTOL_TYPES, observedBristol } from '@gut-diary/core/diary/bristol';
import { dayLogs, isConfirmedEmpty, isLogged, passings } from '@gut-diary/core/diary/days';
import { mealsReader } from '@gut-diary/core/diary/mealContents';
import { withMealIntakes } from '@gut-diary/core/diary/mealIntakes';
import { narrow, sliceOf, type DiarySlice } from '@gut-diary/core/diary/slice';
import { hasEnded, newestFirst } from '@gut-diary/core/evidence/foodTests/plan';
import { judge } from '@gut-diary/core/evidence/foodTests/verdict';
import { finish } from '@gut-diary/core/job';
import type { Day } from '@gut-diary/core/time/day';
import { READ_OPTIONS, readDiary, type ReadDiary } from './readDiary';
import { UsageError } from './usageError';

const USAGE = `Usage: gut-diary analyze [--time-column N] [--bristol-column N] [--date-order dmy|mdy]
  [--column N=USE]... [--rows-are-stools] [--person NAME] PATH...`;

const VERDICTS = { affects: 'affects', noEffect: 'cleared', unclear: 'unclear' };

/** The newest first. */
const foodTestsOf = (slice: DiarySlice, today: Day) =>
  newestFirst(slice.foodTests).map((test) => {
    const { food, startDay } = test;
    if (!hasEnded(test, today)) return { food, startDay, verdict: 'running' };
    const verdict = finish(judge(test, slice));
    const doubt = verdict.answer === 'unclear' ? verdict.doubt : undefined;
    return { food, startDay, verdict: VERDICTS[verdict.answer], doubt, figures: verdict.figures };
  });

async function figuresOf({ records, span, counts, sources, skipped, notices }: ReadDiary) {
  const slice = counts.span && sliceOf(records, counts.span);
  const logs = slice ? dayLogs(slice) : [];
  const logged = logs.filter(isLogged);
  const stools = logs.flatMap((log) => log.stools);
  const passed = logs.flatMap(passings);
  const days = logged.map(({ day }) => day).filter((day) => span && day >= span.from && day <= span.to);
  const lastDay = days.at(-1) ?? null;
  const catalogue = slice ? await catalogueFor(slice) : undefined;
  const analysis = slice && lastDay ? finish(analyzeSlice(narrow(slice, analysisRange(lastDay)), catalogue)) : null;
  const nameOf = namesIn(slice?.chips ?? [], catalogue);
  const named = (foods: { foodId: string }[] = []) => foods.map((food) => ({ food: nameOf(food.foodId), ...food }));
  const eaten = slice && catalogue ? withMealIntakes(slice, mealsReader(catalogue.mealReader, slice)) : slice;
  return {
    bowel: counts.bowel,
    gas: counts.gas,
    consumptions: eaten?.consumptions.filter(({ chipId }) => chipId).length ?? 0,
    meals: counts.meals,
    symptoms: slice?.symptoms.length ?? 0,
    doses: counts.doses,
    checkIns: counts.checkIns,
    loggedDays: logged.length,
    noStoolDays: logs.filter(isConfirmedEmpty).length,
    firstDay: days[0] ?? null,
    lastDay,
    bristol: BRISTOL_TYPES.map((type) => stools.filter((stool) => observedBristol(stool) === type).length),
    urgent: passed.filter(({ urgency }) => urgency).length,
    blood: passed.filter(({ blood }) => blood).length,
    sources,
    notices,
    skipped,
    triggers: named(analysis?.triggers),
    unrated: named(analysis?.unrated),
    factors: analysis?.factors ?? [],
    foodTests: slice ? foodTestsOf(slice, lastDay ?? slice.range.to) : [],
  };
}

/** Prints one line of JSON for each diary. */
export default async function analyze(args: string[]): Promise<void> {
  const { values, positionals: paths } = parseArgs({ args, options: READ_OPTIONS, allowPositionals: true });
  if (!paths.length) throw new UsageError(USAGE);
  for (const path of paths) console.log(JSON.stringify(await figuresOf(await readDiary(path, values))));
}
