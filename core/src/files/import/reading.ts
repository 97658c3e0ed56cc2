import type { DiaryRecord } from '../../diary/records/types';
import type { When } from './cells/when';
import type { Source } from './messages';
import type { Question } from './questions';

/** The records that one line of a diary became. They are added together, and the first says what it is. */
export type Entry = [DiaryRecord, ...DiaryRecord[]];

/** Foods in words. They become records once the user has seen which chips they get. */
export interface Meal {
  id: string;
  when: When;
  foods: string[];
  /** Written down beside a symptom, and so after it. */
  recalled: boolean;
}

export interface Skipped {
  file: string;
  line: number;
  reason: string;
}

/** What a set of files holds. */
export interface Reading {
  sources: Source[];
  entries: Entry[];
  meals: Meal[];
  /** The chips and medicines that the entries name and the diary lacks. */
  definitions: DiaryRecord[];
  /** Entries that more than one of the files hold. */
  repeats: number;
  skipped: Skipped[];
  notices: string[];
  /** How the tables were read, where the user could say otherwise. */
  answered: Question[];
}
