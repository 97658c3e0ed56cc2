// The version that each thing done on this device leaves.
import { isRecordType, rulesOf, withDefaults, type DiaryRecord } from '../records/types';
import { editStamp, plainStamp } from './stamp';
import { allStamps, closed, deletion, opened, wordingsOf, type Fields, type State } from './state';
import { FIRST_REAL_TIME, type Version } from './version';

/** The fields that differ, and those that go together with them. */
export function changedFields<R extends DiaryRecord>(before: R, after: R): (keyof R & string)[] {
  const fields = Object.keys(after) as (keyof R & string)[];
  const changed = fields.filter((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]));
  const sets = rulesOf(after.type).together?.filter((set) => changed.some((field) => set.includes(field)));
  return fields.filter((field) => changed.includes(field) || sets?.some((set) => set.includes(field)));
}

/** A record that is new, or that returns after its deletion. */
function written(record: DiaryRecord, time: number, previous: State | undefined): State {
  const { id, type } = record;
  const [replaced, undone] = previous ? [allStamps(previous), previous.undone] : [[], []];
  return { id, type, updatedAt: time, values: record, base: plainStamp(time), fields: {}, texts: {}, replaced, undone };
}

/** The version that replaces `previous`, or null where nothing changes. Fields that this app does not know are kept. */
export function revise(previous: Version | undefined, record: DiaryRecord, time: number): Version | null {
  const stored = previous && opened(previous);
  const { text, blank } = isRecordType(record.type) ? rulesOf(record.type) : { text: null, blank: null };
  const start = blank?.(record);
  const from = stored?.values ? stored : start && written(start, previous?.updatedAt ?? 0, stored);
  if (!from) {
    const whole = written(record, time, stored);
    // What is brought back must outrank the edits from before its deletion.
    return closed(wasDeleted(previous) ? { ...whole, base: editStamp(time, JSON.stringify(record)) } : whole);
  }

  const before = withDefaults({ ...start, ...from.values } as DiaryRecord);
  const changed = changedFields(before, record).filter((field) => field !== 'importId');
  if (!changed.length && (!previous?.body || before.importId === record.importId)) return null;

  const values: Fields = { ...before, ...record, importId: record.importId };
  const stamp = editStamp(time, JSON.stringify(values));
  const edited = { ...from, updatedAt: time, values, fields: { ...from.fields }, texts: { ...from.texts } };
  for (const field of changed) edited.fields[field] = stamp;
  if (text && changed.some((field) => field === text)) {
    edited.replaced = [...from.replaced, ...wordingsOf(from, text).map(([replaced]) => replaced)];
    edited.texts[text] = [[stamp, String(values[text])]];
    delete edited.fields[text];
  }
  return closed(edited);
}

/** Keeps the id, and the stamps of what was deleted. */
export function deleted(previous: Version, time: number): Version {
  const state = opened(previous);
  return closed(deletion(state, time, allStamps(state), state.undone));
}

/**
 * Takes back what an import brought. Unlike a deletion, this outranks no other version of the record. Where the import
 * had brought a deleted entry back, that deletion holds again.
 */
export function retracted(previous: Version, importId: string): Version {
  const state = opened(previous);
  const wasBroughtBack = previous.updatedAt > FIRST_REAL_TIME && state.replaced.length > 0;
  const deletedAt = wasBroughtBack ? previous.updatedAt - 1 : 0;
  return closed(deletion(state, deletedAt, state.replaced, [...state.undone, importId]));
}

/** The user deleted it, as against undoing its import. */
export const wasDeleted = (version: Version | undefined): boolean => version?.body === null && version.updatedAt > 0;
