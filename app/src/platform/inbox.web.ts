import type { Inbox } from '@gut-diary/core/diary/inbox/inbox';

// One key is one file: a browser writes each whole or not at all.
const WAITING = 'inbox/';
const DAMAGED = 'inbox-damaged/';

const keysUnder = (prefix: string) => Object.keys(localStorage).filter((key) => key.startsWith(prefix));

export const inbox: Inbox = {
  list: () => keysUnder(WAITING).map((key) => key.slice(WAITING.length)),
  read: async (name) => localStorage.getItem(WAITING + name) ?? '',
  add: (name, text) => localStorage.setItem(WAITING + name, text),
  remove: (name) => localStorage.removeItem(WAITING + name),

  setAside(name) {
    const text = localStorage.getItem(WAITING + name);
    if (text !== null) localStorage.setItem(DAMAGED + name, text);
    inbox.remove(name);
  },

  countSetAside: () => keysUnder(DAMAGED).length,
};

export async function clearInbox(): Promise<void> {
  for (const key of [...keysUnder(WAITING), ...keysUnder(DAMAGED)]) localStorage.removeItem(key);
}
