import { checkInId, isBlank, mergeCheckIns, type CheckIn } from '../../diary/records/checkIn';
import type { GutEvent } from '../../diary/records/event';
import type { Meal } from '../../diary/records/meal';
import type { Symptom } from '../../diary/records/symptom';
import { InvalidRecordError, validate } from '../../diary/records/types';
import type { Profile } from '../../diary/slice';
import type { Job } from '../../job';
import { dayFromNumber, dayNumberOf, dayOf, type Day } from '../../time/day';
import { listOf } from './cells/values';
import type { When } from './cells/when';
import { makeUpTotals, type DayTotal } from './dayTotals';
import { Definitions } from './definitions';
import { unescapeXml } from './files/xml';
import { derivedId } from './ids';
import { DAY_LEVELS } from './levels';
import { notices, reasons, type Source } from './messages';
import { checkEntries, Unplaceable } from './problems';
import type { Question } from './questions';
import type { Entry, Reading, Skipped } from './reading';
import { strayDays } from './strayDays';
import { plain, type Row, type Table } from './table';

const STEP_ROWS = 10;
const STRAYS_NAMED = 5;

/** The first field at fault. The rest of the message is the validator's, and not for users. */
const fieldOf = ({ message }: InvalidRecordError) => message.split(/\W/)[0] ?? '';

export type EventFields = Partial<GutEvent> & Pick<GutEvent, 'kind'>;

/** Gathers what the readers of each format find, and gives each entry the id by which it is known again. */
export class Collector {
  readonly definitions: Definitions;
  readonly sources = new Set<Source>();
  readonly notices = new Set<string>();
  readonly answered: Question[] = [];
  readonly dayTotals: DayTotal[] = [];
  private readonly entries = new Map<string, Entry>();
  private readonly symptomDays = new Set<string>();
  private readonly checkIns = new Map<Day, CheckIn>();
  private readonly stresses = new Map<Day, { level: number; rows: Omit<Skipped, 'reason'>[] }>();
  private readonly skipped: Skipped[] = [];
  private readonly timesSeen = new Map<string, number>();
  private readonly firstRowOfDay = new Map<number, Omit<Skipped, 'reason'>>();
  private repeats = 0;
  private found = 0;
  private place = { file: '', line: 0 };

  constructor(private readonly profile: Profile) {
    this.definitions = new Definitions(profile);
  }

  /** Hands each row to `read`, and lists those that it cannot place. */
  *eachRow(table: Table & { header?: Row | null }, read: (row: Row) => void): Job<void> {
    this.timesSeen.clear();
    let done = 0;
    for (const row of table.rows) {
      this.place = { file: table.name, line: row.line };
      try {
        if (row.broken) this.skip(reasons.openQuote());
        else if (table.header && row.cells.slice(table.header.cells.length).some(Boolean))
          this.skip(reasons.extraCells());
        else read(row);
      } catch (error) {
        if (error instanceof Unplaceable) this.skip(error.message);
        else if (error instanceof InvalidRecordError) this.skip(reasons.outOfRange(fieldOf(error)));
        else throw error;
      }
      if (++done % STEP_ROWS === 0) yield done / table.rows.length;
    }
  }

  /** Lists the row being read. */
  skip(reason: string): void {
    checkEntries(++this.found);
    this.skipped.push({ ...this.place, reason });
  }

  /** Remembers where each day is first met, to point at one whose year looks mistyped. */
  dated(when: When): When {
    const day = dayNumberOf(when, 0);
    if (!this.firstRowOfDay.has(day)) this.firstRowOfDay.set(day, this.place);
    return when;
  }

  /** Counts repeats within one table, so that two real entries at one minute both stay. */
  idFor(content: string): string {
    const repeat = this.timesSeen.get(content) ?? 0;
    this.timesSeen.set(content, repeat + 1);
    return derivedId(`${content}|${repeat}`);
  }

  /** Of two with one id, the first stays. */
  add(entry: Entry): void {
    // An event can list hundreds of foods that it goes without.
    const lists = entry[0].type === 'event' ? entry[0].unticked.length / 20 : 0;
    checkEntries((this.found += entry.length + lists));
    if (this.entries.has(entry[0].id)) this.repeats++;
    else this.entries.set(entry[0].id, entry);
  }

  eventId({ minute }: When, { kind, bristol, gasIntensity }: EventFields): string {
    return this.idFor(`${kind}|${minute}|${bristol ?? gasIntensity ?? ''}`);
  }

  event(when: When, fields: EventFields, id = this.eventId(when, fields)): void {
    const { at, offset, approximate: untimed } = this.dated(when);
    this.add([validate({ ...fields, type: 'event', id, at, offset, untimed, source: 'import' })]);
    if (when.approximate) this.notices.add(notices.approximateEvents());
  }

