// What a spreadsheet's column is for, going by its name.
import { isLabel, MEALS, PARTS_OF_DAY } from '../cells/clock';
import { detailNamed, symptomNamed, type Detail } from '../formats/symptoms';
import { besides, fold, is, mentions, remembering, startsWith } from '../words/match';

export type Role =
  | { is: 'bristol' | 'count' | 'medicine' | 'note' | 'period' | 'sleep' | 'person' | 'deleted' | 'unused' }
  /** Filled wherever there was a stool, of no known type. */
  | { is: 'stool' }
  /** Says what each row is. With `hasCodes`, in single letters. */
  | { is: 'kind'; hasCodes?: boolean }
  /** Names the food, medicine or symptom that the row's kind announces. In any other row it is a note. */
  | { is: 'subject' }
  | { is: 'food'; isOneFood?: boolean }
  /** The column's name is a food, and its cells say whether, or how much. */
  | { is: 'tick' }
  /** Of a food, or of a nutrient in it. */
  | { is: 'amount' }
  /** The column's name is a symptom, a detail of a stool, or both. */
  | { is: 'rating'; symptom?: string; detail?: Detail }
  /** Its cells name symptoms. With `isList`, nothing else, so an unknown word is one too. */
  | { is: 'symptoms'; isList?: boolean }
  /** Of the symptoms that the row names. */
  | { is: 'severity' | 'duration' | 'site' }
  /** Of the row's meal, or of its medicine. */
  | { is: 'size' | 'dose' };

/** Without a scale, a unit or a question's mark. */
export const bareName = (heading: string): string => heading.replace(/^¿|\s*[([?].*|[\s\d/–:-]+$/g, '');

export function roleOf(heading: string): Role | null {
  const name = fold(bareName(heading));
  if (mentions(name, 'note') && !mentions(name, 'food')) return { is: 'note' };
  if (mentions(name, 'kind') && !besides(name, 'kind', 'type')) return { is: 'kind' };
  if (mentions(name, 'person') && !besides(name, 'person', 'item', 'number')) return { is: 'person' };
  if (is(name, 'deleted')) return { is: 'deleted' };
  if (is(name, 'period')) return { is: 'period' };
  if (startsWith(name, 'duration')) return { is: 'duration' };
  if (mentions(name, 'site') && !besides(name, 'site', 'pain', 'dateFiller')) return { is: 'site' };
  if (mentions(name, 'dose') && !besides(name, 'dose')) return { is: 'dose' };
  const rest = besides(name, 'asking', 'severity', 'dateFiller');
  if (mentions(name, 'severity') && !besides(rest, 'symptoms')) return { is: 'severity' };
  if (mentions(name, 'symptoms')) return { is: 'symptoms' };
  if (mentions(name, 'clock', 'type', 'kind')) return null;
  if (mentions(name, 'food', ...MEALS) && !symptomNamed(rest))
    return { is: mentions(name, 'note') && !mentions(name, 'item') ? 'note' : 'food' };
  if (startsWith(rest, 'medicine')) return { is: 'medicine' };
  if (startsWith(name, 'not') || mentions(name, 'notASymptom', 'medicine')) return null;
  const named = symptomNamed(rest) ?? symptomNamed(name) ?? symptomNamed(besides(rest, ...PARTS_OF_DAY));
  const symptom = named === 'other' ? bareName(heading) : named;
  const detail = named ? (named === 'pain' ? named : undefined) : detailNamed(rest);
  return symptom || detail ? { is: 'rating', symptom, detail } : null;
}

export type Kind = 'stool' | 'gas' | 'food' | 'medicine' | 'symptom' | 'other';

/** What a cell says that its row is. */
export const kindNamed = remembering((cell): Kind | undefined => {
  if (is(cell, 'stool')) return 'stool';
  if (is(cell, 'gas')) return 'gas';
  if (is(cell, 'foodRow') || (isLabel(cell) && mentions(cell, 'snack', ...MEALS))) return 'food';
  if (is(cell, 'medicine')) return 'medicine';
  if (is(cell, 'symptoms')) return 'symptom';
  return is(cell, 'otherRow') ? 'other' : undefined;
});

export function kindIn(cell: string, { hasCodes }: { hasCodes?: boolean }): Kind | undefined {
  if (hasCodes && is(cell, 'foodCode', 'medicineCode')) return is(cell, 'foodCode') ? 'food' : 'medicine';
  return kindNamed(cell);
}
