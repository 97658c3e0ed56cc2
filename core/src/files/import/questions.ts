export type DateOrder = 'dmy' | 'mdy' | 'ymd';

/** What a table may be unable to tell. Columns count from 1. */
export interface Answers {
  timeColumn?: number;
  bristolColumn?: number;
  dateOrder?: DateOrder;
}

/** As an answer: none of the columns holds Bristol types. */
export const NO_COLUMN = 0;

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
  );

/** Reading stops, and starts again once the user has answered. */
export class Unanswered extends Error {
  constructor(readonly question: Question) {
    super(question.topic);
  }
}
