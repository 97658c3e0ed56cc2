import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { day as daySchema } from '@gut-diary/core/diary/records/fields';
import { recordsSource } from '@gut-diary/core/report/gather';
import { makeReport } from '@gut-diary/core/report/makeReport';
import { DEFAULT_DAYS, LAYOUTS, paperFor, SECTIONS } from '@gut-diary/core/report/options';
import { loadVoice } from '@gut-diary/core/text/catalogues';
import { formatDates } from '@gut-diary/core/text/format';
import { isLanguage, LANGUAGE_CODES } from '@gut-diary/core/text/i18n';
import { dayOf, lastDays, type Day } from '@gut-diary/core/time/day';
import { localMoment } from '@gut-diary/core/time/moment';
import { READ_OPTIONS, readDiary } from './readDiary';
import { reportFonts } from './reportFonts';
import { UsageError } from './usageError';

const USAGE = `Usage: gut-diary report PATH --out FILE [--from YYYY-MM-DD] [--to YYYY-MM-DD]
  [--for doctor|dietitian] [--name TEXT] [--born YYYY-MM-DD] [--questions TEXT]
  [--language ${LANGUAGE_CODES.join('|')}] [--paper a4|letter] [--sample]
  [--time-column N] [--bristol-column N] [--date-order dmy|mdy]
  [--column N=USE]... [--rows-are-stools] [--person NAME]`;

const TEXT = { type: 'string' } as const;
const OPTIONS = {
  ...READ_OPTIONS,
  from: TEXT,
  to: TEXT,
  out: TEXT,
  for: { type: 'string', default: 'doctor' },
  name: TEXT,
  born: TEXT,
  questions: TEXT,
  language: { type: 'string', default: 'en' },
  paper: TEXT,
  sample: { type: 'boolean' },
} as const;

function checkedDay(flag: string, text: string | undefined): Day | undefined {
  if (text === undefined || daySchema.safeParse(text).success) return text;
  throw new UsageError(`--${flag} takes a date as YYYY-MM-DD, which "${text}" is not.`);
}

const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

let shownPercent = -1;

function showProgress(progress: number): void {
  const percent = Math.floor(progress * 100);
  if (percent !== shownPercent) process.stderr.write(`\r${(shownPercent = percent)}%\r`);
}

export default async function report(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  const { out, name, questions, sample: isSample } = values;
  const [path, ...others] = positionals;
  if (!path || others.length || !out) throw new UsageError(USAGE);
  if (resolve(out) === resolve(path)) throw new UsageError('--out names the diary itself, which would be overwritten.');
  const [from, to] = [checkedDay('from', values.from), checkedDay('to', values.to)];
  const born = checkedDay('born', values.born);
  const layout = LAYOUTS.find((each) => each === values.for);
  if (!layout) throw new UsageError('--for takes doctor or dietitian.');
  if (!isLanguage(values.language)) throw new UsageError(`--language takes one of ${LANGUAGE_CODES.join(', ')}.`);
  const voice = await loadVoice(values.language);
  const { region } = new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale).maximize();
  const paper = values.paper ?? paperFor(region);
  if (paper !== 'a4' && paper !== 'letter') throw new UsageError('--paper takes a4 or letter.');

  const { records, span, skipped } = await readDiary(path, values);
  if (!span) throw new UsageError(`${path} holds no entries, so there is nothing to report.`);
  const today = dayOf(localMoment(Date.now()), 0);
  // Days to come would count as days not logged.
  const latest = span.to > today ? span.to : today;
  const last = to && to > latest && (from ?? latest) <= latest ? latest : (to ?? span.to);
  const range = { from: from ?? lastDays(DEFAULT_DAYS, last).from, to: last };
  const made = await makeReport(
    recordsSource(records),
    { range, sections: SECTIONS, layout, paper, today, name, born, questions, isSample, voice },
    reportFonts,
    process.stderr.isTTY ? showProgress : undefined,
  );
  if (!made.ok) throw new UsageError(`${made.message} The diary covers ${formatDates(span)}.`);

  try {
    writeFileSync(out, made.bytes);
  } catch (error) {
    throw new UsageError(`The report could not be written. ${(error as Error).message}`);
  }
  if (skipped.length)
    console.error(`Left out as unreadable: ${counted(skipped.length, 'row')}. The analyze command lists the reasons.`);
  if (made.hasMissingCharacters)
    console.error(
      'Some characters are printed as �: the command line has fonts only for Latin, Greek and Cyrillic letters. Export the report from the app to print them.',
    );
  console.log(`Wrote ${out}: ${formatDates(range)}, ${counted(made.pages, 'page')}.`);
}
