// What the user may expect of a diary, from what they did and saw. It knows nothing of stamps, files or generations.
import assert from 'node:assert/strict';

const wordsIn = (record) => record?.note?.match(/\[\d+\]/g) ?? [];

export function createPromises() {
  /** For each record, what put it there: the user, or imports. */
  const owed = new Map();
  /** Each piece of typed text, with its record. */
  const words = new Map();
  /** For each field, its latest edits. */
  const answers = new Map();
  /** Deleted records that nothing has given a reason to come back. */
  const gone = new Set();
  const deleted = new Set();
  const contested = new Set();
  let count = 0;

  const forgetWords = (record) => wordsIn(record).forEach((word) => words.delete(word));

  function contest(id) {
    contested.add(id);
    gone.delete(id);
  }

  return {
    newWord: () => `[${++count}]`,

    /** `before` is the record as the device showed it, and `time` that of the edit. */
    saved(before, after, time) {
      const { id, type } = after;
      if (before) contest(id);
      if (!deleted.has(id) && type === 'event') owed.set(id, new Set(['user']));
      if (before?.note !== after.note) {
        forgetWords(before);
        for (const word of wordsIn(after)) words.set(word, id);
      }
      for (const field of type === 'event' ? ['bristol', 'stress'] : ['pain', 'bloating']) {
        if ((before?.[field] ?? null) === after[field]) continue;
        const latest = answers.get(`${id} ${field}`) ?? { id, field, time: 0 };
        const values = time === latest.time ? [...latest.values, after[field]] : [after[field]];
        if (time >= latest.time) answers.set(`${id} ${field}`, { id, field, time, values });
      }
    },

    imported(importId, ids) {
      for (const id of ids) {
        contest(id);
        if (!deleted.has(id)) owed.set(id, (owed.get(id) ?? new Set()).add(importId));
      }
    },

    undone: (importId) => owed.forEach((reasons) => reasons.delete(importId)),

    /** The user has deleted these, as their device showed them. `everywhere` where that is to reach every device. */
    deleted(records, everywhere) {
      for (const record of records) {
        owed.delete(record.id);
        deleted.add(record.id);
        forgetWords(record);
        if (everywhere && record.type === 'event' && !contested.has(record.id)) gone.add(record.id);
      }
    },

    /** The user has asked for these back, or chosen to keep them. */
    wanted: (ids) => ids.forEach(contest),

    /** The user has asked for an earlier state of these, in place of whatever was answered since. */
    broughtBack: (ids) => answers.forEach(({ id }, key) => ids.includes(id) && answers.delete(key)),

    isOwed: (id) => owed.get(id)?.has('user'),

    /** Across a Delete all, what the user keeps may hold an answer that another device had taken back. */
    check(records, hadDeleteAll) {
      const byId = new Map(records.map((record) => [record.id, record]));
      for (const [id, reasons] of owed) assert(!reasons.size || byId.has(id), `lost the entry ${id}`);
      for (const [word, id] of words) assert(wordsIn(byId.get(id)).includes(word), `lost the text ${word} of ${id}`);
      for (const { id, field, values } of answers.values())
        if (!(hadDeleteAll && values.includes(null)))
          assert(deleted.has(id) || values.includes(byId.get(id)?.[field] ?? null), `lost the ${field} of ${id}`);
      for (const id of gone) assert(!byId.has(id), `revived ${id}`);
    },
  };
}
