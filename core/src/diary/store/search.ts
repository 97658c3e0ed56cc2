// Finds entries by their words. SQLite does the matching, so only what is found is ever parsed.
import { dayOf, type Day } from '../../time/day';
import { measureLabel } from '../measures';
import type { CheckIn } from '../records/checkIn';
import { chipName } from '../records/chip';
import { BUILT_IN_MEASURES } from '../records/measurement';
import { BUILT_IN_SYMPTOMS, symptomName } from '../records/symptom';
import type { TimedRecord } from '../records/types';
import { shownIds, type Profile } from '../slice';
import type { SqlValue } from './database';
import type { Reader } from './reader';

export const SEARCH_LIMIT = 80;

export type Found = TimedRecord | CheckIn;

/** For each type, the fields that hold the user's words, and the one that holds the ids of named things. */
const FIELDS: Record<Found['type'], { texts: string[]; ids?: string }> = {
  meal: { texts: ['words'] },
  consumption: { texts: ['words'], ids: 'chipId' },
  event: { texts: ['note'], ids: 'ticked' },
  symptom: { texts: ['note', 'name'], ids: 'name' },
  dose: { texts: [], ids: 'medicineId' },
  measurement: { texts: ['note', 'name'], ids: 'name' },
  checkIn: { texts: ['note'] },
};

const plain = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

const ACCENTED = Array.from({ length: 0x180 - 0xc0 }, (_, index) => String.fromCharCode(0xc0 + index));

/** SQLite folds the case of ASCII alone, so each letter becomes the class of all its forms. */
function patternOf(word: string): string {
  const classes = [...word].map((letter) => {
    const base = plain(letter);
    const forms = [letter, letter.toUpperCase(), base, base.toUpperCase()].filter((form) => [...form].length === 1);
    return `[${[...new Set([...forms, ...ACCENTED.filter((form) => plain(form) === base)])].join('')}]`;
  });
  return `*${classes.join('')}*`;
}

/** Whatever is no letter or digit parts words, so nothing typed can act as a pattern. */
export const searchWords = (text: string): string[] =>
  text
    .slice(0, SEARCH_LIMIT)
    .normalize()
    .toLowerCase()
    .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** The foods, medicines, symptoms and measures whose shown name holds the word, with those that were merged into them. */
function idsNamed(word: string, profile: Profile): string[] {
  const names = new Map([
    ...profile.chips.map((chip) => [chip.id, chipName(chip)] as const),
    ...profile.medicines.map(({ id, name }) => [id, name] as const),
    ...BUILT_IN_SYMPTOMS.map((id) => [id, symptomName(id)] as const),
    ...BUILT_IN_MEASURES.map((id) => [id, measureLabel(id)] as const),
  ]);
  const shown = shownIds(profile);
  const holdsWord = (id: string) => plain(names.get(id) ?? '').includes(plain(word));
  return [...names.keys(), ...Object.keys(profile.twins)].filter((id) => holdsWord(id) || holdsWord(shown(id)));
}

export interface Results {
  /** The latest day first, and each day's entries in order. */
  days: { day: Day; found: Found[] }[];
  hasMore: boolean;
}

/** The latest entries, up to `most`, that hold every word, whatever its case and accents. */
export async function search(reader: Reader, text: string, most: number): Promise<Results> {
  const profile = await reader.profile();
  const words = searchWords(text).map((word) => ({ pattern: patternOf(word), named: idsNamed(word, profile) }));
  const found: Found[] = [];
  for (const [type, { texts, ids }] of words.length ? Object.entries(FIELDS) : []) {
    const params: SqlValue[] = [];
    const param = (value: SqlValue) => `?${params.push(value)}`;
    const conditions = words.map(({ pattern, named }) => {
      const ways = texts.map((field) => `body ->> '${field}' GLOB ${param(pattern)}`);
      if (ids && named.length)
        ways.push(`EXISTS (SELECT 1 FROM json_each(body, '$.${ids}') WHERE value IN (${named.map(param).join(', ')}))`);
      return `(${ways.join(' OR ') || 'FALSE'})`;
    });
    const where = `type = '${type}' AND ${conditions.join(' AND ')} ORDER BY at DESC LIMIT ${param(most + 1)}`;
    found.push(...(await reader.where<Found>(where, params)));
  }

  const dated = found
    .map((record) =>
      record.type === 'checkIn'
        ? { record, day: record.day, at: Number.MAX_SAFE_INTEGER }
        : { record, day: dayOf(record, profile.settings.dayStartHour), at: record.at },
    )
    .sort((a, b) => (a.day === b.day ? b.at - a.at : a.day < b.day ? 1 : -1));
  const days: Results['days'] = [];
  for (const { record, day } of dated.slice(0, most)) {
    if (days.at(-1)?.day !== day) days.push({ day, found: [] });
    days.at(-1)?.found.unshift(record);
  }
  return { days, hasMore: dated.length > most };
}
