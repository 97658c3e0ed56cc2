import type { Inbox } from '@gut-diary/core/diary/inbox/inbox';
import { Directory, File, Paths } from 'expo-file-system';

/** On iOS the widgets run apart from the app, and share only its app group. Android's tiles are part of the app. */
const folder = () => new Directory(Object.values(Paths.appleSharedContainers)[0] ?? Paths.document, 'inbox');

const damaged = () => new Directory(folder(), 'damaged');

const namesIn = (directory: Directory) =>
  (directory.exists ? directory.list() : []).map(({ name }) => name).filter((name) => name.endsWith('.json'));

export const inbox: Inbox = {
  list: () => namesIn(folder()),

  // As bytes, since on iOS reading a damaged file as text fails in the same way as reading a locked one.
  read: async (name) => new TextDecoder().decode(await new File(folder(), name).bytes()),

  add(name, text) {
    const draft = new File(folder(), `${name}.part`);
    draft.create({ intermediates: true });
    draft.write(text);
    draft.rename(name);
  },

  remove: (name) => new File(folder(), name).delete(),

  setAside(name) {
    damaged().create({ idempotent: true });
    new File(folder(), name).moveSync(new File(damaged(), name), { overwrite: true });
  },

  countSetAside: () => namesIn(damaged()).length,
};

/** Drops every waiting and damaged file. */
export async function clearInbox(): Promise<void> {
  if (folder().exists) folder().delete();
}
