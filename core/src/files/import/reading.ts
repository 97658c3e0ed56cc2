import type { DiaryRecord } from '../../diary/records/types';
import type { Source } from './messages';
import type { Question } from './questions';

/** The records that one line of a diary became. They are added together, and the first says what it is. */
export type Entry = [DiaryRecord, ...DiaryRecord[]];

export interface Skipped {
  file: string;
  line: number;
  reason: string;
}

/** Everything that the files would add to an empty diary. */
export interface Plan {
  entries: Entry[];
  /** The chips and medicines that the entries name and the diary lacks. */
  definitions: DiaryRecord[];
}

/** What a set of files holds. */
export interface Reading extends Plan {
  sources: Source[];
  /** Entries that more than one of the files hold. */
  repeats: number;
  skipped: Skipped[];
  notices: string[];
  /** How the tables were read, where the user could say otherwise. */
  answered: Question[];
}
