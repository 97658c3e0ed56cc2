import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';

/** The values that a message prints, and the cases that it selects among. Plural forms are each language's own. */
const placeholdersIn = (parts) =>
  parts.filter(Array.isArray).flatMap(([name, kind, cases]) => {
    if (typeof cases !== 'object') return name;
    const inside = Object.values(cases).filter(Array.isArray).flatMap(placeholdersIn);
    return [name, ...(kind === 'select' ? Object.keys(cases).map((key) => `${name}=${key}`) : []), ...inside];
  });

const placeholders = (message) => [...new Set(placeholdersIn(compileMessageOrThrow(message)))].sort().join();

function faultOf(english, entry) {
  if (!entry) return 'is not in the catalogue: run `npm run messages`';
  if (!entry.translation) return 'has no translation';
  try {
    return placeholders(entry.translation) === placeholders(english) ? null : 'has other placeholders than the English';
  } catch {
    return 'has a translation that does not parse';
  }
}

/** One line for each way in which a catalogue falls short of the messages in the source. Both are keyed by id. */
export const messageFaults = (source, catalogue) =>
  Object.keys({ ...source, ...catalogue }).flatMap((id) => {
    const english = source[id]?.message;
    const fault = english ? faultOf(english, catalogue[id]) : 'is no longer used: run `npm run messages`';
    return fault ? `"${english ?? catalogue[id].message ?? id}" ${fault}` : [];
  });
