import type { Analysis } from '../evidence/triggers/result';
import { dayLogs, isLogged, type DayLog } from '../diary/days';
import type { DiaryRecord } from '../diary/records/types';
import { profileOf, sliceOf, type DiarySlice } from '../diary/slice';
import { detailsEverUsed, detailsIn, type Detail } from '../figures/details';
import { summarise, type Summary } from '../figures/summary';
import { verdictForDoctor } from '../evidence/foodTests/messages';
import { endedTests, rangeOf } from '../evidence/foodTests/plan';
import { runJob, stage, type Pause } from '../job';
import type { Diary } from '../diary/store/diary';
import { addDays, dayCount, lastDays, type Day, type DayRange } from '../time/day';
import type { ReportOptions } from './options';

/** Where a report's records come from. */
export interface Source {
  slice(range: DayRange): Promise<DiarySlice>;
  detailsEverUsed(): Promise<Detail[]>;
}

export const storedSource = (diary: Diary): Source => ({
  slice: (range) => diary.read((reader) => reader.slice(range)),
  detailsEverUsed: () => diary.read(detailsEverUsed),
});

export function recordsSource(records: readonly DiaryRecord[]): Source {
  const profile = profileOf(records);
  return { slice: async (range) => sliceOf(records, range, profile), detailsEverUsed: async () => detailsIn(records) };
}

export interface TestResult {
  food: string;
  range: DayRange;
  account: string;
}

/** Everything that is printed. */
export interface Report {
  options: ReportOptions;
  slice: DiarySlice;
  logs: DayLog[];
  summary: Summary;
  /** The period of the same length just before. */
  before: Summary;
  /** Null when its section is left out. */
  analysis: Analysis | null;
  tests: TestResult[];
}

/** Null for a range in which nothing is logged. */
export async function gather(source: Source, options: ReportOptions, pause: Pause): Promise<Report | null> {
  const { range, sections } = options;
  const slice = await source.slice(range);
  const logs = dayLogs(slice);
  if (!logs.some(isLogged)) return null;

  const used = await source.detailsEverUsed();
  const summary = summarise(slice, used);
  await pause(0.1);
  const earlier = await source.slice(lastDays(dayCount(range), addDays(range.from, -1)));
  const report: Report = { options, slice, logs, summary, before: summarise(earlier, used), analysis: null, tests: [] };
  if (!sections.includes('triggers')) return report;

  // Loaded on demand, as Insights loads it, which keeps the model out of the web app's first download.
  const { analyze } = await import('../evidence/triggers/analyze');
  const analysis = await runJob(stage(0.2, 0.9, analyze(slice)), pause);
  return { ...report, analysis, tests: await testResults(source, slice, options.today, () => pause(0.95)) };
}

/** A verdict stays true after its test, so earlier tests are listed too, each judged on its own days. */
async function testResults(source: Source, slice: DiarySlice, today: Day, pause: Pause): Promise<TestResult[]> {
  const results: TestResult[] = [];
  for (const test of endedTests(slice.foodTests, today).filter(({ startDay }) => startDay <= slice.range.to)) {
    const { judge } = await import('../evidence/foodTests/verdict');
    const range = rangeOf(test);
    const verdict = await runJob(judge(test, await source.slice(range)), pause);
    results.push({ food: test.food, range, account: verdictForDoctor(test, verdict) });
  }
  return results;
}
