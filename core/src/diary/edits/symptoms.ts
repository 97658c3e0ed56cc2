import type { Moment } from '../../time/moment';
import { BUILT_IN_SYMPTOMS, isBuiltInSymptom, symptomKey, symptomName, type Symptom } from '../records/symptom';
import type { Trouble } from '../records/settings';
import { validate } from '../records/types';
import type { Reader } from '../store/reader';

/** What the symptom sheet asks. */
export interface SymptomAnswers extends Pick<Symptom, 'minutes' | 'site' | 'note'> {
  picked: Pick<Symptom, 'name' | 'severity'>[];
}

/** A record for each symptom. The place goes with the pain, and the note is kept once. */
export const symptomsFrom = (id: string, moment: Moment, { picked, minutes, site, note }: SymptomAnswers): Symptom[] =>
  picked.map(({ name, severity }, index) =>
    validate({
      type: 'symptom',
      id: index ? `${id}:${index}` : id,
      ...moment,
      name,
      severity,
      minutes,
      site: name === 'pain' ? site : null,
      note: index ? '' : note.trim(),
    }),
  );

/** The known symptom that the user has typed, in their language, or else their word. */
export const nameTyped = (typed: string, known: readonly string[]): string =>
  known.find((name) => [name, symptomName(name)].some((word) => symptomKey(word) === symptomKey(typed))) ??
  typed.trim();

/** The user's own words are found among this many of the latest symptoms, so that a long diary costs no more. */
const LATEST = 300;
const MOST_OWN = 6;

/** The user's own symptoms, the latest first. */
export async function ownSymptoms({ database }: Reader): Promise<string[]> {
  const rows = await database.all<{ name: string }>(
    `SELECT name FROM (
       SELECT body ->> 'name' AS name, at FROM records WHERE body IS NOT NULL AND type = 'symptom' ORDER BY at DESC LIMIT ?
     ) GROUP BY name ORDER BY max(at) DESC`,
    [LATEST],
  );
  const names = rows.map(({ name }) => name).filter((name) => !isBuiltInSymptom(name));
  return names.filter((name) => nameTyped(name, names) === name).slice(0, MOST_OWN);
}

/** What troubles this person comes first. */
export const offeredSymptoms = (troubles: readonly Trouble[], own: readonly string[]): string[] => [
  ...new Set([...troubles.filter(isBuiltInSymptom), ...BUILT_IN_SYMPTOMS, ...own]),
];
