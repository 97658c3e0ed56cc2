import { catalogueFor } from '../evidence/foods/catalogue';
import { namesIn, type NameOf } from '../evidence/foods/names';
import { analysisRange, type Analysis } from '../evidence/triggers/result';
import { dayLogs, isLogged, type DayLog } from '../diary/days';
import type { DiaryRecord } from '../diary/records/types';
import { narrow, profileOf, sliceOf, timedRecords, type DiarySlice } from '../diary/slice';
import { firstUsesIn, type FirstUses } from '../diary/details';
import { storedFirstUses } from '../diary/store/firstUses';
import { summarise, type Summary } from '../figures/summary';
import { symptomFigures } from '../figures/symptoms';
import { testedFood, verdictForDoctor } from '../evidence/foodTests/messages';
import { endedTests, rangeOf } from '../evidence/foodTests/plan';
import type { Result } from '../evidence/foodTests/programme/judge';
import { resultsRange } from '../evidence/foodTests/programme/table';
import { sealTests, unsealedTests } from '../evidence/foodTests/sealed';
import { runJob, stage, type Pause } from '../job';
import type { Diary } from '../diary/store/diary';
import { inVoice } from '../text/i18n';
import { addDays, dayCount, lastDays, type Day, type DayRange } from '../time/day';
import type { ReportOptions } from './options';
import { voiced, voiceOf } from './voice';
import { clinicsOf, weeksOf, weeksRange, type Weeks } from './weeks';

/** Where a report's records come from. */
export interface Source {
  slice(range: DayRange): Promise<DiarySlice>;
  firstUses(): Promise<FirstUses>;
  /** Fixes the days that ended food tests leave out, as their verdicts are about to be seen. */
  sealTests?(today: Day): Promise<void>;
}

export const storedSource = (diary: Diary): Source => ({
  slice: (range) => diary.read((reader) => reader.slice(range)),
  firstUses: () => diary.read(storedFirstUses),
  sealTests: (today) => diary.write((writer) => sealTests(writer, today)),
});

export function recordsSource(records: readonly DiaryRecord[]): Source {
  const profile = profileOf(records);
  return {
    slice: async (range) => sliceOf(records, range, profile),
    firstUses: async () => firstUsesIn(records, profile.settings.dayStartHour),
  };
}

export interface TestResult {
  food: string;
  range: DayRange;
  account: string;
}

/** Everything that is printed, as plain data: a browser sends it to a worker. */
export interface Report {
  options: ReportOptions;
  slice: DiarySlice;
  logs: DayLog[];
  summary: Summary;
  /** Its last 7 days. Null where it has no others. */
  recent: Summary | null;
  /** Null where the diagnosis asks for none, or the period has no whole week. */
  weeks: Weeks | null;
  /** The period of the same length just before. */
  before: Summary;
  /** Its days of each symptom. */
  symptomsBefore: { name: string; days: number }[];
  /** What the last report could not hold of its own last day, where this one starts on the next. */
  late: DayLog | null;
  /** Of the same history as Insights, up to the report's last day. Null when its section is left out. */
  analysis: Analysis | null;
  /** Of each food that the analysis mentions, by its id. */
  foodNames: Map<string, string>;
  tests: TestResult[];
  /** The low-FODMAP programme's table, as it stood on the report's last day. */
  tolerances: Result[];
}

/** Takes the period before. */
function lateIn(earlier: DiarySlice): DayLog | null {
  const { lastReportDay: day, lastReportAt: madeAt } = earlier.settings;
  if (day !== earlier.range.to || madeAt === null) return null;
  const isLate = ({ at, createdAt = at }: { at: number; createdAt?: number }) => Math.max(at, createdAt) > madeAt;
  return dayLogs(sliceOf(timedRecords(earlier).filter(isLate), { from: day, to: day }, earlier))[0] ?? null;
}

function namesFor({ triggers, unrated }: Analysis, nameOf: NameOf): Map<string, string> {
  const mentioned = triggers.flatMap(({ sources, doubt }) => {
    if (doubt?.kind === 'whichPart') return [...sources, ...doubt.parts, doubt.food, doubt.instead ?? doubt.food];
    return doubt && 'other' in doubt ? [...sources, doubt.other] : sources;
  });
  const ids = [...triggers, ...unrated].map(({ foodId }) => foodId).concat(mentioned);
  return new Map(ids.map((id) => [id, nameOf(id)]));
}

/** Null for a range in which nothing is logged. */
export async function gather(source: Source, options: ReportOptions, pause: Pause): Promise<Report | null> {
  const { range, sections } = options;
  const slice = await source.slice(range);
  const logs = dayLogs(slice);
  if (!logs.some(isLogged)) return null;

  const firstUses = await source.firstUses();
  const summary = summarise(slice, firstUses, options.today);
  await pause(0.1);
  const earlier = await source.slice(lastDays(dayCount(range), addDays(range.from, -1)));
  const before = summarise(earlier, firstUses, options.today);
  const symptomsBefore = symptomFigures(dayLogs(earlier)).map(({ name, days }) => ({ name, days }));
  await pause(0.15);
  const hasWeeks = dayCount(range) >= 7 && clinicsOf(slice.settings).length > 0;
  const report: Report = {
    options,
    slice,
    logs,
    summary,
    recent: dayCount(range) > 7 ? summarise(narrow(slice, lastDays(7, range.to)), firstUses, options.today) : null,
    weeks: hasWeeks ? weeksOf(await source.slice(weeksRange(range)), firstUses, options.today) : null,
    before,
    symptomsBefore,
    late: lateIn(earlier),
    analysis: null,
    foodNames: new Map(),
    tests: [],
    tolerances: [],
  };
  if (!sections.includes('triggers')) return report;

  // Loaded on demand, as Insights loads it, which keeps it out of the web app's first download.
  const { analyze } = await import('../evidence/triggers/analyze');
  if (unsealedTests(slice.foodTests, options.today).length) await source.sealTests?.(options.today);
  const history = await source.slice(analysisRange(range.to));
  const catalogue = await catalogueFor(history);
  const analysis = await runJob(stage(0.2, 0.9, voiced(options, analyze(history, catalogue))), pause);
  const tests = await testResults(source, slice, options, () => pause(0.95));
  const foodNames = inVoice(voiceOf(options), () => namesFor(analysis, namesIn(slice.chips, catalogue)));
  const tolerances = await tolerancesIn(source, slice, () => pause(0.95));
  return { ...report, analysis, foodNames, tests, tolerances };
}

async function tolerancesIn(source: Source, slice: DiarySlice, pause: Pause): Promise<Result[]> {
  const { resultsOf } = await import('../evidence/triggers/analyze');
  const range = resultsRange(slice, slice.range.to);
  if (!range) return [];
  const read = await source.slice(range);
  return (await runJob(resultsOf(read, await catalogueFor(read), slice.range.to), pause)).table;
}

/** A verdict stays true after its test, so earlier tests are listed too, each judged on its own days. */
async function testResults(
  source: Source,
  slice: DiarySlice,
  options: ReportOptions,
  pause: Pause,
): Promise<TestResult[]> {
  const results: TestResult[] = [];
  for (const test of endedTests(slice.foodTests, options.today).filter(({ startDay }) => startDay <= slice.range.to)) {
    const { judge } = await import('../evidence/foodTests/verdict');
    const range = rangeOf(test);
    const verdict = await runJob(voiced(options, judge(test, await source.slice(range))), pause);
    results.push(
      inVoice(voiceOf(options), () => ({ food: testedFood(test), range, account: verdictForDoctor(test, verdict) })),
    );
  }
  return results;
}
