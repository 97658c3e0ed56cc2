export type DateOrder = 'dmy' | 'mdy' | 'ymd';

/** What the user can say that a column holds. */
export const COLUMN_USES = [
  'food',
  'bristol',
  'count',
  'stool',
  'symptom',
  'severity',
  'medicine',
  'note',
  'kind',
  'person',
  'unused',
] as const;

export type ColumnUse = (typeof COLUMN_USES)[number];

export interface ColumnUses {
  /** By number. The others are read as their names and cells suggest. */
  uses: Partial<Record<number, ColumnUse>>;
  /** For a list of times alone. */
  areRowsStools?: boolean;
}

/** What a table may be unable to tell. Columns count from 1. */
export interface Answers {
  timeColumn?: number;
  bristolColumn?: number;
  dateOrder?: DateOrder;
  columns?: ColumnUses;
  /** As the table names them, or `EVERYONE`. */
  person?: string;
}

/** As an answer: none of the columns holds Bristol types. */
export const NO_COLUMN = 0;

/** As an answer: all the rows are the user's. */
export const EVERYONE = '*';

export interface ColumnOption {
  number: number;
  /** Empty where the table gives none. */
  name: string;
  examples: string[];
}

interface About {
  file: string;
  /** Tables with the same column names share it, and so share their answers. */
  layout: string;
}

export type Question = About &
  (
    | { topic: 'timeColumn' | 'bristolColumn'; options: ColumnOption[]; mayBeNone: boolean; answer?: number }
    | { topic: 'dateOrder'; example: string; readings: Record<'dmy' | 'mdy', string>; answer?: DateOrder }
    | { topic: 'person'; people: { name: string; rows: number }[]; answer?: string }
    | {
        topic: 'columns';
        /** With what each is read as now. A `detail`, such as Blood, is known only by its name. */
        columns: (ColumnOption & { use: ColumnUse | 'detail' })[];
        /** Some column tells of stools. */
        hasStools: boolean;
        answer?: ColumnUses;
      }
  );

/** Reading stops, and starts again once the user has answered. */
export class Unanswered extends Error {
  constructor(readonly question: Question) {
    super(question.topic);
  }
}
