import { ownFoodsIn } from '../../diary/mealContents';
import type { Profile } from '../../diary/slice';
import type { mealReader } from '../../food/knowledge';
import { stage, type Job } from '../../job';
import { currentVoice } from '../../text/i18n';
import { Collector } from './collector';
import type { Context } from './context';
import type { OpenedTable } from './files/open';
import { asBearable, readBearable } from './formats/bearable';
import { asCaraCare, readCaraCare } from './formats/caraCare';
import { asMySymptoms, readMySymptoms } from './formats/mySymptoms';
import { asOwn, readOwn } from './formats/own';
import { asPoopTracker, readPoopTracker } from './formats/poopTracker';
import { notices, refusals, type Source } from './messages';
import { Refusal } from './problems';
import { Unanswered } from './questions';
import type { Reading } from './reading';
import { findLayout } from './sheet/layout';
import { readSpreadsheet } from './sheet/spreadsheet';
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
 * read, and `Unanswered` where only the user can say how to read it. The catalogue's reader is passed in, since it is
 * loaded only on demand.
 */
export function* readTables(
  tables: readonly OpenedTable[],
  profile: Profile,
  makeReader: typeof mealReader,
  answersFor: Context['answersFor'],
): Job<Reading> {
  const collect = new Collector(profile);
  for (const { name, encoding } of tables)
    if (encoding === 'windows-1252') collect.notices.add(notices.windows1252(name));
  const readFood = makeReader({ language: currentVoice().language, ownFoods: ownFoodsIn(profile.chips) });
  const context: Context = { collect, answersFor, readFood };
  const caraCare = tables.flatMap((table) => asCaraCare(table) ?? []);
  const jobs: [Source, Job<void>][] = caraCare.length ? [['caraCare', readCaraCare(caraCare, context)]] : [];
  const passedOver: (Refusal | Unanswered)[] = [];

  for (const table of tables.filter((table) => !asCaraCare(table))) {
    try {
      jobs.push(yield* recognise(table, context));
    } catch (error) {
      const isUnknown = error instanceof Refusal || (error instanceof Unanswered && error.question.topic === 'columns');
      if (!isUnknown || !table.packed) throw error;
      passedOver.push(error);
    }
    yield 0;
  }
  if (!jobs.length && passedOver[0]) throw passedOver.find((error) => error instanceof Unanswered) ?? passedOver[0];
  for (const error of passedOver) {
    collect.notices.add(
      notices.unusedSheet(error instanceof Refusal ? error.message : refusals.nothingKnown(error.question.file)),
    );
    if (error instanceof Unanswered) collect.answered.push(error.question);
  }

  for (const [index, [source, job]] of jobs.entries()) {
    collect.sources.add(source);
    yield* stage(index / jobs.length, (index + 1) / jobs.length, job);
  }
  return yield* collect.finish();
}