  /** Made of the foods one by one, as version 0.3.1 listed them. */
  mealId({ minute }: When, foods: string[]): string {
    return this.idFor(`meal|${minute}|${plain(foods.join('|'))}`);
  }

  meal(when: When, id: string, fields: Pick<Meal, 'words'> & Partial<Meal>): void {
    const { at, offset } = this.dated(when);
    const approximate = when.approximate || fields.recalled;
    this.add([validate({ ...fields, type: 'meal', id, at, offset, approximate })]);
    if (approximate) this.notices.add(notices.approximateMeals());
  }

  /** One meal, of an app that lists its foods. */
  foods(when: When, names: string[], id?: string): void {
    if (!names.length) throw new Unplaceable(reasons.noFood());
    const isOneFood = names.some((name) => name.includes(','));
    this.meal(when, id ?? this.mealId(when, names), { words: unescapeXml(listOf(names)), isOneFood });
  }

  symptom(when: When, fields: Pick<Symptom, 'name'> & Partial<Symptom>): void {
    const { at, offset, minute, approximate: untimed } = this.dated(when);
    const id = this.idFor(`symptom|${minute}|${plain(fields.name)}`);
    this.add([validate({ ...fields, type: 'symptom', id, at, offset, untimed })]);
    this.symptomDays.add(`${this.dayOf(when)} ${fields.name}`);
  }

  dose(when: When, name: string, amount: string, id?: string): void {
    if (!name) throw new Unplaceable(reasons.noMedicine());
    const { at, offset, minute } = this.dated(when);
    id ??= this.idFor(`dose|${minute}|${plain(name)}`);
    this.add([validate({ type: 'dose', id, at, offset, amount, medicineId: this.definitions.medicineId(name) })]);
  }

  /** A day keeps the worst of each level. */
  checkIn(when: When, fields: Partial<CheckIn>): void {
    const day = this.dayOf(this.dated(when));
    const found = validate({ ...fields, type: 'checkIn', id: checkInId(day), day });
    const earlier = this.checkIns.get(day);
    if (!earlier) checkEntries(++this.found);
    this.checkIns.set(day, earlier ? mergeCheckIns(earlier, found, Math.max) : found);
  }

  /** Other apps rate stress by itself. Here the day's highest goes to that day's events. */
  stress(when: When, level: number): void {
    const day = this.dayOf(when);
    const { level: highest = 0, rows = [] } = this.stresses.get(day) ?? {};
    rows.push(this.place);
    this.stresses.set(day, { level: Math.max(level, highest), rows });
  }

  private dayOf(when: When): Day {
    return dayOf(when, when.approximate ? 0 : this.profile.settings.dayStartHour);
  }

  /** "No pain" in the morning does not hold for a day that went on to have some. */
  private standingCheckIns(): Entry[] {
    return [...this.checkIns.values()].flatMap((checkIn): Entry[] => {
      const outdone = DAY_LEVELS.filter(
        (name) => checkIn[name] === 0 && this.symptomDays.has(`${checkIn.day} ${name}`),
      );
      for (const name of outdone) checkIn[name] = null;
      return outdone.length && isBlank(checkIn) ? [] : [[checkIn]];
    });
  }

  private noteStrayDays(): void {
    const strays = strayDays(this.firstRowOfDay.keys());
    const named = strays
      .slice(0, STRAYS_NAMED)
      .map((day) => ({ ...this.place, ...this.firstRowOfDay.get(day), day: dayFromNumber(day) }));
    if (named.length) this.notices.add(notices.strayDays(named, strays.length - named.length));
  }

  *finish(): Job<Reading> {
    if (this.dayTotals.length) yield* makeUpTotals(this.dayTotals, [...this.entries.values()], this.event.bind(this));
    this.noteStrayDays();
    yield 1;
    const unused = new Map(this.stresses);
    let done = 0;
    for (const [record] of this.stresses.size ? this.entries.values() : []) {
      if (record.type !== 'event') continue;
      const day = dayOf(record, this.profile.settings.dayStartHour);
      record.stress ??= this.stresses.get(day)?.level ?? null;
      unused.delete(day);
      if (++done % 250 === 0) yield 1;
    }
    const alone = [...unused.values()].flatMap(({ rows }) =>
      rows.map((row) => ({ ...row, reason: reasons.stressAlone() })),
    );
    return {
      sources: [...this.sources],
      entries: [...this.entries.values(), ...this.standingCheckIns()],
      definitions: this.definitions.made,
      repeats: this.repeats,
      skipped: [...this.skipped, ...alone],
      notices: [...this.notices],
      answered: this.answered,
    };
  }
}
