import { instant } from '../records/fields';
import type { Draft } from '../records/types';
import { setting } from '../records/settings';
import type { Diary } from '../store/diary';
import type { Writer } from '../store/writer';
import { parseEntry, type InboxEntry } from './entry';
import type { Inbox } from './inbox';

/**
 * Moves the inbox's entries into the diary, and returns how many were new.
 * Files go only after the commit, and a known id is skipped, so a crash at any point neither loses nor doubles one.
 */
export async function mergeInbox(inbox: Inbox, diary: Diary, now: number): Promise<number> {
  const entries = new Map<string, InboxEntry>();
  // A file that cannot be read or moved now waits for the next merge, and holds up no other.
  const forEachFile = async (names: Iterable<string>, work: (name: string) => unknown) => {
    for (const name of names)
      await Promise.resolve(name)
        .then(work)
        .catch(() => undefined);
  };

  await forEachFile(inbox.list(), async (name) => {
    const entry = parseEntry(await inbox.read(name));
    if (entry) entries.set(name, entry);
    else inbox.setAside(name);
  });
  if (!entries.size) return 0;

  const added = await diary.write((writer) => {
    // Listed again, since Delete all may have come while the files were read.
    const waiting = inbox.list().flatMap((name) => entries.get(name) ?? []);
    return addEntries(writer, waiting, now);
  });
  await forEachFile(entries.keys(), (name) => inbox.remove(name));
  return added;
}

async function addEntries(writer: Writer, entries: InboxEntry[], now: number): Promise<number> {
  // Tombstones count as known: an entry that the user has since edited or deleted stays as they left it.
  const known = await writer.versions(entries.map(({ id }) => id));
  const fresh = new Map(entries.filter(({ id }) => !known.has(id)).map((entry) => [entry.id, entry]));
  const { settings } = await writer.profile();
  const latestStool = await writer.lastStool(now);

  let { lastBristol } = settings;
  const drafts: Draft[] = [];
  for (const { id, kind, at, offset, bristol } of [...fresh.values()].sort((a, b) => a.at - b.at)) {
    // A watch can deliver hours late, after a newer type was logged on the phone.
    if (bristol !== null && at >= (latestStool?.at ?? at)) lastBristol = bristol;
    drafts.push({
      type: 'event',
      id,
      kind,
      at: instant.safeParse(at).data ?? now,
      offset,
      ...(kind === 'bowel' ? { bristol: bristol ?? lastBristol } : { gasIntensity: settings.lastGasIntensity }),
      assumed: bristol === null,
      source: 'shortcut',
      createdAt: now,
    });
  }
  if (lastBristol !== settings.lastBristol) drafts.push(setting('lastBristol', lastBristol));
  await writer.put(drafts);
  return fresh.size;
}
