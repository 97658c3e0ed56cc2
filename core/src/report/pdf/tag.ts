export type Role = 'Document' | 'H1' | 'H2' | 'P' | 'Figure' | 'Table' | 'TR' | 'TH' | 'TD';

/** A stretch of a page's operators. Both numbers count from 0. */
export interface Mark {
  page: number;
  id: number;
}

/** A part of the report as a screen reader meets it. It reads in the order of the tags, not of the drawing. */
export class Tag {
  readonly children: (Tag | Mark)[] = [];
  /** What a header cell heads, and for how many rows. */
  heads?: { scope: 'Column' | 'Row'; rows: number };
  /** What is said for a figure, and its left, bottom, right and top. */
  figure?: { alt: string; bounds: number[] };

  constructor(readonly role: Role) {}

  add(role: Role): Tag {
    const child = new Tag(role);
    this.children.push(child);
    return child;
  }

  addHeader(scope: 'Column' | 'Row') {
    return Object.assign(this.add('TH'), { heads: { scope, rows: 1 } });
  }
}
