import type { Profile } from '../../diary/slice';
import { stage, type Job } from '../../job';
import { Collector } from './collector';
import type { Context } from './context';
import type { OpenedTable } from './files/open';
import { asBearable, readBearable } from './formats/bearable';
import { asCaraCare, readCaraCare } from './formats/caraCare';
import { findLayout } from './formats/layout';
import { asMySymptoms, readMySymptoms } from './formats/mySymptoms';
import { asOwn, readOwn } from './formats/own';
import { asPoopTracker, readPoopTracker } from './formats/poopTracker';
import { readSpreadsheet } from './formats/spreadsheet';
import { notices, refusals, type Source } from './messages';
import { Refusal } from './problems';
import type { Reading } from './reading';
import type { Table } from './table';

function* recognise(table: Table, context: Context): Job<[Source, Job<void>]> {
  if (!table.rows.length) throw new Refusal(refusals.empty(table.name));
  const own = asOwn(table);
  if (own) return ['own', readOwn(own, context)];
  const poopTracker = asPoopTracker(table);
  if (poopTracker) return ['poopTracker', readPoopTracker(poopTracker, context)];
  const bearable = asBearable(table);
  if (bearable) return ['bearable', readBearable(bearable, context)];
  const mySymptoms = asMySymptoms(table);
  if (mySymptoms) return ['mySymptoms', readMySymptoms(mySymptoms, context)];
  return ['spreadsheet', readSpreadsheet(yield* findLayout(table, context), context)];
}

/**
 * Reads tables as one diary, naming chips and medicines as `profile` does. Throws `Refusal` for a file that cannot be
 * read, and `Unanswered` where only the user can say how to read it.
 */
export function* readTables(
  tables: readonly OpenedTable[],
  profile: Profile,
  answersFor: Context['answersFor'],
): Job<Reading> {
  const collect = new Collector(profile);
  for (const { name, encoding } of tables)
    if (encoding === 'windows-1252') collect.notices.add(notices.windows1252(name));
  const context = { collect, answersFor };
  const caraCare = tables.flatMap((table) => asCaraCare(table) ?? []);
  const jobs: [Source, Job<void>][] = caraCare.length ? [['caraCare', readCaraCare(caraCare, context)]] : [];
  const passedOver: Refusal[] = [];

  for (const table of tables.filter((table) => !asCaraCare(table))) {
    try {
      jobs.push(yield* recognise(table, context));
    } catch (error) {
      if (!(error instanceof Refusal && table.packed)) throw error;
      passedOver.push(error);
    }
    yield 0;
  }
  if (!jobs.length && passedOver[0]) throw passedOver[0];
  for (const { message } of passedOver) collect.notices.add(notices.unusedSheet(message));

  for (const [index, [source, job]] of jobs.entries()) {
    collect.sources.add(source);
    yield* stage(index / jobs.length, (index + 1) / jobs.length, job);
  }
  return yield* collect.finish();
}
