import { readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { strToU8 } from 'fflate';
import { mealsReader } from '../../../src/diary/mealContents';
import { profileOf } from '../../../src/diary/slice';
import { applyImport } from '../../../src/files/import/apply';
import { openFiles } from '../../../src/files/import/files/open';
import { readTables } from '../../../src/files/import/read';
import { mealReader } from '../../../src/food/knowledge';
import { finish } from '../../../src/job';
import { clockText } from '../../../src/time/moment';
import { newId } from '../../support/diary';

export const noPause = () => undefined;

export function file(content, name = 'diary.csv') {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return { name, size: bytes.length, read: async () => bytes };
}

/** A sample file, or the files of a sample folder. */
export function sample(name) {
  const path = join(import.meta.dirname, 'samples', name);
  const paths = statSync(path).isDirectory() ? readdirSync(path).map((inner) => join(path, inner)) : [path];
  return paths.map((each) => file(readFileSync(each), basename(each)));
}

/** Takes a text, a file or a list of files. */
export async function read(input, { answers = {}, profile = profileOf([]) } = {}) {
  const files = [input].flat().map((each) => (typeof each === 'string' ? file(each) : each));
  const reading = finish(readTables(await openFiles(files, noPause), profile, mealReader, () => answers));
  const records = [...reading.definitions, ...reading.entries.flat()];
  const of = (type) => records.filter((record) => record.type === type);
  return {
    ...reading,
    records,
    of,
    /** Like "2026-03-02T08:10 4". */
    stools: of('event').flatMap((event) =>
      event.kind === 'bowel' ? `${clockText(event)} ${event.bristol ?? '?'}` : [],
    ),
    /** Like "2026-03-02T08:10 toast", with a "~" where the time is approximate. */
    meals: of('meal').map((meal) => `${meal.approximate ? '~' : ''}${clockText(meal)} ${meal.words}`),
    /** Like "2026-03-02T08:10 pain 6". */
    symptoms: of('symptom').map((it) => `${it.untimed ? '~' : ''}${clockText(it)} ${it.name} ${it.severity ?? '?'}`),
    /** Those of each meal. */
    chips: () =>
      of('meal')
        .map(mealsReader(mealReader, profile))
        .map(({ chips }) => chips),
    skippedLines: reading.skipped.map(({ line }) => line),
  };
}

export async function importInto(
  diary,
  input,
  { at = 0, restoreDeleted = false, addDoubles = false, pause = noPause, ...options } = {},
) {
  const reading = await read(input, { ...options, profile: await diary.read((reader) => reader.profile()) });
  const request = { id: newId(), at, sources: reading.sources, files: ['diary.csv'], restoreDeleted, addDoubles };
  return applyImport(diary, reading, request, pause);
}
