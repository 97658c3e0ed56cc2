import type { Changes, CloudFile } from '../cloud';

/** Folds the pages of a change feed into each file's last state. */
export function createFeed() {
  const latest = new Map<string, string | null>();
  return {
    add: ({ ref, name }: CloudFile) => void latest.set(ref, name),
    remove: (ref: string) => void latest.set(ref, null),
    result: (): Pick<Changes, 'added' | 'removed'> => ({
      added: [...latest].flatMap(([ref, name]) => (name === null ? [] : { ref, name })),
      removed: [...latest].flatMap(([ref, name]) => (name === null ? ref : [])),
    }),
  };
}
