// How two versions of one record become one. The result is the same in either order.
import { isFromImport, isPlain, rankOf, type Stamp } from './stamp';
import { closed, deletion, joinWordings, opened, stampOf, wordingsOf, type State, type Wording } from './state';
import { isSameVersion, type Version } from './version';

/** Gives `current` or `incoming` itself where the other adds nothing to it. */
export function join(current: Version, incoming: Version): Version {
  if (isSameVersion(current, incoming)) return current;
  const [a, b] = [opened(current), opened(incoming)];
  const joined = closed(joinStates(a, b));
  return isSameVersion(joined, closed(a)) ? current : isSameVersion(joined, closed(b)) ? incoming : joined;
}

function joinStates(a: State, b: State): State {
  const undone = [...a.undone, ...b.undone];
  const [first, second] = [a, b].filter(({ values }) => values && !undone.includes(values.importId as string));
  if (first && second) return { ...joinFields(first, second), undone };

  const deletions = [a, b].filter(({ values }) => !values);
  const deletedAt = Math.max(0, ...deletions.map(({ updatedAt }) => updatedAt));
  const seen = deletions.flatMap(({ replaced }) => replaced);
  if (first && (first.updatedAt > deletedAt || hasUnseenText(first, seen)))
    return { ...first, updatedAt: Math.max(first.updatedAt, deletedAt + 1), undone };
  return deletion(a, deletedAt, seen, undone);
}

/** Whoever deleted the entry had not read this, so the entry stays. */
const hasUnseenText = ({ texts }: State, seen: readonly Stamp[]) =>
  Object.values(texts)
    .flat()
    .some(([stamp, text]) => text && !isPlain(stamp) && !isFromImport(stamp) && !seen.includes(stamp));

const fieldsIn = ({ values, fields }: State) => [...Object.keys(values ?? {}), ...Object.keys(fields)];

/** A field that a version does not know, having been written before the field was added, loses to any that does. */
const rank = (state: State, field: string) =>
  state.values?.[field] === undefined && !state.fields[field]
    ? ''
    : `${rankOf(stampOf(state, field))} ${JSON.stringify(state.values?.[field]) ?? ''}`;

function joinFields(a: State, b: State): State {
  const values: State['values'] = {};
  const joined: State = {
    ...a,
    updatedAt: Math.max(a.updatedAt, b.updatedAt),
    values,
    base: rankOf(a.base) > rankOf(b.base) ? a.base : b.base,
    fields: {},
    texts: {},
    replaced: [...a.replaced, ...b.replaced],
  };
  for (const field of new Set([...fieldsIn(a), ...fieldsIn(b)])) {
    if (field === 'importId' || a.texts[field] || b.texts[field]) continue;
    const winner = rank(a, field) > rank(b, field) ? a : b;
    values[field] = winner.values?.[field];
    if (stampOf(winner, field) !== joined.base) joined.fields[field] = stampOf(winner, field);
  }
  for (const field of Object.keys({ ...a.texts, ...b.texts })) {
    const wordings = standingWordings([...wordingsOf(a, field), ...wordingsOf(b, field)], joined.replaced);
    [joined.texts[field], values[field]] = [wordings, joinWordings(wordings)];
  }
  // What has also come by another way is no longer that import's to take back.
  if (a.values?.importId === b.values?.importId) values.importId = a.values?.importId;
  return joined;
}

/** A text that was written whole gives way to a later one of its kind, and an imported one to any edit of another such. */
function standingWordings(wordings: Wording[], replaced: readonly Stamp[]): Wording[] {
  const whole = [...wordings.map(([stamp]) => stamp), ...replaced].filter(isPlain);
  const isOutdated = (stamp: Stamp) =>
    isPlain(stamp) && (whole.some((other) => other > stamp) || (isFromImport(stamp) && replaced.some(isPlain)));
  const standing = wordings.filter(([stamp]) => !replaced.includes(stamp) && !isOutdated(stamp));
  const byKey = new Map(standing.map((wording) => [wording.join(' '), wording]));
  return [...byKey].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, wording]) => wording);
}
