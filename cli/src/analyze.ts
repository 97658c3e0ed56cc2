import { parseArgs } from 'node:util';
import { analysisRange, analyze as analyzeSlice } from '@gut-diary/core/evidence/triggers/analyze';
import { BRISTOL_TYPES, observedBristol } from '@gut-diary/core/diary/bristol';
import { dayLogs, isConfirmedEmpty, isLogged, passings } from '@gut-diary/core/diary/days';
import { narrow, sliceOf, type DiarySlice } from '@gut-diary/core/diary/slice';
import { hasEnded, newestFirst } from '@gut-diary/core/evidence/foodTests/plan';
import { judge } from '@gut-diary/core/evidence/foodTests/verdict';
import { finish } from '@gut-diary/core/job';
import type { Day } from '@gut-diary/core/time/day';
import { READ_OPTIONS, readDiary, type ReadDiary } from './readDiary';
import { UsageError } from './usageError';

const USAGE = 'Usage: gut-diary analyze [--time-column N] [--bristol-column N] [--date-order dmy|mdy] PATH...';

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

function figuresOf({ records, span, counts, sources, skipped, notices }: ReadDiary) {
  const slice = counts.span && sliceOf(records, counts.span);
  const logs = slice ? dayLogs(slice) : [];
  const logged = logs.filter(isLogged);
  const stools = logs.flatMap((log) => log.stools);
  const passed = logs.flatMap(passings);
  const days = logged.map(({ day }) => day).filter((day) => span && day >= span.from && day <= span.to);
  const lastDay = days.at(-1) ?? null;
  const analysis = slice && lastDay ? finish(analyzeSlice(narrow(slice, analysisRange(lastDay)))) : null;
  return {
    bowel: counts.bowel,
    gas: counts.gas,
    consumptions: slice?.consumptions.filter(({ chipId }) => chipId).length ?? 0,
    meals: counts.meals,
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
    triggers: analysis?.triggers ?? [],
    unrated: analysis?.unrated ?? [],
    foodTests: slice ? foodTestsOf(slice, lastDay ?? slice.range.to) : [],
  };
}

/** Prints one line of JSON for each diary. */
export default async function analyze(args: string[]): Promise<void> {
  const { values, positionals: paths } = parseArgs({ args, options: READ_OPTIONS, allowPositionals: true });
  if (!paths.length) throw new UsageError(USAGE);
  for (const path of paths) console.log(JSON.stringify(figuresOf(await readDiary(path, values))));
}
